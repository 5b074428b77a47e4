import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It is never an instant, and two of them compare as text. */
export type Day = string;

const DAY_PATTERN = 'yyyy-MM-dd';

/** The day, or null when the calendar has none such. `month` counts from 1. */
export function dayFromParts(year: number, month: number, date: number): Day | null {
  if (year < 1000 || year > 9999 || !isExists(year, month - 1, date)) return null;
  return format(new Date(year, month - 1, date), DAY_PATTERN);
}

export function isDay(text: string): boolean {
  const parts = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return parts !== null && dayFromParts(Number(parts[1]), Number(parts[2]), Number(parts[3])) !== null;
}

export function daysAfter(day: Day, count: number): Day {
  return format(addDays(parseISO(day), count), DAY_PATTERN);
}

export function yearsAfter(day: Day, count: number): Day {
  return format(addYears(parseISO(day), count), DAY_PATTERN);
}

const DAY_STYLES = {
  long: 'MMMM d, yyyy',
  medium: 'MMM d, yyyy',
  short: 'MMM d',
  weekday: 'EEEE, MMMM d',
  shortWeekday: 'EEE, MMM d',
  month: 'MMM',
  date: 'd',
} as const;

export function formatDay(day: Day, style: keyof typeof DAY_STYLES = 'medium'): string {
  return format(parseISO(day), DAY_STYLES[style]);
}

/** "Mar 13", "Mar 13 – 14", "Mar 30 – Apr 2". */
export function formatDayRange(first: Day, last: Day): string {
  if (first === last) return formatDay(first, 'short');
  const sameMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${formatDay(first, 'short')} – ${formatDay(last, sameMonth ? 'date' : 'short')}`;
}
