import fc from 'fast-check';
import { birthDateReadBack, boxesFromDay, isBoxFull, readBirthDate, typeIntoBox } from './birthDateBoxes';
import { daysAfter } from './calendar';

const TODAY = '2027-03-10';
const EMPTY = boxesFromDay(null);
const BOXES = ['month', 'day', 'year'] as const;
const APRIL_12 = { month: '4', day: '12', year: '1988' };

describe('reading the boxes', () => {
  test.each([
    ['4', '12', '1988', '1988-04-12'],
    ['04', '02', '1958', '1958-04-02'],
    ['Apr', '12th', '1988', '1988-04-12'],
    ['april', ' 12 ', '1988 ', '1988-04-12'],
    ['Sept.', '1,', '2016', '2016-09-01'],
    ['\u200e４', '１２', '１９８８\u200b', '1988-04-12'],
    ['2', '29', '2016', '2016-02-29'],
    ['3', '10', '2027', TODAY],
    ['3', '11', '1906', '1906-03-11'],
  ])('%j %j %j is %s', (month, day, year, dob) => {
    expect(readBirthDate({ month, day, year }, TODAY)).toEqual({ dob });
  });

  test.each([
    ['', '', '', 'month', 'Enter the month.'],
    ['4', ' ', '1988', 'day', 'Enter the day.'],
    ['4', '12', '', 'year', 'Enter the year.'],
    ['13', '12', '1988', 'month', '1 to 12'],
    ['Ju', '12', '1988', 'month', '1 to 12'],
    ['4', '0', '1988', 'day', '1 to 31'],
    ['2', '29', '2017', 'day', 'February 2017 has no day 29'],
    ['4', '12', '88', 'year', 'four digits'],
    ['4', '12', '0088', 'year', 'four digits'],
    ['4', '12', '2088', 'year', 'future'],
    ['4', '12', '2027', 'month', 'future'],
    ['3', '11', '2027', 'day', 'future'],
    ['3', '10', '1906', 'year', '120 years'],
  ])('%j %j %j is refused at the %s', (month, day, year, box, words) => {
    const reading = readBirthDate({ month, day, year }, TODAY);
    expect(reading).toEqual({ box, message: expect.stringContaining(words) });
    expect(reading).toHaveProperty('message', expect.stringContaining(box));
  });

  test('a saved date fills the boxes and reads back the same', () => {
    fc.assert(
      fc.property(fc.nat(43_000), (daysOld) => {
        const dob = daysAfter(TODAY, -daysOld);
        expect(readBirthDate(boxesFromDay(dob), TODAY)).toEqual({ dob });
      }),
      { seed: 1 },
    );
  });
});

describe.each(['4/12/1988', '1988-04-12', 'April 12, 1988', '12 Apr 1988', '04121988'])(
  'the whole date %s',
  (date) => {
    test.each(BOXES)('spreads when pasted into the %s', (box) => {
      expect(typeIntoBox({ month: '1', day: '2', year: '2000' }, box, date)).toEqual(APRIL_12);
    });

    test('stays as typed until its last key', () => {
      let boxes = EMPTY;
      for (const key of date) {
        expect(boxes).toMatchObject({ day: '', year: '' });
        boxes = typeIntoBox(boxes, 'month', boxes.month + key);
      }
      expect(boxes).toEqual(APRIL_12);
    });
  },
);

test.each(['4/12/1988', '04121988', '4 12 1988', 'April 12, 1988', 'apr 12 1988', '1/2/1988'])(
  '%s typed straight through lands in the right boxes',
  (date) => {
    let boxes = EMPTY;
    let position = 0;
    for (const key of date) {
      const box = BOXES[position];
      boxes = typeIntoBox(boxes, box, boxes[box] + key);
      if (isBoxFull(box, boxes[box])) position += 1;
    }
    expect(readBirthDate(boxes, TODAY)).toEqual({ dob: date === '1/2/1988' ? '1988-01-02' : '1988-04-12' });
  },
);

test('a pasted two-digit year is kept for the member to finish', () => {
  expect(typeIntoBox(EMPTY, 'day', '4/12/88')).toEqual({ ...APRIL_12, year: '88' });
});

test.each([
  ['month', '1'],
  ['month', '0'],
  ['month', '13'],
  ['month', 'Apr'],
  ['day', '3'],
  ['day', '32'],
  ['year', '198'],
] as const)('the cursor stays in the %s after %j', (box, text) => {
  expect(isBoxFull(box, text)).toBe(false);
});

test.each([
  ['1988-04-12', 'April 12, 1988 · 38 years old'],
  ['2026-03-10', 'March 10, 2026 · 1 year old'],
  ['2026-03-11', 'March 11, 2026 · under 1 year old'],
])('%s is read back as %s', (dob, text) => {
  expect(birthDateReadBack(dob, TODAY)).toBe(text);
});
