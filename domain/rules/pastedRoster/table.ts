import { readTypedDate } from '../typedDate';
import { type Entry, type ListedName, noName, quoted } from './entry';
import { type Column, type Field, type Headings, holdsOtherDates, holdsSomethingElse } from './headings';
import { cellsOf, SPACES } from './lines';
import {
  nameFrom,
  namePieces,
  piecesOf,
  withoutContacts,
  withoutLabelledDetails,
  withoutListMark,
} from './names';
import { isAdultsLine, readLooseLine, readTypedLine } from './typedLine';
import { ADULT_ROLE, NO_DATE } from './vocabulary';

/** The positions of one player's cells in a row. */
type Places = Partial<Record<Field, number>>;

export interface Table extends Headings {
  players: Places[];
  /** A heading that two columns share, so that either could be the player's. */
  repeatedHeading: string | null;
}

const YES = /^(?:y|yes|true|1|x|✓|✔)$/i;
const NAME_FIELDS: (Field | null)[] = ['name', 'first', 'last'];
const MOST_PLAYERS_IN_A_ROW = 10;

function placesFor(columns: Column[], player: number | null, takesPlainHeadings: boolean): Places {
  const places: Places = {};
  const hasOwnName =
    player !== null &&
    columns.some((column) => column.player === player && NAME_FIELDS.includes(column.field));
  const hasOwnFirstOnly = columns.every(
    (column) => column.player !== player || column.field === 'first' || !NAME_FIELDS.includes(column.field),
  );
  const takesPlainLast =
    hasOwnFirstOnly || !columns.some((column) => column.player === null && column.field === 'first');
  columns.forEach(({ field, player: named }, index) => {
    if (field === null) return;
    if (named === player) places[field] = index;
    // Beside "Player name", a plain "First name" is the account holder's.
    const isAnothersName = hasOwnName && NAME_FIELDS.includes(field) && !(field === 'last' && takesPlainLast);
    if (named === null && takesPlainHeadings && !isAnothersName) places[field] ??= index;
  });
  return places;
}

export function tableUnder(headings: Headings): Table {
  const { columns } = headings;
  const named = new Set(columns.filter(({ field }) => field !== null).flatMap(({ player }) => player ?? []));
  const players = named.size === 0 ? [null] : [...named].slice(0, MOST_PLAYERS_IN_A_ROW);
  const places = players.map((player, index) => placesFor(columns, player, index === 0));
  return { ...headings, players: places, repeatedHeading: findRepeatedHeading(columns, places) };
}

function findRepeatedHeading(columns: Column[], players: Places[]): string | null {
  const used = players
    .flatMap((places) => [places.name, places.first, places.last, places.dob])
    .map((index) => columns[index ?? -1]);
  const repeated = used.find(
    (column) =>
      column &&
      columns.some(
        (other) => other !== column && other.field === column.field && other.player === column.player,
      ),
  );
  return repeated?.heading ?? null;
}

function wordsIn(cell: string): string {
  return withoutLabelledDetails(withoutContacts(withoutListMark(cell))).replace(/ +/g, ' ');
}

function nameIn(cell: (field: Field) => string): ListedName | { problem: string } | null {
  const [whole = '', first = '', last = '', suffix = ''] = (['name', 'first', 'last', 'suffix'] as const).map(
    (field) =>
      cell(field) &&
      piecesOf(wordsIn(cell(field)))
        .map(({ text }) => text)
        .join(' '),
  );
  const hasBothParts = first !== '' && last !== '';
  if (whole !== '' && !hasBothParts && whole.includes(last) && whole.includes(first)) {
    return nameFrom(namePieces(wordsIn(cell('name'))), true);
  }
  if (whole === '' && first === '' && last !== '')
    return { problem: `${quoted(last)} has no first name. Add it.` };
  const text = [first || whole, last || (first && whole), suffix].filter(Boolean).join(' ');
  return nameFrom(text === '' ? [] : [{ text, afterComma: false }], true);
}

function dateIn(cell: (field: Field) => string, cells: string[], { columns }: Table): string | null {
  // Beside "Birth month" and "Birth year", "Birth day" is only the day's number.
  const day = cell('day') || cell('dob');
  if (cell('month') !== '' && /^\d{1,2}$/.test(day)) {
    const year = cell('year') || (cells[columns.findIndex(({ heading }) => /^year$/i.test(heading))] ?? '');
    return year.length === 4 ? `${year}-${cell('month')}-${day}` : `${cell('month')}/${day}/${year}`;
  }
  return [cell('dob'), cell('year')].find((text) => !NO_DATE.test(text)) ?? null;
}

function readPlayer(places: Places, cells: string[], table: Table): Entry[] {
  const cell = (field: Field): string => cells[places[field] ?? -1] ?? '';
  const name = nameIn(cell);
  const dateText = dateIn(cell, cells, table);
  if (name === null) return dateText === null ? [] : [noName(cells.join(' '))];
  if ('problem' in name) return [name];
  if (dateText !== null) return [{ name, dateText }];

  if (places.name !== undefined && /\d{4}|\d\/\d/.test(withoutContacts(cell('name'))))
    return [readTypedLine(cell('name'))];
  const strayDate = cells.find((text, index) => {
    const column = table.columns[index];
    const isExplained = column !== undefined && (column.field === 'dob' || holdsOtherDates(column));
    return !isExplained && readTypedDate(text) !== null;
  });
  if (strayDate === undefined) return [{ name, dateText: null }];
  return [
    {
      problem: `${quoted(strayDate)} is not under a "Date of birth" heading. If it is one, move it or rename its column.`,
    },
  ];
}

function isAdultsRow(cells: string[], { columns }: Table): boolean {
  return cells.slice(0, columns.length).some((cell, index) => {
    const { field = null, heading = '' } = columns[index] ?? {};
    if (field === 'isStaff') return YES.test(cell);
    if (field === 'role') return ADULT_ROLE.test(cell) || /\bcoach\b(?!['’]?s\b)/i.test(cell);
    return (field === 'name' || field === 'first' || /^#|jersey/i.test(heading)) && isAdultsLine(cell);
  });
}

/** The players on a row under headings: none on a coach's row, several on a family's. */
export function readRow(line: string, table: Table): Entry[] {
  const { columns, players, separator, repeatedHeading } = table;
  if (repeatedHeading !== null) {
    return [
      {
        problem: `Two columns could be the player's ${quoted(repeatedHeading)}. Rename or remove the one that is not.`,
      },
    ];
  }
  const cells = cellsOf(line, separator);
  const isOutOfStep =
    separator === SPACES
      ? cells.length !== columns.length
      : separator === ',' && cells.slice(columns.length).some(Boolean);
  if (isOutOfStep && columns.some(holdsOtherDates)) {
    return [
      {
        problem: `${quoted(line)} does not line up with the headings. Give it one cell for each, and put quotes around a cell that has a comma.`,
      },
    ];
  }
  if (isOutOfStep || cells.length === 1) return readLooseLine(line);
  if (isAdultsRow(cells, table)) return [];

  if (!columns.some(({ field }) => NAME_FIELDS.includes(field))) {
    const unexplained = cells.filter(
      (_, index) => columns[index] === undefined || !holdsSomethingElse(columns[index]),
    );
    return [readTypedLine(unexplained.join('\t'))];
  }
  const entries = players.flatMap((places) => readPlayer(places, cells, table));
  return entries.length === 0 && /\p{L}/u.test(line) ? [noName(line)] : entries;
}
