import { sql } from 'kysely';
import type { Division } from '../../domain/contract/tournaments';
import type { Day } from '../../domain/rules/calendar';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { Bit, Db, Tables } from './tables';

export type TournamentRow = Tables['tournaments'];

const DIVISION_COLUMNS = [
  'divisions.id',
  'tournamentId',
  'divisions.name',
  'gender',
  'maxAge',
  'cutoffDate',
] as const;

export const findTournament = preparedOne((db, { id }: { id: string }) =>
  db.selectFrom('tournaments').selectAll().where('id', '=', id),
);

interface Listing {
  today: Day;
  /** 0 lets drafts in. */
  leastPublished: Bit;
  /** The last tournament of the page before. */
  afterDate: Day;
  afterId: string;
}

const listed = (order: 'asc' | 'desc') =>
  prepared((db, { today, leastPublished, afterDate, afterId }: Listing) =>
    db
      .selectFrom('tournaments')
      .selectAll()
      .where('endDate', order === 'asc' ? '>=' : '<', today)
      .where('published', '>=', leastPublished)
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('startDate', 'id'), order === 'asc' ? '>' : '<', tuple(afterDate, afterId)),
      )
      .orderBy('startDate', order)
      .orderBy('id', order)
      .limit(PAGE_QUERY_LIMIT),
  );

export const upcomingTournaments = listed('asc');
export const finishedTournaments = listed('desc');

export const divisionsOf = prepared((db, { tournamentId }: { tournamentId: string }) =>
  db
    .selectFrom('divisions')
    .select(DIVISION_COLUMNS)
    .where('tournamentId', '=', tournamentId)
    .orderBy('position'),
);

export type DivisionInTournament = Division & Omit<TournamentRow, 'id' | 'flyerUrl'>;

export const findDivision = preparedOne((db, { id }: { id: string }) =>
  db
    .selectFrom('divisions')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .select(DIVISION_COLUMNS)
    .select(['title', 'startDate', 'endDate', 'registrationDeadline', 'feeCents', 'published'])
    .where('divisions.id', '=', id),
);

export async function saveTournament(db: Db, tournament: TournamentRow): Promise<void> {
  await db
    .insertInto('tournaments')
    .values(tournament)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(tournament))
    .execute();
}

export async function saveDivision(db: Db, division: Division, position: number): Promise<void> {
  await db
    .insertInto('divisions')
    .values({ ...division, position })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...division, position }))
    .execute();
}

export async function deleteTournamentRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom('tournaments').where('id', '=', id).execute();
}

export async function deleteDivisionRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom('divisions').where('id', '=', id).execute();
}

/** A cancelled entry counts only when a payment names it. */
export async function divisionHasEntries(db: Db, divisionId: string): Promise<boolean> {
  const entry = await db
    .selectFrom('registrations')
    .select('id')
    .where('divisionId', '=', divisionId)
    .where(sql<boolean>`(status <> 'cancelled' or "paymentId" is not null)`)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
