import { DAY } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();
const DOB = '2017-03-04';

async function invitedPlayer(dob: string | null = DOB) {
  const coach = await facility.member({ name: 'Coach Lee', roles: ['coach'] });
  const team = await facility.clearedTeam(coach, 'Heat', 0);
  const player = await coach.call('addTeamPlayer', { id: team.id, name: 'Eli Ruiz', dob });
  const { code, url } = await coach.call('createInvite', player);
  const roster = async () => (await coach.call('getRoster', team)).players;
  return { coach, team, player, code, url, roster };
}

test("a parent's date of birth replaces the coach's, and the coach loses the record", async () => {
  const { coach, player, code, url, roster } = await invitedPlayer();
  const parent = await facility.member();
  expect(url).toBe(`${facility.url}/app/invite/${code}`);
  expect(await parent.call('previewInvite', { code })).toMatchObject({
    playerName: 'Eli Ruiz',
    dob: DOB,
    teamNames: ['Heat'],
  });
  expect(await parent.call('acceptInvite', { code, dob: '2017-04-03' })).toMatchObject({
    id: player.id,
    dob: '2017-04-03',
  });
  expect(await parent.call('getMe')).toMatchObject({ childIds: [player.id], roles: ['parent'] });

  expect(JSON.stringify(await roster())).not.toContain('2017');
  expect((await coach.refused('updatePlayer', { id: player.id, name: 'Other' })).status).toBe(404);
  expect((await coach.refused('createInvite', player)).status).toBe(404);
  expect((await (await facility.member()).refused('acceptInvite', { code, dob: '2017-04-03' })).code).toBe(
    'invite_used',
  );
});

test('a code lasts 14 days, is replaced by the next, and makes neither its maker nor a minor a guardian', async () => {
  const { coach, player, code } = await invitedPlayer();
  const [parent, teen] = [await facility.member(), await facility.member({ dob: '2011-01-01' })];
  expect((await coach.refused('acceptInvite', { code, dob: DOB })).code).toBe('own_invite');
  expect((await teen.refused('acceptInvite', { code, dob: DOB })).code).toBe('under_18');
  const next = await coach.call('createInvite', player);
  expect((await parent.refused('acceptInvite', { code, dob: DOB })).code).toBe('invite_unknown');
  facility.clock.advance(14 * DAY - 1);
  await parent.call('previewInvite', next);
  facility.clock.advance(1);
  expect((await parent.refused('acceptInvite', { ...next, dob: DOB })).code).toBe('invite_expired');
});

test('a second guardian must know the date of birth, and the two see only names', async () => {
  const [dana, ray] = [await facility.member({ name: 'Dana' }), await facility.member({ name: 'Ray' })];
  const eli = await dana.call('addChild', { name: 'Eli', dob: DOB });
  const { code } = await dana.call('createInvite', eli);
  expect(await ray.call('previewInvite', { code })).toMatchObject({ claimed: true, dob: null });
  expect((await ray.refused('acceptInvite', { code, dob: '2017-03-05' })).code).toBe('dob_mismatch');
  await ray.call('acceptInvite', { code, dob: DOB });
  expect((await dana.call('listNotifications')).items).toMatchObject([{ title: 'Ray joined as a guardian' }]);
  expect((await ray.call('getFamily')).children[0].guardians).toEqual([
    { id: dana.id, name: 'Dana' },
    { id: ray.id, name: 'Ray' },
  ]);
});

test('the same child twice is one player, and twins are two with a waiver each', async () => {
  const dana = await facility.member();
  const eli = await dana.call('addChild', { name: 'Eli Ruiz', dob: DOB });
  expect((await dana.call('addChild', { name: ' eli  RUIZ', dob: DOB })).id).toBe(eli.id);
  const ana = await dana.call('addChild', { name: 'Ana Ruiz', dob: DOB });
  await facility.sign(dana, eli.id);
  expect((await dana.call('getCurrentWaiver')).pending.map(({ id }) => id)).toEqual([dana.id, ana.id]);
});

