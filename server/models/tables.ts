import type { Generated, Kysely } from 'kysely';
import type { Booking } from '../../domain/contract/bookings';
import type { CourtRequest } from '../../domain/contract/courtRequests';
import type { Inquiry, InquiryMessage } from '../../domain/contract/inquiries';
import type { Game } from '../../domain/contract/games';
import type { Notification } from '../../domain/contract/notifications';
import type { Payment, StaffAction } from '../../domain/contract/payments';
import type { Registration } from '../../domain/contract/registrations';
import type { Slot } from '../../domain/contract/slots';
import type { Division, Tournament } from '../../domain/contract/tournaments';
import type { Waiver, WaiverVersion } from '../../domain/contract/waivers';
import type { AlertType } from '../../domain/rules/alerts';
import type { Day } from '../../domain/rules/calendar';
import type { Role } from '../../domain/rules/roles';
import type { DeskTables } from './deskTables';

export type Bit = 0 | 1;
/** A bit that starts at 0. */
export type Flag = Generated<Bit>;

interface UsersTable extends Record<Role, Flag> {
  id: string;
  /** Set exactly when the person has a login. */
  email: string | null;
  passwordHash: string | null;
  name: string | null;
  nameKey: string | null;
  dob: Day | null;
  phone: string | null;
  coachRequested: Flag;
  createdById: string | null;
  createdAt: number;
  /** The row stays, emptied, for the waivers and payments that name it. */
  deleted: Flag;
}

interface RegistrationsTable extends Pick<
  Registration,
  'id' | 'teamId' | 'divisionId' | 'status' | 'cancelReason' | 'feeCents' | 'paymentId' | 'expiresAt'
> {
  ownerId: string;
  /** Kept apart from the reason, which staff type freely. */
  expired: Flag;
  createdAt: number;
}

interface BookingsTable extends Omit<Booking, 'userName' | 'forName' | 'payment'> {
  paymentId: string | null;
  /** Set while it is expired: the status that a late payment brings back. */
  expiredFrom: Booking['status'] | null;
}

interface InquiriesTable extends Omit<Inquiry, 'fromName' | 'messages'> {
  staffReplies: number;
  /** From `queuePlace`, stored so that one index gives the queue in order. */
  queueGroup: number;
  queueOrder: number;
}

export interface Tables extends DeskTables {
  facilitySettings: { name: string; value: string };
  users: UsersTable;
  nameTerms: { term: string; userId: string };
  earlierDobs: { id: string; userId: string; dob: Day };
  guardianships: { childId: string; guardianId: string };
  signIns: { tokenHash: string; userId: string; lastUsedAt: number };
  resetCodes: { userId: string; codeHash: string; expiresAt: number };
  invites: { codeHash: string; playerId: string; createdById: string; expiresAt: number; used: Flag };
  waiverVersions: WaiverVersion & { publishedAt: number };
  /** `revoked` once its signer is removed as a guardian: the record stays, and counts for no new entry. */
  waivers: Waiver & { revoked: Flag };
  tournaments: Omit<Tournament, 'status' | 'divisions'> & { published: Bit };
  divisions: Division & { position: number };
  /** `day` is the facility day of `startAt`. */
  games: Pick<Game, 'id' | 'divisionId' | 'court' | 'homeTeamId' | 'awayTeamId' | 'startAt'> & {
    day: Day;
    timesPosted: Bit;
  };
  uploads: { url: string; uploadedAt: number };
  reels: { id: string; title: string; mediaUrl: string; eventId: string | null; postedAt: number };
  teams: { id: string; name: string; coachId: string; createdAt: number; deleted: Flag };
  teamPlayers: { teamId: string; playerId: string };
  teamsLeft: { teamId: string; playerId: string };
  registrations: RegistrationsTable;
  entryPlayers: { registrationId: string; playerId: string; divisionId: string; waiverId: string };
  payments: Omit<Payment, 'refundDue'> & { refundDue: Bit };
  staffActions: StaffAction & { id: string; subjectId: string; staffId: string };
  slots: Omit<Slot, 'taken'>;
  bookings: BookingsTable;
  courtRequests: Omit<CourtRequest, 'userName' | 'date'>;
  inquiries: InquiriesTable;
  inquiryMessages: Omit<InquiryMessage, 'authorName'> & { id: string; inquiryId: string };
  notifications: Omit<Notification, 'read'> & { read: Flag };
  alertPrefs: { userId: string; alertType: AlertType; enabled: Bit };
}

export type Db = Kysely<Tables>;
