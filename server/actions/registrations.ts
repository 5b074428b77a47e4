import type { Input } from '../../domain/contract';
import type { Registration } from '../../domain/contract/registrations';
import { LIMITS } from '../../domain/limits';
import { canChangeEntryRoster, isPastDeadline, UNPAID_HOLD } from '../../domain/rules/registration';
import { anyGameOf } from '../models/games';
import { type RosterRow, teamRoster } from '../models/players';
import { newId } from '../models/queries';
import {
  deleteEntryPlayer,
  type EntryRow,
  insertEntry,
  insertEntryPlayer,
  standingEntryId,
} from '../models/registrations';
import type { Caller, Transaction } from './context';
import { entryObstacle } from './entryChecks';
import { announceEntry, entryChanged, entryPayable } from './entryPayable';
import { getRegistration, requireEntry, rosterOfEntry, toRegistration } from './entryViews';
import { notify, personChanged } from './notify';
import { validWaiverId } from './playerViews';
import { brokenRule, conflict, notFound } from './refusal';
import { cancelItem, recordStaffAction } from './settlement';
import { requireOwnTeam } from './teams';
import { requireDivision } from './tournamentViews';

function pickPlayers(team: RosterRow[], playerIds: string[]): RosterRow[] {
  if (!playerIds.every((playerId) => team.some(({ id }) => id === playerId)))
    throw notFound('player on this team');
  return team.filter(({ id }) => playerIds.includes(id));
}

/** The players have passed `entryObstacle`, so each has a waiver. */
async function enter(
  tx: Transaction,
  registrationId: string,
  divisionId: string,
  rows: RosterRow[],
): Promise<void> {
  for (const row of rows) {
    const waiverId = validWaiverId(row, tx.today) as string;
    await insertEntryPlayer(tx.db, { registrationId, playerId: row.id, divisionId, waiverId });
  }
}

export async function register(
  tx: Transaction,
  caller: Caller,
  { teamId, divisionId, playerIds }: Input<'register'>,
): Promise<Registration> {
  await requireOwnTeam(tx, caller, teamId);
  const division = await requireDivision(tx, caller, divisionId);
  if (!division.published) throw brokenRule('draft', 'This tournament is a draft. Publish it first.');
  const standing = await standingEntryId(tx.db, { teamId, divisionId });
  if (standing) return getRegistration(tx, caller, standing);

  const team = await teamRoster(tx.db, { viewerId: caller.id, teamId, divisionId });
  const rows = playerIds ? pickPlayers(team, playerIds) : team;
  const deadlinePassed = isPastDeadline(division, tx.today);
  const obstacle = await entryObstacle(tx, { ownerId: caller.id, rows, limit: division, deadlinePassed });
  if (obstacle) throw obstacle;

  const id = newId();
  const free = division.feeCents === 0;
  await insertEntry(tx.db, {
    id,
    teamId,
    divisionId,
    ownerId: caller.id,
    status: free ? 'registered' : 'pending_payment',
    feeCents: division.feeCents,
    expiresAt: free ? null : tx.now + UNPAID_HOLD,
    createdAt: tx.now,
  });
  await enter(tx, id, divisionId, rows);
  const entry = await requireEntry(tx, id);
  if (free) await announceEntry(tx, entry);
  entryChanged(tx, entry);
  return toRegistration(tx, caller, entry, rows);
}

async function requireOpenEntry(tx: Transaction, caller: Caller, id: string): Promise<EntryRow> {
  const entry = await requireEntry(tx, id, caller.id);
  if (entry.status === 'cancelled') throw conflict('cancelled', 'This entry was cancelled.');
  if (!canChangeEntryRoster(entry, tx.today))
    throw brokenRule('roster_closed', 'The tournament has started, so its rosters are closed.');
  return entry;
}

export async function addEntryPlayer(
  tx: Transaction,
  caller: Caller,
  { id, playerId }: Input<'addEntryPlayer'>,
): Promise<Registration> {
  const entry = await requireOpenEntry(tx, caller, id);
  const entered = await rosterOfEntry(tx, entry, caller.id);
  if (!entered.some((row) => row.id === playerId)) {
    if (entered.length >= LIMITS.teamPlayers)
      throw brokenRule('team_full', `An entry holds at most ${LIMITS.teamPlayers} players.`);
    const rows = pickPlayers(await teamRoster(tx.db, { ...entry, viewerId: caller.id }), [playerId]);
    const obstacle = await entryObstacle(tx, { ownerId: caller.id, rows, limit: entry });
    if (obstacle) throw obstacle;
    await enter(tx, id, entry.divisionId, rows);
    await personChanged(tx, playerId);
  }
  return toRegistration(tx, caller, entry);
}

export async function removeEntryPlayer(
  tx: Transaction,
  caller: Caller,
  { id, playerId }: Input<'removeEntryPlayer'>,
): Promise<Registration> {
  const entry = await requireOpenEntry(tx, caller, id);
  await personChanged(tx, playerId);
  await deleteEntryPlayer(tx.db, id, playerId);
  return toRegistration(tx, caller, entry);
}

export async function withdrawEntry(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'withdrawEntry'>,
): Promise<Registration> {
  const entry = await requireEntry(tx, id, caller.id);
  if (entry.status === 'registered' && entry.feeCents > 0)
    throw conflict('already_paid', 'This entry is paid. Ask staff to cancel it.');
  if (entry.status === 'registered' && (await anyGameOf(tx.db, entry)))
    throw conflict('has_games', 'This team has games in the schedule. Ask staff to cancel the entry.');
  await cancelItem(tx, entryPayable, id, 'withdrawn');
  return getRegistration(tx, caller, { id });
}

export async function cancelEntry(
  tx: Transaction,
  caller: Caller,
  { id, reason }: Input<'cancelEntry'>,
): Promise<Registration> {
  const entry = await requireEntry(tx, id);
  if (await cancelItem(tx, entryPayable, id, reason)) {
    await recordStaffAction(tx, caller, id, 'cancelled', reason);
    await notify(tx, [entry.ownerId], {
      type: 'entry_changed',
      title: `Staff cancelled ${entry.teamName}'s entry in ${entry.title}`,
      body: reason,
      linkId: id,
    });
  }
  return getRegistration(tx, caller, { id });
}
