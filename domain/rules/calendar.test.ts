/** @jest-environment ./tests/timeZones/environment.js */
import fc from 'fast-check';
import { inEachDeviceZone } from '../../tests/timeZones/inEachDeviceZone';
import { dayFromParts, daysAfter, formatDay, formatDayRange, isDay, yearsAfter } from './calendar';

inEachDeviceZone(() => {
  test('only real days in YYYY-MM-DD form are days', () => {
    expect(dayFromParts(2016, 2, 29)).toBe('2016-02-29');
    expect(dayFromParts(16, 9, 1)).toBeNull();
    expect(['2016-09-01', '2017-02-29', '2016-13-01', '2016-9-1', '2016-09-01T00:00Z'].filter(isDay)).toEqual(
      ['2016-09-01'],
    );
  });

  test('a day is written as itself', () => {
    expect(formatDay('2016-09-01')).toBe('Sep 1, 2016');
    expect(formatDay('1958-04-12', 'long')).toBe('April 12, 1958');
    expect(formatDayRange('2027-03-13', '2027-03-13')).toBe('Mar 13');
    expect(formatDayRange('2027-03-13', '2027-03-14')).toBe('Mar 13 – 14');
    expect(formatDayRange('2027-03-30', '2027-04-02')).toBe('Mar 30 – Apr 2');
  });

  test('a year after February 29 is February 28', () => {
    expect(yearsAfter('2028-02-29', 1)).toBe('2029-02-28');
  });

  test('counting days ignores daylight saving', () => {
    fc.assert(
      fc.property(fc.integer({ min: -40_000, max: 4000 }), (count) => {
        expect(daysAfter('2027-01-01', count)).toBe(
          new Date(Date.UTC(2027, 0, 1 + count)).toISOString().slice(0, 10),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
