import { type ReactElement, useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { PaymentState } from '@/components/PaymentState';
import { PaySheet } from '@/components/PaySheet';
import { DateCard } from '@/components/ui/DateCard';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import type { Payment } from '@/domain/contract/payments';
import { facilityDay } from '@/domain/rules/facilityTime';
import { usePayments } from '@/hooks/payments';

export function PaymentsScreen(): ReactElement {
  const [retrying, setRetrying] = useState<Payment | null>(null);
  return (
    <>
      <PagedList
        title="Payments"
        line="Entries and bookings"
        ghost="Fees"
        query={usePayments()}
        empty={{
          icon: 'card-outline',
          title: 'No payments yet',
          line: 'They appear here once you register a team or make a booking.',
        }}
        keyOf={({ id }) => id}
        renderItem={(payment) => (
          <DateCard day={facilityDay(payment.createdAt)} title={payment.itemLabel}>
            <Row justify="space-between">
              <PaymentState payment={payment} />
              {payment.canRetry && (
                <TextButton
                  label="Retry"
                  accessibilityLabel={`Retry ${payment.itemLabel}`}
                  onPress={() => setRetrying(payment)}
                />
              )}
            </Row>
          </DateCard>
        )}
      />
      {retrying && <PaySheet item={retrying} onClose={() => setRetrying(null)} />}
    </>
  );
}
