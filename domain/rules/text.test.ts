import fc from 'fast-check';
import {
  byteCount,
  cleanText,
  codePointCount,
  countOf,
  isBlank,
  listInWords,
  nameKey,
  plainCharacters,
  sameName,
} from './text';

test.each([
  ["J'Marcus O’Neal-Peña", "J'Marcus O’Neal-Peña"],
  ['\u200e Zoe\u0308\u00a0\u200b', 'Zoë'],
  [' \u200b\u3164', ''],
])('%j is kept as %j', (typed, kept) => {
  expect(cleanText(typed)).toBe(kept);
});

test('names match whatever their case, accents, spacing and apostrophes', () => {
  expect(nameKey("J'Marcus O’Neal-Peña")).toContain(nameKey("o'neal-pena"));
  expect(sameName('Søren  Strauß', 'soren strauss')).toBe(true);
  expect(sameName('Eli Ruiz', 'Ela Ruiz')).toBe(false);
  expect(sameName('李明', '李华')).toBe(false);
});

test('numbers come out in plain characters', () => {
  expect(plainCharacters('\u200e３–４\u00a0 ２０１７ ')).toBe('3-4 2017');
});

test('text is counted and listed', () => {
  expect([codePointCount('é🏀'), byteCount('é🏀')]).toEqual([2, 6]);
  expect([countOf(1, 'player'), countOf(1200, 'player')]).toEqual(['1 player', '1,200 players']);
  expect([['Eli'], ['Eli', 'Ana', 'Kai']].map(listInWords)).toEqual(['Eli', 'Eli, Ana and Kai']);
});

test('cleaning twice changes nothing more, and blank text cleans to nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const cleaned = cleanText(text);
      return cleanText(cleaned) === cleaned && (!isBlank(text) || cleaned === '');
    }),
    { seed: 1, numRuns: 500 },
  );
});
