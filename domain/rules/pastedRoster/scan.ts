import { isDayFirst, takeDates } from './dates';
import { type Entry, quoted } from './entry';
import { isBareHeading, readHeadings, saysDayFirst } from './headings';
import { type Line, linesOf } from './lines';
import { withoutContacts, withoutListMark } from './names';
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
  return { ...scan, lines: withoutTitle(scan.lines) };
}

const hasDate = ({ text }: Line): boolean => takeDates(text).dates.length > 0;
const isListed = ({ text }: Line): boolean => withoutListMark(text) !== text;

/**
 * A first line with no date is a title when it is unlike the players' lines: it alone gives an age group or
 * has no list mark, it ends in a colon, or it alone is followed by a blank line and all the others have dates.
 */
function withoutTitle(lines: ScannedLine[]): ScannedLine[] {
  const [first, ...others] = lines;
  if (first === undefined || others.length === 0 || first.text.length > LONGEST_LINE) return lines;
  const words = first.text.replace(/[\s;|,]+$/, '').trim();
  if (/[\t;|,]/.test(words) || hasDate(first)) return lines;
  const second = others[0]?.number ?? 0;
  const standsApart =
    second > first.number + 1 &&
    others.length > 1 &&
    others.every((line, index) => line.number === second + index && hasDate(line));
  const isUnlike =
    (GROUP_NAME.test(words) && !others.some(({ text }) => GROUP_NAME.test(text))) ||
    (!isListed(first) && (standsApart || (others.length > 1 && others.every(isListed)))) ||
    (words.endsWith(':') && !others.some(({ text }) => text.includes(':')));
  return isUnlike ? others : lines;
}
