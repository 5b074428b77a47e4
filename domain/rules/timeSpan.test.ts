import fc from 'fast-check';
import { facilityClockTime, facilityDay, HOUR, MINUTE } from './facilityTime';
import { endProblem, formatSpan, spanOnDay } from './timeSpan';

test('an evening span stays on its facility day', () => {
  const { start, end } = spanOnDay('2027-03-13', '21:30', '22:30');
  expect(new Date(start).toISOString()).toBe('2027-03-14T04:30:00.000Z');
  expect(formatSpan(start, end)).toBe('Sat, Mar 13, 9:30 pm – 10:30 pm');
});

test('midnight as the end closes the day', () => {
  const { start, end } = spanOnDay('2027-03-13', '23:00', '00:00');
  expect(end - start).toBe(HOUR);
});

test('any start reads back as the day and time that were picked', () => {
  const minutes = fc.integer({ min: Date.UTC(2026, 0) / MINUTE, max: Date.UTC(2030, 0) / MINUTE });
  fc.assert(
    fc.property(minutes, (minute) => {
      const instant = minute * MINUTE;
      return spanOnDay(facilityDay(instant), facilityClockTime(instant), '00:00').start === instant;
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [-HOUR, 'The end must be after the start.'],
  [0, 'The end must be after the start.'],
  [MINUTE, null],
  [24 * HOUR, null],
  [25 * HOUR, 'The most is 24 hours.'],
])('a span of %i ms: %s', (length, problem) => {
  expect(endProblem({ start: HOUR, end: HOUR + length })).toBe(problem);
});
