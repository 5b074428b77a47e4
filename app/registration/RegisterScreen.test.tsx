import { screen } from '@testing-library/react-native';
import { facilityForEachTest } from '@/tests/support/facility';
import { press, startApp } from '@/tests/support/phone';

const facility = facilityForEachTest({ now: Date.now() });

test('Register waits for an over-age player to be left off, then pays', async () => {
  const tournament = await facility.tournament();
  const coach = await facility.member();
  const team = await facility.clearedTeam(coach, 'Heat', 1);
  await coach.call('addTeamPlayer', { id: team.id, name: 'Leo Park', dob: '2010-08-01' });
  startApp(facility, coach, `tournaments/${tournament.id}/register`);

  await screen.findByText('Over age for 10 & under');
  expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled();
  await press('Leave off Leo Park');
  await press('Approved card', 'radio');
  await press('Register');

  await screen.findByText('$275.00 paid');
  const [entry] = (await coach.call('listRegistrations')).items;
  const { players } = await coach.call('getRegistration', { id: entry!.id });
  expect(players.map(({ id }) => id)).toEqual(team.playerIds);
});
