import { config as loadEnvFile } from 'dotenv';
import { version } from '../package.json';
import { backupCommand } from './commands/backup';
import { demoCommand } from './commands/demo';
import { explainFailure } from './commands/explainFailure';
import { resetCodeCommand } from './commands/resetCode';
import { restoreCommand } from './commands/restore';
import { serveCommand } from './commands/serve';
import { StartupError } from './config/settings';

const USAGE = `Usage: tipoff COMMAND

  demo               Serve a made-up facility, afresh, from a folder of its own
  serve              Serve your facility
  backup [FOLDER]    Back up the database and media, also while serving
  restore [BACKUP]   Go back to a backup, keeping the current data; alone, list the backups
  reset-code EMAIL   Issue a one-time password reset code

Settings come from the environment, or from .env in the current folder:
PORT, HOST, PUBLIC_URL, TRUST_PROXY, DATA_DIR, DATABASE_URL, PAYMENTS, SETUP_CODE`;

const COMMANDS = new Map<string, (word?: string) => Promise<void>>([
  ['demo', demoCommand],
  ['serve', serveCommand],
  ['backup', backupCommand],
  ['restore', restoreCommand],
  ['reset-code', resetCodeCommand],
]);

async function main(words: string[]): Promise<void> {
  if (words.some((word) => ['help', '--help', '-h'].includes(word))) return console.log(USAGE);
  const [name = '', ...rest] = words;
  if (name === '--version') return console.log(version);
  const command = COMMANDS.get(name);
  if (!command || rest.length > command.length || rest[0]?.startsWith('-')) throw new StartupError(USAGE);
  loadEnvFile({ quiet: true });
  await command(rest[0]);
}

// The data is for the server's own user alone.
process.umask(0o077);
// A log on a full disk, or a closed terminal, must not stop the server.
process.stdout.on('error', () => undefined);

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(explainFailure(error) ?? error);
  process.exit(1);
});
