import { type ReactElement, useState } from 'react';
import type { ItemType } from '@/domain/contract/payments';
import { formatMoney } from '@/domain/rules/money';
import { usePay } from '@/hooks/payments';
import type { WayToPay } from '@/services/pay';
import { PaymentChoice } from './PaymentChoice';
import { ConfirmSheet } from './ui/ConfirmSheet';

interface Props {
  item: { itemType: ItemType; itemId: string; itemLabel: string; amountCents: number };
  onClose: () => void;
}

/** Pays for an entry or booking that already exists. Mount it to open it. */
export function PaySheet({ item, onClose }: Props): ReactElement {
  const [way, setWay] = useState<WayToPay>('desk');
  const paying = usePay();
  const { itemType, itemId } = item;
  const submit = (): void =>
    paying.mutate({ itemType, itemId, way }, { onSuccess: (outcome) => outcome !== 'failed' && onClose() });
  const declined = paying.data === 'failed' ? 'The payment failed. Try another way to pay.' : null;
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title={`Pay ${formatMoney(item.amountCents)}`}
      message={item.itemLabel}
      confirmLabel={way === 'desk' ? 'Pay at the front desk' : 'Pay now'}
      onConfirm={submit}
      busy={paying.isPending}
      busyLabel="Paying"
      error={paying.error?.message ?? declined}
    >
      <PaymentChoice value={way} onChange={setWay} disabled={paying.isPending} />
    </ConfirmSheet>
  );
}
