import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '../../domain/rules/facilityTime';
import { DATABASE_FILE, MEDIA_FOLDER, type Settings } from '../config/settings';

export type BackupKind = 'daily' | 'before-upgrade' | 'before-restore' | 'manual';

export interface Backup {
  name: string;
  /** A `BackupKind`, or `partial` while it is being written. */
  kind: string;
  at: number;
}

/** The kinds that the owner asked for are the owner's to delete. */
const MOST_KEPT = { daily: 14, 'before-upgrade': 3 } satisfies Partial<Record<BackupKind, number>>;
const NAME = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)-([a-z-]+)$/;

export function keepsOwnBackups({ database, dataDir }: Settings): boolean {
  return 'file' in database && database.file === join(dataDir, DATABASE_FILE);
}

export function backupsFolder(dataDir: string): string {
  return join(dataDir, 'backups');
}

export function backupName(kind: BackupKind | 'partial', at: number): string {
  return `${new Date(at).toISOString().replaceAll(':', '-')}-${kind}`;
}

async function namesIn(folder: string): Promise<string[]> {
  return existsSync(folder) ? readdir(folder) : [];
}

async function readBackups(dataDir: string): Promise<Backup[]> {
  return (await namesIn(backupsFolder(dataDir)))
    .flatMap((name) => {
      const [, hour, minute, second, kind] = NAME.exec(name) ?? [];
      return kind ? [{ name, kind, at: Date.parse(`${hour}:${minute}:${second}`) }] : [];
    })
    .sort((one, other) => other.at - one.at);
}

/** The whole ones, newest first. */
export async function listBackups(dataDir: string): Promise<Backup[]> {
  return (await readBackups(dataDir)).filter(({ kind }) => kind !== 'partial');
}

/** A media file never changes, so a hard link is a copy that takes no room. */
async function linkMedia(from: string, to: string): Promise<void> {
  for (const name of await namesIn(from)) {
    const [source, target] = [join(from, name), join(to, name)];
    if (name.startsWith('.') || existsSync(target)) continue;
    await link(source, target)
      .catch(() => copyFile(source, target))
      .catch((error: unknown) => {
        // Staff may delete a reel meanwhile.
        if (existsSync(source)) throw error;
      });
  }
}

async function copyDatabase(from: string, to: string): Promise<void> {
  const source = new Sqlite(from, { readonly: true });
  try {
    // The copy goes a few pages at a time. Without a read held open, each new write would start it over.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to);
  } finally {
    source.close();
  }
  // One file that can be read anywhere, with no WAL beside it.
  new Sqlite(to).exec('pragma journal_mode = DELETE').close();
}

/** Copies the database, as of one moment, and the media from one folder to a new one. A server may be using them. */
export async function copyFacility(from: string, to: string): Promise<void> {
  const media = [join(from, MEDIA_FOLDER), join(to, MEDIA_FOLDER)] as const;
  await mkdir(media[1], { recursive: true, mode: 0o700 });
  try {
    // Before and after, to have both the files that go and the files that come while the database is copied.
    await linkMedia(...media);
    await copyDatabase(join(from, DATABASE_FILE), join(to, DATABASE_FILE));
    await linkMedia(...media);
  } catch (error) {
    await rm(to, { recursive: true, force: true });
    throw error;
  }
}

/** Gives the new backup's folder, which gets its name only once it is whole. */
export async function takeBackup(
  dataDir: string,
  kind: BackupKind,
  now: number,
  into = backupsFolder(dataDir),
): Promise<string> {
  const partial = join(into, backupName('partial', now));
  const whole = join(into, backupName(kind, now));
  await copyFacility(dataDir, partial);
  await rename(partial, whole);
  return whole;
}

export async function pruneBackups(dataDir: string, now: number): Promise<void> {
  const backups = await readBackups(dataDir);
  const surplus = Object.entries(MOST_KEPT).flatMap(([kind, most]) =>
    backups.filter((backup) => backup.kind === kind).slice(most),
  );
  const abandoned = backups.filter(({ kind, at }) => kind === 'partial' && now - at > DAY);
  for (const { name } of [...surplus, ...abandoned]) {
    await rm(join(backupsFolder(dataDir), name), { recursive: true });
  }
}
