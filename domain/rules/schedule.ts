import type { Game } from '../contract/games';
import type { Fixture, Schedule, ScheduleDay, ScheduleEvent, ScheduleGame } from '../contract/schedule';
import { type Day, daysAfter } from './calendar';
import { facilityDay, HOUR } from './facilityTime';
import { matchup } from './games';

export const DAYS_PER_PAGE = 366;
const UP_NEXT_COUNT = 3;
/** A game stays on Home this long after its start, for those who are running late. */
export const GAME_LENGTH = HOUR;

interface ScheduleFacts {
  events: readonly ScheduleEvent[];
  /** Each is on a day of one of the events. */
  games: readonly Game[];
  from: Day;
  /** The last day whose games are given. */
  through: Day;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Earliest first, and those without a time last. */
function compareStarts(first: { startAt: number | null }, second: { startAt: number | null }): number {
  return (first.startAt ?? Number.MAX_SAFE_INTEGER) - (second.startAt ?? Number.MAX_SAFE_INTEGER);
}

function compareGames(first: ScheduleGame, second: ScheduleGame): number {
  return (
    compareStarts(first, second) ||
    compareText(first.court, second.court) ||
    compareText(matchup(first), matchup(second)) ||
    compareText(first.id, second.id)
  );
}

/** Times are hidden before the games are sorted, so that their order gives no time away. */
export function layOutSchedule(
  { events, games, from, through }: ScheduleFacts,
  showUnposted: boolean,
): Schedule {
  const byDate = new Map<Day, ScheduleDay>();
  const dayOf = (date: Day): ScheduleDay => {
    const day = byDate.get(date) ?? { date, events: [], games: [] };
    byDate.set(date, day);
    return day;
  };

  for (const event of events) {
    let date = event.startDate > from ? event.startDate : from;
    for (let count = 0; count <= DAYS_PER_PAGE; count += 1) {
      dayOf(date).events.push(event);
      if (date >= event.endDate) break;
      date = daysAfter(date, 1);
    }
  }
  for (const game of games) {
    const shown = game.timesPosted || showUnposted ? game : { ...game, startAt: null };
    dayOf(facilityDay(game.startAt)).games.push(shown);
  }

  const all = [...byDate.values()].sort((first, second) => compareText(first.date, second.date));
  const days = all.filter(({ date }) => date <= through).slice(0, DAYS_PER_PAGE);
  for (const day of days) day.games.sort(compareGames);
  return { days, next: all[days.length]?.date ?? null };
}

export function soonestFixtures(fixtures: readonly Fixture[]): Fixture[] {
  return [...fixtures]
    .sort(
      (first, second) =>
        compareText(first.date, second.date) ||
        compareStarts(first, second) ||
        compareText(first.title, second.title),
    )
    .slice(0, UP_NEXT_COUNT);
}
