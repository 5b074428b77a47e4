import type { Input } from '../../domain/contract';
import type { Division, Tournament } from '../../domain/contract/tournaments';
import { tournamentProblems } from '../../domain/rules/tournament';
import { bit, newId } from '../models/queries';
import {
  deleteDivisionRow,
  deleteTournamentRow,
  divisionHasEntries,
  divisionsOf,
  saveDivision,
  saveTournament,
  type TournamentRow,
} from '../models/tournaments';
import type { Caller, Transaction } from './context';
import { flagEntriesInDivision } from './entryFlags';
import { moveDeskDeadlines } from './entryPayable';
import { badFields, brokenRule, conflict, notFound } from './refusal';
import { requireDivision, requireTournament, toTournament } from './tournamentViews';

type DivisionInput = Input<'createTournament'>['divisions'][number];

function tournamentsChanged(tx: Transaction): void {
  tx.changed('everyone', 'tournaments', 'schedule', 'games', 'reels', 'teams', 'registrations');
}

async function checkNoEntries(tx: Transaction, divisions: Division[], verb: string): Promise<void> {
  for (const { id, name } of divisions) {
    if (await divisionHasEntries(tx.db, id))
      throw conflict('has_entries', `${name} has entries, so this can't be ${verb}.`);
  }
}

async function saveDivisions(tx: Transaction, tournamentId: string, inputs: DivisionInput[]): Promise<void> {
  const before = await divisionsOf(tx.db, { tournamentId });
  const dropped = before.filter(({ id }) => !inputs.some((input) => input.id === id));
  await checkNoEntries(tx, dropped, 'deleted');
  for (const { id } of dropped) await deleteDivisionRow(tx.db, id);
  for (const [position, input] of inputs.entries()) {
    const old = before.find(({ id }) => id === input.id);
    if (input.id && !old) throw notFound('division');
    await saveDivision(tx.db, { ...input, id: old?.id ?? newId(), tournamentId }, position);
    if (old) await flagEntriesInDivision(tx, old.id, old, input);
  }
}

async function store(
  tx: Transaction,
  row: TournamentRow,
  divisions?: DivisionInput[],
  oldFlyerUrl?: string | null,
): Promise<Tournament> {
  const problems = tournamentProblems(row);
  if (Object.keys(problems).length > 0) throw badFields(problems);
  if (row.flyerUrl && row.flyerUrl !== oldFlyerUrl && !tx.services.media.flyerPath(row.flyerUrl)) {
    throw brokenRule('flyer_missing', 'That flyer has not been uploaded. Pick it again.', 'flyerUrl');
  }
  await saveTournament(tx.db, row);
  if (divisions) await saveDivisions(tx, row.id, divisions);
  tournamentsChanged(tx);
  return toTournament(tx, row);
}

export function createTournament(
  tx: Transaction,
  _caller: Caller,
  input: Input<'createTournament'>,
): Promise<Tournament> {
  const { status = 'draft', divisions, flyerUrl = null, ...fields } = input;
  return store(tx, { ...fields, id: newId(), flyerUrl, published: bit(status === 'published') }, divisions);
}

export async function updateTournament(
  tx: Transaction,
  caller: Caller,
  input: Input<'updateTournament'>,
): Promise<Tournament> {
  const { status, divisions, ...changes } = input;
  const before = await requireTournament(tx, caller, input.id);
  if (status === 'draft')
    await checkNoEntries(tx, await divisionsOf(tx.db, { tournamentId: input.id }), 'unpublished');
  const published = status ? bit(status !== 'draft') : before.published;
  const tournament = await store(tx, { ...before, ...changes, published }, divisions, before.flyerUrl);
  if (tournament.startDate !== before.startDate) await moveDeskDeadlines(tx, tournament.divisions);
  return tournament;
}

export async function deleteTournament(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'deleteTournament'>,
): Promise<void> {
  await requireTournament(tx, caller, id);
  await saveDivisions(tx, id, []);
  await deleteTournamentRow(tx.db, id);
  tournamentsChanged(tx);
}

async function editDivisions(
  tx: Transaction,
  caller: Caller,
  id: string,
  edit: (all: Division[]) => Division[],
): Promise<Division[]> {
  const { tournamentId } = await requireDivision(tx, caller, id);
  const edited = edit(await divisionsOf(tx.db, { tournamentId }));
  await saveDivisions(tx, tournamentId, edited);
  tournamentsChanged(tx);
  return edited;
}

export async function updateDivision(
  tx: Transaction,
  caller: Caller,
  changes: Input<'updateDivision'>,
): Promise<Division> {
  const isTarget = ({ id }: Division): boolean => id === changes.id;
  const edited = await editDivisions(tx, caller, changes.id, (all) =>
    all.map((one) => (isTarget(one) ? { ...one, ...changes } : one)),
  );
  return edited.find(isTarget) as Division;
}

export async function deleteDivision(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'deleteDivision'>,
): Promise<void> {
  await editDivisions(tx, caller, id, (all) => all.filter((division) => division.id !== id));
}
