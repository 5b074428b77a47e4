import { type Logger, pino } from 'pino';

const STACK_FRAME = /^\s+at /;
// PostgreSQL's messages of this class quote the value that it refused.
const DATA_EXCEPTION = /^22\w{3}$/;

/** Only the named parts, since libraries hang rows, request bodies and connections on their errors. */
function describeError({ name, message, code, stack = '', cause }: NodeJS.ErrnoException): object {
  return {
    name,
    code,
    message: DATA_EXCEPTION.test(code ?? '') ? undefined : message,
    stack: stack
      .replace(message, '')
      .split('\n')
      .filter((line) => STACK_FRAME.test(line))
      .map((line) => line.trim()),
    cause: cause ? describeError(cause as Error) : undefined,
  };
}

export function createLog(): Logger {
  return pino(
    { base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    process.stdout,
  );
}
