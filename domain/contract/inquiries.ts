import { z } from 'zod';
import { INQUIRY_STATES } from '../rules/inquiryQueue';
import type { Endpoints } from './endpoint';
import { ById, longText, Paged, pageOf, shortText } from './fields';

export const InquiryMessage = z.object({
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  at: z.number(),
});
export type InquiryMessage = z.infer<typeof InquiryMessage>;

export const Inquiry = z
  .object({
    id: z.string(),
    fromUserId: z.string(),
    fromName: z.string(),
    subject: z.string(),
    /** Oldest first. */
    messages: z.array(InquiryMessage),
    lastInboundAt: z.number(),
    lastStaffReplyAt: z.number().nullable(),
    state: z.enum(INQUIRY_STATES),
  })
  .meta({ id: 'Inquiry' });
export type Inquiry = z.infer<typeof Inquiry>;

const MessageText = longText('Write a message.');

export const inquiryEndpoints = {
  startInquiry: {
    method: 'POST',
    path: '/inquiries',
    access: 'member',
    summary: 'Write to the facility',
    input: z.object({ subject: shortText('Enter a subject.'), text: MessageText }),
    output: Inquiry,
  },
  listInquiries: {
    method: 'GET',
    path: '/inquiries',
    access: 'member',
    summary: 'My inquiries, newest first; staff get the queue in order, or what `show` names',
    input: Paged.extend({ show: z.enum(['mine', 'queue', 'closed']).default('queue') }),
    output: pageOf(Inquiry),
  },
  getInquiry: {
    method: 'GET',
    path: '/inquiries/:id',
    access: 'member',
    summary: 'One of my inquiries',
    input: ById,
    output: Inquiry,
  },
  addInquiryMessage: {
    method: 'POST',
    path: '/inquiries/:id/messages',
    access: 'member',
    summary: 'Write again, or reply as staff; either reopens a closed inquiry',
    input: ById.extend({ text: MessageText }),
    output: Inquiry,
  },
  closeInquiry: {
    method: 'POST',
    path: '/inquiries/:id/close',
    access: 'staff',
    summary: 'Take an inquiry out of the queue',
    input: ById,
    output: Inquiry,
  },
} satisfies Endpoints;
