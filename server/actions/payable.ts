import type { NoticeType } from '../../domain/rules/alerts';
import type { Reading, Transaction } from './context';
import type { Refusal } from './refusal';

/** An entry or a booking, as payment sees it. */
export interface PayableItem {
  id: string;
  ownerId: string;
  label: string;
  amountCents: number;
  /** `failed` is unpaid after a failed attempt. `expired` is cancelled by the clock, and can come back. */
  state: 'unpaid' | 'failed' | 'paid' | 'expired' | 'cancelled';
  /** The latest attempt, or the one that paid. */
  paymentId: string | null;
  expiresAt: number | null;
  /** Until when it may wait for money at the front desk. */
  deskDeadline: number;
}

export interface Wait {
  paymentId: string;
  expiresAt: number;
  failed: boolean;
}

/** What payment needs from each kind of item. Each write also refreshes the screens that show the item. */
export interface Payable {
  /** The type of a notification that links to such an item. */
  noticeType: NoticeType;
  find: (view: Reading, id: string) => Promise<PayableItem | undefined>;
  /** The unpaid item that expires first. */
  nextToExpire: (view: Reading) => Promise<{ id: string; expiresAt: number } | undefined>;
  /** Every check but the deadline: run before a retry, and before an expired item comes back. */
  obstacle: (tx: Transaction, id: string) => Promise<Refusal | null>;
  markWaiting: (tx: Transaction, id: string, wait: Wait) => Promise<void>;
  /** Clears the expiry, and brings back an expired item. */
  markPaid: (tx: Transaction, id: string, paymentId: string) => Promise<void>;
  /** Clears the expiry. Call it through `cancelItem`, which settles the money. */
  markCancelled: (tx: Transaction, id: string, reason: string, expired: boolean) => Promise<void>;
}

export function isUnpaid({ state }: PayableItem): boolean {
  return state === 'unpaid' || state === 'failed';
}
