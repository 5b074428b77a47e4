import type { ReactElement } from 'react';
import { useFacility } from '@/hooks/account';
import type { WayToPay } from '@/services/pay';
import { ChipRow } from './ui/ChipRow';
import { Notice } from './ui/Notice';
import { Stack } from './ui/Stack';
import { Text } from './ui/Text';

const WAYS: { value: WayToPay; label: string }[] = [
  { value: 'desk', label: 'Front desk' },
  { value: 'paid', label: 'Approved card' },
  { value: 'failed', label: 'Declined card' },
  { value: 'pending', label: 'Card left pending' },
];

interface Props {
  /** Start from `desk`. */
  value: WayToPay;
  onChange: (way: WayToPay) => void;
  disabled?: boolean;
}

export function PaymentChoice(choice: Props): ReactElement {
  const sandbox = useFacility().data?.paymentMethods.includes('sandbox');
  return (
    <Stack gap="xs">
      {sandbox && (
        <>
          <Notice kind="waiting" title="Test payments" message="The cards here move no real money." />
          <ChipRow label="Way to pay" options={WAYS} {...choice} />
        </>
      )}
      {choice.value === 'desk' && (
        <Text variant="small" tone="quiet">
          Pay at the front desk. Your place is held, and staff record the payment when they take it.
        </Text>
      )}
    </Stack>
  );
}
