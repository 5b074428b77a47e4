import type { ReactElement } from 'react';
import { ConfirmButton } from '@/components/ConfirmButton';
import type { DeskPayment } from '@/domain/contract/payments';
import { formatMoney } from '@/domain/rules/money';
import { useDeskPaymentChange } from '@/hooks/payments';

/** What staff can do to a payment in its present state. Put it in a `Row`. */
export function PaymentActions({ payment }: { payment: DeskPayment }): ReactElement {
  const { id, status, method, amountCents, payerName, itemLabel, refundDue } = payment;
  const confirm = useDeskPaymentChange('confirmPayment');
  const cancel = useDeskPaymentChange('voidPayment');
  const refund = useDeskPaymentChange('refundPayment');
  const amount = formatMoney(amountCents);
  const about = `${payerName}, ${itemLabel}`;
  const money = method === 'sandbox' ? 'It was a test, so hand nothing back' : 'Hand the money back first';
  return (
    <>
      {status === 'pending' && (
        <>
          <ConfirmButton
            label="Void"
            busyLabel="Voiding"
            accessibilityLabel={`Void: ${about}`}
            title={`Void ${amount}?`}
            needsReason
            message={`${about}. The payment fails, and they can pay again.`}
            write={cancel}
            input={(reason) => ({ id, reason })}
          />
          <ConfirmButton
            label="Record payment"
            busyLabel="Recording"
            accessibilityLabel={`Record payment: ${about}`}
            title={`Received ${amount}?`}
            message={`${about}.`}
            write={confirm}
            input={() => ({ id })}
          />
        </>
      )}
      {status === 'paid' && (
        <ConfirmButton
          label="Refund"
          busyLabel="Refunding"
          accessibilityLabel={`Refund: ${about}`}
          title={`Refund ${amount}?`}
          needsReason
          message={`${about}. ${money}: this only records it${refundDue ? '' : ', and cancels what it paid for'}.`}
          write={refund}
          input={(reason) => ({ id, reason })}
        />
      )}
    </>
  );
}
