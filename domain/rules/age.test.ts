/** @jest-environment ./tests/timeZones/environment.js */
import fc from 'fast-check';
import { inEachDeviceZone } from '../../tests/timeZones/inEachDeviceZone';
import { ageOn, birthDateProblem, birthRangeLabel, earliestEligibleDob, eligibility, isAdult } from './age';
import { daysAfter } from './calendar';

// Published age charts: each division's age limit and its earliest date of birth.
const CHARTS = [
  {
    credit: 'Grassroots 365 basketball',
    cutoffDate: '2023-08-31',
    earliest: {
      8: '2014-09-01',
      9: '2013-09-01',
      10: '2012-09-01',
      11: '2011-09-01',
      12: '2010-09-01',
      13: '2009-09-01',
      14: '2008-09-01',
    },
  },
  {
    credit: 'Little League baseball',
    cutoffDate: '2024-08-31',
    earliest: {
      4: '2019-09-01',
      5: '2018-09-01',
      6: '2017-09-01',
      7: '2016-09-01',
      8: '2015-09-01',
      9: '2014-09-01',
      10: '2013-09-01',
      11: '2012-09-01',
      12: '2011-09-01',
      13: '2010-09-01',
    },
  },
];
const TEN_AND_UNDER = { maxAge: 10, cutoffDate: '2027-08-31' };

inEachDeviceZone(() => {
  describe.each(CHARTS)('the chart of $credit', ({ cutoffDate, earliest }) => {
    test.each(Object.entries(earliest))('%s & under starts on %s', (maxAge, dob) => {
      const limit = { maxAge: Number(maxAge), cutoffDate };
      expect(earliestEligibleDob(limit)).toBe(dob);
      expect(eligibility(dob, limit).eligible).toBe(true);
      expect(eligibility(daysAfter(dob, -1), limit).eligible).toBe(false);
    });
  });

  test('age counts on the cutoff, not today', () => {
    expect(ageOn('2016-08-01', '2027-03-01')).toBe(10);
    expect(eligibility('2016-08-01', TEN_AND_UNDER)).toEqual({
      age: 11,
      eligible: false,
      reason: 'Over age for 10 & under',
    });
    expect(eligibility('2016-09-01', TEN_AND_UNDER)).toEqual({ age: 10, eligible: true, reason: null });
    expect(birthRangeLabel(TEN_AND_UNDER)).toBe('born on or after Sep 1, 2016');
  });

  test('a player with no date of birth is not eligible', () => {
    expect(eligibility(null, TEN_AND_UNDER)).toEqual({
      age: null,
      eligible: false,
      reason: 'add date of birth',
    });
  });

  test('a February 29 birthday falls on March 1 in other years', () => {
    expect(isAdult('2008-02-29', '2026-02-28')).toBe(false);
    expect(isAdult('2008-02-29', '2026-03-01')).toBe(true);
    expect(ageOn('2016-02-29', '2028-02-29')).toBe(12);
  });

  test.each([
    [10, '2028-02-29', '2017-03-01'],
    [11, '2028-02-29', '2016-03-01'],
    [10, '2027-02-28', '2016-02-29'],
  ])('%i & under with the cutoff %s starts on %s', (maxAge, cutoffDate, dob) => {
    expect(earliestEligibleDob({ maxAge, cutoffDate })).toBe(dob);
  });

  test('a date of birth is between today and 120 years ago', () => {
    expect(birthDateProblem('1958-04-12', '2027-03-01')).toBeNull();
    expect(birthDateProblem('2027-03-02', '2027-03-01')).toContain('future');
    expect(birthDateProblem('1906-03-01', '2027-03-01')).toContain('120');
  });

  test('the earliest date of birth is eligible and the day before is not', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99 }), fc.nat(3000), (maxAge, days) => {
        const limit = { maxAge, cutoffDate: daysAfter('2024-01-01', days) };
        const dob = earliestEligibleDob(limit);
        return eligibility(dob, limit).eligible && !eligibility(daysAfter(dob, -1), limit).eligible;
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
