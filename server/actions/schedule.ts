import { LRUCache } from 'lru-cache';
import type { Input } from '../../domain/contract';
import type { Schedule } from '../../domain/contract/schedule';
import type { Day } from '../../domain/rules/calendar';
import { eventStatus } from '../../domain/rules/eventStatus';
import { allTimesPosted } from '../../domain/rules/games';
import { isStaff } from '../../domain/rules/roles';
import { layOutSchedule } from '../../domain/rules/schedule';
import { gameCountsBetween, gamesBetween } from '../models/games';
import { eventsFrom, lastDayOfPage } from '../models/schedule';
import { type Caller, perServer, type Reading, revisionOf } from './context';
import { toGame } from './games';

const LAST_DAY = '9999-12-31';

async function buildSchedule({ db, today }: Reading, from: Day, forStaff: boolean): Promise<Schedule> {
  const through = (await lastDayOfPage(db, { from }))?.day ?? LAST_DAY;
  const counts = await gameCountsBetween(db, { from, through });
  const posted = new Set(counts.filter(allTimesPosted).map(({ tournamentId }) => tournamentId));
  const events = (await eventsFrom(db, { from })).map((event) => ({
    ...event,
    status: eventStatus(event, today),
    timesPosted: posted.has(event.id),
  }));
  const games = (await gamesBetween(db, { from, through })).map(toGame);
  return layOutSchedule({ events, games, from, through }, forStaff);
}

// Requests that miss together share one build.
const answers = perServer(
  () =>
    new LRUCache<string, Buffer, () => Promise<Schedule>>({
      maxSize: 8 * 1024 * 1024,
      max: 32,
      sizeCalculation: (bytes) => bytes.length,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: build }) => Buffer.from(JSON.stringify(await build())),
    }),
);

/** The schedule as JSON. Its key holds everything that it depends on, so a stale copy is never found. */
export function getSchedule(
  view: Reading,
  caller: Caller,
  { from = view.today }: Input<'getSchedule'>,
): Promise<Buffer> {
  const forStaff = isStaff(caller);
  const key = [revisionOf(view.services, ['games']), view.today, from, forStaff].join();
  return answers(view.services).forceFetch(key, { context: () => buildSchedule(view, from, forStaff) });
}
