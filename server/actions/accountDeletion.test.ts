import { DAY } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

test('it waits for a live entry, then removes personal details and keeps waivers and payments', async () => {
  const [staff, dana, ray] = [
    await facility.staff(),
    await facility.member({ name: 'Dana Ruiz' }),
    await facility.member(),
  ];
  const [division] = (await facility.tournament()).divisions;
  const team = await facility.registeredTeam(dana, division.id, 'Heat', 2);
  const [shared, alone] = team.playerIds;
  await ray.call('acceptInvite', { ...(await dana.call('createInvite', { id: shared })), dob: '2018-03-04' });
  const typedIn = await dana.call('addTeamPlayer', { id: team.id, name: 'Sam Ortiz', dob: '2018-01-01' });
  const [waiver] = (await dana.call('listWaivers')).items;
  expect((await dana.refused('deleteMe')).message).toContain('Heat is entered in Desert Spring Classic');

  facility.clock.advance(32 * DAY);
  expect(await dana.call('previewDeletion')).toMatchObject({
    obstacles: [],
    childrenKept: [{ id: shared }],
    childrenRemoved: [{ id: alone }],
    teamsRemoved: [{ name: 'Heat' }],
  });
  await dana.call('deleteMe');

  expect((await dana.refused('getMe')).status).toBe(401);
  const rows = await facility.services.db
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', [dana.id, alone, typedIn.id])
    .execute();
  expect(rows).toMatchObject(
    Array(3).fill({ email: null, passwordHash: null, name: null, nameKey: null, dob: null, phone: null }),
  );
  expect((await staff.call('findPeople', { search: 'ruiz' })).items).toEqual([]);
  expect((await ray.call('getFamily')).children).toMatchObject([{ id: shared, guardians: [{ id: ray.id }] }]);
  expect(await staff.call('getWaiver', waiver)).toMatchObject({
    signedName: 'Dana Ruiz',
    signedForName: 'Heat Player 2',
  });
  expect((await staff.call('listDeskPayments', { show: 'all' })).items).toMatchObject([{ status: 'paid' }]);
  await facility.stranger.call('signUp', dana);
});

test("a removed child leaves another owner's team and entry, and that owner is told", async () => {
  const [coach, parent] = [await facility.member({ roles: ['coach'] }), await facility.member()];
  const [division] = (await facility.tournament()).divisions;
  const team = await facility.clearedTeam(coach, 'Heat', 0);
  const kai = await parent.call('addChild', { name: 'Kai', dob: '2017-01-01' });
  await facility.sign(parent, kai.id);
  await coach.call('addTeamPlayer', { id: team.id, playerId: kai.id });
  const entry = await coach.call('register', { teamId: team.id, divisionId: division.id });
  await parent.call('deleteMe');
  expect((await coach.call('getRegistration', entry)).players).toEqual([]);
  expect((await coach.call('listNotifications')).items).toMatchObject([{ title: 'Kai left Heat' }]);
});

test('a teenager with a guardian loses the login, and stays in the family and on the entry', async () => {
  const [parent, teen] = [await facility.member(), await facility.member({ name: 'Kai', dob: '2013-01-01' })];
  await parent.call('acceptInvite', { ...(await teen.call('createInvite', teen)), dob: '2013-01-01' });
  await facility.sign(parent, teen.id);
  const team = await facility.clearedTeam(parent, 'Heat', 0);
  await parent.call('addTeamPlayer', { id: team.id, playerId: teen.id });
  const divisions = [{ name: '14U', gender: 'coed', maxAge: 14, cutoffDate: '2027-08-31' }];
  const [division] = (await facility.tournament({ divisions })).divisions;
  const entry = await parent.call('register', { teamId: team.id, divisionId: division.id });

  expect((await teen.call('previewDeletion')).staysInFamily).toBe(true);
  await teen.call('deleteMe');
  expect((await teen.refused('getMe')).status).toBe(401);
  expect(await (await facility.staff()).call('getPerson', teen)).toMatchObject({ email: null, phone: null });
  expect((await parent.call('getFamily')).children).toMatchObject([{ name: 'Kai', hasLogin: false }]);
  expect((await parent.call('getRegistration', entry)).players).toMatchObject([
    { id: teen.id, eligible: true },
  ]);
  expect((await parent.call('listNotifications')).items[0].title).toBe('Kai deleted their login');
});
