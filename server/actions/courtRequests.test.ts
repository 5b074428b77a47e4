import { facilityInstant } from '../../domain/rules/facilityTime';
import { notificationsOf } from '../../tests/support/bookings';
import { facilityForEachTest } from '../../tests/support/facility';

const at = (time: string) => facilityInstant('2027-03-01', time);
const span = (from: string, to: string) => ({ startAt: at(from), endAt: at(to) });
const facility = facilityForEachTest({ now: at('18:00') });
const newCoach = () => facility.member({ roles: ['coach'] });

test('this evening is saved on today’s date with 2,000 code points whole, and one more is refused', async () => {
  const [staff, coach] = [await facility.staff(), await newCoach()];
  const message = `${'🏀'.repeat(1990)}\n<b>&\t'";\n`;
  const { id } = await coach.call('requestCourt', { ...span('20:00', '21:00'), message });
  const refusal = await coach.refused('requestCourt', {
    ...span('20:00', '21:00'),
    message: '🏀'.repeat(2001),
  });

  expect(refusal.fields).toEqual({ message: 'Use at most 2,000 characters.' });
  expect((await coach.call('listCourtRequests')).items).toMatchObject([
    { id, date: '2027-03-01', court: null, message },
  ]);
  expect(await notificationsOf(staff, 'court_request')).toMatchObject([{ linkId: id }]);
});

test('the start is at least 30 minutes ahead, and the end is after it', async () => {
  const coach = await newCoach();
  const problems = async (from: string, to: string) =>
    (await coach.refused('requestCourt', span(from, to))).fields;
  expect(await problems('17:00', '19:00')).toEqual({ startAt: 'That time has passed. Choose a later one.' });
  expect(await problems('18:29', '19:00')).toEqual({ startAt: 'Start at least 30 minutes from now.' });
  expect(await problems('20:00', '20:00')).toEqual({ endAt: 'The end must be after the start.' });
  expect((await coach.call('requestCourt', span('18:30', '19:00'))).status).toBe('requested');
});

test.each(['Court 1', 'court 1', '1', ' COURT #1 '])(
  'an overlap on %j cannot be approved after Court 1',
  async (court) => {
    const [staff, coach] = [await facility.staff(), await newCoach()];
    const first = await coach.call('requestCourt', { ...span('20:00', '21:00'), court: 'Court 1' });
    const { id } = await coach.call('requestCourt', { ...span('20:30', '21:30'), court });
    await staff.call('answerCourtRequest', { id: first.id, approved: true });

    expect(await staff.refused('answerCourtRequest', { id, approved: true })).toMatchObject({
      status: 409,
      code: 'court_taken',
    });
    expect((await coach.call('getCourtRequest', { id })).status).toBe('requested');
    await staff.call('answerCourtRequest', { id, approved: true, court: 'Court 2' });
    expect((await notificationsOf(coach, 'court_request_answered'))[0]).toMatchObject({
      title: 'Court request approved',
      body: 'Mon, Mar 1, 8:30 pm – 9:30 pm · Court 2',
    });
  },
);

test('of ten approvals at once for one court and hour, one holds', async () => {
  const [staff, coach] = [await facility.staff(), await newCoach()];
  const requests = await Promise.all(
    Array.from({ length: 10 }, () => coach.call('requestCourt', span('20:00', '21:00'))),
  );
  const answers = await Promise.all(
    requests.map(({ id }) => staff.attempt('answerCourtRequest', { id, approved: true, court: '3' })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
});

test('back to back is no overlap, and declining or withdrawing frees the court', async () => {
  const [staff, coach] = [await facility.staff(), await newCoach()];
  const approve = async (from: string, to: string) => {
    const { id } = await coach.call('requestCourt', { ...span(from, to), court: '1' });
    return staff.call('answerCourtRequest', { id, approved: true });
  };
  const [early, late] = [await approve('20:00', '21:00'), await approve('21:00', '22:00')];
  await staff.call('answerCourtRequest', { id: early.id, approved: false, reason: 'Floor repair' });
  await coach.call('withdrawCourtRequest', { id: late.id });
  const whole = await approve('20:00', '22:00');

  expect((await staff.call('listCourtRequests', { show: 'approved' })).items).toEqual([whole]);
  expect((await coach.call('listCourtRequests')).items).toMatchObject([
    whole,
    { status: 'declined', reason: 'Floor repair' },
  ]);
});

test('a request whose time is over leaves the queue and cannot be approved', async () => {
  const staff = await facility.staff();
  const { id } = await (await newCoach()).call('requestCourt', span('20:00', '21:00'));
  facility.clock.set(at('21:00'));
  expect((await staff.call('listCourtRequests')).items).toEqual([]);
  expect((await staff.refused('answerCourtRequest', { id, approved: true })).code).toBe('in_the_past');
});

test('only coaches and staff ask, and a coach sees only their own', async () => {
  const [coach, other] = [await newCoach(), await newCoach()];
  expect((await (await facility.member()).refused('requestCourt', span('20:00', '21:00'))).status).toBe(403);
  const { id } = await coach.call('requestCourt', span('20:00', '21:00'));
  expect((await other.call('listCourtRequests', { show: 'waiting' })).items).toEqual([]);
  expect((await other.refused('getCourtRequest', { id })).status).toBe(404);
  expect((await other.refused('withdrawCourtRequest', { id })).status).toBe(404);
  expect((await coach.refused('answerCourtRequest', { id, approved: true })).status).toBe(403);
});
