import { type Kysely, sql } from 'kysely';
import { addIndex, flag, idIn, key, partOf, required, textType } from './columns';

async function createPeople(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('users')
    .addColumn('id', text, key)
    .addColumn('email', text, (column) => column.unique())
    .addColumn('passwordHash', text)
    .addColumn('name', text)
    .addColumn('nameKey', text)
    .addColumn('dob', text)
    .addColumn('phone', text)
    .addColumn('player', 'integer', flag)
    .addColumn('parent', 'integer', flag)
    .addColumn('coach', 'integer', flag)
    .addColumn('staff', 'integer', flag)
    .addColumn('coachRequested', 'integer', flag)
    .addColumn('createdById', text, (column) => column.references('users.id'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deleted', 'integer', flag)
    .execute();
  await addIndex(db, 'users', 'staff');
  await addIndex(db, 'users', 'coachRequested', 'id');
  await addIndex(db, 'users', 'createdById');
  await db.schema
    .createTable('nameTerms')
    .addColumn('term', text, required)
    .addColumn('userId', text, partOf('users'))
    .addPrimaryKeyConstraint('nameTerms_key', ['term', 'userId'])
    .execute();
  await addIndex(db, 'nameTerms', 'userId', 'term');
  await db.schema
    .createTable('earlierDobs')
    .addColumn('id', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('dob', text, required)
    .execute();
  await addIndex(db, 'earlierDobs', 'userId');
  await db.schema
    .createTable('guardianships')
    .addColumn('childId', text, idIn('users'))
    .addColumn('guardianId', text, idIn('users'))
    .addPrimaryKeyConstraint('guardianships_key', ['childId', 'guardianId'])
    .execute();
  await addIndex(db, 'guardianships', 'guardianId', 'childId');
}

async function createSecrets(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('signIns')
    .addColumn('tokenHash', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('lastUsedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'signIns', 'userId');
  await db.schema
    .createTable('resetCodes')
    .addColumn('userId', text, (column) => key(partOf('users')(column)))
    .addColumn('codeHash', text, required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('invites')
    .addColumn('codeHash', text, key)
    .addColumn('playerId', text, idIn('users'))
    .addColumn('createdById', text, idIn('users'))
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('used', 'integer', flag)
    .execute();
  await addIndex(db, 'invites', 'playerId');
  await addIndex(db, 'invites', 'createdById');
}

async function createWaivers(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('waiverVersions')
    .addColumn('version', 'integer', key)
    .addColumn('text', text, required)
    .addColumn('publishedAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('waivers')
    .addColumn('id', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('signedForId', text, idIn('users'))
    .addColumn('signedForName', text, required)
    .addColumn('version', 'integer', (column) => column.notNull().references('waiverVersions.version'))
    .addColumn('signedName', text, required)
    .addColumn('signedAt', 'bigint', required)
    .addColumn('revoked', 'integer', flag)
    .execute();
  await addIndex(db, 'waivers', 'signedForId', 'version', 'revoked', 'userId', 'id');
  await addIndex(db, 'waivers', 'userId');
}

async function createTournamentsAndTeams(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('tournaments')
    .addColumn('id', text, key)
    .addColumn('title', text, required)
    .addColumn('startDate', text, required)
    .addColumn('endDate', text, required)
    .addColumn('registrationDeadline', text, required)
    .addColumn('feeCents', 'integer', required)
    .addColumn('flyerUrl', text)
    .addColumn('published', 'integer', flag)
    .execute();
  await addIndex(db, 'tournaments', 'endDate');
  await db.schema
    .createTable('divisions')
    .addColumn('id', text, key)
    .addColumn('tournamentId', text, partOf('tournaments'))
    .addColumn('position', 'integer', required)
    .addColumn('name', text, required)
    .addColumn('gender', text, required)
    .addColumn('maxAge', 'integer', required)
    .addColumn('cutoffDate', text, required)
    .execute();
  await addIndex(db, 'divisions', 'tournamentId', 'position');
  await db.schema
    .createTable('teams')
    .addColumn('id', text, key)
    .addColumn('name', text, required)
    .addColumn('coachId', text, idIn('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deleted', 'integer', flag)
    .execute();
  await addIndex(db, 'teams', 'coachId', 'id');
  for (const table of ['teamPlayers', 'teamsLeft']) {
    await db.schema
      .createTable(table)
      .addColumn('teamId', text, idIn('teams'))
      .addColumn('playerId', text, idIn('users'))
      .addPrimaryKeyConstraint(`${table}_key`, ['teamId', 'playerId'])
      .execute();
    await addIndex(db, table, 'playerId');
  }
}

async function createEntriesAndPayments(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('registrations')
    .addColumn('id', text, key)
    .addColumn('teamId', text, idIn('teams'))
    .addColumn('divisionId', text, partOf('divisions'))
    .addColumn('ownerId', text, idIn('users'))
    .addColumn('status', text, required)
    .addColumn('cancelReason', text)
    .addColumn('expired', 'integer', flag)
    .addColumn('feeCents', 'integer', required)
    .addColumn('paymentId', text)
    .addColumn('expiresAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await sql`create unique index "registrations_one_live" on registrations ("teamId", "divisionId")
    where status <> 'cancelled'`.execute(db);
  await addIndex(db, 'registrations', 'teamId', 'divisionId');
  await addIndex(db, 'registrations', 'divisionId', 'id');
  await addIndex(db, 'registrations', 'ownerId', 'id');
  await addIndex(db, 'registrations', 'expiresAt');
  await db.schema
    .createTable('entryPlayers')
    .addColumn('registrationId', text, partOf('registrations'))
    .addColumn('playerId', text, idIn('users'))
    // Copied from the entry, so that finding a player in a division is one index look-up.
    .addColumn('divisionId', text, required)
    .addColumn('waiverId', text, idIn('waivers'))
    .addPrimaryKeyConstraint('entryPlayers_key', ['registrationId', 'playerId'])
    .execute();
  await addIndex(db, 'entryPlayers', 'playerId', 'divisionId');
  await db.schema
    .createTable('payments')
    .addColumn('id', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('itemType', text, required)
    .addColumn('itemId', text, required)
    .addColumn('itemLabel', text, required)
    .addColumn('amountCents', 'integer', required)
    .addColumn('status', text, required)
    .addColumn('method', text, required)
    .addColumn('providerRef', text, required)
    .addColumn('refundDue', 'integer', flag)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await sql`create unique index "payments_one_standing" on payments ("itemId", status)
    where status in ('pending', 'paid') and "refundDue" = 0`.execute(db);
  await addIndex(db, 'payments', 'itemId');
  await addIndex(db, 'payments', 'userId', 'id');
  await addIndex(db, 'payments', 'status', 'id');
  await addIndex(db, 'payments', 'refundDue', 'id');
  await db.schema
    .createTable('staffActions')
    .addColumn('id', text, key)
    .addColumn('subjectId', text, required)
    .addColumn('staffId', text, idIn('users'))
    .addColumn('staffName', text, required)
    .addColumn('action', text, required)
    .addColumn('reason', text)
    .addColumn('at', 'bigint', required)
    .execute();
  await addIndex(db, 'staffActions', 'subjectId');
}

async function createNotifications(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('notifications')
    .addColumn('id', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('type', text, required)
    .addColumn('title', text, required)
    .addColumn('body', text, required)
    .addColumn('linkId', text)
    .addColumn('read', 'integer', flag)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'notifications', 'userId', 'id');
  await addIndex(db, 'notifications', 'userId', 'read');
  await db.schema
    .createTable('alertPrefs')
    .addColumn('userId', text, idIn('users'))
    .addColumn('alertType', text, required)
    .addColumn('enabled', 'integer', required)
    .addPrimaryKeyConstraint('alertPrefs_key', ['userId', 'alertType'])
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('facilitySettings')
    .addColumn('name', textType(db), key)
    .addColumn('value', textType(db), required)
    .execute();
  await createPeople(db);
  await createSecrets(db);
  await createWaivers(db);
  await createTournamentsAndTeams(db);
  await createEntriesAndPayments(db);
  await createNotifications(db);
}
