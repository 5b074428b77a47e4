import { StartupError } from '../config/settings';

interface SystemError extends NodeJS.ErrnoException {
  port?: number;
}

/** What the owner should do about an error, or nothing when the fault is Tipoff's. */
export function explainFailure(error: unknown): string | undefined {
  if (error instanceof StartupError) return error.message;
  const { code = '', syscall, port, path, message } = error as SystemError;
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Stop the program on it, or set PORT to another.`;
  if (syscall === 'listen' && code === 'EACCES')
    return `This user may not listen on port ${port}. Set PORT to 1024 or more.`;
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return 'HOST is not an address of this machine. Use 127.0.0.1, or 0.0.0.0 for all of them.';
  if (code === 'ENOSPC' || code === 'SQLITE_FULL') return 'The disk is full. Free some space and try again.';
  if (code === 'SQLITE_NOTADB' || code.startsWith('SQLITE_CORRUPT'))
    return 'The database is damaged. Run "tipoff restore" to see the backups.';
  if (/^SQLITE_(CANTOPEN|READONLY|IOERR)/.test(code))
    return `Cannot use the database (${message}). Check that this user can write to DATA_DIR, and that its disk has room.`;
  if (path) return `Cannot use ${path} (${code}). Check DATA_DIR, and that this user can write there.`;
  if (message.startsWith('Could not locate the bindings file'))
    return 'npm did not run the install script of better-sqlite3. Install Tipoff again, allowing that script.';
  return undefined;
}
