import { ipKeyGenerator } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import { LIMITS } from '../../domain/limits';
import { MINUTE } from '../../domain/rules/facilityTime';
import { perServer } from '../actions/context';
import { Refusal, WrongGuess } from '../actions/refusal';
import type { Call } from './handlers';

const WINDOW_MINUTES = 15;

interface Guesser {
  wrongAt: number[];
  turn: Promise<unknown>;
}

const guessers = perServer(
  () =>
    new LRUCache<string, Guesser>({
      max: 20_000,
      memoMethod: () => ({ wrongAt: [], turn: Promise.resolve() }),
    }),
);

/**
 * Limits wrong passwords and codes for one account from one address. Attempts take turns: a burst of wrong ones
 * cannot outrun the count, and a burst of right ones is never refused.
 */
export function limitGuesses<Result>(
  { services, request }: Call,
  account: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  // One home has a whole block of IPv6 addresses, which this counts as one.
  const guesser = guessers(services).memo(`${ipKeyGenerator(request.ip ?? '')} ${account}`);

  const result = guesser.turn.then(() => {
    guesser.wrongAt = guesser.wrongAt.filter((at) => at > services.clock() - WINDOW_MINUTES * MINUTE);
    if (guesser.wrongAt.length < LIMITS.wrongGuesses) return attempt();
    const message = `That is ${LIMITS.wrongGuesses} wrong tries. Wait ${WINDOW_MINUTES} minutes and try again.`;
    throw new Refusal(429, { code: 'too_many_tries', message });
  });
  guesser.turn = result.catch(
    (error) => error instanceof WrongGuess && guesser.wrongAt.push(services.clock()),
  );
  return result;
}
