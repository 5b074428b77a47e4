import { nameWords } from '../text';
import { takeDates } from './dates';
import { cellsOf, type Separator, SEPARATORS } from './lines';

const FIELDS = {
  name: /^(?:|names?|name(?:last(?:name)?first|first(?:name)?last)(?:name)?|(?:lastfirst|firstlast|firstnamelast|lastnamefirst)(?:name)?|nombrecompleto|nombre)$/,
  first: /^(?:first|firstname|namefirst|fname|givennames?|forename)$/,
  last: /^(?:last|lastname|namelast|lname|surname|familyname|apellidos?)$/,
  suffix: /^(?:name)?suffix$/,
  dob: /^(?:dob|datebirth|birthdate|birthday|bday|bdate|birthdt|birth|born|bornon|dateborn|fechadenacimiento|nacimiento)(?:dob|age)?$/,
  month: /^(?:(?:birth|dob)month|month(?:birth)?)$/,
  day: /^(?:daybirth|dobday|day)$/,
  year: /^(?:(?:birth|dob)year|year(?:birth|born)|yob)$/,
  role: /^(?:role|type|position|pos|title|rosterrole|teamrole|rostertype)$/,
  isStaff: /^a?(?:coach|staff|nonplayer)$/,
};

export type Field = keyof typeof FIELDS;

export interface Column {
  heading: string;
  field: Field | null;
  /** Which player of the row the heading names, as in athlete_2_dob; null when it names none. */
  player: number | null;
}

export interface Headings {
  separator: Separator;
  columns: Column[];
}

const LONGEST_HEADING = 80;
const PLAYER_WORD =
  /^(?:player|athlete|participant|child|kid|student|camper|member|registrant|jugador)(?:s)?/;
const FILLER =
  /^(?:s|what|is|of|the|your|and|full|legal|required|optional|m{1,3}|d{1,2}|y{2,4}|mmddyyyy|\d+)$/;
const SOMEONE_ELSE = /parent|guardian|mother|father|\bmom|\bdad|contact|emergency|coach|account|\buser/i;
const OTHER_EVENT =
  /regist|\breg\b|sign|join|paid|pay|creat|updat|modif|added|expir|waiver|physical|submit|stamp|start|order|enrol|tryout|verif|since|note|comment/i;
const OTHER_DETAIL =
  /^(?:#|no\.?|num|id|age|ht|wt|sex)$|jersey|number|phone|cell|mobile|mail|gender|grade|school|team|size|height|weight|address|city|zip|allerg/i;
const HEADING_WORD =
  /^(?:name|first|last|dob|date|birth|birthday|birthdate|born|jersey|number|no|age|phone|email|position|list)s?$/;

function wordsOf(heading: string): string[] {
  const spaced = heading
    .replace(/\bd\W?o\W?b\b/i, 'dob')
    .replace(/([a-z])(?=[A-Z\d])|(\d)(?=\D)/g, '$1$2 ')
    .replace('#', ' number ');
  return nameWords(spaced.replace(/[=+|<>^$]/g, ' '));
}

function columnFor(heading: string): Column {
  // A hint in brackets changes nothing, unless it says whose column this is or which part of the name.
  const title = SOMEONE_ELSE.test(heading)
    ? heading
    : heading.replace(/\((?!first|last|player|child|athlete)[^()]*\)/i, '');
  const words = title.length > LONGEST_HEADING ? [] : wordsOf(title);
  const key = words.filter((word) => !FILLER.test(word)).join('');
  if (key === '') return { heading, field: null, player: null };
  const field = (Object.keys(FIELDS) as Field[]).find((candidate) =>
    FIELDS[candidate].test(key.replace(PLAYER_WORD, '')),
  );
  const player = PLAYER_WORD.test(key) ? Number(words.find((word) => /^\d+$/.test(word)) ?? 1) : null;
  return { heading, field: field ?? null, player };
}

/** Whether a date under this heading is plainly not the player's date of birth. */
export function holdsOtherDates({ heading }: Column): boolean {
  const words = heading.replace(/_/g, ' ');
  return SOMEONE_ELSE.test(words) || OTHER_EVENT.test(words);
}

export function holdsSomethingElse(column: Column): boolean {
  return column.field === null && (holdsOtherDates(column) || OTHER_DETAIL.test(column.heading));
}

function isKeyColumn({ field }: Column): boolean {
  return field === 'name' || field === 'first' || field === 'last' || field === 'dob';
}

// A cell reading "Player" or "Last" can also be a role or a surname, so one such word is not enough.
function areHeadings(columns: Column[], isFirstTable: boolean): boolean {
  const filled = columns.filter((column) => column.heading !== '');
  const keyColumns = filled.filter(isKeyColumn);
  if (new Set(keyColumns.map(({ field }) => field)).size > 1) return true;
  if (!isFirstTable || keyColumns.length === 0 || filled.length < 2) return false;
  const recognised = filled.filter((column) => column.field !== null || holdsSomethingElse(column));
  if (recognised.length > filled.length / 2 || keyColumns.some(({ heading }) => /name/i.test(heading)))
    return true;
  return keyColumns[0]?.field === 'dob' && (filled.length > 2 || !filled[0]?.heading.includes(' '));
}

export function readHeadings(line: string, isFirstTable: boolean): Headings | null {
  if (
    !/name|first|last|d.?o.?b|birth|born|b-?day|player|athlete|participant|child|kid|student|member|nombre|jugador/i.test(
      line,
    )
  )
    return null;
  if (takeDates(line).dates.length > 0) return null;
  const candidates = SEPARATORS.filter((separator) => line.includes(separator))
    .map((separator) => ({ separator, columns: cellsOf(line, separator).map(columnFor) }))
    .filter(({ columns }) => areHeadings(columns, isFirstTable));
  return candidates[0] ?? null;
}

/** "Name", or "Name DOB": headings with nothing to split them at, over lines that are read one by one. */
export function isBareHeading(line: string): boolean {
  if (line.length > LONGEST_HEADING || takeDates(line).dates.length > 0) return false;
  const words = wordsOf(line).filter((word) => !FILLER.test(word));
  return (
    words.some((word) => word.length > 2) &&
    words.every((word) => HEADING_WORD.test(word) || word.replace(PLAYER_WORD, '') === '')
  );
}

export function saysDayFirst({ columns }: Headings): boolean {
  return columns.some(
    ({ field, heading }) => field === 'dob' && /(?<![a-z][/.-])\bdd?[/. -]mm?\b/i.test(heading),
  );
}
