import type { Input } from '../../domain/contract';
import type { Schedule } from '../../domain/contract/schedule';
import type { Day } from '../../domain/rules/calendar';
import { eventStatus } from '../../domain/rules/eventStatus';
import { allTimesPosted } from '../../domain/rules/games';
import { isStaff } from '../../domain/rules/roles';
import { layOutSchedule } from '../../domain/rules/schedule';
import { gameCountsBetween, gamesBetween } from '../models/games';
import { eventsFrom, lastDayOfPage } from '../models/schedule';
import type { Caller, Reading } from './context';
import { toGame } from './games';
import { keptAnswers } from './keptAnswers';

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

const keptSchedule = keptAnswers(['games']);

export function getSchedule(
  view: Reading,
  caller: Caller,
  { from = view.today }: Input<'getSchedule'>,
): Promise<Buffer> {
  const forStaff = isStaff(caller);
  return keptSchedule(view.services, [view.today, from, forStaff], () => buildSchedule(view, from, forStaff));
}
