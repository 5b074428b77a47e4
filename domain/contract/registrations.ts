import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { ById, Id, Paged, pageOf } from './fields';
import { DeskPayment, Payment, Reason, StaffAction } from './payments';
import { RosterPlayer } from './teams';
import { Division, Tournament } from './tournaments';

export const RegistrationSummary = z.object({
  id: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  divisionId: z.string(),
  division: Division,
  tournament: Tournament.pick({ id: true, title: true, startDate: true, endDate: true }),
  status: z.enum(['pending_payment', 'registered', 'failed', 'cancelled']),
  /** `expired`, `withdrawn`, or the reason that staff gave. */
  cancelReason: z.string().nullable(),
  feeCents: z.number(),
  paymentId: z.string().nullable(),
  /** When it is cancelled unless paid. */
  expiresAt: z.number().nullable(),
});
export type RegistrationSummary = z.infer<typeof RegistrationSummary>;

export const Registration = RegistrationSummary.extend({
  /** The entry's own roster. A player who is no longer eligible stays, flagged. */
  players: z.array(RosterPlayer),
  payment: Payment.nullable(),
}).meta({ id: 'Registration' });
export type Registration = z.infer<typeof Registration>;

export const StaffEntry = RegistrationSummary.extend({
  ownerName: z.string(),
  players: z.array(
    RosterPlayer.pick({ id: true, name: true, dob: true, age: true, eligible: true, reason: true }).extend({
      signedBy: z.string().nullable(),
      earlierDobs: z.array(z.string()),
    }),
  ),
  payment: DeskPayment.nullable(),
  history: z.array(StaffAction),
});
export type StaffEntry = z.infer<typeof StaffEntry>;

const EntryPlayer = ById.extend({ playerId: Id });

export const registrationEndpoints = {
  register: {
    method: 'POST',
    path: '/registrations',
    access: 'complete',
    summary: 'Enter a team in a division; asking again gives the same live entry',
    input: z.object({
      teamId: Id,
      divisionId: Id,
      playerIds: z.array(Id).max(LIMITS.teamPlayers, `The most is ${LIMITS.teamPlayers} players.`).optional(),
    }),
    output: Registration,
  },
  listRegistrations: {
    method: 'GET',
    path: '/registrations',
    access: 'member',
    summary: 'My teams’ entries, newest first',
    input: Paged.extend({ teamId: Id.optional() }),
    output: pageOf(RegistrationSummary),
  },
  getRegistration: {
    method: 'GET',
    path: '/registrations/:id',
    access: 'member',
    summary: 'One entry, with its roster and payment',
    input: ById,
    output: Registration,
  },
  addEntryPlayer: {
    method: 'POST',
    path: '/registrations/:id/players',
    access: 'complete',
    summary: 'Add one of the team’s players to an entry, before the first day',
    input: EntryPlayer,
    output: Registration,
  },
  removeEntryPlayer: {
    method: 'DELETE',
    path: '/registrations/:id/players/:playerId',
    access: 'member',
    summary: 'Take a player off an entry, before the first day',
    input: EntryPlayer,
    output: Registration,
  },
  withdrawEntry: {
    method: 'DELETE',
    path: '/registrations/:id',
    access: 'member',
    summary: 'Withdraw an unpaid entry',
    input: ById,
    output: Registration,
  },
  listDivisionEntries: {
    method: 'GET',
    path: '/divisions/:id/entries',
    access: 'staff',
    summary: 'A division’s entries, with signers and payments',
    input: Paged.extend(ById.shape),
    output: pageOf(StaffEntry),
  },
  cancelEntry: {
    method: 'POST',
    path: '/registrations/:id/cancel',
    access: 'staff',
    summary: 'Cancel an entry; a paid one leaves a refund due',
    input: ById.extend({ reason: Reason }),
    output: Registration,
  },
} satisfies Endpoints;
