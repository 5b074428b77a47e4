import { isAdult } from '../../domain/rules/age';
import type { Day } from '../../domain/rules/calendar';
import { isProfileComplete } from '../../domain/rules/profile';
import { isStaff } from '../../domain/rules/roles';
import { childrenOf } from '../models/guardianships';
import { liveEntriesOfPlayer } from '../models/registrations';
import { addEarlierDob, type Person, shownName, updatePerson } from '../models/users';
import type { Caller, Transaction } from './context';
import { flagIfNewlyIneligible } from './entryFlags';
import { checkBirthDate } from './persons';
import { brokenRule } from './refusal';

/** Every change to a date of birth goes through here, since it decides who may play and who may sign. */
export async function changeBirthDate(
  tx: Transaction,
  caller: Caller,
  person: Person,
  dob: Day,
): Promise<void> {
  if (dob === person.dob) return;
  checkBirthDate(tx, dob);
  const entries = await liveEntriesOfPlayer(tx.db, { playerId: person.id, today: tx.today });
  if (!isStaff(caller)) {
    if (caller.id === person.id && isProfileComplete(person) && !isAdult(person.dob, tx.today)) {
      throw brokenRule('dob_locked', 'Ask a parent or staff to change your date of birth.', 'dob');
    }
    if (caller.id !== person.id && person.email !== null && isAdult(person.dob, tx.today)) {
      throw brokenRule('dob_locked', 'From 18, only the player or staff can change this.', 'dob');
    }
    if (entries.length > 0) {
      throw brokenRule(
        'dob_locked',
        'This player is entered in a tournament, so only staff can change this.',
        'dob',
      );
    }
    const hasAdultRole =
      person.parent || person.coach || (await childrenOf(tx.db, { guardianId: person.id })).length;
    if (hasAdultRole && !isAdult(dob, tx.today)) {
      throw brokenRule(
        'under_18',
        "Parents and coaches must be 18. Is this your child's date of birth?",
        'dob',
      );
    }
  }
  if (person.dob) await addEarlierDob(tx.db, person.id, person.dob);
  await updatePerson(tx.db, person.id, { dob });
  for (const entry of entries) {
    await flagIfNewlyIneligible(
      tx,
      entry,
      shownName(person.name),
      { ...entry, dob: person.dob },
      { ...entry, dob },
    );
  }
}
