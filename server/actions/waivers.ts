import type { Input, Output } from '../../domain/contract';
import type { PendingWaiver, Waiver, WaiverVersion } from '../../domain/contract/waivers';
import { isAdult } from '../../domain/rules/age';
import type { Day } from '../../domain/rules/calendar';
import { isStaff } from '../../domain/rules/roles';
import { sameName } from '../../domain/rules/text';
import { guardianIdsOf } from '../models/guardianships';
import { childPlayers, type PlayerRow } from '../models/players';
import { AFTER_EVERY_ID, newId, toPage } from '../models/queries';
import { setWaiverOnUnfinishedEntries } from '../models/registrations';
import { shownName, toNamed } from '../models/users';
import {
  familyWaivers,
  findWaiver,
  insertWaiver,
  insertWaiverVersion,
  latestWaiverVersion,
} from '../models/waivers';
import type { Caller, Reading, Transaction } from './context';
import { personChanged } from './notify';
import { canSign, isFamily, requirePlayer, validWaiverId } from './playerViews';
import { brokenRule, conflict, notFound, noWaiver } from './refusal';

export async function publishWaiver(
  tx: Transaction,
  _caller: Caller,
  { text }: Input<'publishWaiver'>,
): Promise<WaiverVersion> {
  const version = ((await latestWaiverVersion(tx.db, {}))?.version ?? 0) + 1;
  await insertWaiverVersion(tx.db, { version, text }, tx.now);
  tx.changed('everyone', 'waivers', 'teams', 'registrations');
  return { version, text };
}

function signerFor(row: PlayerRow, caller: Caller, today: Day): PendingWaiver['signer'] {
  if (canSign(row, caller, today)) return 'me';
  if (isAdult(row.dob, today)) return 'themselves';
  return row.viewerIsGuardian === null ? 'guardian_needed' : 'guardian';
}

export async function getCurrentWaiver(view: Reading, caller: Caller): Promise<Output<'getCurrentWaiver'>> {
  const current = await latestWaiverVersion(view.db, {});
  if (!current) return { current: null, pending: [] };
  const me = await requirePlayer(view, caller, caller.id);
  const family = [...(me.dob ? [me] : []), ...(await childPlayers(view.db, { viewerId: caller.id }))];
  const pending = family
    .filter((row) => validWaiverId(row, view.today) === null)
    .map((row) => ({ ...toNamed(row), signer: signerFor(row, caller, view.today) }));
  return { current, pending };
}

export async function signWaiver(
  tx: Transaction,
  caller: Caller,
  input: Input<'signWaiver'>,
): Promise<Waiver> {
  const { signedForId, version, signedName } = input;
  const player = await requirePlayer(tx, caller, signedForId, isFamily);
  const signedForName = shownName(player.name);
  if (!canSign(player, caller, tx.today)) {
    throw isAdult(player.dob, tx.today)
      ? brokenRule('signs_for_self', `${signedForName} is 18 or older, and signs with their own login.`)
      : brokenRule('guardian_must_sign', 'A parent or guardian signs for anyone under 18.');
  }
  const current = await latestWaiverVersion(tx.db, {});
  if (!current) throw noWaiver();
  if (version !== current.version)
    throw conflict('waiver_outdated', 'The waiver has changed. Read the new version and sign that.');
  if (!sameName(signedName, shownName(caller.name))) {
    throw brokenRule(
      'name_mismatch',
      `Type your own name as it is on your account: ${caller.name}.`,
      'signedName',
    );
  }
  const standing = await findWaiver(tx.db, { id: validWaiverId(player, tx.today) ?? '' });
  if (standing) {
    const { text, ...waiver } = standing;
    return waiver;
  }
  const waiver = {
    id: newId(),
    userId: caller.id,
    signedForId,
    signedForName,
    version,
    signedName,
    signedAt: tx.now,
  };
  await insertWaiver(tx.db, waiver);
  await setWaiverOnUnfinishedEntries(tx.db, { playerId: signedForId, waiverId: waiver.id, today: tx.today });
  await personChanged(tx, signedForId);
  return waiver;
}

export async function listWaivers(
  { db }: Reading,
  caller: Caller,
  { cursor = AFTER_EVERY_ID }: Input<'listWaivers'>,
): Promise<Output<'listWaivers'>> {
  return toPage(await familyWaivers(db, { memberId: caller.id, cursor }));
}

export async function getWaiver(
  { db }: Reading,
  caller: Caller,
  { id }: Input<'getWaiver'>,
): Promise<Output<'getWaiver'>> {
  const waiver = await findWaiver(db, { id });
  if (!waiver) throw notFound('waiver');
  const readers = [waiver.userId, waiver.signedForId, ...(await guardianIdsOf(db, waiver.signedForId))];
  if (!isStaff(caller) && !readers.includes(caller.id)) throw notFound('waiver');
  return waiver;
}
