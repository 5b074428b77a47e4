import type { Output } from '../../domain/contract';
import type { Fixture } from '../../domain/contract/schedule';
import { BOOKING_NAMES } from '../../domain/rules/booking';
import { facilityDay } from '../../domain/rules/facilityTime';
import { matchup } from '../../domain/rules/games';
import { GAME_LENGTH, soonestFixtures } from '../../domain/rules/schedule';
import { gamesAround } from '../models/games';
import { bookingsAround } from '../models/schedule';
import type { Caller, Reading } from './context';

async function gameFixtures({ db, now, today }: Reading, userId: string): Promise<Fixture[]> {
  const byId = new Map<string, Fixture>();
  for (const game of await gamesAround(db, { userId, today })) {
    const { id, day, court, childName } = game;
    // An unposted game stays all day, since leaving would give its time away.
    const startAt = game.timesPosted ? game.startAt : null;
    if (startAt !== null && startAt + GAME_LENGTH <= now) continue;
    const childNames = [
      ...(byId.get(id)?.childNames ?? []),
      ...(childName === null ? [] : [childName]),
    ].sort();
    byId.set(id, {
      kind: 'game',
      id,
      title: matchup(game),
      date: day,
      startAt,
      endAt: null,
      court,
      childNames,
    });
  }
  return [...byId.values()];
}

async function bookingFixtures({ db, now }: Reading, userId: string): Promise<Fixture[]> {
  return (await bookingsAround(db, { userId, now })).map(
    ({ id, type, slotStart, slotEnd, forUserId, name }) => ({
      kind: 'booking',
      id,
      title: BOOKING_NAMES[type],
      date: facilityDay(slotStart),
      startAt: slotStart,
      endAt: slotEnd,
      court: null,
      childNames: forUserId === userId || name === null ? [] : [name],
    }),
  );
}

export async function getUpNext(view: Reading, caller: Caller): Promise<Output<'getUpNext'>> {
  const fixtures = [...(await gameFixtures(view, caller.id)), ...(await bookingFixtures(view, caller.id))];
  return { fixtures: soonestFixtures(fixtures) };
}
