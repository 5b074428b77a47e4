import type { HealthCheck } from '@/domain/contract/healthChecks';
import { type PagedRead, usePagedRead } from './query';

export function useHealthLog(status?: HealthCheck['status']): PagedRead<HealthCheck> {
  return usePagedRead('healthChecks', 'listHealthChecks', { status });
}
