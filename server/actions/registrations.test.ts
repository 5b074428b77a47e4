import { DAY } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

async function readyToRegister(fields = {}) {
  const [staff, coach] = [await facility.staff(), await facility.member()];
  const tournament = await facility.tournament(fields);
  const team = await facility.clearedTeam(coach, 'Heat', 2);
  return {
    staff,
    coach,
    tournament,
    team,
    request: { teamId: team.id, divisionId: tournament.divisions[0].id },
  };
}

test('every blocker comes at once, and leaving those players off clears them', async () => {
  const { coach, team, request } = await readyToRegister();
  const leo = await coach.call('addTeamPlayer', { id: team.id, name: 'Leo', dob: '2016-08-01' });
  const sam = await coach.call('addTeamPlayer', { id: team.id, name: 'Sam' });
  expect((await coach.refused('register', request)).blockers).toEqual([
    { code: 'over_age', playerId: leo.id },
    { code: 'no_dob', playerId: sam.id },
    { code: 'waiver_unsigned', playerId: leo.id },
    { code: 'waiver_unsigned', playerId: sam.id },
  ]);
  const entry = await coach.call('register', { ...request, playerIds: team.playerIds });
  expect(entry).toMatchObject({ status: 'pending_payment', players: team.playerIds.map((id) => ({ id })) });
  expect((await coach.refused('addEntryPlayer', { id: entry.id, playerId: leo.id })).blockers).toHaveLength(
    2,
  );
});

test('a waiver must exist, and the owner must sign it too', async () => {
  const coach = await facility.member();
  const request = {
    teamId: (await coach.call('createTeam', { name: 'Heat' })).id,
    divisionId: (await facility.tournament()).divisions[0].id,
  };
  expect((await coach.refused('register', request)).blockers).toEqual([{ code: 'no_waiver' }]);
  await facility.publishWaiver();
  expect((await coach.refused('register', request)).blockers).toEqual([
    { code: 'waiver_unsigned', playerId: coach.id },
  ]);
});

test('the deadline lasts through its day in Phoenix, and an entry begun in time may finish paying', async () => {
  const { coach, request } = await readyToRegister({ registrationDeadline: '2027-03-05' });
  const late = await facility.clearedTeam(coach, 'Late', 0);
  facility.clock.set('2027-03-06T06:59:59Z');
  const { id: itemId } = await coach.call('register', request);
  facility.clock.advance(1000);
  expect((await coach.refused('register', { ...request, teamId: late.id })).blockers).toEqual([
    { code: 'deadline_passed' },
  ]);
  await coach.call('pay', { itemType: 'registration', itemId, method: 'sandbox', sandboxResult: 'failed' });
  expect((await coach.call('pay', { itemType: 'registration', itemId, method: 'sandbox' })).status).toBe(
    'paid',
  );
});

test('fifty simultaneous requests make one entry', async () => {
  const { coach, request } = await readyToRegister();
  const entries = await Promise.all(Array.from({ length: 50 }, () => coach.call('register', request)));
  expect(new Set(entries.map(({ id }) => id)).size).toBe(1);
  expect((await coach.call('listRegistrations')).items).toHaveLength(1);
});

test('a player is on one live entry in a division, until it is withdrawn', async () => {
  const { coach, team, request } = await readyToRegister();
  const entry = await coach.call('register', request);
  const second = await coach.call('createTeam', { name: 'Heat B' });
  await coach.call('addTeamPlayer', { id: second.id, playerId: team.playerIds[0] });
  const again = { ...request, teamId: second.id };
  expect((await coach.refused('register', again)).blockers).toEqual([
    { code: 'already_entered', playerId: team.playerIds[0] },
  ]);
  expect((await coach.refused('deleteTeam', team)).code).toBe('has_entries');
  expect(await coach.call('withdrawEntry', entry)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'withdrawn',
  });
  await coach.call('register', again);
  await coach.call('deleteTeam', team);
});

test('the fee is fixed on entry, and a fee of zero registers at once', async () => {
  const { staff, coach, tournament, request } = await readyToRegister();
  const { id: itemId } = await coach.call('register', request);
  await staff.call('updateTournament', { id: tournament.id, feeCents: 0 });
  expect((await coach.call('pay', { itemType: 'registration', itemId })).amountCents).toBe(27_500);
  const free = await coach.call('register', {
    ...request,
    teamId: (await facility.clearedTeam(coach, 'Free', 0)).id,
  });
  expect(free).toMatchObject({ status: 'registered', expiresAt: null, payment: null });
});

