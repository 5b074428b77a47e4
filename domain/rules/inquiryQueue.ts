import { DAY, HOUR, MINUTE } from './facilityTime';

export const INQUIRY_STATES = ['open', 'answered', 'quiet', 'closed'] as const;
export type InquiryState = (typeof INQUIRY_STATES)[number];

/** A thread that is still answered this long after its only staff reply has gone quiet. */
export const QUIET_AFTER = 3 * DAY;

export interface Thread {
  state: InquiryState;
  lastInboundAt: number;
  lastStaffReplyAt: number | null;
}

export const QUEUE_GROUPS = { neverAnswered: 0, waitingAgain: 1, quiet: 2, answered: 3, closed: 4 } as const;

/**
 * The queue runs by group, then by order, both rising: the longest wait first where someone is waiting,
 * and the latest first where nobody is.
 */
export function queuePlace({ state, lastInboundAt, lastStaffReplyAt }: Thread): {
  queueGroup: number;
  queueOrder: number;
} {
  if (state === 'open') {
    const group = lastStaffReplyAt === null ? 'neverAnswered' : 'waitingAgain';
    return { queueGroup: QUEUE_GROUPS[group], queueOrder: lastInboundAt };
  }
  const lastAt = Math.max(lastInboundAt, lastStaffReplyAt ?? 0);
  return { queueGroup: QUEUE_GROUPS[state], queueOrder: state === 'quiet' ? lastAt : -lastAt };
}

/** "20m", "5h", "3d", rounded down. */
export function formatWait(wait: number): string {
  if (wait >= DAY) return `${Math.floor(wait / DAY)}d`;
  if (wait >= HOUR) return `${Math.floor(wait / HOUR)}h`;
  return `${Math.max(0, Math.floor(wait / MINUTE))}m`;
}

/** What staff see beside a thread: "waiting 5h", "quiet 4d", "answered" or "closed". */
export function queueLabel({ state, lastInboundAt, lastStaffReplyAt }: Thread, now: number): string {
  if (state === 'open') return `waiting ${formatWait(now - lastInboundAt)}`;
  if (state === 'quiet') return `quiet ${formatWait(now - (lastStaffReplyAt ?? lastInboundAt))}`;
  return state;
}
