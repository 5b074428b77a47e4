import type { Input } from '../../domain/contract';
import type { User } from '../../domain/contract/accounts';
import { ageOn, isAdult, LOGIN_AGE } from '../../domain/rules/age';
import { ADULT_ROLES, type RequestableRole } from '../../domain/rules/roles';
import { type Person, shownName, updatePerson } from '../models/users';
import { changeBirthDate } from './birthDates';
import type { Caller, Transaction } from './context';
import { alertStaff, personChanged } from './notify';
import { checkBirthDate, loadUser, requirePerson } from './persons';
import { brokenRule } from './refusal';

async function requestRoles(tx: Transaction, person: Person, roles: RequestableRole[]): Promise<Person> {
  if (roles.some((role) => ADULT_ROLES.includes(role)) && !isAdult(person.dob, tx.today)) {
    const message = person.dob ? 'Parents and coaches must be 18 or older.' : 'Add your date of birth first.';
    throw brokenRule('under_18', message, 'requestedRoles');
  }
  const asksToCoach = roles.includes('coach') && !person.coach && !person.coachRequested;
  if (asksToCoach) {
    await alertStaff(tx, {
      type: 'coach_request',
      title: 'Coach request',
      body: `${shownName(person.name)} asks to be a coach.`,
      linkId: person.id,
    });
  }
  return updatePerson(tx.db, person.id, {
    player: roles.includes('player') ? 1 : undefined,
    parent: roles.includes('parent') ? 1 : undefined,
    coachRequested: asksToCoach ? 1 : undefined,
  });
}

export async function updateMe(tx: Transaction, caller: Caller, input: Input<'updateMe'>): Promise<User> {
  const { name, dob, phone, requestedRoles } = input;
  if (dob !== undefined) {
    checkBirthDate(tx, dob);
    if (ageOn(dob, tx.today) < LOGIN_AGE) {
      throw brokenRule(
        'under_13',
        `You must be ${LOGIN_AGE} to have your own account. Ask a parent to add you.`,
        'dob',
      );
    }
    await changeBirthDate(tx, caller, await requirePerson(tx, caller.id), dob);
  }
  let person = await updatePerson(tx.db, caller.id, { name, phone });
  if (requestedRoles) person = await requestRoles(tx, person, requestedRoles);
  await personChanged(tx, person.id);
  return loadUser(tx, person);
}
