import fc from 'fast-check';
import { sharesCourt, startProblem } from './courtRequest';
import { MINUTE } from './facilityTime';

test.each([
  [-1, 'That time has passed. Choose a later one.'],
  [30 * MINUTE - 1, 'Start at least 30 minutes from now.'],
  [30 * MINUTE, null],
])('a start %i ms ahead: %s', (ahead, problem) => {
  expect(startProblem(MINUTE + ahead, MINUTE)).toBe(problem);
});

test.each([
  ['Court 1', 'court one', true],
  ['Court 1', 'Courts 1 & 2', true],
  ['2', 'courts 1 and 2', true],
  ['Main court', 'the main', true],
  ['Court A', 'a', true],
  ['Court 1', 'Ｃｏｕｒｔ １', true],
  ['Court 1', 'Court 1 if possible', true],
  ['Court 1', 'ideally court 1 (by the door)', true],
  ['Court 2', 'Courts 1-3', true],
  ['Court 2', 'All courts', true],
  ['Main court', 'the whole gym', true],
  ['Court 12', 'Courts 1-2', false],
  ['Court 1', 'Allen court', false],
  ['Court 1', 'Court 10', false],
  ['Court 1', 'Court 1A', false],
  ['Court 12', 'Courts 1, 2', false],
  ['Any court', 'any', false],
  ['No preference', 'no preference', false],
  [null, null, false],
  ['Court 1', null, false],
])('%j and %j share a court: %s', (first, second, expected) => {
  expect(sharesCourt(first, second)).toBe(expected);
  expect(sharesCourt(second, first)).toBe(expected);
});

test('two spellings share a court exactly when their numbers are equal', () => {
  const court = fc.integer({ min: 1, max: 12 });
  const prefix = fc.constantFrom('', '#', '0', 'Court ', 'court', 'COURT #', ' ct. ', 'Court No. ', 'court-');
  fc.assert(
    fc.property(prefix, court, prefix, court, (a, first, b, second) => {
      return sharesCourt(`${a}${first}`, `${b}${second}`) === (first === second);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
