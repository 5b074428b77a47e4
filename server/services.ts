import { mkdirSync } from 'node:fs';
import type { Services } from './actions/context';
import { keepsOwnBackups, takeBackup } from './adapters/backups';
import { openMediaStore } from './adapters/mediaStore';
import { paymentProviders } from './adapters/paymentProviders';
import { newCode } from './adapters/secrets';
import { createSockets } from './adapters/sockets';
import { openDatabase } from './config/database';
import { createLog } from './config/log';
import type { Settings } from './config/settings';
import { migrate, schemaState } from './migrations';
import { createWriter } from './models/writer';

/** Opens the facility's data as it is. Close it with `db.destroy()`. */
export async function connectServices(
  settings: Settings,
  clock: () => number = () => Date.now(),
): Promise<Services> {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const log = createLog();
  const db = await openDatabase(settings, log);
  return {
    settings,
    clock,
    log,
    db,
    writer: createWriter(db),
    sockets: createSockets(clock),
    media: openMediaStore(settings.dataDir),
    providers: paymentProviders(settings),
    setupCode: settings.setupCode ?? newCode(20),
    revisions: new Map(),
  };
}

/** Opens the facility's data, migrated to this version. */
export async function openServices(settings: Settings, clock?: () => number): Promise<Services> {
  const services = await connectServices(settings, clock);
  const state = await schemaState(services.db);
  if (state === 'older' && keepsOwnBackups(settings)) {
    const backup = await takeBackup(settings.dataDir, 'before-upgrade', services.clock());
    services.log.info({ backup }, 'backed up before upgrading the database');
  }
  if (state !== 'current') await migrate(services.db);
  return services;
}
