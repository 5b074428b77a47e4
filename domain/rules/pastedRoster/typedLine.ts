import type { Day } from '../calendar';
import { couldBePlayersBirth, DATE_MARK, findPartOfDate, takeDates } from './dates';
import { type Entry, mayBeParent, noName, notAWholeDate, quoted, severalNames } from './entry';
import { cellsOf, SEPARATORS, SPACES } from './lines';
import {
  nameFrom,
  namePieces,
  type Piece,
  withoutContacts,
  withoutLabelledDetails,
  withoutListMark,
} from './names';
import {
  BIRTH_LABEL,
  BORN_LABEL,
  DATES_THE_LIST,
  ENDS_WITH_STAFF_ROLE,
  FAMILY_DETAILS,
  FAMILY_ROLE,
  STAFF_ROLE,
  STARTS_WITH_ADULT_ROLE,
  TITLE,
} from './vocabulary';

/** The line with a tab between its cells. A comma that may be a person's own, as in "Ruiz, Eli", stays. */
function withTabs(line: string): string {
  const separator = SEPARATORS.find((candidate) => line.includes(candidate));
  if (separator === undefined || separator === SPACES) return line;
  const isTableRow = separator !== ',' || /^ *"|, *"|,\S*,|\p{L},\p{L}.*,/u.test(line);
  return isTableRow ? cellsOf(line, separator).join('\t') : line;
}

export function isTitle(line: string, today: Day): boolean {
  const { dates, rest } = takeDates(withoutContacts(withoutListMark(line)));
  const [opening = ''] = rest.trim().split(/[\t;|,(]| [–—-] /);
  if (!DATES_THE_LIST.test(opening) && dates.some((date) => couldBePlayersBirth(date, today))) return false;
  // After a date, or in a later cell, the same words are a note on a player.
  if (dates.length > 0) return TITLE.test(opening.split(DATE_MARK)[0] ?? '');
  return line.startsWith('```') || TITLE.test(opening) || /\broster\W*$/i.test(rest);
}

/** The parts of a line, of which a role would be a whole one. */
function partsOf(text: string): string[] {
  return text.split(/[\t;|,()[\]]| [–—-] /).map((part) => part.trim());
}

export function isAdultsLine(line: string): boolean {
  const text = withoutListMark(line).trim();
  if (STARTS_WITH_ADULT_ROLE.test(text)) return true;
  const parts = partsOf(takeDates(text).rest.replace(DATE_MARK, '\t'));
  return parts.some((part) => STAFF_ROLE.test(part)) || ENDS_WITH_STAFF_ROLE.test(parts[0] ?? '');
}

/** The date on a line such as "DOB: 3/4/17", or null when the line says anything else. */
export function labelledDateIn(line: string): string | null {
  const { dates, rest } = takeDates(line);
  const unlabelled = rest.replace(BIRTH_LABEL, '').replace(BORN_LABEL, '');
  return dates.length === 1 && unlabelled !== rest && !/\p{L}/u.test(unlabelled) ? (dates[0] ?? null) : null;
}

/** Whether words after the date could be the rest of the name, or another player's. */
function couldBeName({ text }: Piece, name: string, isTableRow: boolean): boolean {
  if (!name.includes(' ')) return true;
  if (isTableRow) return false;
  return (/^\p{Lu}/u.test(name) ? /^\p{Lu}\S* (?:.* )?\p{Lu}\S*$/u : /^\S+ \S+$/).test(text);
}

/** Reads a line that no heading explains, by what each part of it looks like. */
export function readTypedLine(line: string): Entry {
  const tabbed = withTabs(withoutListMark(line));
  const noContacts = withoutContacts(tabbed);
  const { dates, rest } = takeDates(withoutLabelledDetails(noContacts).replace(BORN_LABEL, '\t'));
  if (dates.length > 1) {
    return {
      problem: `This line has more than one date: ${quoted(dates.join(', '))}. Give each player a line with only their date of birth, or add headings.`,
    };
  }
  const [dateText = null] = dates;
  if (dateText === null) {
    const partOfDate = findPartOfDate(rest);
    if (partOfDate !== null) return { problem: notAWholeDate(partOfDate) };
    const afterName = partsOf(tabbed).slice(1);
    if (afterName.some((part) => FAMILY_ROLE.test(part))) return { problem: mayBeParent(line) };
  }

  const [beforeDate = '', afterDate = ''] = rest.split(DATE_MARK);
  const before = namePieces(beforeDate);
  const after = namePieces(afterDate);
  const name = nameFrom(before.length > 0 ? before : after, false);
  if (name === null) return noName(line);
  if ('problem' in name) return name;

  // Past the date of birth, a name with a phone number or an email is a contact.
  const hasSecondName =
    before.length > 0 &&
    noContacts === tabbed &&
    after.some((piece) => couldBeName(piece, name.text, tabbed.includes('\t')));
  const dateFollowsParent = dateText !== null && FAMILY_DETAILS.test(beforeDate.replace(/\([^()]*\)/g, ''));
  return hasSecondName || dateFollowsParent ? { problem: severalNames(line) } : { name, dateText };
}

/** The player on a typed line, or nobody when it is a coach's or a parent's. */
export function readLooseLine(line: string): Entry[] {
  return isAdultsLine(line) ? [] : [readTypedLine(line)];
}
