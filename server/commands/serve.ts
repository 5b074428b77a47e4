import { reading } from '../actions/context';
import { needsSetup } from '../actions/people';
import { lockDataFolder } from '../config/dataLock';
import { readSettings } from '../config/settings';
import { openServices } from '../services';
import { listen } from './listen';

export async function serveCommand(): Promise<void> {
  const settings = readSettings(process.env);
  lockDataFolder(settings.dataDir, 'Stop it, or set DATA_DIR to another folder.');
  const services = await openServices(settings);
  const hasNoStaff = await needsSetup(reading(services));
  const origin = await listen(services);
  console.log(`Its data folder is ${settings.dataDir}`);
  if (hasNoStaff) {
    const link = `${origin}/app/setup/${encodeURIComponent(services.setupCode)}`;
    console.log(`To become the first staff member, open ${link}`);
  }
}
