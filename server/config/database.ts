import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Db } from '../models/tables';
import type { Settings } from './settings';

function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'temp_store = MEMORY',
  ]) {
    sqlite.pragma(pragma);
  }
  // Kysely prepares a statement on every run, which costs more than most queries do.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    // Locking at once makes a write wait for a command run beside the server, where it would fail midway.
    memoMethod: (sql) => sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql),
  });
  return new SqliteDialect({
    database: { prepare: (sql) => statements.memo(sql), close: () => sqlite.close() },
  });
}

function postgresDialect(connectionString: string, log: Logger): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A connection that drops would otherwise end the process. The pool replaces it.
  pool.on('error', () => log.warn('lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => log.warn('lost a database connection')));
  return new PostgresDialect({ pool });
}

export function openDatabase({ database }: Settings, log: Logger): Db {
  return new Kysely({
    dialect: 'url' in database ? postgresDialect(database.url, log) : sqliteDialect(database.file),
  });
}
