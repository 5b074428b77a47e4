import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from './facilityTime';
import { queueLabel, queuePlace, type Thread } from './inquiryQueue';

function comesBefore(first: Thread, second: Thread) {
  const [a, b] = [queuePlace(first), queuePlace(second)];
  return (a.queueGroup - b.queueGroup || a.queueOrder - b.queueOrder) < 0;
}

const IN_ORDER: ((at: number) => Thread)[] = [
  (at) => ({ state: 'open', lastInboundAt: at, lastStaffReplyAt: null }),
  (at) => ({ state: 'open', lastInboundAt: at, lastStaffReplyAt: 0 }),
  (at) => ({ state: 'quiet', lastInboundAt: 0, lastStaffReplyAt: at }),
  (at) => ({ state: 'answered', lastInboundAt: 0, lastStaffReplyAt: at }),
];

test('never answered, waiting again, quiet, answered: whatever their times', () => {
  fc.assert(
    fc.property(fc.subarray(IN_ORDER, { minLength: 2, maxLength: 2 }), fc.nat(), fc.nat(), ([a, b], x, y) =>
      comesBefore(a!(x), b!(y)),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('the longer wait comes first within a group that needs staff', () => {
  fc.assert(
    fc.property(fc.constantFrom(...IN_ORDER.slice(0, 3)), fc.nat(), fc.nat(), (thread, at, later) =>
      comesBefore(thread(at), thread(at + later + 1)),
    ),
    { seed: 1 },
  );
});

test.each([
  [-MINUTE, 'waiting 0m'],
  [20 * MINUTE, 'waiting 20m'],
  [HOUR - 1, 'waiting 59m'],
  [HOUR, 'waiting 1h'],
  [5 * HOUR + 59 * MINUTE, 'waiting 5h'],
  [DAY - 1, 'waiting 23h'],
  [DAY, 'waiting 1d'],
  [40 * DAY, 'waiting 40d'],
])('a wait of %i ms reads %j', (wait, label) => {
  expect(queueLabel({ state: 'open', lastInboundAt: DAY, lastStaffReplyAt: null }, DAY + wait)).toBe(label);
});

test('a quiet lead is labelled from the staff reply', () => {
  expect(queueLabel({ state: 'quiet', lastInboundAt: 0, lastStaffReplyAt: DAY }, 5 * DAY)).toBe('quiet 4d');
});
