import fc from 'fast-check';
import { requestFor, sendsJson } from '../../domain/contract/endpoint';
import { send } from '../../tests/support/client';
import { ENDPOINTS, everyRecord, fieldsOf } from '../../tests/support/everyRecord';
import { facilityForEachTest } from '../../tests/support/facility';
import { transact } from '../actions/context';
import { requirePerson } from '../actions/persons';
import { startSignIn } from '../actions/signIns';

const facility = facilityForEachTest();
const TRIES_PER_FIELD = 10;

const oddValue = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]], [{}], { id: 1 }, { toString: 1 }),
  fc.constantFrom(0, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308),
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', '%', '_%\\', "';--", '__proto__', '../..', '~', '.', ':'),
  fc.constantFrom(
    '😀'.repeat(100),
    'x'.repeat(3000),
    '1e999',
    '-1',
    '1.5',
    '9'.repeat(30),
    '1_2',
    '1.2.3',
    '1:2',
  ),
  fc.constantFrom('0000-01-01', '0001-01-01', '9999-12-31', '2027-02-29', '2027-03-01T00:00Z'),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const ODD_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"id":1}}',
  '['.repeat(50_000),
  Buffer.from([255, 0]),
];
const ODD_QUERIES = ['?cursor=a&cursor=b&search=a&search=b', '?cursor[a]=b', '?cursor=%00', '?%E0%A4%A=%'];

/** What an address can carry. */
const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

function* requestsFor([name, endpoint], valid, seed) {
  const { url, body } = requestFor(endpoint, valid);
  const [path] = url.split('?');
  for (const [index, [field]] of fieldsOf(name).entries()) {
    const inBody = body && field in body;
    for (const value of fc.sample(oddValue, { seed: seed * 100 + index, numRuns: TRIES_PER_FIELD })) {
      yield requestFor(endpoint, { ...valid, [field]: inBody ? value : asText(value) });
    }
  }
  for (const query of ODD_QUERIES) yield { url: path + query, body };
  yield { url: endpoint.path.replace(/:\w+/g, '%E0%A4%A'), body };
  if (sendsJson(endpoint) || endpoint.upload) for (const odd of ODD_BODIES) yield { url, body: odd };
}

test('malformed input to any route is answered with a message, and never with a 500', async () => {
  const { owner, inputFor } = await everyRecord(facility);
  // As both staff and the records' owner, it gets past every check of access.
  await (await facility.staff()).call('setRoles', { id: owner.id, roles: ['parent', 'coach', 'staff'] });
  const signIn = () =>
    transact(facility.services, async (tx) => startSignIn(tx, await requirePerson(tx, owner.id)));
  const destroys = ([name, { method }]) =>
    Number(method === 'DELETE' || /setRoles|leaveTeam|cancel|refund/.test(name));

  const faults: string[] = [];
  for (const [seed, route] of ENDPOINTS.toSorted((one, other) => destroys(one) - destroys(other)).entries()) {
    const [name, { method }] = route;
    const { token } = name === 'setRoles' ? await facility.staff() : await signIn();
    const valid = { ...inputFor(name), ...(name === 'setRoles' && { roles: ['staff'] }) };
    for (const { url, body } of requestsFor(route, valid, seed)) {
      const answer = await send(facility.url + url, method, token, body);
      if (answer.status >= 500 || (answer.status >= 400 && !answer.body.message)) {
        faults.push(`${answer.status} ${method} ${url} ${JSON.stringify(body)}`.slice(0, 400));
      }
    }
  }
  expect(faults).toEqual([]);
}, 300_000);
