import { z } from 'zod';
import { EVENT_STATUSES } from '../rules/eventStatus';
import { type Endpoints, NoInput } from './endpoint';
import { Day } from './fields';
import { Game } from './games';
import { Tournament } from './tournaments';

export const ScheduleEvent = Tournament.pick({
  id: true,
  title: true,
  startDate: true,
  endDate: true,
}).extend({
  status: z.enum(EVENT_STATUSES),
  timesPosted: z.boolean(),
});
export type ScheduleEvent = z.infer<typeof ScheduleEvent>;

export const ScheduleGame = Game.extend({
  /** Null for members until it is posted. */
  startAt: z.number().nullable(),
});
export type ScheduleGame = z.infer<typeof ScheduleGame>;

export const ScheduleDay = z.object({
  date: z.string(),
  events: z.array(ScheduleEvent),
  games: z.array(ScheduleGame),
});
export type ScheduleDay = z.infer<typeof ScheduleDay>;

export const Schedule = z.object({
  days: z.array(ScheduleDay),
  /** The `from` of the days that did not fit. */
  next: z.string().nullable(),
});
export type Schedule = z.infer<typeof Schedule>;

export const Fixture = z.object({
  kind: z.enum(['game', 'booking']),
  id: z.string(),
  title: z.string(),
  date: z.string(),
  /** Null until a game's time is posted. */
  startAt: z.number().nullable(),
  endAt: z.number().nullable(),
  court: z.string().nullable(),
  /** Which of my children it is for. */
  childNames: z.array(z.string()),
});
export type Fixture = z.infer<typeof Fixture>;

export const scheduleEndpoints = {
  getSchedule: {
    method: 'GET',
    path: '/schedule',
    access: 'member',
    summary: 'Events and games by facility day, from today on or from `from`',
    input: z.object({ from: Day.optional() }),
    output: Schedule,
  },
  getUpNext: {
    method: 'GET',
    path: '/schedule/mine',
    access: 'member',
    summary: 'The next three games or bookings of mine, my children’s and my teams’',
    input: NoInput,
    output: z.object({ fixtures: z.array(Fixture) }),
  },
} satisfies Endpoints;
