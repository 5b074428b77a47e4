import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { LIMITS } from '../../domain/limits';
import { notFound, Refusal } from '../actions/refusal';
import { isOutage } from '../models/outage';
import { WriteFailure } from '../models/writer';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its parsers mark the sender's mistakes with a status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) {
    return new Refusal(413, {
      code: 'too_large',
      message: `The most we take at once is ${LIMITS.jsonBytes / 1024} KB.`,
    });
  }
  if (status === 404) return notFound('page');
  if (status < 500)
    return new Refusal(400, { code: 'unreadable', message: "We couldn't read that request." });
  if (error instanceof WriteFailure || isOutage(error)) {
    return new Refusal(503, {
      code: 'unavailable',
      message: "We can't load or save right now. Try again in a minute.",
    });
  }
  return new Refusal(500, { code: 'server_error', message: 'Something went wrong on our side. Try again.' });
}

export function answerFailures(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, failure } = toRefusal(error);
    // The endpoint's name stands in for the address, which can hold a code or a child's name.
    if (status >= 500) log.error({ err: error, endpoint: response.locals.endpoint }, 'a request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json(failure);
  };
}
