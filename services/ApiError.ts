import type { Blocker, Failure, FieldMessages } from '@/domain/contract/failure';

/** Why a call failed, in words for the member. `status` is 0 when no answer came. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldMessages;
  readonly blockers: Blocker[];

  constructor(status: number, { code, message, fields = {}, blockers = [] }: Failure) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.blockers = blockers;
  }
}

export const OFFLINE: Failure = { code: 'offline', message: "You're offline" };
export const TIMED_OUT: Failure = { code: 'timeout', message: 'That took too long. Try again.' };
export const UNREADABLE: Failure = {
  code: 'unreadable',
  message: 'Something went wrong on our side. Try again.',
};
export const SIGNED_OUT: Failure = { code: 'signed_out', message: 'Sign in again.' };
