import { plainCharacters } from './text';

/** A whole date in its three parts, which may still name no real day. */
export interface TypedDate {
  month: number;
  day: number;
  /** Two digits or four, as typed. */
  year: string;
  /** Only American custom says which number is the month, as in 3/4/2017. */
  monthFirstAssumed: boolean;
}

export const MONTH_NAMES: readonly string[] = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const LONGEST_DATE = 80;
const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b[., ]*/;
const TIME_OF_DAY =
  /(?:t|,? (?:at )?)\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|utc|[+-]\d{2}:?\d{2})?$/;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b(?: of\b)?/g;
const DATE_CHARACTERS = /^[a-z\d ,./\\'’-]+$/;
const EIGHT_DIGITS_YEAR_FIRST = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const EIGHT_DIGITS_YEAR_LAST = /^(\d{2})(\d{2})((?:19|20)\d{2})$/;

// By the shape of the parts (n: one or two digits, y: four, m: a month's name), where each one stands.
const PART_POSITIONS: Record<string, [month: number, day: number, year: number]> = {
  nny: [0, 1, 2],
  nnn: [0, 1, 2],
  mny: [0, 1, 2],
  mnn: [0, 1, 2],
  nmy: [1, 0, 2],
  nmn: [1, 0, 2],
  ynn: [1, 2, 0],
  ymn: [1, 2, 0],
};

/** 1 to 12 for a month's name or its first three or more letters, in any case. */
export function monthFromName(word: string): number | null {
  const start = word.toLowerCase();
  if (start.length < 3) return null;
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(start)) + 1 || null;
}

function shapeOf(part: string): string {
  if (/^\d{1,2}$/.test(part)) return 'n';
  if (/^\d{4}$/.test(part)) return 'y';
  return monthFromName(part) === null ? '?' : 'm';
}

function partsOf(text: string): string[] {
  const date = plainCharacters(text)
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL, '$1');
  if (!DATE_CHARACTERS.test(date)) return [];
  const runTogether = EIGHT_DIGITS_YEAR_FIRST.exec(date) ?? EIGHT_DIGITS_YEAR_LAST.exec(date);
  return runTogether?.slice(1) ?? date.match(/\d+|[a-z]+/g) ?? [];
}

/** Null unless the text is one whole date. It is month first unless it spells the month or starts with the year. */
export function readTypedDate(text: string): TypedDate | null {
  if (text.length > LONGEST_DATE) return null;
  const parts = partsOf(text);
  const shape = parts.map(shapeOf).join('');
  const [month, day, year] = PART_POSITIONS[shape]?.map((position) => parts[position]) ?? [];
  if (month === undefined || day === undefined || year === undefined || year.length < 2) return null;
  return {
    month: monthFromName(month) ?? Number(month),
    day: Number(day),
    year,
    monthFirstAssumed: shape.startsWith('nn'),
  };
}
