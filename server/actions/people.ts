import type { Input, Output } from '../../domain/contract';
import type { User } from '../../domain/contract/accounts';
import type { Page } from '../../domain/contract/fields';
import { isAdult } from '../../domain/rules/age';
import { ADULT_ROLES, type Role } from '../../domain/rules/roles';
import { hashCode } from '../adapters/secrets';
import { childrenOf, guardianshipsOf, guardiansOf } from '../models/guardianships';
import { searchEveryone } from '../models/nameSearch';
import { bit, groupBy, mapPage, toPage } from '../models/queries';
import {
  earlierDobsOf,
  findLogin,
  pageOfPeople,
  type Person,
  rolesOf,
  staffIds,
  toNamed,
  updatePerson,
} from '../models/users';
import type { Caller, Reading, Transaction } from './context';
import { notify } from './notify';
import { loadUser, requirePerson, toUser } from './persons';
import { brokenRule, conflict, WrongGuess } from './refusal';
import { createResetCode, recheckSockets } from './signIns';

async function toUsers({ db }: Reading, page: Page<Person>): Promise<Page<User>> {
  const links = await guardianshipsOf(
    db,
    page.items.map(({ id }) => id),
  );
  const linksOf = groupBy(links, (link) => link.guardianId);
  return mapPage(page, (person) =>
    toUser(
      person,
      linksOf(person.id).map((link) => link.childId),
    ),
  );
}

export async function findPeople(
  view: Reading,
  _caller: Caller,
  { search, cursor }: Input<'findPeople'>,
): Promise<Page<User>> {
  if (search === undefined) return toUsers(view, await pageOfPeople(view.db, { cursor }));
  if (!search.includes('@')) return toUsers(view, await searchEveryone(view.db, search, cursor));
  const login = await findLogin(view.db, { email: search.trim().toLowerCase() });
  return toUsers(view, toPage(login ? [login] : []));
}

export async function listCoachRequests(
  view: Reading,
  _caller: Caller,
  { cursor }: Input<'listCoachRequests'>,
): Promise<Page<User>> {
  return toUsers(view, await pageOfPeople(view.db, { cursor, askingToCoach: true }));
}

export async function getPerson(
  view: Reading,
  _caller: Caller,
  { id }: Input<'getPerson'>,
): Promise<Output<'getPerson'>> {
  const person = await requirePerson(view, id);
  const children = await childrenOf(view.db, { guardianId: id });
  return {
    ...toUser(
      person,
      children.map((child) => child.id),
    ),
    children: children.map(toNamed),
    guardians: (await guardiansOf(view.db, { childId: id })).map(toNamed),
    earlierDobs: (await earlierDobsOf(view.db, { userId: id })).map(({ dob }) => dob),
  };
}

export async function isLastStaff({ db }: Reading, person: Person): Promise<boolean> {
  return person.staff === 1 && (await staffIds(db, {})).length === 1;
}

async function assignRoles(tx: Transaction, person: Person, roles: Role[]): Promise<User> {
  const has = (role: Role): boolean => roles.includes(role);
  const updated = await updatePerson(tx.db, person.id, {
    player: bit(has('player')),
    parent: bit(has('parent')),
    coach: bit(has('coach')),
    staff: bit(has('staff')),
    coachRequested: has('coach') ? 0 : undefined,
  });
  for (const [role, title] of [
    ['coach', 'a coach'],
    ['staff', 'on the staff'],
  ] as const) {
    if (updated[role] === person[role]) continue;
    await notify(tx, [person.id], {
      type: 'roles_changed',
      title: has(role) ? `You're now ${title}` : `You're no longer ${title}`,
      body: has(role) ? `The ${role} tools are open to you.` : 'Write to us if that is a mistake.',
    });
  }
  recheckSockets(tx, person.id);
  tx.changed([person.id], 'me');
  tx.changed('staff', 'people');
  return loadUser(tx, updated);
}

export async function setRoles(
  tx: Transaction,
  _caller: Caller,
  { id, roles }: Input<'setRoles'>,
): Promise<User> {
  const person = await requirePerson(tx, id);
  const added = roles.filter((role) => !person[role]);
  if (!person.email && added.some((role) => role !== 'player')) {
    throw brokenRule('no_login', 'Someone with no login can only be a player.', 'roles');
  }
  if (person.dob && !isAdult(person.dob, tx.today) && added.some((role) => ADULT_ROLES.includes(role))) {
    throw brokenRule('under_18', 'Parents and coaches must be 18 or older.', 'roles');
  }
  if (!roles.includes('staff') && (await isLastStaff(tx, person))) {
    throw conflict('last_staff', 'This is the only staff member. Make someone else staff first.');
  }
  return assignRoles(tx, person, roles);
}

export async function answerCoachRequest(
  tx: Transaction,
  caller: Caller,
  { id, granted }: Input<'answerCoachRequest'>,
): Promise<void> {
  const person = await requirePerson(tx, id);
  if (!person.coachRequested) throw conflict('already_answered', 'This request has already been answered.');
  if (granted) return void (await setRoles(tx, caller, { id, roles: [...rolesOf(person), 'coach'] }));
  await updatePerson(tx.db, id, { coachRequested: 0 });
  await notify(tx, [id], {
    type: 'roles_changed',
    title: 'Your coach request was declined',
    body: 'You can still build and register a team.',
  });
  tx.changed([id], 'me');
  tx.changed('staff', 'people');
}

export async function issueResetCode(
  tx: Transaction,
  _caller: Caller,
  { id }: Input<'issueResetCode'>,
): Promise<Output<'issueResetCode'>> {
  return createResetCode(tx, await requirePerson(tx, id));
}

export async function needsSetup({ db }: Reading): Promise<boolean> {
  return (await staffIds(db, {})).length === 0;
}

export async function claimSetup(
  tx: Transaction,
  caller: Caller,
  { code }: Input<'claimSetup'>,
): Promise<User> {
  if (!(await needsSetup(tx)))
    throw conflict('already_set_up', 'This facility already has staff. Ask them for the role.');
  if (hashCode(code) !== hashCode(tx.services.setupCode)) {
    throw new WrongGuess(
      422,
      'wrong_code',
      'That setup link is wrong or old. Use the one the server printed last.',
      'code',
    );
  }
  return assignRoles(tx, caller, [...caller.roles, 'staff']);
}
