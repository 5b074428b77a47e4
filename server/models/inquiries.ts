import type { InferResult } from 'kysely';
import { QUEUE_GROUPS, queuePlace } from '../../domain/rules/inquiryQueue';
import { PAGE_QUERY_LIMIT, prepared, preparedForIds, preparedOne } from './queries';
import { readPlace } from './sortedPages';
import type { Db, Tables } from './tables';

const inquiries = (db: Db) =>
  db
    .selectFrom('inquiries')
    .innerJoin('users', 'users.id', 'fromUserId')
    .selectAll('inquiries')
    .select('users.name as fromName');

export type InquiryRow = InferResult<ReturnType<typeof inquiries>>[number];
/** An inquiry without its place in the queue, which follows from the rest. */
export type InquiryFacts = Omit<Tables['inquiries'], 'queueGroup' | 'queueOrder'>;

export const findInquiry = preparedOne((db, { id }: { id: string }) =>
  inquiries(db).where('inquiries.id', '=', id),
);

export const inquiriesOf = prepared((db, { userId, cursor }: { userId: string; cursor: string }) =>
  inquiries(db)
    .where('fromUserId', '=', userId)
    .where('inquiries.id', '<', cursor)
    .orderBy('inquiries.id', 'desc')
    .limit(PAGE_QUERY_LIMIT),
);

const queueAfter = prepared((db, values: { group: number; order: number; id: string; lastGroup: number }) =>
  inquiries(db)
    .where((eb) =>
      eb(
        eb.refTuple('queueGroup', 'queueOrder', 'inquiries.id'),
        '>',
        eb.tuple(values.group, values.order, values.id),
      ),
    )
    .where('queueGroup', '<=', values.lastGroup)
    .orderBy('queueGroup')
    .orderBy('queueOrder')
    .orderBy('inquiries.id')
    .limit(PAGE_QUERY_LIMIT),
);

export function queuedInquiries(db: Db, show: 'queue' | 'closed', cursor?: string): Promise<InquiryRow[]> {
  const { neverAnswered, answered, closed } = QUEUE_GROUPS;
  const [firstGroup, lastGroup] = show === 'queue' ? [neverAnswered, answered] : [closed, closed];
  const {
    id,
    keys: [group = firstGroup, order = Number.MIN_SAFE_INTEGER],
  } = readPlace(cursor);
  return queueAfter(db, { group: Math.min(Math.max(group, firstGroup), lastGroup), order, id, lastGroup });
}

export const answeredOnceBy = prepared((db, { latest }: { latest: number }) =>
  inquiries(db)
    .where('state', '=', 'answered')
    .where('staffReplies', '=', 1)
    .where('lastStaffReplyAt', '<=', latest),
);

export const messagesIn = preparedForIds((db, inquiryIds) =>
  db
    .selectFrom('inquiryMessages')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['inquiryId', 'authorId', 'users.name as authorName', 'text', 'at'])
    .where('inquiryId', 'in', inquiryIds)
    .orderBy('inquiryId')
    .orderBy('inquiryMessages.id'),
);

export async function saveInquiry(db: Db, inquiry: InquiryFacts): Promise<void> {
  const { id, fromUserId, subject, state, lastInboundAt, lastStaffReplyAt, staffReplies } = inquiry;
  const progress = { state, lastInboundAt, lastStaffReplyAt, staffReplies, ...queuePlace(inquiry) };
  await db
    .insertInto('inquiries')
    .values({ id, fromUserId, subject, ...progress })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(progress))
    .execute();
}

export async function insertInquiryMessage(db: Db, message: Tables['inquiryMessages']): Promise<void> {
  await db.insertInto('inquiryMessages').values(message).execute();
}
