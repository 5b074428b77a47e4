import { ageOn, birthDateProblem, isAdult } from '../age';
import { type Day, dayFromParts } from '../calendar';
import { MONTH_NAMES, readTypedDate, type TypedDate } from '../typedDate';
import { notAWholeDate, quoted } from './entry';

/** Stands where a date was taken out of a line. */
export const DATE_MARK = '\u0001';

const MONTH = `(?:${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|Sept)(?!\\p{L})\\.?`;
const MONTH_WORD = `(?<!\\p{L})${MONTH}`;
const DAY_NUMBER = '\\d{1,2}(?:st|nd|rd|th)?';
const SIGN = '[/\\\\.\\u2010-\\u2015-]';
const GAP = `(?: {0,3}(?:,|${SIGN}) {0,3}| {1,3})`;
const SHORT_YEAR = "['’]?\\d{2}";
const WEEKDAY = '(?:\\b(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day,? |\\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun), )?';
const TIME = '(?:[T ]\\d{1,2}:\\d{2}(?::\\d{2}(?:\\.\\d{1,6})?)?(?: ?[ap]m\\b)?(?:Z|[+-]\\d{2}:?\\d{2})?)?';

// Plainest first, so that "Eli May 3/4/17" keeps his surname and "7 Mar 4 2017" its jersey number.
const DATES_IN_A_LINE = [
  `(?<!\\d[/.-])\\d{1,4}${SIGN}\\d{1,2}${SIGN}\\d{1,4}(?![/.-]\\d)`,
  `${MONTH_WORD}${GAP}?${DAY_NUMBER}${GAP}\\d{4}`,
  `${DAY_NUMBER}(?: of)?${GAP}?${MONTH}${GAP}?\\d{4}`,
  `\\d{4}${GAP}${MONTH}${GAP}${DAY_NUMBER}`,
  `(?<!\\d )${MONTH_WORD}${GAP}?${DAY_NUMBER}${GAP}${SHORT_YEAR}`,
  `${DAY_NUMBER}(?: of)?${GAP}?${MONTH}${GAP}?${SHORT_YEAR}(?!,? \\d)`,
  `\\d{1,4} ?${SIGN} ?\\d{1,2} ?${SIGN} ?\\d{2,4}(?![/.-]\\d)`,
  '\\d{1,2} \\d{1,2}[ /](?:19|20)\\d{2}|(?:19|20)\\d{2} \\d{1,2} \\d{1,2}',
  '(?:19|20)\\d{6}|\\d{4}(?:19|20)\\d{2}',
].map((pattern) => new RegExp(`${WEEKDAY}(?<!\\d)(?:${pattern})${TIME}(?!\\d)`, 'giu'));

const PART_OF_A_DATE = new RegExp(
  [
    `${MONTH_WORD}${GAP}?['’]?\\d[\\d ,]*`,
    `(?<!\\d)${DAY_NUMBER}(?: of)?[ -]?${MONTH}(?!,? *\\p{L})`,
    '(?<!\\d)\\d+(?:[/.\\u2010-\\u2015-]{1,2}[\\d?]+)+\\S*',
    '\\d{4,}',
    '\\d{1,2}(?:[ ,\\t]{1,2}\\d{1,2}){2}|\\d{1,2},? \\d{2,4}',
    "(?<!\\d)['’]\\d{2}",
  ].join('|'),
  'iu',
);

/** The dates in a line, and the line with a mark in place of each. */
export function takeDates(line: string): { dates: string[]; rest: string } {
  const dates: string[] = [];
  let rest = line;
  for (const pattern of DATES_IN_A_LINE) {
    if (!/\d/.test(rest)) break;
    rest = rest.replace(pattern, (date) => {
      dates.push(date);
      return DATE_MARK;
    });
  }
  return { dates, rest };
}

/** Something like "2016", "3/4" or "March 2017", in a line that has no whole date. */
export function findPartOfDate(line: string): string | null {
  return PART_OF_A_DATE.exec(line)?.[0] ?? null;
}

export function isDayFirst(text: string): boolean {
  const date = readTypedDate(text);
  return (
    date !== null &&
    date.monthFirstAssumed &&
    date.month > 12 &&
    date.month <= 31 &&
    date.day >= 1 &&
    date.day <= 12
  );
}

/** A two-digit year is the latest one that keeps the date from being after today. */
function fullYear({ year, month, day }: TypedDate, today: Day): number {
  if (year.length === 4) return Number(year);
  const inThisCentury = Number(today.slice(0, 2) + year);
  const isAhead = inThisCentury * 10_000 + month * 100 + day > Number(today.replace(/-/g, ''));
  return isAhead ? inThisCentury - 100 : inThisCentury;
}

// A more recent date in a title is the day the list was made.
const YOUNGEST_PLAYER = 4;

export function couldBePlayersBirth(text: string, today: Day): boolean {
  const date = readListedDate(text, today, null);
  return 'dob' in date && ageOn(date.dob, today) >= YOUNGEST_PLAYER;
}

export function couldBeChildsBirth(text: string, today: Day): boolean {
  const date = readListedDate(text, today, null);
  return 'dob' in date && !isAdult(date.dob, today);
}

/** `dayFirstLine` is a line that shows the list to put the day before the month, if one does. */
export function readListedDate(
  text: string,
  today: Day,
  dayFirstLine: number | null,
): { dob: Day } | { problem: string } {
  const date = readTypedDate(text);
  if (date === null) return { problem: notAWholeDate(text) };
  if (date.monthFirstAssumed && dayFirstLine !== null) {
    const doubt = isDayFirst(text)
      ? 'has the day first'
      : `may have the day first, as line ${dayFirstLine} does`;
    return { problem: `${quoted(text)} ${doubt}. Spell out the month, like Mar 4, 2017.` };
  }
  const dob = dayFromParts(fullYear(date, today), date.month, date.day);
  if (dob === null) return { problem: `${quoted(text)} is not a real date. Check the month, day and year.` };
  const problem = birthDateProblem(dob, today);
  return problem === null ? { dob } : { problem: `Check the year in ${quoted(text)}. ${problem}` };
}
