import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { CheckIn } from '@/domain/contract/checkIns';
import { newScanFilter } from '@/domain/rules/checkIn';
import { MINUTE } from '@/domain/rules/facilityTime';
import { refreshTopics } from '@/services/cache';
import type { QueuedScan } from '@/services/scanStorage';
import { useOnline } from '@/stores/connection';
import { downloadPassList, forgetPassList, restorePassList } from '@/stores/passList';
import { afterSync, scanPass, type Verdict } from '@/stores/scanPass';
import { queuedInOrder, restoreScans, syncScans, useScanQueue } from '@/stores/scanQueue';
import { useIsStaff, useMe } from './account';
import { type PagedRead, usePagedRead } from './query';

const SYNC_RETRY_MS = 5000;

export function useCheckInLog(): PagedRead<CheckIn> {
  return usePagedRead('checkIns', 'listCheckIns', {});
}

export function useQueuedScans(): QueuedScan[] {
  const scans = useScanQueue((queue) => queue.scans);
  return useMemo(() => queuedInOrder(scans), [scans]);
}

/** Keeps the phone's pass list fresh. The list itself is in its store: it is too large for the cache. */
export function usePassListDownload(): UseQueryResult<null> {
  useEffect(() => void restorePassList(), []);
  return useQuery({
    queryKey: ['passList'],
    queryFn: () => downloadPassList().then(() => null),
    refetchInterval: 5 * MINUTE,
  });
}

/** Drains the queue on whatever screen is open, and removes the pass list with the staff role. */
export function useCheckInUpkeep(): void {
  const cache = useQueryClient();
  const known = useMe().data !== undefined;
  const staff = useIsStaff();
  const online = useOnline();
  const newest = useQueuedScans().at(-1)?.id;

  useEffect(() => {
    if (staff) restoreScans();
    else if (known) forgetPassList();
  }, [known, staff]);

  useEffect(() => {
    if (!staff || !online || !newest) return undefined;
    const sync = (): void => void syncScans().then(() => refreshTopics(cache, ['checkIns']));
    sync();
    const timer = setInterval(sync, SYNC_RETRY_MS);
    return () => clearInterval(timer);
  }, [cache, staff, online, newest]);
}

/** `onRead` never changes, because the web's camera keeps the first one that it is given. */
export function useScanner(): { verdict: Verdict | null; onRead: (code: string) => void } {
  const [shown, setShown] = useState<{ verdict: Verdict | null; readAt: number }>({
    verdict: null,
    readAt: 0,
  });
  const [isNewScan] = useState(newScanFilter);
  const scans = useScanQueue((queue) => queue.scans);

  const onRead = useCallback(
    (code: string) => {
      const readAt = performance.now();
      if (!isNewScan(code, readAt)) return;
      // A slow answer about one person must not be shown for the next.
      const show = (verdict: Verdict): void =>
        setShown((before) => (readAt < before.readAt ? before : { verdict, readAt }));
      void scanPass(code, () => show({ outcome: 'checking' })).then(show);
    },
    [isNewScan],
  );

  return {
    verdict: shown.verdict && afterSync(shown.verdict, scans),
    onRead,
  };
}
