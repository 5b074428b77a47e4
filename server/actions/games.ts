import type { Input, Output } from '../../domain/contract';
import type { FieldMessages } from '../../domain/contract/failure';
import type { StaffGame } from '../../domain/contract/games';
import { formatDayRange } from '../../domain/rules/calendar';
import { facilityDay } from '../../domain/rules/facilityTime';
import { isDuringEvent } from '../../domain/rules/games';
import {
  anyGameOf,
  deleteGameRow,
  findGame,
  gameCountsOf,
  gamesInDivision,
  registeredEntry,
  registeredTeams,
  saveGame,
  setTimesPosted,
} from '../models/games';
import { bit, mapPage, newId, toPage } from '../models/queries';
import type { Bit } from '../models/tables';
import { findDivision, findTournament } from '../models/tournaments';
import type { Caller, Reading, Transaction } from './context';
import { badFields, notFound } from './refusal';

export function toGame<Row extends { timesPosted: Bit }>(
  row: Row,
): Omit<Row, 'timesPosted'> & { timesPosted: boolean } {
  return { ...row, timesPosted: row.timesPosted === 1 };
}

function gamesChanged(tx: Transaction): void {
  tx.changed('everyone', 'schedule', 'games');
}

/** An entry that starts or stops being registered takes its team's games on or off the schedule. */
export async function refreshGamesOf(
  tx: Transaction,
  entry: { teamId: string; divisionId: string },
): Promise<void> {
  if (await anyGameOf(tx.db, entry)) gamesChanged(tx);
}

export async function getGame({ db }: Reading, _staff: Caller, { id }: Input<'getGame'>): Promise<StaffGame> {
  const row = await findGame(db, { id });
  if (!row) throw notFound('game');
  return toGame(row);
}

export async function listGames(
  { db }: Reading,
  _staff: Caller,
  { divisionId, cursor }: Input<'listGames'>,
): Promise<Output<'listGames'>> {
  const last = cursor === undefined ? { id: '', startAt: -1 } : await findGame(db, { id: cursor });
  if (!last) throw notFound('page');
  const rows = await gamesInDivision(db, { divisionId, afterStart: last.startAt, afterId: last.id });
  return mapPage(toPage(rows), toGame);
}

export async function listRegisteredTeams(
  { db }: Reading,
  _staff: Caller,
  { id, cursor = '' }: Input<'listRegisteredTeams'>,
): Promise<Output<'listRegisteredTeams'>> {
  return toPage(await registeredTeams(db, { divisionId: id, cursor }));
}

async function checkAndSave(
  tx: Transaction,
  staff: Caller,
  id: string,
  game: Input<'createGame'>,
): Promise<StaffGame> {
  const { divisionId, court, homeTeamId, awayTeamId, startAt, timesPosted = false } = game;
  const division = await findDivision(tx.db, { id: divisionId });
  if (!division) throw notFound('division');

  const problems: FieldMessages = {};
  if (homeTeamId === awayTeamId) problems.awayTeamId = 'Choose two different teams.';
  for (const side of ['homeTeamId', 'awayTeamId'] as const) {
    if (!(await registeredEntry(tx.db, { teamId: game[side], divisionId }))) {
      problems[side] = `Choose a team that is registered in ${division.name}.`;
    }
  }
  if (!isDuringEvent(startAt, division)) {
    problems.startAt = `Choose a day of the event: ${formatDayRange(division.startDate, division.endDate)}.`;
  }
  if (Object.keys(problems).length > 0) throw badFields(problems);

  const when = { startAt, day: facilityDay(startAt), timesPosted: bit(timesPosted) };
  await saveGame(tx.db, { id, divisionId, court, homeTeamId, awayTeamId, ...when });
  gamesChanged(tx);
  return getGame(tx, staff, { id });
}

export function createGame(tx: Transaction, staff: Caller, game: Input<'createGame'>): Promise<StaffGame> {
  return checkAndSave(tx, staff, newId(), game);
}

export async function updateGame(
  tx: Transaction,
  staff: Caller,
  changes: Input<'updateGame'>,
): Promise<StaffGame> {
  return checkAndSave(tx, staff, changes.id, { ...(await getGame(tx, staff, changes)), ...changes });
}

export async function deleteGame(tx: Transaction, staff: Caller, input: Input<'deleteGame'>): Promise<void> {
  await deleteGameRow(tx.db, (await getGame(tx, staff, input)).id);
  gamesChanged(tx);
}

export async function countGames(
  { db }: Reading,
  _staff: Caller,
  { id }: Input<'countGames'>,
): Promise<Output<'countGames'>> {
  const counts = await gameCountsOf(db, { id });
  if (!counts && !(await findTournament(db, { id }))) throw notFound('tournament');
  return { games: counts?.games ?? 0, posted: counts?.posted ?? 0 };
}

export async function postTimes(
  tx: Transaction,
  _staff: Caller,
  { id, timesPosted }: Input<'postTimes'>,
): Promise<void> {
  if (!(await findTournament(tx.db, { id }))) throw notFound('tournament');
  await setTimesPosted(tx.db, id, bit(timesPosted));
  gamesChanged(tx);
}
