import type { Input, Output } from '../../domain/contract';
import type { Inquiry } from '../../domain/contract/inquiries';
import { QUIET_AFTER } from '../../domain/rules/inquiryQueue';
import { isStaff } from '../../domain/rules/roles';
import {
  answeredOnceBy,
  findInquiry,
  inquiriesOf,
  type InquiryFacts,
  type InquiryRow,
  insertInquiryMessage,
  messagesIn,
  queuedInquiries,
  saveInquiry,
} from '../models/inquiries';
import { AFTER_EVERY_ID, groupBy, mapPage, newId, toPage } from '../models/queries';
import { toSortedPage } from '../models/sortedPages';
import { shownName } from '../models/users';
import type { Caller, Reading, Transaction } from './context';
import { alertStaff, notify } from './notify';
import { notFound } from './refusal';

/** Reads the messages of all these inquiries at once. */
async function withMessages({ db }: Reading, rows: InquiryRow[]): Promise<(row: InquiryRow) => Inquiry> {
  const ids = rows.map(({ id }) => id);
  const messagesOf = groupBy(await messagesIn(db, ids), ({ inquiryId }) => inquiryId);
  return ({ queueGroup, queueOrder, staffReplies, ...inquiry }) => ({
    ...inquiry,
    fromName: shownName(inquiry.fromName),
    messages: messagesOf(inquiry.id).map(({ inquiryId, ...message }) => ({
      ...message,
      authorName: shownName(message.authorName),
    })),
  });
}

async function visibleInquiry({ db }: Reading, caller: Caller, id: string): Promise<InquiryRow> {
  const inquiry = await findInquiry(db, { id });
  if (!inquiry || (inquiry.fromUserId !== caller.id && !isStaff(caller))) throw notFound('inquiry');
  return inquiry;
}

async function save(tx: Transaction, inquiry: InquiryFacts): Promise<void> {
  await saveInquiry(tx.db, inquiry);
  tx.changed([inquiry.fromUserId], 'inquiries');
  tx.changed('staff', 'inquiries');
}

function alertOfMessage(tx: Transaction, sender: Caller, { id, subject }: InquiryFacts): Promise<void> {
  return alertStaff(tx, {
    type: 'inquiry_new',
    title: `${shownName(sender.name)} wrote to us`,
    body: subject,
    linkId: id,
  });
}

export async function getInquiry(
  view: Reading,
  caller: Caller,
  { id }: Input<'getInquiry'>,
): Promise<Inquiry> {
  const inquiry = await visibleInquiry(view, caller, id);
  return (await withMessages(view, [inquiry]))(inquiry);
}

export async function listInquiries(
  view: Reading,
  caller: Caller,
  { show, cursor }: Input<'listInquiries'>,
): Promise<Output<'listInquiries'>> {
  const page =
    show === 'mine' || !isStaff(caller)
      ? toPage(await inquiriesOf(view.db, { userId: caller.id, cursor: cursor ?? AFTER_EVERY_ID }))
      : toSortedPage(await queuedInquiries(view.db, show, cursor), (row) => [row.queueGroup, row.queueOrder]);
  return mapPage(page, await withMessages(view, page.items));
}

export async function startInquiry(
  tx: Transaction,
  caller: Caller,
  { subject, text }: Input<'startInquiry'>,
): Promise<Inquiry> {
  const inquiry: InquiryFacts = {
    id: newId(),
    fromUserId: caller.id,
    subject,
    state: 'open',
    lastInboundAt: tx.now,
    lastStaffReplyAt: null,
    staffReplies: 0,
  };
  await save(tx, inquiry);
  await insertInquiryMessage(tx.db, {
    id: newId(),
    inquiryId: inquiry.id,
    authorId: caller.id,
    text,
    at: tx.now,
  });
  await alertOfMessage(tx, caller, inquiry);
  return getInquiry(tx, caller, inquiry);
}

/** Whoever started the thread writes in, even a staff member. Anyone else who can see it is replying. */
export async function addInquiryMessage(
  tx: Transaction,
  caller: Caller,
  { id, text }: Input<'addInquiryMessage'>,
): Promise<Inquiry> {
  const inquiry = await visibleInquiry(tx, caller, id);
  await insertInquiryMessage(tx.db, { id: newId(), inquiryId: id, authorId: caller.id, text, at: tx.now });
  if (inquiry.fromUserId === caller.id) {
    await save(tx, { ...inquiry, state: 'open', lastInboundAt: tx.now });
    await alertOfMessage(tx, caller, inquiry);
  } else {
    await save(tx, {
      ...inquiry,
      state: 'answered',
      lastStaffReplyAt: tx.now,
      staffReplies: inquiry.staffReplies + 1,
    });
    await notify(tx, [inquiry.fromUserId], {
      type: 'inquiry_reply',
      title: 'Staff replied',
      body: inquiry.subject,
      linkId: id,
    });
  }
  return getInquiry(tx, caller, inquiry);
}

export async function closeInquiry(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'closeInquiry'>,
): Promise<Inquiry> {
  await save(tx, { ...(await visibleInquiry(tx, caller, id)), state: 'closed' });
  return getInquiry(tx, caller, { id });
}

/** Brings back the threads in which nobody has written since their only staff reply. */
export async function resurfaceQuietLeads(tx: Transaction): Promise<void> {
  for (const inquiry of await answeredOnceBy(tx.db, { latest: tx.now - QUIET_AFTER })) {
    await save(tx, { ...inquiry, state: 'quiet' });
    await alertStaff(tx, {
      type: 'inquiry_quiet',
      title: `${shownName(inquiry.fromName)} has gone quiet`,
      body: inquiry.subject,
      linkId: inquiry.id,
    });
  }
}
