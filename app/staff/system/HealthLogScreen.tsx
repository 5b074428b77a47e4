import { type ReactElement, useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Row } from '@/components/ui/Row';
import { Status, type StatusProps } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { HealthCheck } from '@/domain/contract/healthChecks';
import { formatInstant } from '@/domain/rules/facilityTime';
import { useHealthLog } from '@/hooks/healthChecks';

const FILTERS = [
  { value: false, label: 'All' },
  { value: true, label: 'Failures' },
];

const STATUSES: Record<HealthCheck['status'], StatusProps> = {
  ok: { kind: 'good', label: 'OK' },
  fail: { kind: 'bad', label: 'Failed' },
};

export default function HealthLogScreen(): ReactElement {
  const [failuresOnly, setFailuresOnly] = useState(false);
  const log = useHealthLog(failuresOnly ? 'fail' : undefined);
  return (
    <PagedList
      title="Health log"
      line="The server checks itself every minute"
      ghost="Health"
      query={log}
      keyOf={({ id }) => id}
      renderItem={({ name, status, detail, at }) => (
        <Card variant="grey" gap="none">
          <Row justify="space-between">
            <Text variant="strong">{name}</Text>
            <Status {...STATUSES[status]} />
          </Row>
          <Text variant="small">{detail}</Text>
          <Text variant="small" tone="quiet">
            {formatInstant(at)}
          </Text>
        </Card>
      )}
      empty={{
        icon: 'pulse-outline',
        title: failuresOnly ? 'No failures' : 'No checks yet',
        line: 'New results appear here by themselves.',
      }}
    >
      <ChipRow label="Show" options={FILTERS} value={failuresOnly} onChange={setFailuresOnly} />
    </PagedList>
  );
}
