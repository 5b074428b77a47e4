import { HOUR } from './facilityTime';

export const VISIT_LENGTH = 4 * HOUR;
export const PASS_TOKEN_LENGTH = 32;
/** Desk phones know a pass by this many hex digits of its token's SHA-256, which cannot be shown as a pass. */
export const PASS_HASH_LENGTH = 24;

const PASS_TOKEN = new RegExp(`^[\\w-]{${PASS_TOKEN_LENGTH}}$`);
const OUT_OF_VIEW_AFTER = 3000;

export function looksLikePass(code: string): boolean {
  return PASS_TOKEN.test(code);
}

/**
 * The check-in that makes a scan a duplicate, if any. It may be later than the scan, because phones sync in
 * any order. `checkIns` must leave duplicates out: they do not restart the four hours.
 */
export function sameVisit(checkIns: readonly number[], scannedAt: number): number | undefined {
  return checkIns.find((checkedInAt) => Math.abs(scannedAt - checkedInAt) < VISIT_LENGTH);
}

/** A camera reports a code many times a second. It is a new scan only after it has been out of view. */
export function newScanFilter(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    for (const [seen, at] of lastSeen) if (Math.abs(now - at) >= OUT_OF_VIEW_AFTER) lastSeen.delete(seen);
    const isNew = !lastSeen.has(code);
    lastSeen.set(code, now);
    return isNew;
  };
}
