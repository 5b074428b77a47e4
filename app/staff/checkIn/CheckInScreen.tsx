import type { ReactElement } from 'react';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { StatusProps } from '@/components/ui/Status';
import type { CheckIn } from '@/domain/contract/checkIns';
import { formatInstant } from '@/domain/rules/facilityTime';
import { useCheckInLog, useQueuedScans } from '@/hooks/checkIns';
import { usePassList } from '@/stores/passList';
import { DeskStatus } from './DeskStatus';
import { Scanner } from './Scanner';

const STATUSES = {
  queued: { kind: 'waiting', label: 'Queued' },
  synced: { kind: 'good', label: 'Synced' },
  duplicate: { kind: 'plain', label: 'Duplicate', icon: 'repeat' },
  rejected: { kind: 'bad', label: 'Rejected' },
} satisfies Record<string, StatusProps>;

type LogEntry = Pick<CheckIn, 'id' | 'name' | 'scannedAt'> & { state: keyof typeof STATUSES };

export default function CheckInScreen(): ReactElement {
  const log = useCheckInLog();
  const queued = useQueuedScans();
  const list = usePassList((passes) => passes.list);

  // After a lost reply, a scan is both queued here and logged there.
  const queuedIds = new Set(queued.map(({ id }) => id));
  const entries: LogEntry[] = [
    ...queued
      .map((scan) => ({ ...scan, name: list?.byHash.get(scan.hash)?.name ?? null, state: scan.syncState }))
      .reverse(),
    ...log.items
      .filter(({ id }) => !queuedIds.has(id))
      .map((checkIn) => ({
        ...checkIn,
        state: checkIn.duplicate ? ('duplicate' as const) : checkIn.syncState,
      })),
  ];

  return (
    <PagedList<LogEntry>
      title="Check-in"
      ghost="Scan"
      query={{ ...log, items: entries, data: log.data && entries }}
      keyOf={({ id }) => id}
      renderItem={({ name, state, scannedAt }) => (
        <PersonRow
          name={name ?? 'No name'}
          statuses={[STATUSES[state]]}
          detail={`${formatInstant(scannedAt)}${state === 'rejected' ? ' · not an active pass' : ''}`}
        />
      )}
      empty={{ title: 'No check-ins yet', line: 'Scan a pass, and it shows here.' }}
    >
      <Scanner />
      <DeskStatus pending={queued.length} />
      <SectionTitle title="Log" />
    </PagedList>
  );
}
