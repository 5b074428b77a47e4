import type { Output } from '../../domain/contract';
import type { Fixture } from '../../domain/contract/schedule';
import { matchup } from '../../domain/rules/games';
import { GAME_LENGTH, soonestFixtures } from '../../domain/rules/schedule';
import { gamesAround } from '../models/schedule';
import type { Caller, Reading } from './context';

async function gameFixtures({ db, now, today }: Reading, userId: string): Promise<Fixture[]> {
  const byId = new Map<string, Fixture>();
  for (const game of await gamesAround(db, { userId, today })) {
    const { id, day, court, childName } = game;
    // An unposted game stays all day, since leaving would give its time away.
    const startAt = game.timesPosted ? game.startAt : null;
    if (startAt !== null && startAt + GAME_LENGTH <= now) continue;
    const childNames = [...(byId.get(id)?.childNames ?? []), ...(childName === null ? [] : [childName])].sort();
    byId.set(id, { kind: 'game', id, title: matchup(game), date: day, startAt, endAt: null, court, childNames });
  }
  return [...byId.values()];
}

export async function getUpNext(view: Reading, caller: Caller): Promise<Output<'getUpNext'>> {
  return { fixtures: soonestFixtures(await gameFixtures(view, caller.id)) };
}
