import type { healthCheckEndpoints } from '../../domain/contract/healthChecks';
import { listHealthChecks } from '../actions/healthLog';
import { type Handlers, reads } from './handlers';

export const healthCheckRoutes: Handlers<typeof healthCheckEndpoints> = {
  listHealthChecks: reads(listHealthChecks),
};
