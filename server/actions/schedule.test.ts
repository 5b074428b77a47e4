import { DAY, facilityInstant, HOUR } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';
import { eventWithTeams } from '../../tests/support/games';

const facility = facilityForEachTest();
const firstDay = async (member, from?) => (await member.call('getSchedule', { from })).days[0];

test('an event is on each of its days, a 9:30 pm game on its own, and a draft nowhere', async () => {
  const { staff, coach, event, addGame } = await eventWithTeams(facility, '2027-03-13');
  await facility.tournament({ status: 'draft' });
  await addGame('21:30');
  for (const reader of [coach, staff]) {
    expect(await reader.call('getSchedule')).toMatchObject({
      days: [
        {
          date: '2027-03-13',
          events: [{ id: event.id, status: 'upcoming', timesPosted: true }],
          games: [{ startAt: Date.parse('2027-03-14T04:30Z'), homeTeamName: 'Heat 10U' }],
        },
        { date: '2027-03-14', events: [{ id: event.id }], games: [] },
      ],
      next: null,
    });
  }
});

test('only staff get an unposted time, whoever asked first', async () => {
  const { staff, coach, addGame } = await eventWithTeams(facility);
  const hidden = await addGame('09:00', { timesPosted: false });
  const posted = await addGame('15:00');
  expect((await firstDay(staff)).games.map(({ startAt }) => startAt)).toEqual([
    hidden.startAt,
    posted.startAt,
  ]);
  expect((await firstDay(coach)).games.map(({ startAt }) => startAt)).toEqual([posted.startAt, null]);
  expect((await firstDay(coach)).events[0]).toMatchObject({ status: 'running', timesPosted: false });
});

test('the schedule is never stale', async () => {
  const { staff, coach, event, divisionId, heat, storm, addGame } = await eventWithTeams(facility);
  const expectDay = async (day) => expect(await firstDay(coach)).toMatchObject(day);

  await expectDay({ events: [{ timesPosted: false }], games: [] });
  const { id } = await addGame('15:00', { timesPosted: false });
  await expectDay({ games: [{ id, startAt: null }] });
  await staff.call('postTimes', { id: event.id, timesPosted: true });
  await expectDay({ events: [{ timesPosted: true }] });
  await staff.call('updateGame', { id, court: 'Court 9' });
  await expectDay({ games: [{ court: 'Court 9' }] });
  await coach.call('renameTeam', { id: heat.id, name: 'Suns' });
  await expectDay({ games: [{ homeTeamName: 'Suns' }] });
  await staff.call('updateDivision', { id: divisionId, name: 'Ten and under' });
  await expectDay({ games: [{ divisionName: 'Ten and under' }] });
  await staff.call('updateTournament', { id: event.id, title: 'Renamed', startDate: '2027-03-02' });
  await expectDay({ date: '2027-03-02', events: [{ title: 'Renamed', timesPosted: false }], games: [] });
  await staff.call('updateTournament', { id: event.id, startDate: '2027-03-01' });
  const extra = await addGame('16:00');
  await expectDay({ games: [{ id }, { id: extra.id }] });
  await staff.call('deleteGame', extra);
  await expectDay({ games: [{ id }] });
  await staff.call('cancelEntry', { id: storm.registrationId, reason: 'Withdrew' });
  await expectDay({ games: [] });
});

test('days and statuses turn at midnight in Phoenix', async () => {
  const { coach, heat, addGame } = await eventWithTeams(facility, '2027-03-02');
  await addGame('15:00');
  const statusAt = async (instant) => {
    facility.clock.set(instant);
    return (await firstDay(coach, '2027-03-02')).events[0].status;
  };
  const start = facilityInstant('2027-03-02');
  expect(await statusAt(start - 1)).toBe('upcoming');
  expect(await statusAt(start)).toBe('running');
  expect(await statusAt(start + 2 * DAY - 1)).toBe('running');
  expect(await statusAt(start + 2 * DAY)).toBe('finished');
  expect((await coach.call('getSchedule')).days).toEqual([]);

  await coach.call('deleteTeam', { id: heat.id });
  expect((await firstDay(coach, '2027-03-02')).games).toMatchObject([{ homeTeamName: 'Heat 10U' }]);
});

test('a long schedule is paged by whole days', async () => {
  const { coach, addGame } = await eventWithTeams(facility);
  for (let batch = 0; batch < 11; batch += 1)
    await Promise.all(Array.from({ length: 50 }, () => addGame('15:00')));
  await addGame('15:00', { startAt: facilityInstant('2027-03-02', '09:00') });
  const { days, next } = await coach.call('getSchedule');
  expect([days.map(({ games }) => games.length), next]).toEqual([[550], '2027-03-02']);
  expect((await firstDay(coach, next)).games).toHaveLength(1);
});

describe('up next', () => {
  const upNext = async (member) => (await member.call('getUpNext')).fixtures;

  test('merges my games and bookings with my children’s, and stops at three', async () => {
    const { staff, coach, heat, addGame } = await eventWithTeams(facility);
    for (const time of ['09:00', '11:30', '19:00', '20:00']) await addGame(time);
    const slotStart = facilityInstant('2027-03-01', '17:00');
    const slot = await staff.call('publishSlot', {
      type: 'training',
      slotStart,
      slotEnd: slotStart + HOUR,
      priceCents: 0,
    });
    const booking = await coach.call('book', { slotId: slot.id, forUserId: heat.playerIds[0] });

    const childNames = ['Heat 10U Player 1'];
    expect(await upNext(coach)).toMatchObject([
      { title: 'Heat 10U vs Mesa Storm', startAt: facilityInstant('2027-03-01', '11:30'), childNames },
      { id: booking.id, title: 'Training', startAt: slotStart, childNames },
      { startAt: facilityInstant('2027-03-01', '19:00') },
    ]);
    await coach.call('cancelBooking', { id: booking.id });
    expect((await upNext(coach)).map(({ kind }) => kind)).toEqual(['game', 'game', 'game']);
    expect(await upNext(await facility.member())).toEqual([]);
  });

  test('keeps an unposted game all day without its time, and drops one that is off', async () => {
    const { staff, rival, heat, addGame } = await eventWithTeams(facility);
    await addGame('08:00', { timesPosted: false });
    expect(await upNext(rival)).toMatchObject([{ date: '2027-03-01', startAt: null }]);
    await staff.call('cancelEntry', { id: heat.registrationId, reason: 'Withdrew' });
    expect(await upNext(rival)).toEqual([]);
  });
});
