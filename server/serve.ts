import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR } from '../domain/rules/facilityTime';
import type { Services } from './actions/context';
import { identify } from './actions/signIns';
import { createHttpApp } from './routes/httpApp';
import { runJobs, startScheduler } from './workers/scheduler';

export interface RunningServer {
  /** Where it listens, as seen from this machine. */
  url: string;
  /** Finishes the requests under way, then closes the database. */
  stop: () => Promise<void>;
}

const STOP_GRACE = 5000;
// Node's own five minutes would cut off a large reel on gym Wi-Fi.
const LONGEST_UPLOAD = HOUR;

function localUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function serve(services: Services, webFolder: string): Promise<RunningServer> {
  await runJobs(services);
  const server = createServer({ requestTimeout: LONGEST_UPLOAD }, createHttpApp(services, webFolder));
  services.sockets.listen(server, (token) => identify(services, token));
  await once(server.listen(services.settings.port, services.settings.host), 'listening');
  const stopScheduler = startScheduler(services);
  return {
    url: localUrl(server.address() as AddressInfo),
    async stop() {
      const cutOff = setTimeout(() => server.closeAllConnections(), STOP_GRACE);
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      await Promise.all([stopScheduler(), services.sockets.close()]);
      clearTimeout(cutOff);
      clearInterval(sweep);
      await services.writer(async () => undefined).catch(() => undefined);
      await services.db.destroy();
    },
  };
}
