import type { Division, Tournament } from '../contract/tournaments';
import type { Day } from './calendar';
import { isPastDeadline } from './registration';
import { nameKey, nameWords, sameName } from './text';

// "10U", "10 u", "U10", "U-10", "10 & under".
const AGE_IN_NAME = /\b(\d{1,2})[ -]?(?:u|(?:& |and )?under)\b|\bu[ -]?(\d{1,2})\b/i;

export function isOpenForEntries(tournament: Tournament, today: Day): boolean {
  return (
    tournament.status !== 'draft' && !isPastDeadline(tournament, today) && tournament.divisions.length > 0
  );
}

export function onlyOne<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/**
 * The one division that makes sense for a team: the only one, the one named like its last, or the one that the
 * team's name points to. The roster's ages play no part, or an over-age player would move the team up unnoticed.
 */
export function sensibleDivision(
  divisions: readonly Division[],
  team: { name: string; lastDivisionName?: string },
): Division | undefined {
  const { name, lastDivisionName = '' } = team;
  const [, ageFirst, ageLast] = AGE_IN_NAME.exec(name) ?? [];
  const words = nameWords(name);
  const namesGender = words.includes('boys') || words.includes('girls');
  const asNamed = divisions.filter(
    ({ maxAge, gender }) =>
      maxAge === Number(ageFirst ?? ageLast) && (!namesGender || words.includes(gender)),
  );
  const asLastTime = divisions.filter((division) => sameName(division.name, lastDivisionName));
  return onlyOne(divisions) ?? onlyOne(asLastTime) ?? onlyOne(asNamed);
}

/** The division names among some tournaments, once each, youngest first. */
export function divisionNames(tournaments: readonly Tournament[]): string[] {
  const divisions = tournaments
    .flatMap((tournament) => tournament.divisions)
    .sort((first, second) => first.maxAge - second.maxAge || first.name.localeCompare(second.name));
  return [...new Map(divisions.map(({ name }) => [nameKey(name), name])).values()];
}
