import { readTypedDate } from './typedDate';

test.each([
  '3/4/2017',
  '03-04-2017',
  '3.4.2017',
  '3 4 2017',
  '3 / 4 / 2017',
  '3–4–2017',
  '03042017',
  '\u200e３／４／２０１７\u200e',
  '3/4/2017 12:00:00 AM',
])('%j is taken as month first', (text) => {
  expect(readTypedDate(text)).toEqual({ month: 3, day: 4, year: '2017', monthFirstAssumed: true });
});

test.each([
  '2017-03-04',
  '2017/3/4',
  '20170304',
  '2017-03-04T00:00:00.000Z',
  '2017-Mar-04',
  'Mar. 4, 2017',
  'march 4th 2017',
  'Saturday, March 4, 2017',
  '4-Mar-2017',
  '4th of March, 2017',
  '04MAR2017',
])('%j says which part is the month', (text) => {
  expect(readTypedDate(text)).toEqual({ month: 3, day: 4, year: '2017', monthFirstAssumed: false });
});

test('a short year and an impossible day are left for the caller to judge', () => {
  expect(readTypedDate('Mar 4 ’17')).toMatchObject({ month: 3, day: 4, year: '17' });
  expect(readTypedDate('23/11/2016')).toMatchObject({ month: 23, day: 11 });
});

test.each([
  '',
  '2017',
  '3/4',
  'March 2017',
  '3/4/7',
  '3/4/201',
  '42798',
  '602-555-0142',
  'Mark 4 2017',
  '3/4/2017?',
])('%j is no whole date', (text) => {
  expect(readTypedDate(text)).toBeNull();
});
