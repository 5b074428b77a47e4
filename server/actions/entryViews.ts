import type { Input, Output } from '../../domain/contract';
import type { Registration, RegistrationSummary, StaffEntry } from '../../domain/contract/registrations';
import type { RosterPlayer } from '../../domain/contract/teams';
import { type AgeLimit, eligibility } from '../../domain/rules/age';
import { isStaff } from '../../domain/rules/roles';
import { findPayment, paymentsWithIds, toPayment } from '../models/payments';
import { entryRoster, type RosterRow } from '../models/players';
import { AFTER_EVERY_ID, groupBy, idsOf, mapPage, toPage } from '../models/queries';
import {
  type EnteredPlayerRow,
  enteredPlayers,
  entriesInDivision,
  entriesOfOwner,
  entriesOfTeam,
  type EntryRow,
  findEntry,
} from '../models/registrations';
import { shownName } from '../models/users';
import type { Caller, Reading } from './context';
import { loadDeskNotes, toDeskPayment } from './deskPayments';
import { toRosterPlayer } from './playerViews';
import { notFound } from './refusal';
import { requireOwnTeam } from './teams';
import { requireDivision } from './tournamentViews';

function toSummary(entry: EntryRow): RegistrationSummary {
  const { id, teamId, teamName, divisionId, status, cancelReason, feeCents, paymentId, expiresAt } = entry;
  const { tournamentId, divisionName, gender, maxAge, cutoffDate, title, startDate, endDate } = entry;
  return {
    id,
    teamId,
    teamName,
    divisionId,
    division: { id: divisionId, tournamentId, name: divisionName, gender, maxAge, cutoffDate },
    tournament: { id: tournamentId, title, startDate, endDate },
    status,
    cancelReason,
    feeCents,
    paymentId,
    expiresAt,
  };
}

export function rosterOfEntry(
  { db }: Reading,
  { id, teamId, divisionId }: EntryRow,
  viewerId: string,
): Promise<RosterRow[]> {
  return entryRoster(db, { registrationId: id, teamId, divisionId, viewerId });
}

function toEntryPlayers(
  { today }: Reading,
  caller: Caller,
  entry: EntryRow,
  rows: RosterRow[],
): RosterPlayer[] {
  return rows.map((row) => {
    const player = toRosterPlayer(row, caller, today, entry);
    // Everyone had signed on joining, and that stands. Only a retry after a failure checks again.
    player.waiverSigned ||= entry.status !== 'failed';
    return player;
  });
}

/** `rows` saves reading the roster again when the caller has just checked it. */
export async function toRegistration(
  view: Reading,
  caller: Caller,
  entry: EntryRow,
  rows?: RosterRow[],
): Promise<Registration> {
  const payment = entry.paymentId && (await findPayment(view.db, { id: entry.paymentId }));
  return {
    ...toSummary(entry),
    players: toEntryPlayers(view, caller, entry, rows ?? (await rosterOfEntry(view, entry, caller.id))),
    payment: payment ? toPayment(payment) : null,
  };
}

export async function requireEntry({ db }: Reading, id: string, ownerId?: string): Promise<EntryRow> {
  const entry = await findEntry(db, { id });
  if (!entry || (ownerId !== undefined && entry.ownerId !== ownerId)) throw notFound('entry');
  return entry;
}

export async function getRegistration(
  view: Reading,
  caller: Caller,
  { id }: Input<'getRegistration'>,
): Promise<Registration> {
  return toRegistration(view, caller, await requireEntry(view, id, isStaff(caller) ? undefined : caller.id));
}

export async function listRegistrations(
  view: Reading,
  caller: Caller,
  input: Input<'listRegistrations'>,
): Promise<Output<'listRegistrations'>> {
  const { teamId, cursor = AFTER_EVERY_ID } = input;
  if (teamId) await requireOwnTeam(view, caller, teamId);
  const rows = await (teamId ? entriesOfTeam : entriesOfOwner)(view.db, { id: teamId ?? caller.id, cursor });
  return mapPage(toPage(rows), toSummary);
}

function toStaffRoster(rows: EnteredPlayerRow[], limit: AgeLimit): StaffEntry['players'] {
  const players: StaffEntry['players'] = [];
  for (const { id, name, dob, signedName: signedBy, earlierDob } of rows) {
    if (players.at(-1)?.id !== id) {
      const { age, eligible, reason } = eligibility(dob, limit);
      players.push({ id, name: shownName(name), dob, age, eligible, reason, signedBy, earlierDobs: [] });
    }
    if (earlierDob) players.at(-1)?.earlierDobs.push(earlierDob);
  }
  return players;
}

export async function listDivisionEntries(
  view: Reading,
  caller: Caller,
  input: Input<'listDivisionEntries'>,
): Promise<Output<'listDivisionEntries'>> {
  const { id, cursor = AFTER_EVERY_ID } = input;
  await requireDivision(view, caller, id);
  const page = toPage(await entriesInDivision(view.db, { id, cursor }));
  const entryIds = idsOf(page.items);
  const paymentIds = page.items.flatMap(({ paymentId }) => paymentId ?? []);
  const payments = await paymentsWithIds(view.db, paymentIds);
  const userIds = [...page.items.map(({ ownerId }) => ownerId), ...payments.map(({ userId }) => userId)];
  const notes = await loadDeskNotes(view, userIds, [...entryIds, ...paymentIds]);
  const playersOn = groupBy(await enteredPlayers(view.db, entryIds), (row) => row.registrationId);

  return mapPage(page, (entry) => {
    const payment = payments.find((row) => row.id === entry.paymentId);
    return Object.assign(toSummary(entry), {
      ownerName: notes.nameOf(entry.ownerId),
      players: toStaffRoster(playersOn(entry.id), entry),
      payment: payment ? toDeskPayment(payment, notes) : null,
      history: notes.historyOf(entry.id),
    });
  });
}
