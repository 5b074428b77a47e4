import { facilityInstant, MINUTE } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';
import { eventWithTeams } from '../../tests/support/games';

const facility = facilityForEachTest();

test('a game is between two different teams registered in its division, on a day of the event', async () => {
  const { staff, divisionId, heat, gameAt } = await eventWithTeams(facility);
  const owner = await facility.member();
  const unpaid = await facility.clearedTeam(owner, 'Unpaid', 1);
  await owner.call('register', { teamId: unpaid.id, divisionId });
  const fieldsOf = async (changes) => (await staff.refused('createGame', gameAt('10:00', changes))).fields;

  expect(await fieldsOf({ awayTeamId: heat.id })).toEqual({ awayTeamId: 'Choose two different teams.' });
  expect(await fieldsOf({ homeTeamId: unpaid.id })).toEqual({
    homeTeamId: 'Choose a team that is registered in Boys 10U.',
  });
  expect(await fieldsOf({ startAt: facilityInstant('2027-03-03') })).toEqual({
    startAt: 'Choose a day of the event: Mar 1 – 2.',
  });
  expect(await fieldsOf({ court: ' ' })).toEqual({ court: 'Enter the court.' });
  expect((await staff.call('listGames', { divisionId })).items).toEqual([]);
  expect((await staff.call('listRegisteredTeams', { id: divisionId })).items.map(({ name }) => name)).toEqual(
    ['Heat 10U', 'Mesa Storm'],
  );
  await staff.call('createGame', gameAt('10:00', { startAt: facilityInstant('2027-03-02', '23:59') }));
});

test('a change keeps the fields that it does not name', async () => {
  const { staff, addGame } = await eventWithTeams(facility);
  const game = await addGame('10:00');
  expect(await staff.call('updateGame', { id: game.id, court: 'Court 2' })).toEqual({
    ...game,
    court: 'Court 2',
  });
  await staff.call('deleteGame', game);
  expect((await staff.refused('getGame', game)).status).toBe(404);
});

test('times are posted for a whole event and no other', async () => {
  const first = await eventWithTeams(facility);
  const second = await eventWithTeams(facility);
  for (const { addGame } of [first, first, second]) await addGame('10:00', { timesPosted: false });
  await first.staff.call('postTimes', { id: first.event.id, timesPosted: true });
  expect(await first.staff.call('countGames', { id: first.event.id })).toEqual({ games: 2, posted: 2 });
  expect(await first.staff.call('countGames', { id: second.event.id })).toEqual({ games: 1, posted: 0 });
});

test('staff are shown why a game is off the schedule, and mending it brings it back', async () => {
  const { staff, event, storm, addGame } = await eventWithTeams(facility);
  const { id } = await addGame('10:00');
  await staff.call('updateTournament', { id: event.id, startDate: '2027-03-02' });
  expect((await staff.call('getGame', { id })).fault).toBe('outside_event');
  const moved = await staff.call('updateGame', { id, startAt: facilityInstant('2027-03-02', '10:00') });
  expect(moved.fault).toBeNull();
  await staff.call('cancelEntry', { id: storm.registrationId, reason: 'Withdrew' });
  expect((await staff.call('getGame', { id })).fault).toBe('team_not_registered');
});

test('games go with their division', async () => {
  const staff = await facility.staff();
  const event = await facility.tournament({ feeCents: 0 });
  const divisionId = event.divisions[0].id;
  const home = await facility.registeredTeam(await facility.member(), divisionId, 'Home');
  const away = await facility.registeredTeam(await facility.member(), divisionId, 'Away');
  const startAt = facilityInstant(event.startDate, '10:00');
  const game = await staff.call('createGame', {
    divisionId,
    court: '1',
    homeTeamId: home.id,
    awayTeamId: away.id,
    startAt,
  });
  for (const team of [home, away])
    await staff.call('cancelEntry', { id: team.registrationId, reason: 'Too few' });
  await staff.call('deleteDivision', { id: divisionId });
  expect((await staff.refused('getGame', game)).status).toBe(404);
});

test('a division’s games are paged in order of time', async () => {
  const { staff, divisionId, addGame } = await eventWithTeams(facility);
  const starts = Array.from(
    { length: 60 },
    (_, n) => facilityInstant('2027-03-01', '20:00') - (n >> 2) * MINUTE,
  );
  await Promise.all(starts.map((startAt) => addGame('10:00', { startAt })));
  const first = await staff.call('listGames', { divisionId });
  const second = await staff.call('listGames', { divisionId, cursor: first.next });
  expect([...first.items, ...second.items].map(({ startAt }) => startAt)).toEqual(starts.reverse());
  expect(second.next).toBeNull();
});
