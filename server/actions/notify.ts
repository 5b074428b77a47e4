import type { AlertType, NoticeType } from '../../domain/rules/alerts';
import { guardianIdsOf } from '../models/guardianships';
import { insertNotification, staffWantingAlert } from '../models/notifications';
import { ownersAround } from '../models/players';
import { newId } from '../models/queries';
import type { Bit } from '../models/tables';
import type { Reading, Transaction } from './context';

interface Message<Type> {
  type: Type;
  title: string;
  body: string;
  linkId?: string;
}

async function deliver(
  tx: Transaction,
  userIds: readonly string[],
  message: Message<AlertType | NoticeType>,
): Promise<void> {
  for (const userId of new Set(userIds)) {
    const record = { ...message, id: newId(), userId, linkId: message.linkId ?? null, createdAt: tx.now };
    await insertNotification(tx.db, record);
    tx.afterCommit(() => tx.services.sockets.push({ ...record, read: false }));
  }
  tx.changed(userIds, 'notifications');
}

/** Tells members about their own affairs. */
export function notify(
  tx: Transaction,
  userIds: readonly string[],
  message: Message<NoticeType>,
): Promise<void> {
  return deliver(tx, userIds, message);
}

/** Tells the staff who have this alert on. */
export async function alertStaff(tx: Transaction, message: Message<AlertType>): Promise<void> {
  const staff = await staffWantingAlert(tx.db, { alertType: message.type });
  await deliver(
    tx,
    staff.map(({ id }) => id),
    message,
  );
}

/** Who hears about a player: their guardians, and they themselves if they have a login. */
export async function familyOf({ db }: Reading, player: { id: string; hasLogin: Bit }): Promise<string[]> {
  const guardianIds = await guardianIdsOf(db, player.id);
  return player.hasLogin ? [player.id, ...guardianIds] : guardianIds;
}

/** Refreshes every open screen that shows this person. */
export async function personChanged(tx: Transaction, playerId: string): Promise<void> {
  const family = [playerId, ...(await guardianIdsOf(tx.db, playerId))];
  const ownerIds = (await ownersAround(tx.db, { playerId })).map(({ id }) => id);
  tx.changed(family, 'me', 'family', 'waivers', 'passes', 'schedule');
  tx.changed([...family, ...ownerIds], 'teams', 'registrations');
  tx.changed('staff', 'people', 'registrations');
}
