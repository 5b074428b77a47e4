import type { Input, Output } from '../../domain/contract';
import type { CourtRequest } from '../../domain/contract/courtRequests';
import { sharesCourt, startProblem } from '../../domain/rules/courtRequest';
import { facilityDay } from '../../domain/rules/facilityTime';
import { isStaff } from '../../domain/rules/roles';
import { cleanText } from '../../domain/rules/text';
import { formatSpan, formatTimes, LONGEST_SPAN } from '../../domain/rules/timeSpan';
import {
  approvedDuring,
  type CourtRequestRow,
  courtRequestsOf,
  courtRequestsToCome,
  deleteCourtRequest,
  findCourtRequest,
  insertCourtRequest,
  updateCourtRequest,
} from '../models/courtRequests';
import { AFTER_EVERY_ID, mapPage, newId, toPage } from '../models/queries';
import { timePlace, toSortedPage } from '../models/sortedPages';
import { shownName } from '../models/users';
import type { Caller, Reading, Transaction } from './context';
import { alertStaff, notify } from './notify';
import { brokenRule, conflict, notFound } from './refusal';

function toCourtRequest(row: CourtRequestRow): CourtRequest {
  return { ...row, userName: shownName(row.userName), date: facilityDay(row.startAt) };
}

function describe({ court, startAt, endAt }: CourtRequestRow): string {
  return `${formatSpan(startAt, endAt)} · ${court ?? 'any court'}`;
}

function requestChanged(tx: Transaction, { userId }: CourtRequestRow): void {
  tx.changed([userId], 'courtRequests');
  tx.changed('staff', 'courtRequests');
}

async function visibleRequest({ db }: Reading, caller: Caller, id: string): Promise<CourtRequestRow> {
  const request = await findCourtRequest(db, { id });
  if (!request || (request.userId !== caller.id && !isStaff(caller))) throw notFound('court request');
  return request;
}

export async function requestCourt(
  tx: Transaction,
  caller: Caller,
  input: Input<'requestCourt'>,
): Promise<CourtRequest> {
  const problem = startProblem(input.startAt, tx.now);
  if (problem) throw brokenRule('too_soon', problem, 'startAt');
  const record = { ...input, id: newId(), userId: caller.id, status: 'requested' as const, reason: null };
  await insertCourtRequest(tx.db, record);
  const request = { ...record, userName: caller.name };
  await alertStaff(tx, {
    type: 'court_request',
    title: `${shownName(caller.name)} asks for a court`,
    body: describe(request),
    linkId: request.id,
  });
  requestChanged(tx, request);
  return toCourtRequest(request);
}

export async function listCourtRequests(
  { db, now }: Reading,
  caller: Caller,
  { show, cursor }: Input<'listCourtRequests'>,
): Promise<Output<'listCourtRequests'>> {
  if (show === 'mine' || !isStaff(caller)) {
    const mine = await courtRequestsOf(db, { userId: caller.id, cursor: cursor ?? AFTER_EVERY_ID });
    return mapPage(toPage(mine), toCourtRequest);
  }
  const status = show === 'waiting' ? 'requested' : 'approved';
  const rows = await courtRequestsToCome(db, { ...timePlace(cursor, now - LONGEST_SPAN), status, now });
  return mapPage(
    toSortedPage(rows, ({ startAt }) => [startAt]),
    toCourtRequest,
  );
}

export async function getCourtRequest(
  view: Reading,
  caller: Caller,
  { id }: Input<'getCourtRequest'>,
): Promise<CourtRequest> {
  return toCourtRequest(await visibleRequest(view, caller, id));
}

export async function withdrawCourtRequest(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'withdrawCourtRequest'>,
): Promise<void> {
  const request = await visibleRequest(tx, caller, id);
  if (request.userId !== caller.id)
    throw conflict('not_yours', 'Decline it instead, so that the coach is told.');
  if (request.endAt <= tx.now) throw conflict('in_the_past', 'That time has passed.');
  await deleteCourtRequest(tx.db, id);
  requestChanged(tx, request);
}

async function requireFreeCourt(
  { db }: Reading,
  { id, court, startAt, endAt }: CourtRequestRow,
): Promise<void> {
  const others = await approvedDuring(db, { start: startAt, end: endAt });
  const clash = others.find((other) => other.id !== id && sharesCourt(other.court, court));
  if (!clash) return;
  const holder = `${shownName(clash.userName)}, ${formatTimes(clash.startAt, clash.endAt)}`;
  throw conflict('court_taken', `That court is already approved for ${holder}. Name another, or decline.`);
}

export async function answerCourtRequest(
  tx: Transaction,
  caller: Caller,
  { id, approved, court, reason = '' }: Input<'answerCourtRequest'>,
): Promise<CourtRequest> {
  const before = await visibleRequest(tx, caller, id);
  const changes = {
    status: approved ? ('approved' as const) : ('declined' as const),
    court: approved ? (court ?? before.court) : before.court,
    reason: cleanText(reason) || null,
  };
  if (changes.status === before.status && changes.court === before.court) return toCourtRequest(before);
  const request = { ...before, ...changes };
  if (request.endAt <= tx.now) throw conflict('in_the_past', 'That time has passed.');
  if (approved) await requireFreeCourt(tx, request);
  await updateCourtRequest(tx.db, id, changes);
  await notify(tx, [request.userId], {
    type: 'court_request_answered',
    title: `Court request ${request.status}`,
    body: [describe(request), request.reason].filter(Boolean).join('\n'),
    linkId: id,
  });
  requestChanged(tx, request);
  return toCourtRequest(request);
}
