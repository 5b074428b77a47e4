import type { Division } from '../../domain/contract/tournaments';
import { endOfFacilityDay } from '../../domain/rules/facilityTime';
import { findPayment } from '../models/payments';
import { entryRoster } from '../models/players';
import {
  type EntryRow,
  findEntry,
  liveEntriesInDivision,
  nextEntryToExpire,
  standingEntryId,
  updateEntry,
} from '../models/registrations';
import { findTeam } from '../models/teams';
import type { Transaction } from './context';
import { entryObstacle } from './entryChecks';
import { refreshGamesOf } from './games';
import { alertStaff } from './notify';
import type { Payable, PayableItem } from './payable';
import { conflict, notFound } from './refusal';

const STATES = {
  pending_payment: 'unpaid',
  failed: 'failed',
  registered: 'paid',
  cancelled: 'cancelled',
} as const;

function toItem(entry: EntryRow): PayableItem {
  return {
    id: entry.id,
    ownerId: entry.ownerId,
    label: `${entry.teamName} · ${entry.divisionName} · ${entry.title}`,
    amountCents: entry.feeCents,
    state: entry.expired ? 'expired' : STATES[entry.status],
    paymentId: entry.paymentId,
    expiresAt: entry.expiresAt,
    deskDeadline: endOfFacilityDay(entry.startDate),
  };
}

export function entryChanged(tx: Transaction, { ownerId }: EntryRow): void {
  tx.changed([ownerId], 'registrations', 'teams', 'payments');
  tx.changed('staff', 'registrations');
}

export function announceEntry(tx: Transaction, entry: EntryRow): Promise<void> {
  return alertStaff(tx, {
    type: 'registration_new',
    title: `${entry.teamName} registered`,
    body: `${entry.divisionName} · ${entry.title}`,
    linkId: entry.tournamentId,
  });
}

async function change(
  tx: Transaction,
  id: string,
  changes: Parameters<typeof updateEntry>[2],
): Promise<EntryRow> {
  await updateEntry(tx.db, id, changes);
  const entry = (await findEntry(tx.db, { id })) as EntryRow;
  entryChanged(tx, entry);
  await refreshGamesOf(tx, entry);
  return entry;
}

export const entryPayable: Payable = {
  noticeType: 'entry_changed',
  async find({ db }, id) {
    const entry = await findEntry(db, { id });
    return entry && toItem(entry);
  },
  nextToExpire: ({ db }) => nextEntryToExpire(db, {}),
  async obstacle(tx, id) {
    const entry = await findEntry(tx.db, { id });
    if (!entry || !(await findTeam(tx.db, { id: entry.teamId }))) return notFound('team');
    if (entry.endDate < tx.today) return conflict('finished', 'This tournament has finished.');
    const standing = await standingEntryId(tx.db, entry);
    if (standing && standing.id !== id)
      return conflict('already_entered', 'This team has a newer entry in this division.');
    const rows = await entryRoster(tx.db, { ...entry, registrationId: id, viewerId: entry.ownerId });
    return entryObstacle(tx, { ownerId: entry.ownerId, rows, limit: entry });
  },
  async markWaiting(tx, id, { paymentId, expiresAt, failed }) {
    await change(tx, id, { status: failed ? 'failed' : 'pending_payment', paymentId, expiresAt });
  },
  async markPaid(tx, id, paymentId) {
    await announceEntry(
      tx,
      await change(tx, id, {
        status: 'registered',
        paymentId,
        expiresAt: null,
        cancelReason: null,
        expired: 0,
      }),
    );
  },
  async markCancelled(tx, id, cancelReason, expired) {
    await change(tx, id, { status: 'cancelled', cancelReason, expired: expired ? 1 : 0, expiresAt: null });
  },
};

/** Entries that wait for the front desk follow their tournament's first day when it moves. */
export async function moveDeskDeadlines(tx: Transaction, divisions: Division[]): Promise<void> {
  for (const { id } of divisions) {
    for (const entry of await liveEntriesInDivision(tx.db, { id, today: '' })) {
      const payment = await findPayment(tx.db, { id: entry.paymentId ?? '' });
      if (entry.status === 'pending_payment' && payment?.method === 'desk') {
        // A mistyped day in the past can be corrected until tonight.
        const expiresAt = Math.max(toItem(entry).deskDeadline, endOfFacilityDay(tx.today));
        await change(tx, entry.id, { expiresAt });
      }
    }
  }
}
