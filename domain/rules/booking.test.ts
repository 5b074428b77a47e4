import fc from 'fast-check';
import { canCancelBooking, slotRun } from './booking';
import { DAY, MINUTE } from './facilityTime';

test('a run is as many back-to-back slots as fit', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(DAY), fc.integer({ min: 15, max: 600 }), (start, length, minutes) => {
      let next = start;
      for (const slot of slotRun({ start, end: start + length }, minutes)) {
        expect(slot).toEqual({ start: next, end: next + minutes * MINUTE });
        next = slot.end;
      }
      const leftOver = start + length - next;
      expect(leftOver).toBeGreaterThanOrEqual(0);
      expect(leftOver).toBeLessThan(minutes * MINUTE);
    }),
    { seed: 1 },
  );
});

test.each([
  ['requested', 999, true],
  ['confirmed', 999, true],
  ['confirmed', 1000, false],
  ['declined', 0, false],
  ['cancelled', 0, false],
] as const)('a %s booking that starts at 1000 can be cancelled at %i: %s', (status, now, expected) => {
  expect(canCancelBooking({ status, slotStart: 1000 }, now)).toBe(expected);
});
