import { pathParams, requestFor } from '../../domain/contract/endpoint';
import { send } from '../../tests/support/client';
import { ENDPOINTS, everyRecord } from '../../tests/support/everyRecord';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

const PUBLIC = ['getFacility', 'getOpenApi', 'ping', 'playReel', 'resetPassword', 'signIn', 'signUp'];
const guarded = ENDPOINTS.filter(([name]) => !PUBLIC.includes(name));

async function otherFamily() {
  const parent = await facility.member({ roles: ['parent'] });
  await parent.call('addChild', { name: 'Alex Kim', dob: '2017-06-01' });
  return parent;
}

// Each call is by a new person, since some routes sign their caller out or delete them.
const OUTSIDERS = {
  'a member with no profile': {
    lacks: ['complete', 'coach', 'staff'],
    join: () => facility.member({ phone: null }),
  },
  'a member': { lacks: ['coach', 'staff'], join: () => facility.member() },
  'another family': { lacks: ['coach', 'staff'], join: otherFamily },
  'a coach': { lacks: ['staff'], join: () => facility.member({ roles: ['coach'] }) },
};

test('a stranger, or a made-up token, gets nothing but the public routes', async () => {
  const { inputFor } = await everyRecord(facility);
  for (const client of [facility.stranger, facility.as('made-up')]) {
    for (const [name] of guarded) {
      expect([name, (await client.refused(name, inputFor(name))).status]).toEqual([name, 401]);
    }
  }
  await facility.stranger.refused('playReel', inputFor('playReel'));
});

test.each(Object.entries(OUTSIDERS))(
  "%s can neither read nor change a family's records",
  async (_who, { lacks, join }) => {
    const { owner, inputFor, namesFamilyRecord, secrets } = await everyRecord(facility);
    // Whoever holds an invitation's code was given it.
    const routes = guarded.filter(([name]) => name !== 'previewInvite' && name !== 'acceptInvite');
    const reads = routes.filter(([name, { method, access }]) => {
      return method === 'GET' && access !== 'staff' && !['searchPlayers', 'listSlots'].includes(name);
    });
    const ownersView = () => Promise.all(reads.map(([name]) => owner.call(name, inputFor(name))));
    const before = await ownersView();

    const faults: string[] = [];
    for (const [name, { access }] of routes) {
      const { status, body } = await (await join()).attempt(name, inputFor(name));
      const allowed = lacks.includes(access)
        ? status === 403 || (access !== 'staff' && body?.code === 'profile_incomplete')
        : namesFamilyRecord(name)
          ? status === 404
          : status < 500 && status !== 401 && status !== 403;
      const leaks = secrets.filter((secret) => JSON.stringify(body ?? '').includes(secret));
      if (!allowed || leaks.length > 0) faults.push(`${name} answered ${status} ${leaks}`);
    }
    expect(faults).toEqual([]);
    expect(await ownersView()).toEqual(before);
  },
);

test('the same inputs do reach those records for the family itself', async () => {
  const { owner, inputFor, namesFamilyRecord } = await everyRecord(facility);
  // Leaving or removing comes last, since it takes away what other routes act on.
  const last = ['leaveTeam', 'allowTeam', 'removeTeamPlayer', 'removeGuardian'];
  const routes = guarded
    .filter(([name, { access }]) => access !== 'staff' && namesFamilyRecord(name))
    .sort(([one], [other]) => last.indexOf(one) - last.indexOf(other));
  const notFound: string[] = [];
  for (const [name] of routes)
    if ((await owner.attempt(name, inputFor(name))).status === 404) notFound.push(name);
  // Only staff, or the player from 18, may remove a guardian.
  expect(notFound.filter((name) => name !== 'removeGuardian')).toEqual([]);
});

test('staff are let in everywhere', async () => {
  const { inputFor } = await everyRecord(facility);
  const faults: string[] = [];
  for (const [name] of guarded) {
    const { status } = await (await facility.member({ roles: ['staff'] })).attempt(name, inputFor(name));
    if (status === 401 || status === 403 || status >= 500) faults.push(`${name} answered ${status}`);
  }
  expect(faults).toEqual([]);
});

test('/openapi.json lists every route, and marks the public ones', async () => {
  const { paths } = (await send(`${facility.url}/openapi.json`, 'GET')).body;
  expect(Object.values<object>(paths).flatMap(Object.keys)).toHaveLength(ENDPOINTS.length);
  for (const [name, endpoint] of ENDPOINTS) {
    const { url } = requestFor(
      endpoint,
      Object.fromEntries(pathParams(endpoint).map((part) => [part, `{${part}}`])),
    );
    expect(paths[decodeURI(url)][endpoint.method.toLowerCase()]).toMatchObject({
      operationId: name,
      security: PUBLIC.includes(name) ? [] : [{ token: [] }],
    });
  }
});
