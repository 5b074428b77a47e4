import type { ListedPass } from '@/domain/contract/passes';
import { looksLikePass } from '@/domain/rules/checkIn';
import { hashPass } from '@/services/passHash';
import type { StoredScan } from '@/services/scanStorage';
import { useConnection } from './connection';
import { lookUpPass, restorePassList, usePassList } from './passList';
import { queueScan, useScanQueue } from './scanQueue';

export type Refusal = 'notAPass' | 'inactive' | 'notListed' | 'noList' | 'notStored';

export type Verdict =
  | { outcome: 'checking' }
  | { outcome: 'checkedIn'; name: string | null; scanId: string }
  | { outcome: 'alreadyIn'; name: string | null; inSince: number }
  | { outcome: Refusal; name?: string | null };

/** Decides from the phone's own list. Only a pass that is not on it waits for the server, after `onWait`. */
export async function scanPass(code: string, onWait?: () => void): Promise<Verdict> {
  const scannedAt = Date.now();
  if (!looksLikePass(code)) return { outcome: 'notAPass' };
  const hash = await hashPass(code);
  const pass = await findPass(hash, onWait);
  if (typeof pass === 'string') return { outcome: pass };

  const { name, checkedInAt } = pass;
  try {
    const queued = await queueScan({ passToken: code, hash, scannedAt, checkedInAt });
    return 'scanId' in queued
      ? { outcome: 'checkedIn', name, ...queued }
      : { outcome: 'alreadyIn', name, ...queued };
  } catch {
    return { outcome: 'notStored', name };
  }
}

async function findPass(hash: string, onWait?: () => void): Promise<ListedPass | Refusal> {
  await restorePassList();
  const { scans } = useScanQueue.getState();
  if (scans.some((scan) => scan.hash === hash && scan.syncState === 'rejected')) return 'inactive';

  const { list } = usePassList.getState();
  const listed = list?.byHash.get(hash);
  if (listed) return listed;

  const unknown = list ? 'notListed' : 'noList';
  if (!useConnection.getState().online) return unknown;
  onWait?.();
  return lookUpPass(hash).then(
    (found) => found ?? 'inactive',
    () => unknown,
  );
}

/** The server may know better: of a reissued pass, or a check-in on another phone. */
export function afterSync(verdict: Verdict, scans: readonly StoredScan[]): Verdict {
  if (verdict.outcome !== 'checkedIn') return verdict;
  const scan = scans.find(({ id }) => id === verdict.scanId);
  if (!scan || scan.syncState === 'queued') return verdict;
  if (scan.checkedInAt === null) return { outcome: 'inactive', name: verdict.name };
  return scan.duplicate ? { outcome: 'alreadyIn', name: verdict.name, inSince: scan.checkedInAt } : verdict;
}
