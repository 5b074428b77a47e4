import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { LIMITS } from '@/domain/limits';
import { sameVisit, VISIT_LENGTH } from '@/domain/rules/checkIn';
import { api } from '@/services/api';
import { oneAtATime } from '@/services/oneAtATime';
import {
  type AnsweredScan,
  deviceId,
  type QueuedScan,
  readScans,
  removeScans,
  type StoredScan,
  writeScans,
} from '@/services/scanStorage';

interface ScanQueue {
  /** Mirrors the phone's storage, which is always written first. It outlives a sign-in. */
  scans: StoredScan[];
  syncFailure: Error | null;
}

export const useScanQueue = create<ScanQueue>(() => ({ scans: [], syncFailure: null }));

const inTurn = oneAtATime();
let restored = false;
let syncing: Promise<void> | undefined;

/** Runs a task alone, on the scans as they are stored. */
function withScans<Result>(task: (scans: StoredScan[]) => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    if (!restored) useScanQueue.setState({ scans: await readScans() });
    restored = true;
    return task(useScanQueue.getState().scans);
  });
}

export function queuedInOrder(scans: readonly StoredScan[]): QueuedScan[] {
  return scans
    .filter((scan) => scan.syncState === 'queued')
    .sort((first, second) => first.place - second.place);
}

interface Arrival {
  passToken: string;
  hash: string;
  scannedAt: number;
  /** The pass's check-in as the list knows it. */
  checkedInAt: number | null;
}

/** Stores a scan, unless the pass is already in. */
export function queueScan({
  checkedInAt,
  ...arrival
}: Arrival): Promise<{ scanId: string } | { inSince: number }> {
  return withScans(async (scans) => {
    const own = scans
      .filter(({ hash }) => hash === arrival.hash)
      .map((scan) => (scan.syncState === 'queued' ? scan.scannedAt : scan.checkedInAt));
    const inSince = sameVisit(
      [checkedInAt, ...own].filter((at) => at !== null),
      arrival.scannedAt,
    );
    if (inSince !== undefined) return { inSince };

    const place = (queuedInOrder(scans).at(-1)?.place ?? 0) + 1;
    const scan: QueuedScan = {
      ...arrival,
      id: randomUUID(),
      deviceId: await deviceId(),
      syncState: 'queued',
      place,
    };
    await writeScans([scan]);
    useScanQueue.setState({ scans: [...scans, scan] });
    return { scanId: scan.id };
  });
}

/** Sends the queue in order. A scan leaves it only once the server's answer is stored. */
export function syncScans(): Promise<void> {
  syncing ??= drain()
    .then(
      () => useScanQueue.setState({ syncFailure: null }),
      (syncFailure: Error) => useScanQueue.setState({ syncFailure }),
    )
    .finally(() => (syncing = undefined));
  return syncing;
}

async function drain(): Promise<void> {
  for (;;) {
    const batch = await withScans(async (scans) => queuedInOrder(scans).slice(0, LIMITS.scansPerSync));
    if (batch.length === 0) return;
    const { results } = await api('syncCheckIns', {
      checkIns: batch.map(({ id, passToken, scannedAt, deviceId }) => ({
        id,
        passToken,
        scannedAt,
        deviceId,
      })),
    });
    await storeAnswers(
      batch.map(({ id, hash, scannedAt }, index) => {
        const result = results[index];
        if (result?.id !== id) throw new Error('The server did not answer for every scan.');
        return { ...result, hash, scannedAt };
      }),
    );
  }
}

function storeAnswers(answered: AnsweredScan[]): Promise<void> {
  return withScans(async (before) => {
    await writeScans(answered);
    const answers = new Map(answered.map((scan) => [scan.id, scan]));
    const scans = before.map((scan) => answers.get(scan.id) ?? scan);
    const spent = new Set(
      scans.filter((scan) => scan.syncState !== 'queued' && scan.scannedAt < Date.now() - 2 * VISIT_LENGTH),
    );
    useScanQueue.setState({ scans: scans.filter((scan) => !spent.has(scan)) });
    await removeScans([...spent]);
  });
}

/** Reads what an earlier run of the app left queued. */
export function restoreScans(): void {
  withScans(async () => undefined).catch((syncFailure: Error) => useScanQueue.setState({ syncFailure }));
}
