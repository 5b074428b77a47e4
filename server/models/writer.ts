import { CompiledQuery } from 'kysely';
import { isOutage } from './outage';
import { isPostgres } from './queries';
import type { Db } from './tables';

/** Runs `body` alone against the database: all of it is on disk when the promise resolves, or none of it. */
export type Writer = <Result>(body: (db: Db) => Promise<Result>) => Promise<Result>;

/** The database took no part of a write, for a reason outside the request. */
export class WriteFailure extends Error {}

interface Job {
  /** Resolves to what tells the caller, once the commit has held. */
  run: (db: Db) => Promise<() => void>;
  reject: (error: unknown) => void;
}

const LARGEST_BATCH = 64;
const LOCK = CompiledQuery.raw('select pg_advisory_xact_lock(1)');
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const UNDO = CompiledQuery.raw('rollback to savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');

async function commitBatch(db: Db, jobs: Job[]): Promise<(() => void)[]> {
  return db.transaction().execute(async (handle) => {
    if (isPostgres(db)) await handle.executeQuery(LOCK);
    const answers: (() => void)[] = [];
    for (const job of jobs) {
      await handle.executeQuery(SAVEPOINT);
      try {
        answers.push(await job.run(handle));
      } catch (error) {
        if (isOutage(error)) throw error;
        await handle.executeQuery(UNDO);
        answers.push(() => job.reject(error));
      }
      await handle.executeQuery(RELEASE);
    }
    return answers;
  });
}

/** One writer at a time. Writes that arrive together share a commit, and so one wait for the disk. */
export function createWriter(db: Db): Writer {
  const waiting: Job[] = [];
  let busy = false;

  async function drain(): Promise<void> {
    const jobs = waiting.splice(0, LARGEST_BATCH);
    try {
      for (const answer of await commitBatch(db, jobs)) answer();
    } catch (cause) {
      for (const job of jobs) job.reject(new WriteFailure('The commit failed', { cause }));
    }
    busy = waiting.length > 0;
    if (busy) setImmediate(drain);
  }

  return (body) =>
    new Promise((resolve, reject) => {
      waiting.push({ run: (handle) => body(handle).then((result) => () => resolve(result)), reject });
      if (!busy) setImmediate(drain);
      busy = true;
    });
}
