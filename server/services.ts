import { mkdirSync } from 'node:fs';
import { pino } from 'pino';
import type { Services } from './actions/context';
import { openMediaStore } from './adapters/mediaStore';
import { paymentProviders } from './adapters/paymentProviders';
import { newCode } from './adapters/secrets';
import { createSockets } from './adapters/sockets';
import { openDatabase } from './config/database';
import type { Settings } from './config/settings';
import { migrate } from './migrations';
import { createWriter } from './models/writer';

/** Opens the facility's data, migrated to this version. Close it with `db.destroy()`. */
export async function openServices(
  settings: Settings,
  clock: () => number = () => Date.now(),
): Promise<Services> {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  // PostgreSQL puts the values of a refused row in `detail`.
  const log = pino({ base: null, redact: ['err.detail', 'err.where'] });
  const db = openDatabase(settings, log);
  await migrate(db);
  return {
    settings,
    clock,
    log,
    db,
    writer: createWriter(db),
    sockets: createSockets(),
    media: openMediaStore(settings.dataDir),
    providers: paymentProviders(settings),
    setupCode: settings.setupCode ?? newCode(20),
    revisions: new Map(),
  };
}
