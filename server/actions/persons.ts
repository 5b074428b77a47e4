import type { User } from '../../domain/contract/accounts';
import { birthDateProblem } from '../../domain/rules/age';
import type { Day } from '../../domain/rules/calendar';
import { missingProfileFields } from '../../domain/rules/profile';
import { childrenOf } from '../models/guardianships';
import { newId } from '../models/queries';
import { findPerson, insertPerson, type NewPerson, type Person, rolesOf } from '../models/users';
import type { Reading, Transaction } from './context';
import { issuePass } from './passIssue';
import { brokenRule, notFound } from './refusal';

export function toUser(person: Person, childIds: string[]): User {
  const { id, email, name, dob, phone } = person;
  const missingFields = missingProfileFields(person);
  return {
    id,
    email,
    name,
    dob,
    phone,
    roles: rolesOf(person),
    coachRequested: person.coachRequested === 1,
    childIds,
    profileComplete: missingFields.length === 0,
    missingFields,
  };
}

export async function loadUser({ db }: Reading, person: Person): Promise<User> {
  const children = await childrenOf(db, { guardianId: person.id });
  return toUser(
    person,
    children.map(({ id }) => id),
  );
}

export async function requirePerson({ db }: Reading, id: string): Promise<Person> {
  const person = await findPerson(db, { id });
  if (!person) throw notFound('person');
  return person;
}

export function checkBirthDate({ today }: Reading, dob: Day, field = 'dob'): void {
  const problem = birthDateProblem(dob, today);
  if (problem) throw brokenRule('invalid', problem, field);
}

/** Every member, child and typed-in player is made here. */
export async function createPerson(
  tx: Transaction,
  fields: Omit<NewPerson, 'id' | 'createdAt'>,
): Promise<Person> {
  const person = await insertPerson(tx.db, { ...fields, id: newId(), createdAt: tx.now });
  await issuePass(tx, person.id);
  tx.changed('staff', 'people');
  return person;
}
