import type { Blocker, Failure, FieldMessages } from '../../domain/contract/failure';
import { describeBlockers } from '../../domain/rules/registration';

/** A request that is turned down, with a message that a parent can act on. Throwing one undoes the transaction. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly failure: Failure,
  ) {
    super(failure.message);
  }
}

/** Also for a record that is someone else's. */
export function notFound(noun: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `We can't find that ${noun}.` });
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, { code, message });
}

export function brokenRule(code: string, message: string, field?: string): Refusal {
  return new Refusal(422, { code, message, fields: field === undefined ? undefined : { [field]: message } });
}

export function badFields(fields: FieldMessages): Refusal {
  return new Refusal(422, {
    code: 'invalid',
    message: [...new Set(Object.values(fields))].join(' '),
    fields,
  });
}

export function blocked(blockers: Blocker[]): Refusal {
  return new Refusal(422, { code: 'blocked', message: describeBlockers(blockers), blockers });
}

export function noWaiver(): Refusal {
  return brokenRule('no_waiver', describeBlockers([{ code: 'no_waiver' }]));
}

/** A wrong password or code, which counts towards the limit on guesses. */
export class WrongGuess extends Refusal {
  constructor(status: number, code: string, message: string, field: string) {
    super(status, { code, message, fields: { [field]: message } });
  }
}
