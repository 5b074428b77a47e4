import sharp from 'sharp';
import { daysAfter } from '../../domain/rules/calendar';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

async function upload(bytes: Buffer) {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(bytes)]), 'flyer.jpg');
  const headers = { Authorization: `Bearer ${(await facility.staff()).token}` };
  const response = await fetch(`${facility.url}/media`, { method: 'POST', body, headers });
  return { status: response.status, ...(await response.json()) };
}

test('a draft exists only for staff', async () => {
  const [staff, dana] = [await facility.staff(), await facility.member()];
  const draft = await facility.tournament({ status: undefined });
  const team = await facility.clearedTeam(dana, 'Heat', 0);
  const divisionId = draft.divisions[0].id;
  expect((await staff.call('listTournaments')).items).toMatchObject([{ status: 'draft' }]);
  expect((await dana.call('listTournaments')).items).toEqual([]);
  expect((await dana.refused('getTournament', draft)).status).toBe(404);
  expect((await dana.refused('getRoster', { id: team.id, divisionId })).status).toBe(404);
  expect((await dana.refused('register', { teamId: team.id, divisionId })).status).toBe(404);
});

test('the status follows whole Phoenix days, and lists page in date order', async () => {
  const staff = await facility.staff();
  for (let day = 52; day >= 0; day -= 1)
    await facility.tournament({ startDate: daysAfter('2027-03-02', day) });
  const first = await staff.call('listTournaments');
  const rest = await staff.call('listTournaments', { cursor: first.next! });
  const dates = [...first.items, ...rest.items].map(({ startDate }) => startDate);
  expect(dates).toEqual(Array.from({ length: 53 }, (_, day) => daysAfter('2027-03-02', day)));

  const statuses = [];
  for (const instant of [
    '2027-03-02T06:59Z',
    '2027-03-02T07:00Z',
    '2027-03-04T06:59Z',
    '2027-03-04T07:00Z',
  ]) {
    facility.clock.set(instant);
    statuses.push((await staff.call('getTournament', first.items[0])).status);
  }
  expect(statuses).toEqual(['published', 'running', 'running', 'finished']);
  expect((await staff.call('listTournaments', { when: 'finished' })).items).toMatchObject([
    { id: first.items[0].id },
  ]);
});

test('an update changes, adds and drops divisions, but never one with entries', async () => {
  const [staff, dana] = [await facility.staff(), await facility.member()];
  const { id, divisions } = await facility.tournament();
  const girls = { name: 'Girls 12U', gender: 'girls', maxAge: 12, cutoffDate: '2027-08-31' } as const;
  const updated = await staff.call('updateTournament', {
    id,
    divisions: [girls, { ...divisions[0], name: 'Boys' }],
  });
  expect(updated).toMatchObject({
    status: 'published',
    divisions: [girls, { id: divisions[0].id, name: 'Boys' }],
  });
  expect((await staff.refused('updateTournament', { id, endDate: '2027-01-01' })).fields).toHaveProperty(
    'endDate',
  );

  await facility.registeredTeam(dana, divisions[0].id);
  const refusals = [
    await staff.refused('updateTournament', { id, title: 'Changed', divisions: [girls] }),
    await staff.refused('updateTournament', { id, status: 'draft' }),
    await staff.refused('deleteDivision', divisions[0]),
    await staff.refused('deleteTournament', { id }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(4).fill('has_entries'));
  expect(await staff.call('getTournament', { id })).toEqual(updated);
});

test('a flyer is stored without its metadata, and a tournament takes only an uploaded one', async () => {
  const photo = sharp({ create: { width: 40, height: 20, channels: 3, background: 'red' } });
  const { url } = await upload(
    await photo
      .withExif({ IFD0: { Artist: 'Somebody' } })
      .jpeg()
      .toBuffer(),
  );
  const stored = Buffer.from(await (await fetch(facility.url + url)).arrayBuffer());
  expect(await sharp(stored).metadata()).toMatchObject({ width: 40 });
  expect(stored.includes('Somebody')).toBe(false);
  expect((await facility.tournament({ flyerUrl: url })).flyerUrl).toBe(url);
  await expect(facility.tournament({ flyerUrl: 'https://example.com/a.png' })).rejects.toThrow(
    'flyer_missing',
  );
  expect(
    (await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).status,
  ).toBe(422);
});
