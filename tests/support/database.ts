import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Settings } from '../../server/config/settings';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, and otherwise in memory. */
export async function emptyDatabase(): Promise<{
  database: Settings['database'];
  drop: () => Promise<void>;
}> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return { database: { file: ':memory:' }, drop: async () => undefined };
  const name = `tipoff_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { database: { url }, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}
