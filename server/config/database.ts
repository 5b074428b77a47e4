import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, PostgresDialect, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Db } from '../models/tables';
import { type Settings, StartupError } from './settings';

/** SQLite plans a statement afresh on every run when a bare parameter is its LIMIT or a LIKE pattern. */
function withFixedPlan(sql: string): string {
  return sql.replace(/\b(limit|like) \?/g, '$1 (select ?)');
}

/** Names a row's values here, which takes a third less time than letting the driver do it. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown): object => {
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.all(parameters).map(toRow).values(),
  };
}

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
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    // Locking at once makes a write wait for a command run beside the server, where it would fail midway.
    memoMethod: (sql) =>
      withQuickRows(sqlite.prepare(sql === 'begin' ? 'begin immediate' : withFixedPlan(sql))),
  });
  // On a full disk SQLite rolls back by itself, and the error of a second rollback would hide that cause.
  const prepare = (sql: string): SqliteStatement =>
    statements.memo(sql === 'rollback' && !sqlite.inTransaction ? 'select 1' : sql);
  return new SqliteDialect({ database: { prepare, close: () => sqlite.close() } });
}

/** A host that stops answering would otherwise hold up every write until TCP gives up, minutes later. */
const SILENCE_MS = 10_000;

async function postgresDialect(connectionString: string, log: Logger): Promise<Dialect> {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: SILENCE_MS / 2,
    stream: () => {
      const socket: Socket = new Socket().setTimeout(SILENCE_MS, () => socket.destroy());
      return socket;
    },
  });
  // A connection that drops would otherwise end the process. The pool replaces it.
  pool.on('error', () => log.warn('lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => log.warn('lost a database connection')));
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot reach the database in DATABASE_URL: ${message || code}`);
  }
  return new PostgresDialect({ pool });
}

export async function openDatabase({ database }: Settings, log: Logger): Promise<Db> {
  return new Kysely({
    dialect: 'url' in database ? await postgresDialect(database.url, log) : sqliteDialect(database.file),
  });
}
