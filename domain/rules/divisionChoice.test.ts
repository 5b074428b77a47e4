import type { Division, Tournament } from '../contract/tournaments';
import { divisionNames, isOpenForEntries, sensibleDivision } from './divisionChoice';

const division = (name: string, gender: Division['gender'], maxAge: number): Division => ({
  id: name,
  tournamentId: 'spring',
  name,
  gender,
  maxAge,
  cutoffDate: '2027-08-31',
});
const boys10 = division('Boys 10U', 'boys', 10);
const divisions = [division('Boys 12U', 'boys', 12), boys10, division('Girls 12U', 'girls', 12)];
const spring: Tournament = {
  id: 'spring',
  title: 'Spring Classic',
  startDate: '2027-03-13',
  endDate: '2027-03-14',
  registrationDeadline: '2027-03-05',
  feeCents: 27500,
  flyerUrl: null,
  status: 'published',
  divisions,
};

test.each([
  ['Heat 10U', 'Boys 10U'],
  ['heat u10', 'Boys 10U'],
  ['U-10 Heat', 'Boys 10U'],
  ['Heat 10 & Under', 'Boys 10U'],
  ['Heat Girls 12u', 'Girls 12U'],
  ['Heat 12U', undefined],
  ['Heat Girls 10U', undefined],
  ['Heat 2010 United', undefined],
  ['Heat', undefined],
])('the name %s points to %s', (name, expected) => {
  expect(sensibleDivision(divisions, { name })?.name).toBe(expected);
});

test('the only division is chosen, and a team that played up stays up', () => {
  expect(sensibleDivision([boys10], { name: 'Heat' })).toBe(boys10);
  expect(sensibleDivision(divisions, { name: 'Heat 10U', lastDivisionName: 'boys 12u' })?.name).toBe(
    'Boys 12U',
  );
});

test('entries are open through the deadline day, and never for a draft or with no divisions', () => {
  expect(isOpenForEntries(spring, '2027-03-05')).toBe(true);
  expect(isOpenForEntries(spring, '2027-03-06')).toBe(false);
  expect(isOpenForEntries({ ...spring, status: 'draft' }, '2027-03-01')).toBe(false);
  expect(isOpenForEntries({ ...spring, divisions: [] }, '2027-03-01')).toBe(false);
});

test('the filter lists each division name once, youngest first', () => {
  expect(divisionNames([spring, spring])).toEqual(['Boys 10U', 'Boys 12U', 'Girls 12U']);
});
