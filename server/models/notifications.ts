import type { Notification } from '../../domain/contract/notifications';
import type { AlertType } from '../../domain/rules/alerts';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { Db } from './tables';

export const insertNotification = prepared((db, values: Omit<Notification, 'read'>) => {
  const { id, userId, type, title, body, linkId, createdAt } = values;
  return db.insertInto('notifications').values({ id, userId, type, title, body, linkId, createdAt });
});

export const notificationsOf = prepared((db, { userId, cursor }: { userId: string; cursor: string }) =>
  db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '<', cursor)
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT),
);

export const unreadCountOf = preparedOne((db, { userId }: { userId: string }) =>
  db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('read', '=', 0),
);

/** One notification, or all unread ones. Gives how many matched. */
export async function markRead(db: Db, userId: string, id?: string): Promise<number> {
  const own = db.updateTable('notifications').set({ read: 1 }).where('userId', '=', userId);
  const matching = id === undefined ? own.where('read', '=', 0) : own.where('id', '=', id);
  return Number((await matching.executeTakeFirst()).numUpdatedRows);
}

export const staffWantingAlert = prepared((db, { alertType }: { alertType: AlertType }) =>
  db
    .selectFrom('users')
    .leftJoin('alertPrefs', (join) => join.onRef('userId', '=', 'users.id').on('alertType', '=', alertType))
    .select('users.id')
    .where('staff', '=', 1)
    .where((eb) => eb.or([eb('enabled', 'is', null), eb('enabled', '=', 1)])),
);

/** A copy for everyone with a login, in one statement. Each copy's id is the given one followed by its member's. */
export const insertForEveryone = prepared(
  (db, { id, type, title, body, createdAt }: Omit<Notification, 'read' | 'userId' | 'linkId'>) =>
    db
      .insertInto('notifications')
      .columns(['id', 'userId', 'type', 'title', 'body', 'createdAt'])
      .expression(
        db
          .selectFrom('users')
          .select(({ val, cast, eb }) => [
            eb(cast<string>(val(id), 'text'), '||', eb.ref('users.id')).as('id'),
            'users.id as userId',
            val(type).as('type'),
            val(title).as('title'),
            val(body).as('body'),
            cast(val(createdAt), 'bigint').as('createdAt'),
          ])
          .where('email', 'is not', null)
          .orderBy('users.id'),
      )
      .returning(['id', 'userId']),
);
