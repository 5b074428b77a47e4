import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { RefreshFailure } from '@/components/Loaded';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { MINUTE } from '@/domain/rules/facilityTime';
import { formatWait } from '@/domain/rules/inquiryQueue';
import { countOf } from '@/domain/rules/text';
import { usePassListDownload } from '@/hooks/checkIns';
import { usePhoneNow } from '@/hooks/useNow';
import { useOnline } from '@/stores/connection';
import { usePassList } from '@/stores/passList';
import { syncScans, useScanQueue } from '@/stores/scanQueue';

/** How ready this phone is to work alone: its pass list, and the scans that it has yet to send. */
export function DeskStatus({ pending }: { pending: number }): ReactElement {
  const download = usePassListDownload();
  const list = usePassList((passes) => passes.list);
  const syncFailure = useScanQueue((queue) => queue.syncFailure);
  const online = useOnline();
  const now = usePhoneNow();
  const age = list ? now - list.loadedAt : 0;

  return (
    <>
      <Card variant="grey">
        <Row justify="space-between">
          <Status kind={pending > 0 ? 'waiting' : 'good'} label={`${pending} pending sync`} />
          {list && (
            <Text variant="small" tone="quiet">
              {countOf(list.byHash.size, 'pass', 'passes')}, updated{' '}
              {age < MINUTE ? 'just now' : `${formatWait(age)} ago`}
            </Text>
          )}
          {!list && download.isFetching && (
            <Text variant="small" tone="quiet">
              Loading the pass list
            </Text>
          )}
        </Row>
      </Card>
      {list === null && !download.isFetching && (
        <Notice
          kind="waiting"
          title="No pass list on this phone yet"
          message="Connect once to load it. After that, check-in works offline."
        />
      )}
      <RefreshFailure query={download} />
      {online && pending > 0 && <FailureNotice error={syncFailure} onRetry={() => void syncScans()} />}
    </>
  );
}
