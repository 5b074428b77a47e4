import { MINUTE } from '../../domain/rules/facilityTime';
import { type Services, transact } from '../actions/context';
import { expireOverdue } from '../actions/expiry';
import { resurfaceQuietLeads } from '../actions/inquiries';
import { forgetLapsedSignIns } from '../actions/signIns';
import { takeDailyBackup } from './dailyBackup';
import { runHealthChecks } from './healthChecks';
import { sweepUploads } from './sweepUploads';

/** Each is a plain function of the clock: running it again, or late, does no harm. */
const JOBS: Record<string, (services: Services) => Promise<void>> = {
  expiry: (services) => transact(services, expireOverdue),
  quietLeads: (services) => transact(services, resurfaceQuietLeads),
  signIns: (services) => transact(services, forgetLapsedSignIns),
  backup: takeDailyBackup,
  health: runHealthChecks,
  uploads: sweepUploads,
};

/** One job's failure does not stop the others. */
export async function runJobs(services: Services): Promise<void> {
  for (const [job, run] of Object.entries(JOBS)) {
    await run(services).catch((err: unknown) => services.log.error({ err, job }, 'a scheduled job failed'));
  }
}

/** Runs the jobs every minute. Gives the function that stops it and waits for a run under way. */
export function startScheduler(services: Services): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= runJobs(services).finally(() => (running = undefined));
  }, MINUTE);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
