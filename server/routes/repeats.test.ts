import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

async function createTeam({ token }, key, name = 'Heat') {
  const headers = { Authorization: `Bearer ${token}`, 'Idempotency-Key': key };
  const response = await fetch(`${facility.url}/teams`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ name }),
  });
  return { status: response.status, ...(await response.json()) };
}

test('repeats of a request, at once or later, have one effect and get one answer', async () => {
  const coach = await facility.member();
  const answers = await Promise.all(Array.from({ length: 20 }, () => createTeam(coach, 'a')));
  answers.push(await createTeam(coach, 'a'));
  const { items } = await coach.call('listTeams');
  expect(items).toHaveLength(1);
  for (const answer of answers) expect(answer).toEqual({ status: 200, ...items[0] });
});

test('another key, input or member is another request', async () => {
  const [coach, rival] = [await facility.member(), await facility.member()];
  const teams = [
    await createTeam(coach, 'a'),
    await createTeam(coach, 'b'),
    await createTeam(coach, 'a', 'Storm'),
    await createTeam(rival, 'a'),
  ];
  expect(new Set(teams.map(({ id }) => id)).size).toBe(4);
});

test('a refused request is tried afresh', async () => {
  const coach = await facility.member();
  jest.spyOn(facility.services.log, 'error').mockReturnValue();
  jest.spyOn(facility.services, 'writer').mockRejectedValueOnce({ code: 'SQLITE_FULL' });
  expect((await createTeam(coach, 'a')).status).toBe(503);
  expect((await createTeam(coach, 'a')).status).toBe(200);
});
