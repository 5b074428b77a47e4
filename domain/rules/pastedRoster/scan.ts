import type { Day } from '../calendar';
import { isDayFirst, takeDates } from './dates';
import { datesOf, type Entry, quoted } from './entry';
import { isBareHeading, readHeadings, saysDayFirst } from './headings';
import { type Line, linesOf } from './lines';
import { withoutContacts } from './names';
import { readRow, type Table, tableUnder } from './table';
import { isTitle, readLooseLine } from './typedLine';
import { ADULT_ROLE } from './vocabulary';

export interface ScannedLine extends Line {
  entries: Entry[];
  /** Just under "Coach", or under "Coaches" or "Parents" with no blank line or title since. */
  amongAdults: boolean;
}

export interface Scan {
  lines: ScannedLine[];
  firstHeadingsLine: number | null;
  dayFirstLine: number | null;
}

const LONGEST_LINE = 5000;
const EMPTY_LINE = /^[^\p{L}\p{N}]*(?:\d{1,3}[^\p{L}\p{N}]*)?$/u;

function isOneCell(text: string, table: Table): boolean {
  return text.split(table.separator).filter((cell) => /[\p{L}\p{N}]/u.test(cell)).length === 1;
}

/** Goes down the list, keeping track of the headings and the section that each line stands under. */
export function scanList(pasted: string, today: Day): Scan {
  const scan: Scan = { lines: [], firstHeadingsLine: null, dayFirstLine: null };
  let table: Table | null = null;
  let adultsToCome = 0;

  for (const line of linesOf(pasted)) {
    const { number, text } = line;
    if (EMPTY_LINE.test(text)) {
      adultsToCome = 0;
      continue;
    }
    if (text.length > LONGEST_LINE) {
      const problem = `${quoted(text)} is too long for one player. Put each player on their own line.`;
      scan.lines.push({ ...line, entries: [{ problem }], amongAdults: false });
      continue;
    }
    const headings = readHeadings(text, table === null);
    if (headings !== null || isBareHeading(text)) {
      if (headings !== null) table = tableUnder(headings);
      if (headings !== null && saysDayFirst(headings)) scan.dayFirstLine ??= number;
      scan.firstHeadingsLine ??= number;
      if (/player|athlete/i.test(text)) adultsToCome = 0;
    } else if (ADULT_ROLE.test(text.replace(/[^\p{L} ]/gu, '').trim())) {
      adultsToCome = /(?:s|staff)\W*$/i.test(text) ? Infinity : 1;
    } else if (
      (table === null || isOneCell(text, table) || /^\W*total/i.test(text)) &&
      isTitle(text, today)
    ) {
      adultsToCome = 0;
    } else {
      const entries = table === null ? readLooseLine(text) : readRow(text, table);
      if ([...takeDates(withoutContacts(text)).dates, ...datesOf(entries)].some(isDayFirst))
        scan.dayFirstLine ??= number;
      scan.lines.push({ ...line, entries, amongAdults: adultsToCome > 0 });
      adultsToCome -= 1;
    }
  }
  return scan;
}
