import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '../../domain/rules/facilityTime';
import { perServer, type Services, transact } from '../actions/context';
import { type HealthResult, recordHealth } from '../actions/healthLog';
import { keepsOwnBackups, listBackups } from '../adapters/backups';
import { staffIds } from '../models/users';

const GB = 1024 ** 3;
const LEAST_FREE_GB = 1;
const OLDEST_BACKUP_HOURS = 26;
const MOST_UNRECORDED = 300;

type Finding = Pick<HealthResult, 'status' | 'detail'>;

interface Check {
  name: string;
  /** Gives nothing where the check does not apply. */
  run: (services: Services) => Promise<Finding | undefined>;
  /** What staff read when `run` throws. */
  trouble: string;
}

const DATABASE: Check = {
  name: 'Database',
  trouble: 'The database cannot be read or written',
  async run({ db }) {
    await staffIds(db, {});
    return { status: 'ok', detail: 'Answering.' };
  },
};

const CHECKS: Check[] = [
  DATABASE,
  {
    name: 'Media folder',
    trouble: 'Flyers and reels cannot be saved',
    async run({ media }) {
      const probe = join(media.folder, '.health');
      await writeFile(probe, 'ok');
      await rm(probe);
      return { status: 'ok', detail: 'Flyers and reels can be saved.' };
    },
  },
  {
    name: 'Free disk',
    trouble: 'The data folder cannot be read',
    async run({ settings }) {
      const { bavail, bsize } = await statfs(settings.dataDir);
      const free = Math.floor((10 * bavail * bsize) / GB) / 10;
      return free >= LEAST_FREE_GB
        ? { status: 'ok', detail: `${free} GB free.` }
        : { status: 'fail', detail: `Only ${free} GB is free. Delete old reels or add space.` };
    },
  },
  {
    name: 'Backup',
    trouble: 'The backups cannot be read',
    async run({ settings, clock }) {
      if (!keepsOwnBackups(settings)) return undefined;
      const last = (await listBackups(settings.dataDir)).find(({ kind }) => kind === 'daily');
      if (!last) return { status: 'fail', detail: 'There is no daily backup. The server log says why.' };
      const hours = Math.floor((clock() - last.at) / HOUR);
      const age = `The last daily backup is ${hours}h old.`;
      return hours < OLDEST_BACKUP_HOURS
        ? { status: 'ok', detail: age }
        : { status: 'fail', detail: `${age} The server log says why.` };
    },
  },
];

function failureOf({ trouble }: Check, { code }: NodeJS.ErrnoException): Finding {
  return { status: 'fail', detail: code ? `${trouble} (${code}).` : `${trouble}.` };
}

/** Results wait here while the database is down, so that the log and the alert follow when it is back. */
const unrecordedOf = perServer((): HealthResult[] => []);

export async function runHealthChecks(services: Services): Promise<void> {
  const at = services.clock();
  const results: HealthResult[] = [];
  for (const check of CHECKS) {
    const finding = await check.run(services).catch((error: Error) => failureOf(check, error));
    if (finding) results.push({ name: check.name, at, ...finding });
  }

  const unrecorded = unrecordedOf(services);
  try {
    await transact(services, (tx) => recordHealth(tx, [...unrecorded, ...results]));
    unrecorded.length = 0;
  } catch (error) {
    const failure = failureOf(DATABASE, error as Error);
    unrecorded.push(
      ...results.map((result) => (result.name === DATABASE.name ? { ...result, ...failure } : result)),
    );
    unrecorded.splice(0, unrecorded.length - MOST_UNRECORDED);
    throw error;
  }
}
