import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { PaymentState } from '@/components/PaymentState';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/domain/rules/facilityTime';
import { type DeskView, useDeskPayments } from '@/hooks/payments';
import { PaymentActions } from './PaymentActions';
import { StaffHistory } from './StaffHistory';

const VIEWS = [
  { value: 'pending', label: 'Pending' },
  { value: 'refund_due', label: 'Refund due' },
  { value: 'all', label: 'All' },
] as const;

const NOTHING: Record<DeskView, string> = {
  pending: 'Nothing to collect',
  refund_due: 'No refunds due',
  all: 'No payments yet',
};

export default function DeskPaymentsScreen({
  route,
  navigation,
}: ScreenProps<'StaffPayments'>): ReactElement {
  const show = VIEWS.find(({ value }) => value === route.params?.show)?.value ?? 'pending';
  return (
    <PagedList
      title="Desk payments"
      line="Record money taken and given back."
      ghost="Desk"
      query={useDeskPayments(show)}
      keyOf={({ id }) => id}
      empty={{ title: NOTHING[show], line: 'Payments show here as members register and book.' }}
      renderItem={(payment) => (
        <Card>
          <Text variant="strong">{payment.payerName}</Text>
          <Text variant="small">{payment.itemLabel}</Text>
          <Text variant="small" tone="quiet">
            Started {formatInstant(payment.createdAt)}
          </Text>
          <PaymentState payment={payment} />
          <StaffHistory history={payment.history} />
          <Row justify="flex-end" gap="lg">
            <PaymentActions payment={payment} />
          </Row>
        </Card>
      )}
    >
      <ChipRow
        label="Show"
        options={VIEWS}
        value={show}
        onChange={(view) => navigation.setParams({ show: view })}
      />
    </PagedList>
  );
}
