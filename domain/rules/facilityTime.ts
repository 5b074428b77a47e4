import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { type Day, daysAfter, formatDay } from './calendar';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// America/Phoenix has no daylight saving, and an offset needs no Intl support from the phone.
const PHOENIX = '-07:00';
const PHOENIX_OFFSET = getTimezoneOffset(PHOENIX);

// Read through UTC, because a local Date shifts an hour that the device's own zone skips.
function wallClock(instant: number): string {
  return new Date(instant + PHOENIX_OFFSET).toISOString();
}

export function facilityDay(instant: number): Day {
  return wallClock(instant).slice(0, 10);
}

/** The time on the facility's clock as `HH:mm`. */
export function facilityClockTime(instant: number): string {
  return wallClock(instant).slice(11, 16);
}

/** The instant at which the facility's clock shows `time` (`HH:mm`) on `day`. */
export function facilityInstant(day: Day, time = '00:00'): number {
  return fromZonedTime(`${day}T${time}`, PHOENIX).getTime();
}

/** The first instant that is no longer `day` at the facility. */
export function endOfFacilityDay(day: Day): number {
  return facilityInstant(daysAfter(day, 1));
}

/** "9:30 pm". */
export function formatTime(instant: number): string {
  const time = facilityClockTime(instant);
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "Sat, Mar 13 at 9:30 pm". */
export function formatInstant(instant: number): string {
  return `${formatDay(facilityDay(instant), 'shortWeekday')} at ${formatTime(instant)}`;
}