describe('after registering', () => {
  async function registered() {
    const ready = await readyToRegister();
    const { id } = await ready.coach.call('register', ready.request);
    await ready.coach.call('pay', { itemType: 'registration', itemId: id, method: 'sandbox' });
    const told = async () =>
      (await ready.coach.call('listNotifications')).items.filter(({ type }) => type === 'entry_changed');
    return { ...ready, id, told, playerId: ready.team.playerIds[0] };
  }

  test('the entry keeps its own roster, which changes until the first day', async () => {
    const { coach, team, id, playerId } = await registered();
    await coach.call('removeTeamPlayer', { id: team.id, playerId: team.playerIds[1] });
    expect((await coach.call('removeEntryPlayer', { id, playerId })).players).toMatchObject([
      { id: team.playerIds[1] },
    ]);
    expect((await coach.call('addEntryPlayer', { id, playerId })).players).toHaveLength(2);
    expect((await coach.refused('withdrawEntry', { id })).code).toBe('already_paid');
    facility.clock.advance(30 * DAY);
    expect((await coach.refused('removeEntryPlayer', { id, playerId })).code).toBe('roster_closed');
  });

  test('a new waiver version leaves it standing', async () => {
    const { coach, id } = await registered();
    await facility.publishWaiver('Second text');
    expect(await coach.call('getRegistration', { id })).toMatchObject({
      status: 'registered',
      players: Array(2).fill({ waiverSigned: true }),
    });
  });

  test('only staff change a date of birth, which flags the player and tells the owner', async () => {
    const { staff, coach, id, playerId, request, told } = await registered();
    expect((await coach.refused('updatePlayer', { id: playerId, dob: '2015-01-01' })).code).toBe(
      'dob_locked',
    );
    await staff.call('updatePlayer', { id: playerId, dob: '2015-01-01' });
    expect(await told()).toMatchObject([{ title: 'Heat Player 1 is no longer eligible', linkId: id }]);
    const [entry] = (await staff.call('listDivisionEntries', { id: request.divisionId })).items;
    expect(entry.status).toBe('registered');
    expect(entry.players[0]).toMatchObject({
      eligible: false,
      earlierDobs: ['2018-03-04'],
      signedBy: coach.name,
    });
  });

  test.each([{ maxAge: 8 }, { cutoffDate: '2029-08-31' }])(
    'a division changed to %j flags its players once',
    async (change) => {
      const { staff, coach, id, request, told } = await registered();
      await staff.call('updateDivision', { id: request.divisionId, ...change });
      await staff.call('updateDivision', { id: request.divisionId, maxAge: 7 });
      expect(await told()).toHaveLength(2);
      expect(await coach.call('getRegistration', { id })).toMatchObject({
        status: 'registered',
        players: Array(2).fill({ eligible: false }),
      });
    },
  );
});

test('a first day mistyped into the past and corrected leaves a desk entry standing', async () => {
  const { staff, coach, tournament, request } = await readyToRegister();
  const entry = await coach.call('register', request);
  await coach.call('pay', { itemType: 'registration', itemId: entry.id });
  await staff.call('updateTournament', { id: tournament.id, startDate: '2027-02-11' });
  await staff.call('updateTournament', { id: tournament.id, startDate: tournament.startDate });
  facility.clock.advance(10 * DAY);
  expect((await coach.call('getRegistration', entry)).status).toBe('pending_payment');
});

test('the owner withdraws a free entry only while it has no games', async () => {
  const { staff, coach, request } = await readyToRegister({ feeCents: 0 });
  const entry = await coach.call('register', request);
  const storm = await facility.registeredTeam(await facility.member(), request.divisionId, 'Storm');
  const game = await staff.call('createGame', {
    divisionId: request.divisionId,
    court: '1',
    homeTeamId: request.teamId,
    awayTeamId: storm.id,
    startAt: facility.clock.now() + 30 * DAY,
  });
  expect((await coach.refused('withdrawEntry', entry)).code).toBe('has_games');
  await staff.call('deleteGame', game);
  expect((await coach.call('withdrawEntry', entry)).status).toBe('cancelled');
});

test('staff see each entry with its own players, once each however often a date changed', async () => {
  const [staff, first, second] = [
    await facility.staff(),
    await facility.member(),
    await facility.member({ name: 'Rae Tso' }),
  ];
  const [{ id }] = (await facility.tournament()).divisions;
  const heat = await facility.registeredTeam(first, id, 'Heat', 2);
  await facility.registeredTeam(second, id, 'Owls', 1);
  await facility.registeredTeam(second, id, 'Empty', 0);
  for (const dob of ['2017-01-01', '2017-02-02'])
    await staff.call('updatePlayer', { id: heat.playerIds[0], dob });
  expect((await staff.call('listDivisionEntries', { id })).items).toMatchObject([
    { teamName: 'Empty', players: [] },
    { teamName: 'Owls', players: [{ name: 'Owls Player 1', signedBy: 'Rae Tso', earlierDobs: [] }] },
    {
      teamName: 'Heat',
      players: [
        { name: 'Heat Player 1', dob: '2017-02-02', age: 10, earlierDobs: ['2018-03-04', '2017-01-01'] },
        { name: 'Heat Player 2', signedBy: first.name, earlierDobs: [] },
      ],
    },
  ]);
});
