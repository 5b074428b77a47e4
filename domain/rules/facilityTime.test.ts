/** @jest-environment ./tests/timeZones/environment.js */
import fc from 'fast-check';
import { inEachDeviceZone } from '../../tests/timeZones/inEachDeviceZone';
import { formatDay } from './calendar';
import {
  endOfFacilityDay,
  facilityClockTime,
  facilityDay,
  facilityInstant,
  formatInstant,
  formatTime,
  MINUTE,
} from './facilityTime';

inEachDeviceZone(() => {
  test('a game is shown in Phoenix time', () => {
    const game = Date.parse('2027-03-14T04:30Z');
    expect(formatDay(facilityDay(game), 'weekday')).toBe('Saturday, March 13');
    expect(formatInstant(game)).toBe('Sat, Mar 13 at 9:30 pm');
  });

  test.each([
    ['2027-03-14', '02:30', '2027-03-14T09:30Z', '2:30 am'],
    ['2027-09-26', '02:30', '2027-09-26T09:30Z', '2:30 am'],
    ['2027-11-07', '01:30', '2027-11-07T08:30Z', '1:30 am'],
    ['2027-07-01', '00:00', '2027-07-01T07:00Z', '12:00 am'],
    ['2027-07-01', '12:00', '2027-07-01T19:00Z', '12:00 pm'],
  ])('%s %s at the facility is %s', (day, time, instant, shown) => {
    expect(facilityInstant(day, time)).toBe(Date.parse(instant));
    expect(formatTime(Date.parse(instant))).toBe(shown);
  });

  test('a day ends at midnight in Phoenix', () => {
    expect(endOfFacilityDay('2027-03-14')).toBe(Date.parse('2027-03-15T07:00Z'));
  });

  test('an instant comes back from its day and clock time', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), (minutes) => {
        const instant = Date.UTC(2026, 0, 1) + minutes * MINUTE;
        return facilityInstant(facilityDay(instant), facilityClockTime(instant)) === instant;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
