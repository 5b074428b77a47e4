import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Named, Page } from '../../domain/contract/fields';
import type { Day } from '../../domain/rules/calendar';
import { type Role, ROLES } from '../../domain/rules/roles';
import { nameKey, nameWords } from '../../domain/rules/text';
import {
  AFTER_EVERY_ID,
  newId,
  PAGE_QUERY_LIMIT,
  prepared,
  preparedForIds,
  preparedOne,
  toPage,
} from './queries';
import type { Db, Tables } from './tables';

export const PERSON_COLUMNS = [
  'users.id',
  'users.email',
  'users.name',
  'users.dob',
  'users.phone',
  'users.player',
  'users.parent',
  'users.coach',
  'users.staff',
  'users.coachRequested',
  'users.createdById',
] as const;

export type Person = Omit<Selectable<Tables['users']>, 'passwordHash' | 'nameKey' | 'createdAt' | 'deleted'>;
export type PersonChanges = Omit<Updateable<Tables['users']>, 'id' | 'nameKey'>;
export type NewPerson = Omit<Insertable<Tables['users']>, 'nameKey'>;

export function rolesOf(person: Person): Role[] {
  return ROLES.filter((role) => person[role]);
}

/** What to call someone who has given no name yet, or has deleted their account. */
export function shownName(name: string | null): string {
  return name ?? 'Unnamed member';
}

export function toNamed({ id, name }: { id: string; name: string | null }): Named {
  return { id, name: shownName(name) };
}

export const findPerson = preparedOne((db, { id }: { id: string }) =>
  db.selectFrom('users').select(PERSON_COLUMNS).where('id', '=', id).where('deleted', '=', 0),
);

export const namesOf = preparedForIds((db, ids) =>
  db.selectFrom('users').select(['id', 'name']).where('id', 'in', ids),
);

export const findLogin = preparedOne((db, { email }: { email: string }) =>
  db.selectFrom('users').select(PERSON_COLUMNS).select('passwordHash').where('email', '=', email),
);

export const staffIds = prepared((db) => db.selectFrom('users').select('id').where('staff', '=', 1));

/** A name is found by the start of any of its words, with the words after it run on: oneal, neal. */
async function indexName(db: Db, userId: string, name: string): Promise<void> {
  await db.deleteFrom('nameTerms').where('userId', '=', userId).execute();
  const parts = nameWords(name).flatMap((word) => word.split(/(?=\p{Ideographic})/u));
  const terms = new Set(parts.map((_, start) => parts.slice(start).join('')));
  if (terms.size === 0) return;
  await db
    .insertInto('nameTerms')
    .values([...terms].map((term) => ({ term, userId })))
    .execute();
}

export async function insertPerson(db: Db, person: NewPerson): Promise<Person> {
  const row = await db
    .insertInto('users')
    .values({ ...person, nameKey: person.name ? nameKey(person.name) : null })
    .returning(PERSON_COLUMNS)
    .executeTakeFirstOrThrow();
  if (person.name) await indexName(db, person.id, person.name);
  return row;
}

export async function updatePerson(db: Db, id: string, changes: PersonChanges): Promise<Person> {
  const { name } = changes;
  if (name !== undefined) await indexName(db, id, name ?? '');
  // Setting `deleted` keeps the statement whole when no change is given.
  return db
    .updateTable('users')
    .set({ deleted: 0, ...changes, nameKey: name ? nameKey(name) : name })
    .where('id', '=', id)
    .where('deleted', '=', 0)
    .returning(PERSON_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function pageOfPeople(
  db: Db,
  { cursor = AFTER_EVERY_ID, askingToCoach = false }: { cursor?: string; askingToCoach?: boolean },
): Promise<Page<Person>> {
  return toPage(await (askingToCoach ? peopleAskingToCoach : newestPeople)(db, { cursor }));
}

const people = (db: Db, { cursor }: { cursor: string }) =>
  db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where('deleted', '=', 0)
    .where('id', '<', cursor)
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
const newestPeople = prepared(people);
const peopleAskingToCoach = prepared((db, values: { cursor: string }) =>
  people(db, values).where('coachRequested', '=', 1),
);

export async function addEarlierDob(db: Db, userId: string, dob: Day): Promise<void> {
  await db.insertInto('earlierDobs').values({ id: newId(), userId, dob }).execute();
}

export const earlierDobsOf = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('earlierDobs').select('dob').where('userId', '=', userId).orderBy('id'),
);
