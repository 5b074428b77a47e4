import fc from 'fast-check';
import { looksLikePass, newScanFilter, sameVisit } from './checkIn';
import { HOUR, MINUTE } from './facilityTime';

const NOON = Date.UTC(2027, 2, 13, 19);

test.each([
  [10 * MINUTE, NOON],
  [4 * HOUR - 1, NOON],
  [4 * HOUR, undefined],
  [-10 * MINUTE, NOON],
  [-4 * HOUR, undefined],
])('a scan %i ms after a check-in belongs to the visit at %s', (gap, visit) => {
  expect(sameVisit([NOON], NOON + gap)).toBe(visit);
});

test('in any order of syncing, check-ins are four hours apart and every scan belongs to one', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 24 * HOUR })), (scans) => {
      const checkIns = [];
      for (const scan of scans) if (sameVisit(checkIns, scan) === undefined) checkIns.push(scan);
      checkIns.sort((a, b) => a - b);
      checkIns.slice(1).forEach((at, index) => expect(at - checkIns[index]).toBeGreaterThanOrEqual(4 * HOUR));
      for (const scan of scans) expect(checkIns.some((at) => Math.abs(at - scan) < 4 * HOUR)).toBe(true);
    }),
    { seed: 5 },
  );
});

test('a code held in view is one scan, and a new one after it was taken away', () => {
  const isNew = newScanFilter();
  const reads = Array.from({ length: 600 }, (_, index) => isNew('a', NOON + index * 33));
  expect(reads.filter(Boolean)).toHaveLength(1);
  expect(isNew('a', NOON + MINUTE)).toBe(true);
});

test('two codes in view together are one scan each', () => {
  const isNew = newScanFilter();
  expect(['a', 'b', 'a', 'b'].map((code, index) => isNew(code, NOON + index))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test.each(['', 'https://example.com/menu', 'a'.repeat(31), 'a'.repeat(33), `${'a'.repeat(32)}\n`])(
  '%j is not a pass',
  (code) => expect(looksLikePass(code)).toBe(false),
);
