import { type AgeLimit, eligibility } from '../../domain/rules/age';
import type { Day } from '../../domain/rules/calendar';
import { entryRoster } from '../models/players';
import { type EntryRow, liveEntriesInDivision } from '../models/registrations';
import { shownName } from '../models/users';
import type { Transaction } from './context';
import { notify } from './notify';

type AgeFacts = AgeLimit & { dob: Day | null };

/** The entry stays. Its roster shows the flag by itself, so all that is left is to tell the owner. */
export async function flagIfNewlyIneligible(
  tx: Transaction,
  entry: EntryRow,
  playerName: string,
  before: AgeFacts,
  after: AgeFacts,
): Promise<void> {
  const { eligible, reason } = eligibility(after.dob, after);
  if (eligible || !eligibility(before.dob, before).eligible) return;
  await notify(tx, [entry.ownerId], {
    type: 'entry_changed',
    title: `${playerName} is no longer eligible`,
    body: `${reason} in ${entry.title}. The entry of ${entry.teamName} still stands.`,
    linkId: entry.id,
  });
}

export async function flagEntriesInDivision(
  tx: Transaction,
  divisionId: string,
  before: AgeLimit,
  after: AgeLimit,
): Promise<void> {
  if (before.maxAge === after.maxAge && before.cutoffDate === after.cutoffDate) return;
  for (const entry of await liveEntriesInDivision(tx.db, { id: divisionId, today: tx.today })) {
    for (const { name, dob } of await entryRoster(tx.db, {
      ...entry,
      registrationId: entry.id,
      viewerId: entry.ownerId,
    })) {
      await flagIfNewlyIneligible(tx, entry, shownName(name), { ...before, dob }, { ...after, dob });
    }
  }
}
