import { z } from 'zod';
import { BOOKING_TYPES, SHORTEST_SLOT_MINUTES, slotRun } from '../rules/booking';
import { endProblem } from '../rules/timeSpan';
import { type Endpoints, Nothing } from './endpoint';
import { ById, Cents, Instant, Paged, pageOf } from './fields';

export const SlotType = z.enum(BOOKING_TYPES, 'Choose training or camera.');

export const Slot = z
  .object({
    id: z.string(),
    type: SlotType,
    slotStart: z.number(),
    slotEnd: z.number(),
    priceCents: z.number(),
    /** A requested or confirmed booking holds it. */
    taken: z.boolean(),
  })
  .meta({ id: 'Slot' });
export type Slot = z.infer<typeof Slot>;

const NewSlot = z
  .object({ type: SlotType, slotStart: Instant, slotEnd: Instant, priceCents: Cents })
  .superRefine(({ slotStart, slotEnd }, context) => {
    const message = endProblem({ start: slotStart, end: slotEnd });
    if (message) context.addIssue({ code: 'custom', path: ['slotEnd'], message });
  });

const MINUTES_HELP = `Enter whole minutes, ${SHORTEST_SLOT_MINUTES} or more.`;
const NewSlotRun = NewSlot.safeExtend({
  minutes: z.int(MINUTES_HELP).min(SHORTEST_SLOT_MINUTES, MINUTES_HELP),
}).refine(
  ({ slotStart, slotEnd, minutes }) => slotRun({ start: slotStart, end: slotEnd }, minutes).length > 0,
  {
    path: ['minutes'],
    error: 'A slot this long does not fit between the start and the end.',
    when: ({ issues }) => issues.length === 0,
  },
);

export const slotEndpoints = {
  listSlots: {
    method: 'GET',
    path: '/slots',
    access: 'member',
    summary: 'Slots that have not started, soonest first',
    input: Paged.extend({ type: SlotType.optional(), show: z.enum(['all', 'free']).default('all') }),
    output: pageOf(Slot),
  },
  publishSlot: {
    method: 'POST',
    path: '/slots',
    access: 'staff',
    summary: 'Publish a slot that overlaps no other of its type',
    input: NewSlot,
    output: Slot,
  },
  publishSlotRun: {
    method: 'POST',
    path: '/slot-runs',
    access: 'staff',
    summary: 'Publish as many back-to-back slots of `minutes` as fit between the start and the end, or none',
    input: NewSlotRun,
    output: pageOf(Slot),
  },
  removeSlot: {
    method: 'DELETE',
    path: '/slots/:id',
    access: 'staff',
    summary: 'Remove a free slot',
    input: ById,
    output: Nothing,
  },
} satisfies Endpoints;
