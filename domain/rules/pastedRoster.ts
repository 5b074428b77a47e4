import { LIMITS } from '../limits';
import type { Day } from './calendar';
import { readListedDate } from './pastedRoster/dates';
import { type Entry, quoted, severalNames } from './pastedRoster/entry';
import { playersLines } from './pastedRoster/playersLines';
import { type ScannedLine, scanList } from './pastedRoster/scan';
import { byteCount, cleanText, codePointCount, nameKey } from './text';

export interface PastedPlayer {
  name: string;
  dob: Day | null;
}

export interface PastedProblem {
  /** Counted from 1 in the pasted text. */
  line: number;
  message: string;
}

export interface PastedRoster {
  players: PastedPlayer[];
  problems: PastedProblem[];
}

/** The ways of splitting a name in two that some line of the list uses beyond doubt. */
function provenJoins(lines: ScannedLine[]): Set<string> {
  const joins = lines.flatMap(({ entries }) =>
    entries.flatMap((entry) => ('name' in entry ? (entry.name.joined ?? []) : [])),
  );
  return new Set(joins.filter(({ sure }) => sure).map(({ by }) => by));
}

function playerFrom(
  entry: Entry,
  today: Day,
  dayFirstLine: number | null,
  joins: Set<string>,
): PastedPlayer | { problem: string } {
  if ('problem' in entry) return entry;
  const date = entry.dateText === null ? { dob: null } : readListedDate(entry.dateText, today, dayFirstLine);
  if ('problem' in date) return date;
  const { text, joined } = entry.name;
  if (joined !== undefined && !joins.has(joined.by)) return { problem: severalNames(joined.typed) };
  const name = cleanText(text);
  if (codePointCount(name) > LIMITS.name) {
    return { problem: `${quoted(name)} is over ${LIMITS.name} characters. Shorten the name.` };
  }
  return { name, dob: date.dob };
}

/** The players in pasted spreadsheet cells or typed lines, and a message for each line that is unclear. */
export function readPastedRoster(text: string, today: Day): PastedRoster {
  if (text.length > LIMITS.pastedListBytes || byteCount(text) > LIMITS.pastedListBytes) {
    const message = `This list is over ${LIMITS.pastedListBytes / 1024} KB. Paste only the names and dates of birth.`;
    return { players: [], problems: [{ line: 1, message }] };
  }

  const scan = scanList(text, today);
  const lines = playersLines(scan, today);
  const joins = provenJoins(lines);
  const players = new Map<string, PastedPlayer>();
  const problems: PastedProblem[] = [];
  for (const { number, entries } of lines) {
    for (const entry of entries) {
      const player = playerFrom(entry, today, scan.dayFirstLine, joins);
      if ('problem' in player) {
        problems.push({ line: number, message: player.problem });
        continue;
      }
      const key = `${nameKey(player.name)} ${player.dob}`;
      if (!players.has(key)) players.set(key, player);
    }
  }
  return { players: [...players.values()], problems };
}
