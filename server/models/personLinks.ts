import { sql } from 'kysely';
import type { Db, Tables } from './tables';

type Link = {
  [Table in keyof Tables]: {
    table: Table;
    column: keyof Tables[Table] & string;
    /** The other half of a pair that occurs only once. */
    uniqueWith?: keyof Tables[Table] & string;
    /** Whether these rows are deleted with the person's login, only with the whole person, or never. */
    erased: 'login' | 'person' | 'never';
  };
}[keyof Tables];

/** Every column that names a person, except those whose rows go with the person by their foreign key. */
const PERSON_LINKS: Link[] = [
  { table: 'users', column: 'createdById', erased: 'never' },
  { table: 'earlierDobs', column: 'userId', erased: 'person' },
  { table: 'guardianships', column: 'childId', uniqueWith: 'guardianId', erased: 'person' },
  { table: 'guardianships', column: 'guardianId', uniqueWith: 'childId', erased: 'login' },
  { table: 'signIns', column: 'userId', erased: 'login' },
  { table: 'invites', column: 'playerId', erased: 'person' },
  { table: 'invites', column: 'createdById', erased: 'login' },
  { table: 'waivers', column: 'userId', erased: 'never' },
  { table: 'waivers', column: 'signedForId', erased: 'never' },
  { table: 'teams', column: 'coachId', erased: 'never' },
  { table: 'teamPlayers', column: 'playerId', uniqueWith: 'teamId', erased: 'person' },
  { table: 'teamsLeft', column: 'playerId', uniqueWith: 'teamId', erased: 'person' },
  { table: 'registrations', column: 'ownerId', erased: 'never' },
  { table: 'entryPlayers', column: 'playerId', uniqueWith: 'registrationId', erased: 'never' },
  { table: 'payments', column: 'userId', erased: 'never' },
  { table: 'staffActions', column: 'staffId', erased: 'never' },
  { table: 'bookings', column: 'userId', erased: 'never' },
  { table: 'bookings', column: 'forUserId', erased: 'never' },
  { table: 'courtRequests', column: 'userId', erased: 'login' },
  { table: 'inquiries', column: 'fromUserId', erased: 'login' },
  { table: 'inquiryMessages', column: 'authorId', erased: 'never' },
  { table: 'notifications', column: 'userId', erased: 'login' },
  { table: 'passes', column: 'userId', erased: 'never' },
  { table: 'alertPrefs', column: 'userId', uniqueWith: 'alertType', erased: 'login' },
];

/** Hands everything that names one person to another, and deletes the first. */
export async function foldPersonInto(db: Db, fromId: string, intoId: string): Promise<void> {
  for (const link of PERSON_LINKS) {
    const [table, column] = [sql.table(link.table), sql.ref(link.column)];
    if (link.uniqueWith) {
      const partner = sql.ref(link.uniqueWith);
      await sql`delete from ${table} where ${column} = ${fromId}
        and ${partner} in (select ${partner} from ${table} where ${column} = ${intoId})`.execute(db);
    }
    await sql`update ${table} set ${column} = ${intoId} where ${column} = ${fromId}`.execute(db);
  }
  await db.deleteFrom('users').where('id', '=', fromId).execute();
}

export async function deletePersonalRows(db: Db, personId: string, of: 'login' | 'person'): Promise<void> {
  for (const { table, column } of PERSON_LINKS.filter(({ erased }) => erased === of)) {
    await sql`delete from ${sql.table(table)} where ${sql.ref(column)} = ${personId}`.execute(db);
  }
}
