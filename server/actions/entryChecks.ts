import { type AgeLimit, eligibility } from '../../domain/rules/age';
import { entryBlockers, type EntryFacts } from '../../domain/rules/registration';
import { findPlayer, type RosterRow } from '../models/players';
import { latestVersionNumber } from '../models/waivers';
import type { Reading } from './context';
import { validWaiverId } from './playerViews';
import { blocked, type Refusal } from './refusal';

export async function ownerFacts(
  { db, today }: Reading,
  id: string,
): Promise<Pick<EntryFacts, 'owner' | 'waiverPublished'>> {
  const owner = await findPlayer(db, { id, viewerId: id });
  const waiverSigned = owner !== undefined && validWaiverId(owner, today) !== null;
  return {
    owner: { id, waiverSigned },
    waiverPublished: waiverSigned || (await latestVersionNumber(db, {})) !== undefined,
  };
}

interface Candidate {
  ownerId: string;
  rows: RosterRow[];
  limit: AgeLimit;
  deadlinePassed?: boolean;
}

/** What stops these players from entering, or null when nothing does. */
export async function entryObstacle(
  view: Reading,
  { ownerId, rows, limit, deadlinePassed = false }: Candidate,
): Promise<Refusal | null> {
  const players = rows.map((row) => ({
    id: row.id,
    ...eligibility(row.dob, limit),
    waiverSigned: validWaiverId(row, view.today) !== null,
    alreadyEntered: row.rivalEntryId !== null,
  }));
  const blockers = entryBlockers({ players, deadlinePassed, ...(await ownerFacts(view, ownerId)) });
  return blockers.length > 0 ? blocked(blockers) : null;
}
