import type { Input, Output } from '../../domain/contract';
import type { Slot } from '../../domain/contract/slots';
import { slotRun } from '../../domain/rules/booking';
import { formatSpan, TIME_HAS_PASSED } from '../../domain/rules/timeSpan';
import { mapPage, newId } from '../models/queries';
import { deleteSlot, findSlot, insertSlots, lastSlotBefore, slotLists, type SlotRow } from '../models/slots';
import { timePlace, toSortedPage } from '../models/sortedPages';
import type { Caller, Reading, Transaction } from './context';
import { brokenRule, conflict, notFound } from './refusal';

export async function listSlots(
  { db, now }: Reading,
  _caller: Caller,
  { type, show, cursor }: Input<'listSlots'>,
): Promise<Output<'listSlots'>> {
  const rows = await slotLists[show](db, { ...timePlace(cursor, now + 1), type: type ?? null });
  return mapPage(
    toSortedPage(rows, ({ slotStart }) => [slotStart]),
    ({ holderId, ...slot }) => ({ ...slot, taken: holderId !== null }),
  );
}

/** `rows` run back to back, so one look covers them all. */
async function publish(tx: Transaction, rows: SlotRow[]): Promise<void> {
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return;
  if (first.slotStart <= tx.now) throw brokenRule('in_the_past', TIME_HAS_PASSED, 'slotStart');
  const before = await lastSlotBefore(tx.db, { type: first.type, end: last.slotEnd });
  if (before && before.slotEnd > first.slotStart) {
    throw conflict(
      'slots_overlap',
      `That overlaps the slot on ${formatSpan(before.slotStart, before.slotEnd)}.`,
    );
  }
  await insertSlots(tx.db, rows);
  tx.changed('everyone', 'slots');
}

export async function publishSlot(
  tx: Transaction,
  _caller: Caller,
  input: Input<'publishSlot'>,
): Promise<Slot> {
  const slot = { id: newId(), ...input };
  await publish(tx, [slot]);
  return { ...slot, taken: false };
}

export async function publishSlotRun(
  tx: Transaction,
  _caller: Caller,
  { type, slotStart, slotEnd, minutes, priceCents }: Input<'publishSlotRun'>,
): Promise<Output<'publishSlotRun'>> {
  const rows = slotRun({ start: slotStart, end: slotEnd }, minutes).map(({ start, end }) => ({
    id: newId(),
    type,
    slotStart: start,
    slotEnd: end,
    priceCents,
  }));
  await publish(tx, rows);
  return { items: rows.map((slot) => ({ ...slot, taken: false })), next: null };
}

export async function removeSlot(
  tx: Transaction,
  _caller: Caller,
  { id }: Input<'removeSlot'>,
): Promise<void> {
  const slot = await findSlot(tx.db, { id });
  if (!slot) throw notFound('slot');
  if (slot.holderId)
    throw conflict('slot_taken', 'This slot is booked. Decline its booking in Requests first.');
  await deleteSlot(tx.db, id);
  tx.changed('everyone', 'slots');
}
