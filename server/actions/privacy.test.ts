import { facilityForEachTest } from '../../tests/support/facility';
import { passOf, scanOf, syncScansOf } from '../../tests/support/passes';

const facility = facilityForEachTest();

async function enteredChild() {
  const parent = await facility.member({ email: 'ray@example.com', phone: '+16025550177' });
  const [division] = (await facility.tournament()).divisions;
  const team = await facility.registeredTeam(parent, division.id, 'Storm');
  const [waiver] = (await parent.call('listWaivers')).items;
  const [payment] = (await parent.call('listPayments')).items;
  return { parent, team, childId: team.playerIds[0], waiver, payment };
}

test("one family can neither read nor change another's child, waiver, team, entry or payment", async () => {
  const { parent, team, childId: id, waiver, payment } = await enteredChild();
  const other = await facility.member();
  const before = await parent.call('getFamily');
  const refusals = await Promise.all([
    other.refused('updatePlayer', { id, name: 'Changed' }),
    other.refused('createInvite', { id }),
    other.refused('leaveTeam', { id, teamId: team.id }),
    other.refused('removeGuardian', { id, guardianId: parent.id }),
    other.refused('signWaiver', { signedForId: id, version: 1, signedName: other.name, agreed: true }),
    other.refused('getWaiver', waiver),
    other.refused('getRoster', team),
    other.refused('getRegistration', { id: team.registrationId }),
    other.refused('withdrawEntry', { id: team.registrationId }),
    other.refused('getPayment', payment),
    other.refused('pay', { itemType: 'registration', itemId: team.registrationId }),
  ]);
  expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
  for (const list of ['listWaivers', 'listPayments', 'listRegistrations', 'listTeams'] as const) {
    expect((await other.call(list)).items).toEqual([]);
  }
  expect(await parent.call('getFamily')).toEqual(before);
});

test("a coach never signs for a player, nor gets a claimed child's date of birth or contact details", async () => {
  const { childId, waiver } = await enteredChild();
  const coach = await facility.member({ roles: ['coach'] });
  const [division] = (await facility.tournament()).divisions;
  const team = await facility.clearedTeam(coach, 'Heat', 0);
  const seen = [
    await coach.call('searchPlayers', { search: 'storm' }),
    await coach.call('addTeamPlayer', { id: team.id, playerId: childId }),
    await coach.call('getRoster', { id: team.id, divisionId: division.id }),
    await coach.call('register', { teamId: team.id, divisionId: division.id }),
    await coach.call('listNotifications'),
  ];
  expect(JSON.stringify(seen)).toContain('Storm Player 1');
  expect(JSON.stringify(seen)).not.toMatch(/2018-03-04|ray@|5550177/);
  expect((await coach.refused('getWaiver', waiver)).status).toBe(404);

  const typedIn = await coach.call('addTeamPlayer', { id: team.id, name: 'Sam', dob: '2018-01-01' });
  for (const id of [childId, typedIn.id]) await expect(facility.sign(coach, id)).rejects.toThrow('404');
});

test("typing a claimed child's name with guessed dates tells only the age", async () => {
  const { childId } = await enteredChild();
  const coach = await facility.member({ roles: ['coach'] });
  const { id } = await facility.clearedTeam(coach, 'Heat', 0);
  await coach.call('addTeamPlayer', { id, playerId: childId });
  const guess = async (dob) => (await coach.call('addTeamPlayer', { id, name: 'Storm Player 1', dob })).id;
  expect([await guess('2018-03-04'), await guess('2018-11-30')]).toEqual([childId, childId]);
  expect(await guess('2016-03-04')).not.toBe(childId);
});

test("a removed guardian's signature and copy of the pass stop counting", async () => {
  const { parent: wrong, team, childId: id, waiver } = await enteredChild();
  const [staff, dana] = [await facility.staff(), await facility.member({ name: 'Dana Ruiz' })];
  const oldPass = await passOf(wrong, id);
  await staff.call('removeGuardian', { id, guardianId: wrong.id });
  await dana.call('acceptInvite', { ...(await staff.call('createInvite', { id })), dob: '2018-03-04' });
  expect((await wrong.call('getRoster', team)).players).toMatchObject([{ waiverSigned: false }]);
  expect(await staff.call('getWaiver', waiver)).toMatchObject({ userId: wrong.id });

  expect(await facility.sign(dana, id)).toMatchObject({ userId: dana.id });
  const { divisionId } = await staff.call('getRegistration', { id: team.registrationId });
  expect((await staff.call('listDivisionEntries', { id: divisionId })).items).toMatchObject([
    { status: 'registered', players: [{ signedBy: 'Dana Ruiz' }] },
  ]);
  const scans = [oldPass, await passOf(dana, id)].map((token) => scanOf(token, facility.clock.now()));
  expect(await syncScansOf(facility, ...scans)).toMatchObject([
    { syncState: 'rejected' },
    { syncState: 'synced' },
  ]);
});

test("a coach folds their own child into a row that they typed, unless it is on another's team", async () => {
  const [coach, rival] = [await facility.member(), await facility.member({ roles: ['coach'] })];
  const [heat, storm] = [
    await facility.clearedTeam(coach, 'Heat', 0),
    await facility.clearedTeam(rival, 'Storm', 0),
  ];
  const typedIn = await coach.call('addTeamPlayer', { id: heat.id, name: 'Leo', dob: '2014-01-01' });
  const own = await coach.call('addChild', { name: 'Leo', dob: '2017-01-01' });
  const merge = { ...(await coach.call('createInvite', typedIn)), playerId: own.id };
  await rival.call('addTeamPlayer', { id: storm.id, playerId: typedIn.id });
  expect((await coach.refused('acceptInvite', merge)).code).toBe('own_invite');
  await rival.call('removeTeamPlayer', { id: storm.id, playerId: typedIn.id });
  expect((await coach.call('acceptInvite', merge)).id).toBe(own.id);
});

test('a guardian cannot change the date of birth of an adult who has a login', async () => {
  const [parent, adult] = [await facility.member(), await facility.member({ dob: '2008-01-01' })];
  await parent.call('acceptInvite', { ...(await adult.call('createInvite', adult)), dob: '2008-01-01' });
  expect((await parent.refused('updatePlayer', { id: adult.id, dob: '2016-01-01' })).code).toBe('dob_locked');
});
