import type { Input, Output } from '../../domain/contract';
import { markRead, notificationsOf, unreadCountOf } from '../models/notifications';
import { AFTER_EVERY_ID, mapPage, toPage } from '../models/queries';
import type { Caller, Reading, Transaction } from './context';
import { notFound } from './refusal';

export async function listNotifications(
  { db }: Reading,
  caller: Caller,
  { cursor = AFTER_EVERY_ID }: Input<'listNotifications'>,
): Promise<Output<'listNotifications'>> {
  const rows = await notificationsOf(db, { userId: caller.id, cursor });
  return mapPage(toPage(rows), (row) => ({ ...row, read: row.read === 1 }));
}

export async function countUnread({ db }: Reading, caller: Caller): Promise<Output<'countUnread'>> {
  return { count: (await unreadCountOf(db, { userId: caller.id }))?.count ?? 0 };
}

export async function readNotification(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'readNotification'>,
): Promise<void> {
  if ((await markRead(tx.db, caller.id, id)) === 0) throw notFound('notification');
  tx.changed([caller.id], 'notifications');
}

export async function readAllNotifications(tx: Transaction, caller: Caller): Promise<void> {
  await markRead(tx.db, caller.id);
  tx.changed([caller.id], 'notifications');
}
