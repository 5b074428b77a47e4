import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Id, longText, Paged, pageOf } from './fields';

export const PaymentMethod = z.enum(['desk', 'sandbox'], 'Choose a way to pay.');
export type PaymentMethod = z.infer<typeof PaymentMethod>;

export const ItemType = z.enum(['registration', 'booking']);
export type ItemType = z.infer<typeof ItemType>;

export const PaymentOutcome = z.enum(['paid', 'failed', 'pending']);
export type PaymentOutcome = z.infer<typeof PaymentOutcome>;

export const Payment = z
  .object({
    id: z.string(),
    userId: z.string(),
    itemType: ItemType,
    itemId: z.string(),
    /** What it was for, in words. */
    itemLabel: z.string(),
    amountCents: z.number(),
    status: z.enum([...PaymentOutcome.options, 'refunded']),
    /** A sandbox payment is a test. */
    method: PaymentMethod,
    providerRef: z.string(),
    refundDue: z.boolean(),
    createdAt: z.number(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof Payment>;

export const OwnPayment = Payment.extend({
  /** It failed, and its item can still be paid. */
  canRetry: z.boolean(),
});
export type OwnPayment = z.infer<typeof OwnPayment>;

export const StaffAction = z.object({
  action: z.enum(['confirmed', 'voided', 'refunded', 'cancelled']),
  staffName: z.string(),
  reason: z.string().nullable(),
  at: z.number(),
});
export type StaffAction = z.infer<typeof StaffAction>;

export const DeskPayment = Payment.extend({ payerName: z.string(), history: z.array(StaffAction) });
export type DeskPayment = z.infer<typeof DeskPayment>;

export const Reason = longText('Give a reason.');

export const paymentEndpoints = {
  pay: {
    method: 'POST',
    path: '/payments',
    access: 'complete',
    summary: 'Pay for an item; one with a pending or paid payment gives that payment',
    input: z.object({
      itemType: ItemType,
      itemId: Id,
      method: PaymentMethod.default('desk'),
      sandboxResult: PaymentOutcome.optional(),
    }),
    output: Payment,
  },
  listPayments: {
    method: 'GET',
    path: '/payments',
    access: 'member',
    summary: 'My payments, newest first',
    input: Paged,
    output: pageOf(OwnPayment),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    access: 'member',
    summary: 'One of my payments',
    input: ById,
    output: Payment,
  },
  listDeskPayments: {
    method: 'GET',
    path: '/desk-payments',
    access: 'staff',
    summary: 'Everyone’s payments, newest first',
    input: Paged.extend({ show: z.enum(['pending', 'refund_due', 'all']).default('pending') }),
    output: pageOf(DeskPayment),
  },
  confirmPayment: {
    method: 'POST',
    path: '/payments/:id/confirm',
    access: 'staff',
    summary: 'Record that the money arrived',
    input: ById,
    output: Payment,
  },
  voidPayment: {
    method: 'POST',
    path: '/payments/:id/void',
    access: 'staff',
    summary: 'Fail a pending payment',
    input: ById.extend({ reason: Reason }),
    output: Payment,
  },
  refundPayment: {
    method: 'POST',
    path: '/payments/:id/refund',
    access: 'staff',
    summary: 'Record that the money was given back, cancelling what it paid for',
    input: ById.extend({ reason: Reason }),
    output: Payment,
  },
} satisfies Endpoints;
