import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();
const names = ({ items }) => items.map(({ name }) => name);

test('a roster is checked on the cutoff date, not today', async () => {
  const coach = await facility.member();
  const [division] = (await facility.tournament()).divisions;
  const { id } = await coach.call('createTeam', { name: 'Heat' });
  const players = [{ name: 'Leo', dob: '2016-08-01' }, { name: 'Zoë', dob: '2016-09-01' }, { name: 'Sam' }];
  await coach.call('addTeamPlayerList', { id, players });
  expect((await coach.call('getRoster', { id, divisionId: division.id })).players).toMatchObject([
    { name: 'Leo', age: 11, eligible: false, reason: 'Over age for 10 & under' },
    { name: 'Zoë', age: 10, eligible: true, reason: null, waiverSigned: false, dob: '2016-09-01' },
    { name: 'Sam', age: null, eligible: false, reason: 'add date of birth' },
  ]);
});

test('a list passes over players already on the team, keeps twins, and is all or nothing', async () => {
  const coach = await facility.member();
  const { id } = await coach.call('createTeam', { name: 'Heat' });
  const dob = '2016-09-01';
  await coach.call('addTeamPlayer', { id, name: 'Zoë O’Neal', dob });
  const players = [
    { name: "ZOE O'NEAL", dob },
    { name: 'Ava O’Neal', dob },
  ];
  expect(await coach.call('addTeamPlayerList', { id, players })).toEqual({ added: 1, alreadyOnTeam: 1 });

  const tooMany = Array.from({ length: 49 }, (_, index) => ({ name: `Player ${index}`, dob }));
  expect((await coach.refused('addTeamPlayerList', { id, players: tooMany })).message).toContain(
    '50 players',
  );
  const unborn = [
    { name: 'Eli', dob },
    { name: 'Max', dob: '2106-09-01' },
  ];
  expect((await coach.refused('addTeamPlayerList', { id, players: unborn })).fields).toHaveProperty([
    'players.1.dob',
  ]);
  expect((await coach.call('getTeam', { id })).playerIds).toHaveLength(2);
});

describe('search', () => {
  test.each(["o'neal-pena", 'ONEAL', 'neal', 'peña', 'j`marcus', 'marc', 'pena, jmarcus', 'J’Marcus O’N'])(
    "%s finds J'Marcus O’Neal-Peña, by name and age only",
    async (search) => {
      const [coach, parent] = [await facility.member({ roles: ['coach'] }), await facility.member()];
      const { id } = await parent.call('addChild', { name: "J'Marcus O’Neal-Peña", dob: '2016-09-01' });
      await parent.call('addChild', { name: 'Eli Ruiz', dob: '2016-09-01' });
      expect((await coach.call('searchPlayers', { search })).items).toEqual([
        { id, name: "J'Marcus O’Neal-Peña", age: 10 },
      ]);
    },
  );

  test.each(['el', '%%%', '_ _ e'])('%s is too short', async (search) => {
    const coach = await facility.member({ roles: ['coach'] });
    expect((await coach.refused('searchPlayers', { search })).message).toContain('3 letters');
  });

  test('pages through every match once', async () => {
    const [coach, parent] = [await facility.member({ roles: ['coach'] }), await facility.member()];
    for (let number = 0; number < 60; number += 1)
      await parent.call('addChild', { name: `Sam Samson ${number}`, dob: '2016-09-01' });
    const first = await coach.call('searchPlayers', { search: 'sam' });
    const second = await coach.call('searchPlayers', { search: 'sam', cursor: first.next! });
    expect([first.items.length, second.items.length, second.next]).toEqual([50, 10, null]);
    expect(new Set([...names(first), ...names(second)]).size).toBe(60);
  });

  test('without the coach role, it and adding by id reach only my own', async () => {
    const [owner, parent] = [await facility.member({ name: 'Dana Ruiz' }), await facility.member()];
    const stranger = await parent.call('addChild', { name: 'Ana Ruiz', dob: '2016-09-01' });
    await owner.call('addChild', { name: 'Eli Ruiz', dob: '2016-09-01' });
    const { id } = await owner.call('createTeam', { name: 'Heat' });
    await owner.call('addTeamPlayer', { id, name: 'Max Ruiz' });
    expect(names(await owner.call('searchPlayers', { search: 'ruiz' }))).toEqual([
      'Dana Ruiz',
      'Eli Ruiz',
      'Max Ruiz',
    ]);
    expect((await owner.refused('addTeamPlayer', { id, playerId: stranger.id })).status).toBe(404);
  });
});

test('a family is told of an add, can leave the team and its entries, and decides on a return', async () => {
  const [coach, parent] = [await facility.member({ roles: ['coach'] }), await facility.member()];
  const [division] = (await facility.tournament()).divisions;
  const team = await facility.clearedTeam(coach, 'Heat', 0);
  const kai = await parent.call('addChild', { name: 'Kai', dob: '2017-01-01' });
  await facility.sign(parent, kai.id);
  await coach.call('addTeamPlayer', { id: team.id, playerId: kai.id });
  expect((await parent.call('listNotifications')).items).toMatchObject([{ title: 'Kai was added to Heat' }]);
  const entry = await coach.call('register', { teamId: team.id, divisionId: division.id });
  await coach.call('removeTeamPlayer', { id: team.id, playerId: kai.id });
  expect((await coach.call('getRegistration', entry)).players).toHaveLength(1);

  await parent.call('leaveTeam', { id: kai.id, teamId: team.id });
  expect((await coach.call('getRegistration', entry)).players).toEqual([]);
  expect((await coach.refused('addTeamPlayer', { id: team.id, playerId: kai.id })).code).toBe('left_team');
  await parent.call('allowTeam', { id: kai.id, teamId: team.id });
  await coach.call('addTeamPlayer', { id: team.id, playerId: kai.id });
});

test('reminders reach the families that have yet to sign, and all at once only from a coach', async () => {
  const [coach, parent, staff] = [
    await facility.member({ roles: ['coach'] }),
    await facility.member(),
    await facility.staff(),
  ];
  const { id } = await facility.clearedTeam(coach, 'Heat', 1);
  const kai = await parent.call('addChild', { name: 'Kai', dob: '2017-01-01' });
  await coach.call('addTeamPlayer', { id, playerId: kai.id });
  const typedIn = await coach.call('addTeamPlayer', { id, name: 'Sam' });
  expect(await coach.call('remindEveryone', { id })).toEqual({ reminded: 1 });
  expect((await parent.call('listNotifications')).items[0]).toMatchObject({
    type: 'waiver_reminder',
    linkId: kai.id,
  });
  expect((await coach.refused('remindFamily', { id, playerId: typedIn.id })).code).toBe('not_claimed');

  await staff.call('setRoles', { id: coach.id, roles: [] });
  expect((await coach.refused('remindEveryone', { id })).status).toBe(403);
  expect(await coach.call('remindFamily', { id, playerId: kai.id })).toEqual({ reminded: 1 });
});
