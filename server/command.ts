import { config as loadEnvFile } from 'dotenv';
import { join } from 'node:path';
import { reading, type Services } from './actions/context';
import { needsSetup } from './actions/people';
import { readSettings, StartupError } from './config/settings';
import { demoSettings, demoWelcome, seedDemo } from './demo';
import { serve } from './serve';
import { openServices } from './services';

const WEB_FOLDER = join(__dirname, '../web');

/** Serves until the process is told to stop. Gives the address that links start with. */
async function listen(services: Services): Promise<string> {
  const { url, stop } = await serve(services, WEB_FOLDER);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
  const origin = services.settings.publicUrl ?? url;
  console.log(`Tipoff is at ${origin}/app/`);
  return origin;
}

const COMMANDS: Record<string, () => Promise<void>> = {
  async serve() {
    const services = await openServices(readSettings(process.env));
    const origin = await listen(services);
    if (await needsSetup(reading(services))) {
      console.log(
        `To become the first staff member, open ${origin}/app/setup/${encodeURIComponent(services.setupCode)}`,
      );
    }
  },
  async demo() {
    const services = await openServices(demoSettings(process.env));
    await seedDemo(services);
    await listen(services);
    console.log(demoWelcome());
  },
};

async function main([name = '']: string[]): Promise<void> {
  loadEnvFile({ quiet: true });
  const command = COMMANDS[name];
  if (!command) throw new StartupError(`Usage: tipoff ${Object.keys(COMMANDS).join(' | ')}`);
  await command();
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
