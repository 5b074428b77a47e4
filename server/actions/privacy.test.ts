import { facilityForEachTest } from '../../tests/support/facility';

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
