import type { HealthCheck } from '../../domain/contract/healthChecks';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { Bit, Db, Tables } from './tables';

export async function insertHealthCheck(db: Db, record: Tables['healthChecks']): Promise<void> {
  await db.insertInto('healthChecks').values(record).execute();
}

export async function deleteHealthChecksBefore(db: Db, at: number): Promise<void> {
  await db.deleteFrom('healthChecks').where('at', '<', at).execute();
}

/** The last run of a check that did, or did not, alert staff. */
export const lastHealthCheck = preparedOne((db, { name, alerted }: { name: string; alerted: Bit }) =>
  db
    .selectFrom('healthChecks')
    .select(['status', 'at'])
    .where('name', '=', name)
    .where('alerted', '=', alerted)
    .orderBy('id', 'desc')
    .limit(1),
);

const newest = (db: Db, { cursor }: { cursor: string }) =>
  db
    .selectFrom('healthChecks')
    .select(['id', 'name', 'status', 'detail', 'at'])
    .where('id', '<', cursor)
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);

export const healthLog = prepared(newest);
export const healthLogOfStatus = prepared((db, values: { cursor: string; status: HealthCheck['status'] }) =>
  newest(db, values).where('status', '=', values.status),
);
