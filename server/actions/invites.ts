import type { Input, Output } from '../../domain/contract';
import type { Player } from '../../domain/contract/players';
import type { Day } from '../../domain/rules/calendar';
import { DAY } from '../../domain/rules/facilityTime';
import { hashCode, newCode } from '../adapters/secrets';
import { deleteOpenInvite, findInvite, insertInvite, markInviteUsed } from '../models/invites';
import { ownersAround, type PlayerRow } from '../models/players';
import { teamsOfPlayer } from '../models/teams';
import { findPerson, shownName } from '../models/users';
import { changeBirthDate } from './birthDates';
import type { Caller, Reading, Transaction } from './context';
import { becomeGuardian } from './family';
import { mergePlayers } from './merging';
import { familyOf, notify, personChanged } from './notify';
import { requirePerson } from './persons';
import { isClaimed, isFamily, loadPlayer, requireEditablePlayer, requirePlayer } from './playerViews';
import { brokenRule, conflict, Refusal, WrongGuess } from './refusal';

const INVITE_LIFE = 14 * DAY;

interface OpenInvite {
  player: PlayerRow;
  createdById: string;
}

export async function createInvite(tx: Transaction, caller: Caller, playerId: string): Promise<string> {
  await requireEditablePlayer(tx, caller, playerId);
  const code = newCode(16);
  await deleteOpenInvite(tx.db, playerId);
  await insertInvite(tx.db, {
    codeHash: hashCode(code),
    playerId,
    createdById: caller.id,
    expiresAt: tx.now + INVITE_LIFE,
  });
  return code;
}

async function requireOpenInvite(view: Reading, caller: Caller, code: string): Promise<OpenInvite> {
  const invite = await findInvite(view.db, { codeHash: hashCode(code) });
  if (!invite) {
    throw new WrongGuess(
      404,
      'invite_unknown',
      'This invitation is wrong or was replaced. Ask for a new link.',
      'code',
    );
  }
  if (invite.used)
    throw conflict(
      'invite_used',
      'This invitation has already been used. Ask for a new link if you need one.',
    );
  if (view.now >= invite.expiresAt) {
    throw new Refusal(404, {
      code: 'invite_expired',
      message: 'This invitation has expired. Ask for a new link.',
    });
  }
  return { player: await requirePlayer(view, caller, invite.playerId), createdById: invite.createdById };
}

export async function previewInvite(
  view: Reading,
  caller: Caller,
  { code }: Input<'previewInvite'>,
): Promise<Output<'previewInvite'>> {
  const { player, createdById } = await requireOpenInvite(view, caller, code);
  const claimed = isClaimed(player);
  const teams = claimed ? [] : await teamsOfPlayer(view.db, { playerId: player.id, today: view.today });
  return {
    playerName: shownName(player.name),
    dob: claimed ? null : player.dob,
    claimed,
    invitedBy: shownName((await findPerson(view.db, { id: createdById }))?.name ?? null),
    teamNames: teams.map(({ name }) => name),
    own: createdById === caller.id,
  };
}

function checkMatchesClaimed(player: PlayerRow, dob: Day | null): void {
  if (isClaimed(player) && player.dob !== null && dob !== player.dob) {
    throw new WrongGuess(
      422,
      'dob_mismatch',
      `That date of birth doesn't match ${shownName(player.name)}'s.`,
      'dob',
    );
  }
}

const alreadyFamily = ({ name }: PlayerRow): Refusal =>
  conflict('already_family', `${shownName(name)} is already in your family.`);

const ownCode = (): Refusal =>
  brokenRule('own_invite', 'You made this invitation. Send it to the player or a parent.');

async function acceptAsGuardian(
  tx: Transaction,
  caller: Caller,
  { player, createdById }: OpenInvite,
  dob?: Day,
): Promise<string> {
  if (createdById === caller.id) throw ownCode();
  if (isFamily(player, caller)) throw alreadyFamily(player);
  if (dob === undefined) throw brokenRule('invalid', "Confirm the player's date of birth.", 'dob');
  checkMatchesClaimed(player, dob);
  const family = await familyOf(tx, player);
  await becomeGuardian(tx, caller, player.id);
  await changeBirthDate(tx, caller, await requirePerson(tx, player.id), dob);
  await notify(tx, family, {
    type: 'family_changed',
    title: `${shownName(caller.name)} joined as a guardian`,
    body: `They can now sign and book for ${shownName(player.name)}.`,
    linkId: player.id,
  });
  return player.id;
}

async function acceptAsSamePerson(
  tx: Transaction,
  caller: Caller,
  { player, createdById }: OpenInvite,
  keptId: string,
): Promise<string> {
  const kept = await requirePlayer(tx, caller, keptId, isFamily);
  if (kept.id === player.id) throw alreadyFamily(player);
  // A coach may fold their own child into a row that they typed, unless someone else relies on that row.
  if (createdById === caller.id && !isFamily(player, caller)) {
    const owners = await ownersAround(tx.db, { playerId: player.id });
    if (isClaimed(player) || owners.some(({ id }) => id !== caller.id)) throw ownCode();
  }
  checkMatchesClaimed(player, kept.dob);
  await mergePlayers(tx, caller, player, kept);
  return kept.id;
}

export async function acceptInvite(
  tx: Transaction,
  caller: Caller,
  { code, dob, playerId }: Input<'acceptInvite'>,
): Promise<Player> {
  const invite = await requireOpenInvite(tx, caller, code);
  await markInviteUsed(tx.db, hashCode(code));
  const id = playerId
    ? await acceptAsSamePerson(tx, caller, invite, playerId)
    : await acceptAsGuardian(tx, caller, invite, dob);
  await personChanged(tx, id);
  return loadPlayer(tx, caller, id);
}
