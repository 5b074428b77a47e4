import fc from 'fast-check';
import { formatMoney, readDollars } from './money';

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [27_500, '$275.00'],
  [125_000, '$1,250.00'],
  [123_456_789, '$1,234,567.89'],
  [-2_550, '-$25.50'],
])('%i cents is written %s', (cents, text) => {
  expect(formatMoney(cents)).toBe(text);
});

test.each([
  ['275', 27_500],
  ['$1,250.5', 125_050],
  [' $ 19.99 ', 1_999],
  ['1.15', 115],
  ['.5', 50],
  ['40.', 4_000],
  ['0', 0],
  ['\u200e＄２７５', 27_500],
])('%j is %i cents', (text, cents) => {
  expect(readDollars(text)).toBe(cents);
});

test.each([
  '',
  '$',
  '.',
  '-5',
  '$-5',
  '−5',
  '(5)',
  '12,50',
  '0,250',
  '1.250',
  '1.250,00',
  '1 250',
  '1e3',
  '€5',
  'free',
])('%j is refused', (text) => {
  expect(readDollars(text)).toBeNull();
});

test('every written amount reads back to the cent', () => {
  fc.assert(
    fc.property(fc.nat(), (cents) => readDollars(formatMoney(cents)) === cents),
    { seed: 1, numRuns: 1000 },
  );
});
