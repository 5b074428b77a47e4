import type { Player } from '../../domain/contract/players';
import type { RosterPlayer } from '../../domain/contract/teams';
import { type AgeLimit, ageOn, eligibility, isAdult, OLDEST_AGE } from '../../domain/rules/age';
import type { Day } from '../../domain/rules/calendar';
import { isStaff } from '../../domain/rules/roles';
import { findPlayer, type PlayerRow, type RosterRow } from '../models/players';
import { shownName } from '../models/users';
import type { Caller, Reading } from './context';
import { notFound } from './refusal';

export function isClaimed(row: PlayerRow): boolean {
  return row.hasLogin === 1 || row.viewerIsGuardian !== null;
}

export function isFamily(row: PlayerRow, caller: Caller): boolean {
  return row.id === caller.id || row.viewerIsGuardian === 1;
}

function canEdit(row: PlayerRow, caller: Caller): boolean {
  return isStaff(caller) || (isClaimed(row) ? isFamily(row, caller) : row.createdById === caller.id);
}

export function canSign(row: PlayerRow, caller: Caller, today: Day): boolean {
  return isAdult(row.dob, today) ? row.id === caller.id : row.viewerIsGuardian === 1;
}

/** A guardian's signature stops counting for new entries on the player's eighteenth birthday. */
export function validWaiverId(row: PlayerRow, today: Day): string | null {
  return isAdult(row.dob, today) ? row.ownWaiverId : row.guardianWaiverId;
}

/** Outside the staff's own routes, the one place that decides who sees a date of birth. */
export function toPlayer(row: PlayerRow, caller: Caller, today: Day): Player {
  const editable = canEdit(row, caller);
  return {
    id: row.id,
    name: shownName(row.name),
    age: row.dob === null ? null : ageOn(row.dob, today),
    dob: editable ? row.dob : undefined,
    claimed: isClaimed(row),
    canEdit: editable,
  };
}

export function toRosterPlayer(row: RosterRow, caller: Caller, today: Day, limit?: AgeLimit): RosterPlayer {
  const { id, name, dob, claimed, canEdit: editable } = toPlayer(row, caller, today);
  const { age, eligible, reason } = eligibility(row.dob, limit ?? { maxAge: OLDEST_AGE, cutoffDate: today });
  return {
    id,
    name,
    age,
    dob,
    claimed,
    canEdit: editable,
    eligible,
    reason,
    waiverSigned: validWaiverId(row, today) !== null,
    alreadyEntered: row.rivalEntryId !== null,
    adult: isAdult(row.dob, today),
    canSign: canSign(row, caller, today),
  };
}

/** A player whom `allowed` refuses is answered like one who does not exist. */
export async function requirePlayer(
  { db }: Reading,
  caller: Caller,
  id: string,
  allowed: (row: PlayerRow, caller: Caller) => boolean = () => true,
): Promise<PlayerRow> {
  const row = await findPlayer(db, { id, viewerId: caller.id });
  if (!row || !allowed(row, caller)) throw notFound('player');
  return row;
}

export function requireEditablePlayer(view: Reading, caller: Caller, id: string): Promise<PlayerRow> {
  return requirePlayer(view, caller, id, canEdit);
}

export async function loadPlayer(view: Reading, caller: Caller, id: string): Promise<Player> {
  return toPlayer(await requirePlayer(view, caller, id), caller, view.today);
}
