import type { ReactElement } from 'react';
import type { Payment } from '@/domain/contract/payments';
import { formatMoney } from '@/domain/rules/money';
import { Row } from './ui/Row';
import { Status } from './ui/Status';

const KINDS = { paid: 'good', pending: 'waiting', failed: 'bad', refunded: 'plain' } as const;

/** "$275.00 paid", marked where it was a test or a refund is due. */
export function PaymentState({ payment }: { payment: Payment }): ReactElement {
  const { status, method, amountCents, refundDue } = payment;
  const words = status === 'pending' && method === 'desk' ? 'due at the front desk' : status;
  return (
    <Row>
      <Status kind={KINDS[status]} label={`${formatMoney(amountCents)} ${words}`} />
      {refundDue && <Status kind="waiting" label="Refund due" />}
      {method === 'sandbox' && <Status kind="plain" icon="flask-outline" label="Test" />}
    </Row>
  );
}