describe('merging', () => {
  test('"my child already here" keeps the family\'s record, date of birth and waiver, and takes the team', async () => {
    const { player, code, roster } = await invitedPlayer('2016-01-01');
    const parent = await facility.member();
    const eli = await parent.call('addChild', { name: 'Elias Ruiz', dob: DOB });
    await facility.sign(parent, eli.id);
    expect(await parent.call('acceptInvite', { code, playerId: eli.id })).toMatchObject({
      id: eli.id,
      dob: DOB,
    });
    expect(await roster()).toMatchObject([{ id: eli.id, name: 'Elias Ruiz', waiverSigned: true }]);
    const staff = await facility.staff();
    expect((await staff.refused('getPerson', player)).status).toBe(404);
    expect((await staff.call('getPerson', eli)).earlierDobs).toEqual(['2016-01-01']);
  });

  test('"this is me" puts an adult on the team, and nobody can merge into a stranger', async () => {
    const { code, roster } = await invitedPlayer(null);
    const [adult, other] = [await facility.member(), await facility.member()];
    expect((await adult.refused('acceptInvite', { code, playerId: other.id })).status).toBe(404);
    await adult.call('acceptInvite', { code, playerId: adult.id });
    expect(await roster()).toMatchObject([{ id: adult.id, adult: true }]);
  });

  test.each(['teenager accepts', 'parent accepts'])(
    'a teenager keeps login, guardian and waiver when the %s',
    async (way) => {
      const [parent, teen] = [await facility.member(), await facility.member({ dob: '2011-05-06' })];
      const child = await parent.call('addChild', { name: 'Nia', dob: '2011-05-06' });
      await facility.sign(parent, child.id);
      const { id } =
        way === 'teenager accepts'
          ? await teen.call('acceptInvite', {
              ...(await parent.call('createInvite', child)),
              playerId: teen.id,
            })
          : await parent.call('acceptInvite', {
              ...(await teen.call('createInvite', teen)),
              playerId: child.id,
            });
      expect(await teen.call('getMe')).toMatchObject({ id, profileComplete: true });
      expect((await facility.stranger.call('signIn', teen)).user.id).toBe(id);
      expect((await parent.call('getMe')).childIds).toEqual([id]);
      expect((await teen.call('getCurrentWaiver')).pending).toEqual([]);
    },
  );

  test('is refused for two logins, and for one player twice in a division', async () => {
    const [one, two] = [await facility.member(), await facility.member()];
    const ownCode = await one.call('createInvite', one);
    expect((await two.refused('acceptInvite', { ...ownCode, playerId: two.id })).code).toBe(
      'both_have_logins',
    );

    const [division] = (await facility.tournament()).divisions;
    const [first] = (await facility.registeredTeam(one, division.id, 'Heat')).playerIds;
    const [second] = (await facility.registeredTeam(two, division.id, 'Storm')).playerIds;
    const { code } = await one.call('createInvite', { id: first });
    expect((await two.refused('acceptInvite', { code, playerId: second })).code).toBe('already_entered');
    expect((await one.call('getMe')).childIds).toEqual([first]);
  });
});

test('a removed guardian has no way back in', async () => {
  const [staff, dana, friend] = [await facility.staff(), await facility.member(), await facility.member()];
  const eli = await dana.call('addChild', { name: 'Eli', dob: DOB });
  const { code } = await dana.call('createInvite', eli);
  await staff.call('removeGuardian', { id: eli.id, guardianId: dana.id });
  expect((await dana.refused('createInvite', eli)).status).toBe(404);
  expect((await friend.refused('acceptInvite', { code, dob: DOB })).status).toBe(404);
});

test('a child whose last guardian is removed does not fall back to the coach', async () => {
  const { coach, player, code, roster } = await invitedPlayer();
  const parent = await facility.member();
  await parent.call('acceptInvite', { code, dob: '2017-04-03' });
  await (await facility.staff()).call('removeGuardian', { id: player.id, guardianId: parent.id });
  expect(JSON.stringify(await roster())).not.toContain('2017-04-03');
  expect((await coach.refused('createInvite', player)).status).toBe(404);
});

test('a player removes their guardians from their eighteenth birthday', async () => {
  const [parent, teen] = [await facility.member(), await facility.member({ dob: '2009-03-02' })];
  await parent.call('acceptInvite', { ...(await teen.call('createInvite', teen)), dob: '2009-03-02' });
  const link = { id: teen.id, guardianId: parent.id };
  expect((await teen.refused('removeGuardian', link)).code).toBe('staff_needed');
  facility.clock.advance(DAY);
  await teen.call('removeGuardian', link);
  expect((await parent.call('getMe')).childIds).toEqual([]);
});

test('fifty simultaneous acceptances make one guardian', async () => {
  const { player, code } = await invitedPlayer();
  const parents = await Promise.all(Array.from({ length: 50 }, () => facility.member()));
  const answers = await Promise.all(
    parents.map((parent) => parent.attempt('acceptInvite', { code, dob: DOB })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
  expect((await (await facility.staff()).call('getPerson', player)).guardians).toHaveLength(1);
});

test('the roster names who is invited until the link expires or is accepted', async () => {
  const [coach, parent] = [await facility.member(), await facility.member()];
  const team = await coach.call('createTeam', { name: 'Heat' });
  const eli = await coach.call('addTeamPlayer', { id: team.id, name: 'Eli' });
  await coach.call('addTeamPlayer', { id: team.id, name: 'Kai' });
  const invited = async () => (await coach.call('getRoster', team)).invitedIds;
  await coach.call('createInvite', eli);
  expect(await invited()).toEqual([eli.id]);
  facility.clock.advance(14 * DAY);
  expect(await invited()).toEqual([]);
  await parent.call('acceptInvite', { ...(await coach.call('createInvite', eli)), dob: '2017-03-04' });
  await parent.call('createInvite', eli);
  expect(await invited()).toEqual([]);
});
