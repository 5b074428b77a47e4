import type { Input, Output } from '../../domain/contract';
import type { FamilyMember, Player } from '../../domain/contract/players';
import { isAdult } from '../../domain/rules/age';
import { isStaff } from '../../domain/rules/roles';
import { sameName } from '../../domain/rules/text';
import {
  childrenOf,
  deleteGuardianship,
  guardianIdsOf,
  guardiansOf,
  insertGuardianship,
} from '../models/guardianships';
import { deleteOpenInvite } from '../models/invites';
import { childPlayers, type PlayerRow } from '../models/players';
import { deleteFromUnfinishedEntries } from '../models/registrations';
import { deleteMembership, insertMembership, teamsLeftBy, teamsOfPlayer } from '../models/teams';
import { shownName, toNamed, updatePerson } from '../models/users';
import { revokeWaivers } from '../models/waivers';
import type { Caller, Reading, Transaction } from './context';
import { notify, personChanged } from './notify';
import { endPass, issuePass } from './passIssue';
import { checkBirthDate, createPerson } from './persons';
import { isFamily, loadPlayer, requirePlayer, toPlayer } from './playerViews';
import { brokenRule, notFound } from './refusal';

async function toFamilyMember({ db, today }: Reading, caller: Caller, row: PlayerRow): Promise<FamilyMember> {
  const teams = await teamsOfPlayer(db, { playerId: row.id, today });
  return {
    ...toPlayer(row, caller, today),
    hasLogin: row.hasLogin === 1,
    guardians: row.viewerIsGuardian === null ? [] : (await guardiansOf(db, { childId: row.id })).map(toNamed),
    teams: teams.map(({ id, name, ownerName }) => ({ id, name, ownerName: shownName(ownerName) })),
    teamsLeft: await teamsLeftBy(db, { playerId: row.id }),
  };
}

export async function getFamily(view: Reading, caller: Caller): Promise<Output<'getFamily'>> {
  const children: FamilyMember[] = [];
  for (const row of await childPlayers(view.db, { viewerId: caller.id })) {
    children.push(await toFamilyMember(view, caller, row));
  }
  return { me: await toFamilyMember(view, caller, await requirePlayer(view, caller, caller.id)), children };
}

/** Gives the caller the parent role too. */
export async function becomeGuardian(tx: Transaction, caller: Caller, childId: string): Promise<void> {
  if (!isAdult(caller.dob, tx.today))
    throw brokenRule('under_18', 'A parent or guardian must be 18 or older.');
  await insertGuardianship(tx.db, { childId, guardianId: caller.id });
  await updatePerson(tx.db, caller.id, { parent: 1 });
}

export async function addChild(
  tx: Transaction,
  caller: Caller,
  { name, dob }: Input<'addChild'>,
): Promise<Player> {
  checkBirthDate(tx, dob);
  const children = await childrenOf(tx.db, { guardianId: caller.id });
  let child = children.find((other) => other.dob === dob && sameName(other.name ?? '', name));
  if (!child) {
    child = await createPerson(tx, { name, dob, player: 1, createdById: caller.id });
    await becomeGuardian(tx, caller, child.id);
    await personChanged(tx, child.id);
  }
  return loadPlayer(tx, caller, child.id);
}

export async function removeGuardian(
  tx: Transaction,
  caller: Caller,
  { id, guardianId }: Input<'removeGuardian'>,
): Promise<void> {
  const player = await requirePlayer(tx, caller, id, (row) => isStaff(caller) || isFamily(row, caller));
  if (!isStaff(caller) && !(id === caller.id && isAdult(player.dob, tx.today))) {
    throw brokenRule('staff_needed', 'Only staff, or the player from age 18, can remove a guardian.');
  }
  if (!(await guardianIdsOf(tx.db, id)).includes(guardianId)) throw notFound('guardian');
  await personChanged(tx, id);
  await deleteGuardianship(tx.db, { childId: id, guardianId });
  // With no guardian left, the record must not fall back to whoever made it, or to an earlier code.
  await updatePerson(tx.db, id, { createdById: null });
  await deleteOpenInvite(tx.db, id);
  await revokeWaivers(tx.db, guardianId, id);
  // Their phone holds a copy of the pass.
  await endPass(tx, id);
  await issuePass(tx, id);
  await notify(tx, [guardianId], {
    type: 'family_changed',
    title: `You are no longer a guardian of ${shownName(player.name)}`,
    body: 'Write to us if that is a mistake.',
  });
}

/** Takes a player off their teams (or one of them) and those teams' unfinished entries, and tells each owner. */
export async function withdrawPlayer(
  tx: Transaction,
  player: { id: string; name: string | null },
  onlyTeamId?: string,
): Promise<number> {
  await personChanged(tx, player.id);
  const allTeams = await teamsOfPlayer(tx.db, { playerId: player.id, today: tx.today });
  const teams = allTeams.filter(({ id }) => onlyTeamId === undefined || id === onlyTeamId);
  await deleteFromUnfinishedEntries(tx.db, player.id, tx.today, onlyTeamId);
  for (const team of teams) {
    await deleteMembership(tx.db, 'teamPlayers', { teamId: team.id, playerId: player.id });
    await notify(tx, [team.coachId], {
      type: 'team_changed',
      title: `${shownName(player.name)} left ${team.name}`,
      body: 'They are off the team and its entries.',
      linkId: team.id,
    });
  }
  return teams.length;
}

export async function leaveTeam(
  tx: Transaction,
  caller: Caller,
  { id, teamId }: Input<'leaveTeam'>,
): Promise<void> {
  const player = await requirePlayer(tx, caller, id, isFamily);
  if ((await teamsLeftBy(tx.db, { playerId: id })).some((team) => team.id === teamId)) return;
  if ((await withdrawPlayer(tx, player, teamId)) === 0) throw notFound('team');
  await insertMembership(tx.db, 'teamsLeft', { teamId, playerId: id });
}

export async function allowTeam(
  tx: Transaction,
  caller: Caller,
  { id, teamId }: Input<'allowTeam'>,
): Promise<void> {
  await requirePlayer(tx, caller, id, isFamily);
  await deleteMembership(tx.db, 'teamsLeft', { teamId, playerId: id });
  await personChanged(tx, id);
}
