import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { Paged, pageOf } from './fields';

const HealthStatus = z.enum(['ok', 'fail'], 'Choose ok or fail.');

export const HealthCheck = z
  .object({ id: z.string(), name: z.string(), status: HealthStatus, detail: z.string(), at: z.number() })
  .meta({ id: 'HealthCheck' });
export type HealthCheck = z.infer<typeof HealthCheck>;

export const healthCheckEndpoints = {
  listHealthChecks: {
    method: 'GET',
    path: '/health-checks',
    access: 'staff',
    summary: 'The health log, newest first',
    input: Paged.extend({ status: HealthStatus.optional() }),
    output: pageOf(HealthCheck),
  },
} satisfies Endpoints;
