import type { Input, Output } from '../../domain/contract';
import type { DeskPayment, Payment, StaffAction } from '../../domain/contract/payments';
import { deskLists, type PaymentRow, staffActionsOn, toPayment } from '../models/payments';
import { AFTER_EVERY_ID, groupBy, idsOf, mapPage, toPage } from '../models/queries';
import { namesOf, shownName } from '../models/users';
import type { Caller, Reading, Transaction } from './context';
import { notify } from './notify';
import { PAYABLES } from './payables';
import { requirePayment } from './payments';
import { conflict } from './refusal';
import {
  cancelItem,
  changePayment,
  describePayment,
  recordStaffAction,
  settleAsFailed,
  settleAsPaid,
} from './settlement';

interface DeskNotes {
  nameOf: (userId: string) => string;
  historyOf: (subjectId: string) => StaffAction[];
}

/** Reads the names and histories that a page of payments or entries shows, each in one query. */
export async function loadDeskNotes(
  { db }: Reading,
  userIds: string[],
  subjectIds: string[],
): Promise<DeskNotes> {
  const names = new Map((await namesOf(db, userIds)).map(({ id, name }) => [id, name]));
  const actionsOn = groupBy(await staffActionsOn(db, subjectIds), (row) => row.subjectId);
  return {
    nameOf: (userId) => shownName(names.get(userId) ?? null),
    historyOf: (id) =>
      actionsOn(id).map(({ action, staffName, reason, at }) => ({ action, staffName, reason, at })),
  };
}

export function toDeskPayment(row: PaymentRow, { nameOf, historyOf }: DeskNotes): DeskPayment {
  return Object.assign(toPayment(row), { payerName: nameOf(row.userId), history: historyOf(row.id) });
}

export async function listDeskPayments(
  view: Reading,
  _caller: Caller,
  input: Input<'listDeskPayments'>,
): Promise<Output<'listDeskPayments'>> {
  const rows = await deskLists[input.show](view.db, { cursor: input.cursor ?? AFTER_EVERY_ID });
  const notes = await loadDeskNotes(
    view,
    rows.map(({ userId }) => userId),
    idsOf(rows),
  );
  return mapPage(toPage(rows), (row) => toDeskPayment(row, notes));
}

export async function confirmPayment(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'confirmPayment'>,
): Promise<Payment> {
  const before = await requirePayment(tx, caller, id);
  const after = await settleAsPaid(tx, PAYABLES[before.itemType], before);
  if (after.status !== before.status) {
    await recordStaffAction(tx, caller, id, 'confirmed');
    if (!after.refundDue) await tellPayer(tx, after, 'Payment received');
  }
  return toPayment(after);
}

function tellPayer(tx: Transaction, payment: PaymentRow, title: string, reason?: string): Promise<void> {
  return notify(tx, [payment.userId], {
    type: 'payment_changed',
    title,
    body: describePayment(payment) + (reason ? `: ${reason}` : ''),
    linkId: payment.id,
  });
}

export async function voidPayment(
  tx: Transaction,
  caller: Caller,
  { id, reason }: Input<'voidPayment'>,
): Promise<Payment> {
  const payment = await requirePayment(tx, caller, id);
  if (payment.status === 'failed') return toPayment(payment);
  if (payment.status !== 'pending')
    throw conflict('already_paid', 'This money has been recorded, so it can only be refunded.');
  await recordStaffAction(tx, caller, id, 'voided', reason);
  await tellPayer(tx, payment, 'Staff voided your payment', reason);
  return toPayment(await settleAsFailed(tx, PAYABLES[payment.itemType], payment));
}

export async function refundPayment(
  tx: Transaction,
  caller: Caller,
  { id, reason }: Input<'refundPayment'>,
): Promise<Payment> {
  const payment = await requirePayment(tx, caller, id);
  if (payment.status === 'refunded') return toPayment(payment);
  if (payment.status !== 'paid') throw conflict('not_paid', 'No money has been recorded for this payment.');
  const refunded = await changePayment(tx, id, { status: 'refunded', refundDue: 0 });
  // One that was owed back paid for nothing that still stands.
  const cancelled =
    !payment.refundDue && (await cancelItem(tx, PAYABLES[payment.itemType], payment.itemId, reason));
  await recordStaffAction(tx, caller, id, 'refunded', reason);
  const item = payment.itemType === 'booking' ? 'booking' : 'entry';
  await tellPayer(
    tx,
    payment,
    `Your payment was refunded${cancelled ? `, and the ${item} cancelled` : ''}`,
    reason,
  );
  return toPayment(refunded);
}
