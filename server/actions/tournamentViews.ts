import type { Input, Output } from '../../domain/contract';
import type { Tournament } from '../../domain/contract/tournaments';
import { eventStatus } from '../../domain/rules/eventStatus';
import { isStaff } from '../../domain/rules/roles';
import { AFTER_EVERY_ID, bit, loadPage, toPage } from '../models/queries';
import {
  type DivisionInTournament,
  divisionsOf,
  findDivision,
  findTournament,
  finishedTournaments,
  type TournamentRow,
  upcomingTournaments,
} from '../models/tournaments';
import type { Caller, Reading } from './context';
import { notFound } from './refusal';

export async function toTournament(
  { db, today }: Reading,
  { published, ...fields }: TournamentRow,
): Promise<Tournament> {
  const status = eventStatus(fields, today);
  return {
    ...fields,
    status: !published ? 'draft' : status === 'upcoming' ? 'published' : status,
    divisions: await divisionsOf(db, { tournamentId: fields.id }),
  };
}

/** Drafts exist only for staff. */
export async function requireTournament({ db }: Reading, caller: Caller, id: string): Promise<TournamentRow> {
  const tournament = await findTournament(db, { id });
  if (!tournament || !(tournament.published || isStaff(caller))) throw notFound('tournament');
  return tournament;
}

export async function requireDivision(
  { db }: Reading,
  caller: Caller,
  id: string,
): Promise<DivisionInTournament> {
  const division = await findDivision(db, { id });
  if (!division || !(division.published || isStaff(caller))) throw notFound('division');
  return division;
}

export async function getTournament(
  view: Reading,
  caller: Caller,
  { id }: Input<'getTournament'>,
): Promise<Tournament> {
  return toTournament(view, await requireTournament(view, caller, id));
}

export async function listTournaments(
  view: Reading,
  caller: Caller,
  { when, cursor }: Input<'listTournaments'>,
): Promise<Output<'listTournaments'>> {
  const upcoming = when === 'upcoming';
  // The cursor carries the date, so that it still works when its tournament has been deleted.
  const [afterDate = '', afterId = ''] = (cursor ?? (upcoming ? '' : AFTER_EVERY_ID)).split('_');
  const listing = { today: view.today, leastPublished: bit(!isStaff(caller)), afterDate, afterId };
  const page = toPage(await (upcoming ? upcomingTournaments : finishedTournaments)(view.db, listing));
  const { items, next } = await loadPage(page, (row) => toTournament(view, row));
  return { items, next: next && `${items.at(-1)?.startDate}_${next}` };
}
