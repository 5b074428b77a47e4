import Papa from 'papaparse';
import { readTypedDate } from '../typedDate';

export interface Line {
  /** Counted from 1 in the pasted text. */
  number: number;
  text: string;
}

/** Columns lined up with spaces, as copied from a PDF or an email. */
export const SPACES = '  ';
export const SEPARATORS = ['\t', ';', '|', ',', SPACES] as const;
export type Separator = (typeof SEPARATORS)[number];

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Joiners (U+200C, U+200D) stay, because Persian and Indic names are spelled with them.
const STRAY_MARKS = /[\0-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const WIDE_DIGITS_AND_SIGNS = /[\p{Zs}\uff03\uff08-\uff1b\uff20]/gu;
const OPENS_QUOTED_CELL = /(?:^|[\t;|,])"[^"]*$/;
const CLOSES_QUOTED_CELL = /^[^"]*"(?:[\t;|,]|$)/;
const MOST_LINES_IN_A_CELL = 20;

function withoutEscapedQuotes(text: string): string {
  return text.replace(/""/g, '');
}

/** The index of the line on which the row begun at `first` ends: a spreadsheet's cell can hold line breaks. */
function endOfRow(texts: string[], first: number): number {
  let last = first;
  let rest = withoutEscapedQuotes(texts[first] ?? '');
  while (rest.split('"').length % 2 === 0 && OPENS_QUOTED_CELL.test(rest)) {
    const following = texts.slice(last + 1, first + MOST_LINES_IN_A_CELL).map(withoutEscapedQuotes);
    const offset = following.findIndex((text) => text.includes('"'));
    const closing = following[offset] ?? '';
    if (!CLOSES_QUOTED_CELL.test(closing)) return first;
    last += offset + 1;
    rest = closing.replace(CLOSES_QUOTED_CELL, ',');
  }
  return last;
}

export function linesOf(pasted: string): Line[] {
  const texts = pasted
    .replace(STRAY_MARKS, '')
    .replace(WIDE_DIGITS_AND_SIGNS, (character) => character.normalize('NFKC'))
    .split(LINE_END);
  const lines: Line[] = [];
  for (let first = 0; first < texts.length;) {
    const last = texts[first]?.includes('"') ? endOfRow(texts, first) : first;
    lines.push({ number: first + 1, text: texts.slice(first, last + 1).join(' ') });
    first = last + 1;
  }
  return lines;
}

/** Puts "Nov 23" and "2016" back together after a split at their comma. */
function mendDates(cells: string[]): string[] {
  const mended: string[] = [];
  for (const cell of cells) {
    const together = `${mended.at(-1)}, ${cell}`;
    if (/^\d{4}$/.test(cell) && /[a-z]{3}.*, /i.test(together) && readTypedDate(together) !== null) {
      mended[mended.length - 1] = together;
    } else {
      mended.push(cell);
    }
  }
  return mended;
}

export function cellsOf(text: string, separator: Separator): string[] {
  if (separator === SPACES) return text.trim().split(/ {2,}/);
  const row = text.replace(/(^|[\t;|,]) +"/g, '$1"').replace(/" +$/, '"');
  const options = { delimiter: separator, newline: '\n' } as const;
  const parsed = Papa.parse<string[]>(row, options);
  // Quotes that wrap no cell, as in "Jet" Ruiz, are part of the text.
  const { data } =
    parsed.errors.length === 0 ? parsed : Papa.parse<string[]>(row, { ...options, fastMode: true });
  const cells = (data[0] ?? []).map((cell) => cell.trim());
  return separator === ',' ? mendDates(cells) : cells;
}
