import type { Day } from './calendar';

export const EVENT_STATUSES = ['upcoming', 'running', 'finished'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** An event runs for whole facility days. */
export function eventStatus(event: { startDate: Day; endDate: Day }, today: Day): EventStatus {
  if (today < event.startDate) return 'upcoming';
  return today > event.endDate ? 'finished' : 'running';
}
