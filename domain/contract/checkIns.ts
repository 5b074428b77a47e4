import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { Id, Instant, Paged, pageOf } from './fields';

/** The phone makes the id, so a scan that is sent twice is recorded once. */
export const Scan = z.object({ id: Id, passToken: Id, scannedAt: Instant, deviceId: Id });
export type Scan = z.infer<typeof Scan>;

/** Rejected by itself, so that it cannot hold up the scans behind it. */
const DamagedScan = z.object({ id: Id });

export const SyncResult = z.object({
  id: z.string(),
  syncState: z.enum(['synced', 'rejected']),
  duplicate: z.boolean(),
  /** When the four hours began: another scan's time for a duplicate, null when rejected. */
  checkedInAt: z.number().nullable(),
});
export type SyncResult = z.infer<typeof SyncResult>;

export const CheckIn = SyncResult.extend({
  passToken: z.string(),
  scannedAt: z.number(),
  deviceId: z.string(),
  name: z.string().nullable(),
}).meta({ id: 'CheckIn' });
export type CheckIn = z.infer<typeof CheckIn>;

export const checkInEndpoints = {
  syncCheckIns: {
    method: 'POST',
    path: '/checkins/sync',
    access: 'staff',
    summary: 'Record a phone’s queued scans, in order',
    input: z.object({
      checkIns: z
        .array(z.union([Scan, DamagedScan], 'Give each scan an id.'), 'Send a list of scans.')
        .max(LIMITS.scansPerSync, `Send at most ${LIMITS.scansPerSync} scans at a time.`),
    }),
    output: z.object({ results: z.array(SyncResult) }),
  },
  listCheckIns: {
    method: 'GET',
    path: '/checkins',
    access: 'staff',
    summary: 'The check-in log, last synced first',
    input: Paged,
    output: pageOf(CheckIn),
  },
} satisfies Endpoints;
