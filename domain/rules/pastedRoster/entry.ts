/** A name from the list. One put together from two parts says how they were joined. */
export interface ListedName {
  text: string;
  /** Unless `sure`, the parts could as well be a name and something else, such as a parent. */
  joined?: { by: 'comma' | 'cells'; sure: boolean; typed: string };
}

export interface ListedPlayer {
  name: ListedName;
  dateText: string | null;
}

/** What a line says about one player, before the rest of the list is taken into account. */
export type Entry = ListedPlayer | { problem: string };

export function datesOf(entries: Entry[]): string[] {
  return entries.flatMap((entry) => ('problem' in entry ? [] : (entry.dateText ?? [])));
}

const QUOTED_LENGTH = 40;

/** A pasted value as a message shows it. */
export function quoted(value: string): string {
  const characters = Array.from(value.replace(/\s+/g, ' ').trim());
  return `"${characters.slice(0, QUOTED_LENGTH).join('')}${characters.length > QUOTED_LENGTH ? '…' : ''}"`;
}

export function noName(line: string): Entry {
  return { problem: `${quoted(line)} has no player's name. Add the name.` };
}

export function notAWholeDate(text: string): string {
  return `${quoted(text)} is not a whole date of birth. Write the month, day and year, like Mar 4, 2017.`;
}

export function severalNames(text: string): string {
  return `${quoted(text)} may be more than one name. Keep only the player's, or add headings such as Name, Date of birth and Parent.`;
}

export function mayBeParent(line: string): string {
  return `${quoted(line)} may be a parent. Remove the line or, for a player, keep only the name.`;
}
