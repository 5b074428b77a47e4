const OUTAGE_CODES = [
  /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/,
  // PostgreSQL: a lost connection, no resources, a shutdown, a read-only standby.
  /^(08\w{3}|53\w{3}|57P0\w|25006)$/,
  /^E(NOSPC|DQUOT|ROFS|CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/,
];
// The pg library gives these no code.
const LOST_CONNECTION = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** The disk or the database failed, whatever the request was, and the same request may work later. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' || OUTAGE_CODES.some((codes) => codes.test(code)) || LOST_CONNECTION.test(message)
  );
}
