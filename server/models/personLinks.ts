import { sql } from 'kysely';
import type { Db, Tables } from './tables';

type Link = {
  [Table in keyof Tables]: {
    table: Table;
    column: keyof Tables[Table] & string;
    /** The other half of a pair that occurs only once. */
    uniqueWith?: keyof Tables[Table] & string;
    /** What erasing the person does to these rows. */
    erased: 'delete' | 'keep';
  };
}[keyof Tables];

/** Every column that names a person, except those whose rows go with the person by their foreign key. */
const PERSON_LINKS: Link[] = [
  { table: 'users', column: 'createdById', erased: 'keep' },
  { table: 'earlierDobs', column: 'userId', erased: 'delete' },
  { table: 'guardianships', column: 'childId', uniqueWith: 'guardianId', erased: 'delete' },
  { table: 'guardianships', column: 'guardianId', uniqueWith: 'childId', erased: 'delete' },
  { table: 'signIns', column: 'userId', erased: 'delete' },
  { table: 'invites', column: 'playerId', erased: 'delete' },
  { table: 'invites', column: 'createdById', erased: 'delete' },
  { table: 'waivers', column: 'userId', erased: 'keep' },
  { table: 'waivers', column: 'signedForId', erased: 'keep' },
  { table: 'teams', column: 'coachId', erased: 'keep' },
  { table: 'teamPlayers', column: 'playerId', uniqueWith: 'teamId', erased: 'delete' },
  { table: 'teamsLeft', column: 'playerId', uniqueWith: 'teamId', erased: 'delete' },
  { table: 'registrations', column: 'ownerId', erased: 'keep' },
  { table: 'entryPlayers', column: 'playerId', uniqueWith: 'registrationId', erased: 'keep' },
  { table: 'payments', column: 'userId', erased: 'keep' },
  { table: 'staffActions', column: 'staffId', erased: 'keep' },
  { table: 'bookings', column: 'userId', erased: 'keep' },
  { table: 'bookings', column: 'forUserId', erased: 'keep' },
  { table: 'courtRequests', column: 'userId', erased: 'delete' },
  { table: 'inquiries', column: 'fromUserId', erased: 'delete' },
  { table: 'inquiryMessages', column: 'authorId', erased: 'keep' },
  { table: 'notifications', column: 'userId', erased: 'delete' },
  { table: 'passes', column: 'userId', erased: 'keep' },
  { table: 'alertPrefs', column: 'userId', uniqueWith: 'alertType', erased: 'delete' },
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

export async function deletePersonalRows(db: Db, personId: string): Promise<void> {
  for (const { table, column } of PERSON_LINKS.filter(({ erased }) => erased === 'delete')) {
    await sql`delete from ${sql.table(table)} where ${sql.ref(column)} = ${personId}`.execute(db);
  }
}
