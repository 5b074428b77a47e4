import type { Input, Output } from '../../domain/contract';
import type { Player } from '../../domain/contract/players';
import { LIMITS } from '../../domain/limits';
import { ageOn } from '../../domain/rules/age';
import type { Day } from '../../domain/rules/calendar';
import { hasCoachTools } from '../../domain/rules/roles';
import { sameName } from '../../domain/rules/text';
import { isOwnPlayer } from '../models/nameSearch';
import { type PlayerRow, teamRoster } from '../models/players';
import { deleteMembership, insertMembership, type TeamRow, teamsLeftBy } from '../models/teams';
import { shownName } from '../models/users';
import { latestVersionNumber } from '../models/waivers';
import type { Caller, Reading, Transaction } from './context';
import { familyOf, notify, personChanged } from './notify';
import { checkBirthDate, createPerson } from './persons';
import { isClaimed, loadPlayer, requirePlayer, toPlayer, validWaiverId } from './playerViews';
import { brokenRule, conflict, notFound, noWaiver } from './refusal';
import { requireOwnTeam } from './teams';

interface TeamWithPlayers extends TeamRow {
  players: PlayerRow[];
}

async function requireTeamWithPlayers(
  tx: Transaction,
  caller: Caller,
  teamId: string,
): Promise<TeamWithPlayers> {
  const team = await requireOwnTeam(tx, caller, teamId);
  return { ...team, players: await teamRoster(tx.db, { viewerId: caller.id, teamId, divisionId: '' }) };
}

async function join(tx: Transaction, team: TeamWithPlayers, player: PlayerRow): Promise<void> {
  if (team.players.length >= LIMITS.teamPlayers) {
    throw brokenRule('team_full', `A team holds at most ${LIMITS.teamPlayers} players.`);
  }
  await insertMembership(tx.db, 'teamPlayers', { teamId: team.id, playerId: player.id });
  team.players.push(player);
  await personChanged(tx, player.id);
}

async function addKnownPlayer(
  tx: Transaction,
  caller: Caller,
  team: TeamWithPlayers,
  playerId: string,
): Promise<string> {
  if (team.players.some(({ id }) => id === playerId)) return playerId;
  const inReach = hasCoachTools(caller) || (await isOwnPlayer(tx.db, caller.id, playerId));
  const player = await requirePlayer(tx, caller, playerId, ({ name }) => inReach && name !== null);
  if ((await teamsLeftBy(tx.db, { playerId })).some(({ id }) => id === team.id)) {
    throw conflict(
      'left_team',
      `${player.name} left this team. The family can allow it again from their account.`,
    );
  }
  await join(tx, team, player);
  await notify(
    tx,
    (await familyOf(tx, player)).filter((id) => id !== caller.id),
    {
      type: 'family_changed',
      title: `${player.name} was added to ${team.name}`,
      body: `${shownName(caller.name)} runs this team. You can leave it at any time.`,
      linkId: playerId,
    },
  );
  return playerId;
}

/** A date that the owner may not see is matched by age alone, or guessing would reveal it. */
function isBornOn({ today }: Reading, caller: Caller, player: PlayerRow, dob: Day): boolean {
  const seen = toPlayer(player, caller, today);
  return seen.dob === undefined ? seen.age === ageOn(dob, today) : seen.dob === dob;
}

/** The same name and date of birth is the same player, and so is the same name with no date given. */
async function addNewPlayer(
  tx: Transaction,
  caller: Caller,
  team: TeamWithPlayers,
  name: string,
  dob: Day | null,
): Promise<string> {
  const twin = team.players.find(
    (other) => sameName(other.name ?? '', name) && (dob === null || isBornOn(tx, caller, other, dob)),
  );
  if (twin) return twin.id;
  const { id } = await createPerson(tx, { name, dob, player: 1, createdById: caller.id });
  await join(tx, team, await requirePlayer(tx, caller, id));
  return id;
}

export async function addTeamPlayer(
  tx: Transaction,
  caller: Caller,
  input: Input<'addTeamPlayer'>,
): Promise<Player> {
  const { playerId, name, dob = null } = input;
  const team = await requireTeamWithPlayers(tx, caller, input.id);
  if (playerId) return loadPlayer(tx, caller, await addKnownPlayer(tx, caller, team, playerId));
  if (name === undefined) throw brokenRule('invalid', 'Enter a name.', 'name');
  if (dob) checkBirthDate(tx, dob);
  return loadPlayer(tx, caller, await addNewPlayer(tx, caller, team, name, dob));
}

export async function addTeamPlayerList(
  tx: Transaction,
  caller: Caller,
  { id, players }: Input<'addTeamPlayerList'>,
): Promise<Output<'addTeamPlayerList'>> {
  const team = await requireTeamWithPlayers(tx, caller, id);
  const sizeBefore = team.players.length;
  for (const [index, { name, dob = null }] of players.entries()) {
    if (dob) checkBirthDate(tx, dob, `players.${index}.dob`);
    await addNewPlayer(tx, caller, team, name, dob);
  }
  const added = team.players.length - sizeBefore;
  return { added, alreadyOnTeam: players.length - added };
}

export async function removeTeamPlayer(
  tx: Transaction,
  caller: Caller,
  { id, playerId }: Input<'removeTeamPlayer'>,
): Promise<void> {
  const team = await requireTeamWithPlayers(tx, caller, id);
  if (!team.players.some((player) => player.id === playerId)) return;
  await personChanged(tx, playerId);
  await deleteMembership(tx.db, 'teamPlayers', { teamId: id, playerId });
}

async function remind(
  tx: Transaction,
  caller: Caller,
  team: TeamRow,
  players: PlayerRow[],
): Promise<{ reminded: number }> {
  if (!(await latestVersionNumber(tx.db, {}))) throw noWaiver();
  const unsigned = players.filter((player) => isClaimed(player) && validWaiverId(player, tx.today) === null);
  for (const player of unsigned) {
    await notify(tx, await familyOf(tx, player), {
      type: 'waiver_reminder',
      title: `${shownName(player.name)} needs a waiver`,
      body: `${shownName(caller.name)} is waiting for it to register ${team.name}.`,
      linkId: player.id,
    });
  }
  return { reminded: unsigned.length };
}

export async function remindFamily(
  tx: Transaction,
  caller: Caller,
  { id, playerId }: Input<'remindFamily'>,
): Promise<Output<'remindFamily'>> {
  const team = await requireTeamWithPlayers(tx, caller, id);
  const player = team.players.find((one) => one.id === playerId);
  if (!player) throw notFound('player');
  if (!isClaimed(player))
    throw brokenRule('not_claimed', `Nobody has accepted ${player.name}'s invitation yet. Send the link.`);
  return remind(tx, caller, team, [player]);
}

export async function remindEveryone(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'remindEveryone'>,
): Promise<Output<'remindEveryone'>> {
  const team = await requireTeamWithPlayers(tx, caller, id);
  return remind(tx, caller, team, team.players);
}
