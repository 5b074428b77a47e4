import type { Input, Output } from '../../domain/contract';
import type { Roster, Team } from '../../domain/contract/teams';
import { invitedOnTeam } from '../models/invites';
import { teamRoster } from '../models/players';
import { AFTER_EVERY_ID, groupBy, idsOf, mapPage, newId, toPage } from '../models/queries';
import { entriesOfTeam, liveEntriesOfTeam, standingEntryId } from '../models/registrations';
import {
  findTeam,
  insertTeam,
  pageOfTeams,
  playersOfTeams,
  retireTeam,
  saveTeamName,
  type TeamRow,
} from '../models/teams';
import type { Caller, Reading, Transaction } from './context';
import { ownerFacts } from './entryChecks';
import { personChanged } from './notify';
import { isClaimed, toRosterPlayer } from './playerViews';
import { conflict, notFound } from './refusal';
import { requireDivision } from './tournamentViews';

export async function requireOwnTeam({ db }: Reading, caller: Caller, id: string): Promise<TeamRow> {
  const team = await findTeam(db, { id });
  if (team?.coachId !== caller.id) throw notFound('team');
  return team;
}

/** Reads the players of all these teams at once. */
async function withPlayers({ db }: Reading, rows: TeamRow[]): Promise<(row: TeamRow) => Team> {
  const playersOf = groupBy(await playersOfTeams(db, idsOf(rows)), ({ teamId }) => teamId);
  return (row) => ({ ...row, playerIds: playersOf(row.id).map(({ playerId }) => playerId) });
}

async function toTeam(view: Reading, row: TeamRow): Promise<Team> {
  return (await withPlayers(view, [row]))(row);
}

export async function listTeams(
  view: Reading,
  caller: Caller,
  { cursor = AFTER_EVERY_ID }: Input<'listTeams'>,
): Promise<Output<'listTeams'>> {
  const page = toPage(await pageOfTeams(view.db, { coachId: caller.id, cursor }));
  return mapPage(page, await withPlayers(view, page.items));
}

export async function getTeam(view: Reading, caller: Caller, { id }: Input<'getTeam'>): Promise<Team> {
  return toTeam(view, await requireOwnTeam(view, caller, id));
}

export async function createTeam(
  tx: Transaction,
  caller: Caller,
  { name }: Input<'createTeam'>,
): Promise<Team> {
  const team = { id: newId(), name, coachId: caller.id, createdAt: tx.now };
  await insertTeam(tx.db, team);
  tx.changed([caller.id], 'teams');
  return { ...team, playerIds: [] };
}

export async function renameTeam(
  tx: Transaction,
  caller: Caller,
  { id, name }: Input<'renameTeam'>,
): Promise<Team> {
  const team = await requireOwnTeam(tx, caller, id);
  await saveTeamName(tx.db, id, name);
  tx.changed([caller.id], 'teams', 'registrations');
  const hasEntered = (await entriesOfTeam(tx.db, { id, cursor: AFTER_EVERY_ID })).length > 0;
  if (hasEntered) tx.changed('everyone', 'schedule', 'games');
  return toTeam(tx, { ...team, name });
}

export async function deleteTeam(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'deleteTeam'>,
): Promise<void> {
  const { playerIds } = await getTeam(tx, caller, { id });
  const [entry] = await liveEntriesOfTeam(tx.db, { id, today: tx.today });
  if (entry)
    throw conflict(
      'has_entries',
      `${entry.teamName} is entered in ${entry.title}, so it can't be deleted yet.`,
    );
  await retireTeam(tx.db, id);
  for (const playerId of playerIds) await personChanged(tx, playerId);
  tx.changed([caller.id], 'teams');
}

export async function getRoster(
  view: Reading,
  caller: Caller,
  { id: teamId, divisionId = '' }: Input<'getRoster'>,
): Promise<Roster> {
  await requireOwnTeam(view, caller, teamId);
  const division = divisionId ? await requireDivision(view, caller, divisionId) : undefined;
  const rows = await teamRoster(view.db, { viewerId: caller.id, teamId, divisionId });
  const { owner, waiverPublished } = await ownerFacts(view, caller.id);
  const unclaimedIds = idsOf(rows.filter((row) => !isClaimed(row)));
  const invited = unclaimedIds.length > 0 ? await invitedOnTeam(view.db, { teamId, now: view.now }) : [];
  return {
    players: rows.map((row) => toRosterPlayer(row, caller, view.today, division)),
    invitedIds: idsOf(invited).filter((id) => unclaimedIds.includes(id)),
    waiverPublished,
    ownerWaiverSigned: owner.waiverSigned,
    registrationId: (await standingEntryId(view.db, { teamId, divisionId }))?.id ?? null,
  };
}
