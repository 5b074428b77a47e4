import { listInWords } from '../../domain/rules/text';
import { guardiansOf } from '../models/guardianships';
import { foldPersonInto } from '../models/personLinks';
import type { PlayerRow } from '../models/players';
import { liveEntriesOfPlayer } from '../models/registrations';
import { deleteMembership, teamsOfPlayer } from '../models/teams';
import { addEarlierDob, findLogin, shownName, updatePerson } from '../models/users';
import type { Caller, Transaction } from './context';
import { familyOf, notify, personChanged } from './notify';
import { endPass } from './passIssue';
import { requirePerson } from './persons';
import { brokenRule, conflict } from './refusal';
import { recheckSockets } from './signIns';

async function checkEntriesAllow(tx: Transaction, gone: PlayerRow, kept: PlayerRow): Promise<void> {
  const goneEntries = await liveEntriesOfPlayer(tx.db, { playerId: gone.id, today: tx.today });
  const keptEntries = await liveEntriesOfPlayer(tx.db, { playerId: kept.id, today: tx.today });
  const clash = goneEntries.find(({ divisionId }) =>
    keptEntries.some((entry) => entry.divisionId === divisionId),
  );
  if (clash) {
    const place = `${clash.divisionName} of ${clash.title}`;
    throw conflict(
      'already_entered',
      `That would put one player twice in ${place}. Ask a coach to take one off first.`,
    );
  }
  if (goneEntries.length > 0 && gone.dob !== kept.dob) {
    throw brokenRule(
      'dob_locked',
      'This player is entered in a tournament with another date of birth. Ask staff.',
    );
  }
}

/** Makes two records one. `kept` holds on to its name and date of birth, and takes over all else. */
export async function mergePlayers(
  tx: Transaction,
  caller: Caller,
  gone: PlayerRow,
  kept: PlayerRow,
): Promise<void> {
  if (gone.hasLogin && kept.hasLogin) {
    throw conflict('both_have_logins', 'Both of these have their own login, so they cannot become one.');
  }
  const keptGuardians = await guardiansOf(tx.db, { childId: kept.id });
  const goneGuardians = await guardiansOf(tx.db, { childId: gone.id });
  if (goneGuardians.some(({ id }) => id === kept.id) || keptGuardians.some(({ id }) => id === gone.id)) {
    throw conflict('own_guardian', 'One of these is the guardian of the other, so they cannot become one.');
  }
  await checkEntriesAllow(tx, gone, kept);

  const login = await findLogin(tx.db, { email: (await requirePerson(tx, gone.id)).email ?? '' });
  await personChanged(tx, gone.id);
  await endPass(tx, gone.id);
  await foldPersonInto(tx.db, gone.id, kept.id);
  const { email, passwordHash, phone, parent, coach, staff, coachRequested } = login ?? {};
  await updatePerson(tx.db, kept.id, {
    player: 1,
    email,
    passwordHash,
    phone,
    parent,
    coach,
    staff,
    coachRequested,
  });
  if (gone.dob && gone.dob !== kept.dob) await addEarlierDob(tx.db, kept.id, gone.dob);
  // Accepting a team's invitation allows that team again.
  for (const { id: teamId } of await teamsOfPlayer(tx.db, { playerId: kept.id, today: tx.today })) {
    await deleteMembership(tx.db, 'teamsLeft', { teamId, playerId: kept.id });
  }
  recheckSockets(tx, gone.id);

  const guardians = await guardiansOf(tx.db, { childId: kept.id });
  const someoneJoined = guardians.length > Math.min(keptGuardians.length, goneGuardians.length);
  if (gone.hasLogin || (goneGuardians.length > 0 && (someoneJoined || kept.hasLogin))) {
    const family = await familyOf(tx, { id: kept.id, hasLogin: gone.hasLogin || kept.hasLogin });
    await notify(
      tx,
      family.filter((id) => id !== caller.id),
      {
        type: 'family_changed',
        title: `${shownName(caller.name)} accepted the invitation`,
        body: `${shownName(kept.name)} has one record now. Guardians: ${listInWords(guardians.map(({ name }) => shownName(name)))}.`,
        linkId: kept.id,
      },
    );
  }
}
