import { type Day, formatDay } from './calendar';
import { DAY, endOfFacilityDay, facilityDay, facilityInstant, formatTime } from './facilityTime';

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

export const LONGEST_SPAN = DAY;
export const TIME_HAS_PASSED = 'That time has passed. Choose a later one.';

/** The span between two times (`HH:mm`) on a facility day. Midnight as the end closes that day. */
export function spanOnDay(day: Day, from: string, to: string): Span {
  return {
    start: facilityInstant(day, from),
    end: to === '00:00' ? endOfFacilityDay(day) : facilityInstant(day, to),
  };
}

/** What is wrong with the end of a span, if anything. */
export function endProblem({ start, end }: Span): string | null {
  if (end <= start) return 'The end must be after the start.';
  return end - start > LONGEST_SPAN ? 'The most is 24 hours.' : null;
}

/** "8:00 pm – 9:00 pm". */
export function formatTimes(start: number, end: number): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "Sat, Mar 13, 8:00 pm – 9:00 pm". */
export function formatSpan(start: number, end: number): string {
  return `${formatDay(facilityDay(start), 'shortWeekday')}, ${formatTimes(start, end)}`;
}
