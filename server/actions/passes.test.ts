import { VISIT_LENGTH } from '../../domain/rules/checkIn';
import { facilityForEachTest } from '../../tests/support/facility';
import { passOf, scanOf, syncScansOf } from '../../tests/support/passes';
import { hashPass } from '../adapters/secrets';
import { transact } from './context';
import { createPerson } from './persons';

const facility = facilityForEachTest();
const stateOf = async (token) =>
  (await syncScansOf(facility, scanOf(token, facility.clock.now())))[0].syncState;

test('a pass exists from sign-up, before the profile is finished', async () => {
  const { token, user } = await facility.stranger.call('signUp', {
    email: 'a@example.com',
    password: 'long enough',
  });
  expect((await facility.as(token).call('listMyPasses')).items).toEqual([
    {
      id: expect.any(String),
      userId: user.id,
      token: expect.stringMatching(/^[\w-]{32}$/),
      active: true,
      name: null,
    },
  ]);
});

test('a parent has their own pass first, then one for each twin', async () => {
  const parent = await facility.member({ name: 'Dana Ruiz' });
  for (const name of ['Eli Ruiz', 'Ana Ruiz']) await parent.call('addChild', { name, dob: '2017-03-04' });
  const { items } = await parent.call('listMyPasses');
  expect(items.map(({ name }) => name)).toEqual(['Dana Ruiz', 'Eli Ruiz', 'Ana Ruiz']);
  expect(new Set(items.map(({ token }) => token)).size).toBe(3);
});

test('a coach never gets a player’s pass, and a merge keeps the accepter’s', async () => {
  const [coach, parent, staff] = [
    await facility.member({ roles: ['coach'] }),
    await facility.member(),
    await facility.staff(),
  ];
  const team = await coach.call('createTeam', { name: 'Heat' });
  const kai = { name: 'Kai Begay', dob: '2017-03-04' };
  const typedIn = await coach.call('addTeamPlayer', { id: team.id, ...kai });
  const child = await parent.call('addChild', kai);
  const before = await passOf(parent, child.id);
  const listedKais = async () =>
    (await staff.call('listActivePasses')).items.filter(({ name }) => name === kai.name);
  expect((await coach.call('listMyPasses')).items.map(({ userId }) => userId)).toEqual([coach.id]);
  expect((await coach.refused('listActivePasses')).status).toBe(403);
  expect(await listedKais()).toHaveLength(2);

  const { code } = await coach.call('createInvite', { id: typedIn.id });
  await parent.call('acceptInvite', { code, playerId: child.id });

  expect((await parent.call('listMyPasses')).items.slice(1)).toMatchObject([{ token: before }]);
  expect(await listedKais()).toMatchObject([{ hash: hashPass(before) }]);
});

test('reissuing ends the old pass', async () => {
  const [member, staff] = [await facility.member(), await facility.staff()];
  const old = await passOf(member);
  expect((await member.refused('reissuePass', { id: member.id })).status).toBe(403);
  expect((await staff.refused('reissuePass', { id: 'nobody' })).status).toBe(404);
  await staff.call('reissuePass', { id: member.id });
  expect([await stateOf(old), await stateOf(await passOf(member))]).toEqual(['rejected', 'synced']);
  expect((await staff.call('listActivePasses', { hash: hashPass(old) })).items).toEqual([]);
});

test('the desk’s list follows each change at once', async () => {
  const [member, staff] = [await facility.member(), await facility.staff()];
  const listed = async () => {
    const hash = hashPass(await passOf(member));
    return (await staff.call('listActivePasses')).items.find((pass) => pass.hash === hash);
  };
  expect(await listed()).toMatchObject({ name: member.name, checkedInAt: null });
  await member.call('updateMe', { name: 'Ray Begay' });
  expect(await listed()).toMatchObject({ name: 'Ray Begay' });
  await staff.call('reissuePass', { id: member.id });
  expect(await listed()).toMatchObject({ checkedInAt: null });
  await stateOf(await passOf(member));
  expect(await listed()).toMatchObject({ checkedInAt: facility.clock.now() });
  facility.clock.advance(VISIT_LENGTH);
  expect(await listed()).toMatchObject({ checkedInAt: null });
});

test('deleting an account ends its passes and takes its names out of the log', async () => {
  const parent = await facility.member();
  const child = await parent.call('addChild', { name: 'Eli Ruiz', dob: '2017-03-04' });
  const tokens = [await passOf(parent), await passOf(parent, child.id)];
  await stateOf(tokens[1]);
  await parent.call('deleteMe');
  for (const token of tokens) expect(await stateOf(token)).toBe('rejected');
  const { items } = await (await facility.staff()).call('listCheckIns');
  expect(items.map(({ name }) => name)).toEqual([null, null, null]);
});

test('the desk’s list holds every pass once, across pages, and no token', async () => {
  const staff = await facility.staff();
  await transact(facility.services, async (tx) => {
    for (let count = 0; count < 1100; count += 1) await createPerson(tx, {});
  });
  const first = await staff.call('listActivePasses');
  const second = await staff.call('listActivePasses', { cursor: first.next });
  const all = [...first.items, ...second.items];
  expect([all.length, new Set(all.map(({ hash }) => hash)).size, second.next]).toEqual([1101, 1101, null]);
  expect(JSON.stringify(all)).not.toContain(await passOf(staff));
});
