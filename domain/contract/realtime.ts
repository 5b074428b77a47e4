import type { Notification } from './notifications';

/** A kind of record. The server names the kinds that changed, and the app refetches its reads of them. */
export type Topic =
  | 'me'
  | 'facility'
  | 'family'
  | 'people'
  | 'waivers'
  | 'tournaments'
  | 'teams'
  | 'registrations'
  | 'payments'
  | 'notifications'
  | 'schedule'
  | 'slots'
  | 'games'
  | 'bookings'
  | 'courtRequests'
  | 'reels'
  | 'passes'
  | 'passList'
  | 'checkIns'
  | 'inquiries'
  | 'alertPrefs'
  | 'healthChecks';

/**
 * What the socket sends. A client connects with `auth: { token }`; a bad token fails with the message
 * `not_signed_in`, and the server closes the socket when its sign-in ends.
 */
export interface ServerEvents {
  /** The server's clock, sent once on connecting. */
  time: (now: number) => void;
  notification: (notification: Notification) => void;
  changed: (topics: Topic[]) => void;
}
