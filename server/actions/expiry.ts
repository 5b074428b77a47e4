import { type Reading, reading, revisionOf, type Services, transact, type Transaction } from './context';
import { notify } from './notify';
import { PAYABLES } from './payables';
import { cancelItem } from './settlement';

export async function expireOverdue(tx: Transaction): Promise<void> {
  for (const payable of Object.values(PAYABLES)) {
    for (let next; (next = await payable.nextToExpire(tx)) && next.expiresAt <= tx.now;) {
      const item = await payable.find(tx, next.id);
      if (!item || !(await cancelItem(tx, payable, item.id, 'expired', true))) break;
      await notify(tx, [item.ownerId], {
        type: payable.noticeType,
        title: 'Not paid in time',
        body: `${item.label} has expired.`,
        linkId: item.id,
      });
    }
  }
}

async function earliestExpiry(view: Reading): Promise<number> {
  let earliest = Infinity;
  for (const payable of Object.values(PAYABLES)) {
    earliest = Math.min(earliest, (await payable.nextToExpire(view))?.expiresAt ?? Infinity);
  }
  return earliest;
}

/** Gives what a request awaits first, so that no answer shows an overdue item when the scheduler is late. */
export function expiryWatch(services: Services): () => Promise<void> {
  let known = { revision: -1, earliest: Infinity };
  return async () => {
    const revision = revisionOf(services, ['registrations', 'bookings']);
    if (known.revision !== revision) known = { revision, earliest: await earliestExpiry(reading(services)) };
    if (services.clock() >= known.earliest) await transact(services, expireOverdue);
  };
}
