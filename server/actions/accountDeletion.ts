import type { DeletionPreview } from '../../domain/contract/accounts';
import type { Named } from '../../domain/contract/fields';
import { isAdult } from '../../domain/rules/age';
import { childrenOf, guardianIdsOf } from '../models/guardianships';
import { deletePersonalRows } from '../models/personLinks';
import { unclaimedPlayersOnlyOf } from '../models/players';
import { liveEntriesOfOwner } from '../models/registrations';
import { retireTeam, teamsOwnedBy } from '../models/teams';
import { shownName, toNamed, updatePerson } from '../models/users';
import { eraseBookingsOf } from './bookings';
import type { Caller, Reading, Transaction } from './context';
import { withdrawPlayer } from './family';
import { notify, personChanged } from './notify';
import { endPass } from './passIssue';
import { isLastStaff } from './people';
import { requirePerson } from './persons';
import { conflict } from './refusal';
import { recheckSockets } from './signIns';

export async function previewDeletion(view: Reading, caller: Caller): Promise<DeletionPreview> {
  const { db, today } = view;
  const obstacles = (await liveEntriesOfOwner(db, { id: caller.id, today })).map(
    ({ teamName, title }) =>
      `${teamName} is entered in ${title}. Wait until it ends, or have the entry cancelled.`,
  );
  if (await isLastStaff(view, caller))
    obstacles.push('You are the only staff member. Make someone else staff first.');
  const childrenKept: Named[] = [];
  const childrenRemoved: Named[] = [];
  for (const child of await childrenOf(db, { guardianId: caller.id })) {
    const kept = child.email !== null || (await guardianIdsOf(db, child.id)).length > 1;
    (kept ? childrenKept : childrenRemoved).push(toNamed(child));
  }
  const teamsRemoved = (await teamsOwnedBy(db, { coachId: caller.id })).map(toNamed);
  const staysInFamily = !isAdult(caller.dob, today) && (await guardianIdsOf(db, caller.id)).length > 0;
  return { obstacles, childrenKept, childrenRemoved, teamsRemoved, staysInFamily };
}

async function eraseLogin(tx: Transaction, id: string): Promise<void> {
  await deletePersonalRows(tx.db, id, 'login');
  const noRoles = { parent: 0, coach: 0, staff: 0, coachRequested: 0 } as const;
  await updatePerson(tx.db, id, { email: null, passwordHash: null, phone: null, ...noRoles });
}

/** Signed waivers and payments stay, pointing at an emptied record. */
async function erasePerson(tx: Transaction, id: string): Promise<void> {
  await withdrawPlayer(tx, await requirePerson(tx, id));
  await eraseBookingsOf(tx, id);
  await endPass(tx, id);
  await eraseLogin(tx, id);
  await deletePersonalRows(tx.db, id, 'person');
  await updatePerson(tx.db, id, { name: null, dob: null, player: 0, deleted: 1 });
}

export async function deleteMe(tx: Transaction, caller: Caller): Promise<void> {
  const { obstacles, childrenKept, childrenRemoved, teamsRemoved, staysInFamily } = await previewDeletion(
    tx,
    caller,
  );
  if (obstacles.length > 0) throw conflict('cannot_delete_yet', obstacles.join(' '));
  for (const { id } of teamsRemoved) await retireTeam(tx.db, id);
  for (const { id } of [...childrenKept, caller]) await personChanged(tx, id);
  await notify(tx, await guardianIdsOf(tx.db, caller.id), {
    type: 'family_changed',
    title: `${shownName(caller.name)} deleted their ${staysInFamily ? 'login' : 'account'}`,
    body: staysInFamily ? 'They are still in your family and on their teams.' : 'They are off their teams.',
  });
  const typedIn = await unclaimedPlayersOnlyOf(tx.db, caller.id);
  for (const { id } of [...typedIn, ...childrenRemoved]) await erasePerson(tx, id);
  await (staysInFamily ? eraseLogin : erasePerson)(tx, caller.id);
  tx.changed('staff', 'courtRequests', 'inquiries');
  recheckSockets(tx, caller.id);
}
