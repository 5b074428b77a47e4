import type { Updateable } from 'kysely';
import type { Payment } from '../../domain/contract/payments';
import { PAGE_QUERY_LIMIT, prepared, preparedForIds, preparedOne } from './queries';
import type { Db, Tables } from './tables';

export type PaymentRow = Tables['payments'];

export function toPayment(row: PaymentRow): Payment {
  return { ...row, refundDue: row.refundDue === 1 };
}

const payments = (db: Db) => db.selectFrom('payments').selectAll();

const paymentPage = (db: Db, { cursor }: { cursor: string }) =>
  payments(db).where('id', '<', cursor).orderBy('id', 'desc').limit(PAGE_QUERY_LIMIT);

export const findPayment = preparedOne((db, { id }: { id: string }) => payments(db).where('id', '=', id));

export const paymentsWithIds = preparedForIds((db, ids) => payments(db).where('id', 'in', ids));

export const paymentsForItem = prepared((db, { itemId }: { itemId: string }) =>
  payments(db).where('itemId', '=', itemId).orderBy('id'),
);

export const paymentsOf = prepared((db, values: { userId: string; cursor: string }) =>
  paymentPage(db, values).where('userId', '=', values.userId),
);

export const deskLists = {
  all: prepared(paymentPage),
  pending: prepared((db, values: { cursor: string }) =>
    paymentPage(db, values).where('status', '=', 'pending'),
  ),
  refund_due: prepared((db, values: { cursor: string }) =>
    paymentPage(db, values).where('refundDue', '=', 1),
  ),
};

export async function insertPayment(db: Db, payment: PaymentRow): Promise<void> {
  await db.insertInto('payments').values(payment).execute();
}

export function updatePayment(db: Db, id: string, changes: Updateable<PaymentRow>): Promise<PaymentRow> {
  return db
    .updateTable('payments')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertStaffAction(db: Db, action: Tables['staffActions']): Promise<void> {
  await db.insertInto('staffActions').values(action).execute();
}

export const staffActionsOn = preparedForIds((db, subjectIds) =>
  db
    .selectFrom('staffActions')
    .select(['subjectId', 'action', 'staffName', 'reason', 'at'])
    .where('subjectId', 'in', subjectIds)
    .orderBy('id'),
);
