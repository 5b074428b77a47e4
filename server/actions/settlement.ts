import type { StaffAction } from '../../domain/contract/payments';
import { formatMoney } from '../../domain/rules/money';
import { UNPAID_HOLD } from '../../domain/rules/registration';
import { insertStaffAction, type PaymentRow, paymentsForItem, updatePayment } from '../models/payments';
import { newId } from '../models/queries';
import { findPerson, shownName } from '../models/users';
import type { Caller, Transaction } from './context';
import { alertStaff, notify } from './notify';
import { isUnpaid, type Payable } from './payable';

export function describePayment({ amountCents, itemLabel, method }: PaymentRow): string {
  return `${formatMoney(amountCents)} for ${itemLabel}${method === 'sandbox' ? ' (test payment)' : ''}`;
}

export async function changePayment(
  tx: Transaction,
  id: string,
  changes: Partial<PaymentRow>,
): Promise<PaymentRow> {
  const payment = await updatePayment(tx.db, id, changes);
  tx.changed([payment.userId], 'payments', 'registrations', 'bookings');
  tx.changed('staff', 'payments', 'registrations', 'bookings');
  return payment;
}

export function recordStaffAction(
  tx: Transaction,
  staff: Caller,
  subjectId: string,
  action: StaffAction['action'],
  reason: string | null = null,
): Promise<void> {
  const by = { staffId: staff.id, staffName: shownName(staff.name ?? staff.email) };
  return insertStaffAction(tx.db, { id: newId(), subjectId, ...by, action, reason, at: tx.now });
}

async function markRefundDue(tx: Transaction, id: string): Promise<PaymentRow> {
  const payment = await changePayment(tx, id, { status: 'paid', refundDue: 1 });
  const about = { body: describePayment(payment), linkId: id };
  // Named here, because the payer may be deleting their account.
  const payer = shownName((await findPerson(tx.db, { id: payment.userId }))?.name ?? null);
  await alertStaff(tx, { type: 'refund_due', title: `A refund is due to ${payer}`, ...about });
  await notify(tx, [payment.userId], { type: 'payment_changed', title: 'We owe you a refund', ...about });
  return payment;
}

/** The desk stops waiting for money that is no longer owed. A card payment may still land, so it stays pending. */
async function closeDeskPayments(tx: Transaction, itemId: string): Promise<void> {
  for (const { id, status, method } of await paymentsForItem(tx.db, { itemId })) {
    if (status === 'pending' && method === 'desk') await changePayment(tx, id, { status: 'failed' });
  }
}

/** Money that arrives is always recorded: it pays for its item, or it is owed back. */
export async function settleAsPaid(
  tx: Transaction,
  payable: Payable,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.status === 'paid' || payment.status === 'refunded') return payment;
  const item = await payable.find(tx, payment.itemId);
  const wanted =
    item && (isUnpaid(item) || (item.state === 'expired' && !(await payable.obstacle(tx, item.id))));
  if (!wanted) return markRefundDue(tx, payment.id);
  const paid = await changePayment(tx, payment.id, { status: 'paid' });
  await payable.markPaid(tx, item.id, paid.id);
  await closeDeskPayments(tx, item.id);
  return paid;
}

/** A late failure cannot undo a success. */
export async function settleAsFailed(
  tx: Transaction,
  payable: Payable,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.status !== 'pending') return payment;
  const failed = await changePayment(tx, payment.id, { status: 'failed' });
  const item = await payable.find(tx, payment.itemId);
  if (item && isUnpaid(item)) {
    const expiresAt = Math.min(item.expiresAt ?? Infinity, tx.now + UNPAID_HOLD);
    await payable.markWaiting(tx, item.id, { paymentId: failed.id, expiresAt, failed: true });
  }
  await alertStaff(tx, {
    type: 'payment_failed',
    title: 'A payment failed',
    body: describePayment(failed),
    linkId: failed.id,
  });
  return failed;
}

/** Cancels an item and settles its money: a paid one leaves a refund due. Gives false when it was cancelled already. */
export async function cancelItem(
  tx: Transaction,
  payable: Payable,
  itemId: string,
  reason: string,
  expired = false,
): Promise<boolean> {
  const item = await payable.find(tx, itemId);
  if (!item || item.state === 'cancelled') return false;
  await payable.markCancelled(tx, itemId, reason, expired);
  await closeDeskPayments(tx, itemId);
  for (const { id, status, refundDue } of await paymentsForItem(tx.db, { itemId })) {
    if (status === 'paid' && !refundDue) await markRefundDue(tx, id);
  }
  return true;
}
