import type { Scan } from '../../domain/contract/checkIns';
import type { HealthCheck } from '../../domain/contract/healthChecks';
import type { Bit } from './tables';

export interface CheckInRow extends Scan {
  /** The phone's id for the scan. `id` is the server's, and orders the log. */
  scanId: string;
  passId: string | null;
  /** When the four hours began. Null for a rejected scan. */
  checkedInAt: number | null;
  duplicate: Bit;
}

export interface DeskTables {
  passes: { id: string; userId: string; token: string; hash: string; active: Bit };
  checkIns: CheckInRow;
  healthChecks: HealthCheck & { alerted: Bit };
}
