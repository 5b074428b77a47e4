import type { Input, Output } from '../../domain/contract';
import type { Payment } from '../../domain/contract/payments';
import { isStaff } from '../../domain/rules/roles';
import {
  findPayment,
  insertPayment,
  type PaymentRow,
  paymentsForItem,
  paymentsOf,
  toPayment,
} from '../models/payments';
import { AFTER_EVERY_ID, loadPage, newId, toPage } from '../models/queries';
import { type Caller, type Reading, type Services, transact, type Transaction } from './context';
import { isUnpaid } from './payable';
import { PAYABLES } from './payables';
import { brokenRule, conflict, notFound } from './refusal';
import { changePayment, settleAsFailed, settleAsPaid } from './settlement';

async function beginPayment(
  tx: Transaction,
  caller: Caller,
  { itemType, itemId, method }: Input<'pay'>,
): Promise<{ payment: PaymentRow; isNew: boolean }> {
  const payable = PAYABLES[itemType];
  const item = await payable.find(tx, itemId);
  if (item?.ownerId !== caller.id) throw notFound('item');
  const attempts = await paymentsForItem(tx.db, { itemId });
  const standing =
    attempts.find(({ status, refundDue }) => status === 'paid' && !refundDue) ??
    attempts.find(({ status }) => status === 'pending' || status === 'paid');
  if (standing) return { payment: standing, isNew: false };

  if (item.state === 'paid') throw conflict('nothing_to_pay', 'There is nothing to pay.');
  if (!isUnpaid(item))
    throw conflict(
      item.state,
      `This has ${item.state === 'expired' ? 'expired' : 'been cancelled'}. Start again.`,
    );
  const obstacle = item.state === 'failed' && (await payable.obstacle(tx, itemId));
  if (obstacle) throw obstacle;

  const payment: PaymentRow = {
    id: newId(),
    userId: caller.id,
    itemType,
    itemId,
    itemLabel: item.label,
    amountCents: item.amountCents,
    status: 'pending',
    method,
    providerRef: '',
    refundDue: 0,
    createdAt: tx.now,
  };
  await insertPayment(tx.db, payment);
  const heldUntil = item.expiresAt ?? tx.now;
  const expiresAt = method === 'desk' && item.deskDeadline > tx.now ? item.deskDeadline : heldUntil;
  await payable.markWaiting(tx, itemId, { paymentId: payment.id, expiresAt, failed: false });
  return { payment, isNew: true };
}

/** The attempt is on disk before the provider hears of it, so money can never arrive for a payment we lack. */
export async function pay(services: Services, caller: Caller, input: Input<'pay'>): Promise<Payment> {
  const provider = services.providers[input.method];
  if (!provider) throw brokenRule('method_off', 'Test payments are off. Pay at the front desk.', 'method');
  const { payment, isNew } = await transact(services, (tx) => beginPayment(tx, caller, input));
  if (!isNew) return toPayment(payment);

  const charge = {
    paymentId: payment.id,
    amountCents: payment.amountCents,
    sandboxResult: input.sandboxResult,
  };
  const { outcome, providerRef } = await provider.charge(charge);
  return transact(services, async (tx) => {
    const charged = await changePayment(tx, payment.id, { providerRef });
    if (outcome === 'pending') return toPayment(charged);
    return toPayment(
      await (outcome === 'paid' ? settleAsPaid : settleAsFailed)(tx, PAYABLES[input.itemType], charged),
    );
  });
}

export async function listPayments(
  view: Reading,
  caller: Caller,
  { cursor = AFTER_EVERY_ID }: Input<'listPayments'>,
): Promise<Output<'listPayments'>> {
  return loadPage(toPage(await paymentsOf(view.db, { userId: caller.id, cursor })), async (row) => {
    const item = row.status === 'failed' ? await PAYABLES[row.itemType].find(view, row.itemId) : undefined;
    return { ...toPayment(row), canRetry: item?.state === 'failed' && item.paymentId === row.id };
  });
}

export async function requirePayment({ db }: Reading, caller: Caller, id: string): Promise<PaymentRow> {
  const payment = await findPayment(db, { id });
  if (!payment || !(payment.userId === caller.id || isStaff(caller))) throw notFound('payment');
  return payment;
}

export async function getPayment(
  view: Reading,
  caller: Caller,
  { id }: Input<'getPayment'>,
): Promise<Payment> {
  return toPayment(await requirePayment(view, caller, id));
}
