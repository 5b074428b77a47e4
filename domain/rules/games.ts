import type { Day } from './calendar';
import { eventStatus } from './eventStatus';
import { facilityDay } from './facilityTime';

/** A cancelled entry or moved dates can undo a game that was right when it was saved. */
export const GAME_FAULTS = ['team_not_registered', 'outside_event'] as const;
export type GameFault = (typeof GAME_FAULTS)[number];

export function isDuringEvent(startAt: number, event: { startDate: Day; endDate: Day }): boolean {
  return eventStatus(event, facilityDay(startAt)) === 'running';
}

/** An event with no games has no times posted. */
export function allTimesPosted({ games, posted }: { games: number; posted: number }): boolean {
  return games > 0 && posted === games;
}

export function matchup(game: { homeTeamName: string; awayTeamName: string }): string {
  return `${game.homeTeamName} vs ${game.awayTeamName}`;
}

export const TIME_NOT_POSTED = 'Time to come';
