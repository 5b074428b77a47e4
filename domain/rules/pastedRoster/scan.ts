import { isDayFirst, takeDates } from './dates';
import { type Entry, quoted } from './entry';
import { isBareHeading, readHeadings, saysDayFirst } from './headings';
import { type Line, linesOf } from './lines';
import { withoutContacts } from './names';
import { readRow, type Table, tableUnder } from './table';
import { isTitle, readLooseLine } from './typedLine';
import { ADULT_ROLE, GROUP_NAME } from './vocabulary';

export interface ScannedLine extends Line {
  entries: Entry[];
  /** Under "Coaches" or "Parents", with no blank line or title since. */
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
export function scanList(pasted: string): Scan {
  const scan: Scan = { lines: [], firstHeadingsLine: null, dayFirstLine: null };
  let table: Table | null = null;
  let amongAdults = false;

  for (const line of linesOf(pasted)) {
    const { number, text } = line;
    if (EMPTY_LINE.test(text)) {
      amongAdults = false;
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
      amongAdults &&= !/player|athlete/i.test(text);
    } else if (ADULT_ROLE.test(text.replace(/[^\p{L} ]/gu, '').trim())) {
      amongAdults = true;
    } else if ((table === null || isOneCell(text, table) || /^\W*total/i.test(text)) && isTitle(text)) {
      amongAdults = false;
    } else {
      if (takeDates(withoutContacts(text)).dates.some(isDayFirst)) scan.dayFirstLine ??= number;
      scan.lines.push({
        ...line,
        entries: table === null ? readLooseLine(text) : readRow(text, table),
        amongAdults,
      });
    }
  }
  return { ...scan, lines: withoutGroupTitle(scan.lines) };
}

/** A first line such as "Heat 10U" is a title, unless the players' lines give an age group too. */
function withoutGroupTitle(lines: ScannedLine[]): ScannedLine[] {
  const [first, ...others] = lines;
  if (first === undefined || others.length === 0 || first.text.length > LONGEST_LINE) return lines;
  const isGroupTitle =
    GROUP_NAME.test(first.text) &&
    !/[\t;|,]/.test(first.text.trim()) &&
    takeDates(first.text).dates.length === 0;
  return isGroupTitle && !others.some(({ text }) => GROUP_NAME.test(text)) ? others : lines;
}
