import type { Kysely } from 'kysely';
import { addIndex, flag, idIn, key, required, textType } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('passes')
    .addColumn('id', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('token', text, required)
    .addColumn('hash', text, (column) => column.notNull().unique())
    .addColumn('active', 'integer', required)
    .execute();
  await addIndex(db, 'passes', 'userId');

  await db.schema
    .createTable('checkIns')
    .addColumn('id', text, key)
    .addColumn('scanId', text, (column) => column.notNull().unique())
    .addColumn('passId', text, (column) => column.references('passes.id'))
    .addColumn('passToken', text, required)
    .addColumn('scannedAt', 'bigint', required)
    .addColumn('deviceId', text, required)
    .addColumn('checkedInAt', 'bigint')
    .addColumn('duplicate', 'integer', flag)
    .execute();
  await addIndex(db, 'checkIns', 'passId', 'checkedInAt');

  await db.schema
    .createTable('healthChecks')
    .addColumn('id', text, key)
    .addColumn('name', text, required)
    .addColumn('status', text, required)
    .addColumn('detail', text, required)
    .addColumn('at', 'bigint', required)
    .addColumn('alerted', 'integer', flag)
    .execute();
  await addIndex(db, 'healthChecks', 'at');
  await addIndex(db, 'healthChecks', 'status', 'id');
  await addIndex(db, 'healthChecks', 'name', 'alerted', 'id');
}
