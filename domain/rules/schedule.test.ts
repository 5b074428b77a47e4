import fc from 'fast-check';
import { daysAfter } from './calendar';
import { facilityInstant, MINUTE } from './facilityTime';
import { DAYS_PER_PAGE, layOutSchedule, soonestFixtures } from './schedule';

const SATURDAY = '2027-03-13';
const classic = { id: 'classic', startDate: SATURDAY, endDate: '2027-03-14' };
const game = (id, startAt, timesPosted = true) => ({
  id,
  startAt,
  timesPosted,
  court: 'Court 1',
  homeTeamName: `Home ${id}`,
  awayTeamName: `Away ${id}`,
});
const layOut = (facts, showUnposted = false) =>
  layOutSchedule(
    { events: [classic], games: [], from: SATURDAY, through: '9999-12-31', ...facts },
    showUnposted,
  );

test('a game is under its Phoenix day at any minute of it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 24 * 60 - 1 }), (minutes) => {
      const { days } = layOut({ games: [game('a', Date.parse('2027-03-13T07:00Z') + minutes * MINUTE)] });
      expect(days.map(({ date, games }) => [date, games.length])).toEqual([
        [SATURDAY, 1],
        ['2027-03-14', 0],
      ]);
    }),
    { seed: 4 },
  );
});

test('what members get does not depend on the unposted times', () => {
  const minutes = fc.array(fc.integer({ min: 0, max: 24 * 60 - 1 }), { minLength: 5, maxLength: 5 });
  const withTimes = (times) => {
    const unposted = times.map((time, n) => game(`g${n}`, facilityInstant(SATURDAY) + time * MINUTE, false));
    const games = [...unposted, game('posted', facilityInstant(SATURDAY, '12:00'))];
    return layOut({ games: games.sort((first, second) => first.startAt - second.startAt) });
  };
  fc.assert(
    fc.property(minutes, minutes, (first, second) => {
      expect(withTimes(first)).toEqual(withTimes(second));
    }),
    { seed: 4 },
  );
});

test('staff get unposted times, in order', () => {
  const games = [game('a', facilityInstant(SATURDAY, '10:00')), game('b', facilityInstant(SATURDAY), false)];
  expect(layOut({ games }, true).days[0].games).toEqual([games[1], games[0]]);
});

test('an event that began earlier starts at the first day asked for', () => {
  expect(layOut({ from: '2027-03-14' })).toEqual({
    days: [{ date: '2027-03-14', events: [classic], games: [] }],
    next: null,
  });
});

test('a page ends with the last day whose games are known, or after a year of days', () => {
  expect(layOut({ through: SATURDAY })).toMatchObject({ days: [{ date: SATURDAY }], next: '2027-03-14' });
  const endless = layOut({ events: [{ ...classic, endDate: '9999-12-31' }] });
  expect(endless.days).toHaveLength(DAYS_PER_PAGE);
  expect(endless.next).toBe(daysAfter(SATURDAY, DAYS_PER_PAGE));
});

test('the next three are by day, then time, with an unposted game last in its day', () => {
  const fixtures = [
    { title: 'Sunday', date: '2027-03-14', startAt: 30 },
    { title: 'Unposted', date: SATURDAY, startAt: null },
    { title: 'Evening', date: SATURDAY, startAt: 20 },
    { title: 'Morning', date: SATURDAY, startAt: 10 },
  ];
  expect(soonestFixtures(fixtures).map(({ title }) => title)).toEqual(['Morning', 'Evening', 'Unposted']);
});
