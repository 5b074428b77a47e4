import type { Kysely } from 'kysely';
import { addIndex, idIn, key, partOf, required, textType } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('inquiries')
    .addColumn('id', text, key)
    .addColumn('fromUserId', text, idIn('users'))
    .addColumn('subject', text, required)
    .addColumn('state', text, required)
    .addColumn('lastInboundAt', 'bigint', required)
    .addColumn('lastStaffReplyAt', 'bigint')
    .addColumn('staffReplies', 'integer', required)
    .addColumn('queueGroup', 'integer', required)
    .addColumn('queueOrder', 'bigint', required)
    .execute();
  await addIndex(db, 'inquiries', 'fromUserId', 'id');
  await addIndex(db, 'inquiries', 'queueGroup', 'queueOrder', 'id');
  await addIndex(db, 'inquiries', 'state', 'staffReplies', 'lastStaffReplyAt');
  await db.schema
    .createTable('inquiryMessages')
    .addColumn('id', text, key)
    .addColumn('inquiryId', text, partOf('inquiries'))
    .addColumn('authorId', text, idIn('users'))
    .addColumn('text', text, required)
    .addColumn('at', 'bigint', required)
    .execute();
  await addIndex(db, 'inquiryMessages', 'inquiryId', 'id');
  await addIndex(db, 'inquiryMessages', 'authorId');
}
