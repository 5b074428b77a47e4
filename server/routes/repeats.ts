import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { HOUR } from '../../domain/rules/facilityTime';

export type Answer = string | Buffer | undefined;
type Work = () => Promise<Answer>;

const KEPT_BYTES = 2 * 1024 * 1024;
const BYTES_PER_RECORD = 256;

/**
 * Does the work once for each `request`, and gives its repeats the same answer, also while it is under way.
 * A refusal changed nothing, so it is not kept.
 */
export function repeatGuard(): (request: unknown, work: Work) => Promise<Answer> {
  const answers = new LRUCache<string, { answer: Answer }, Work>({
    ttl: HOUR,
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ answer }) => BYTES_PER_RECORD + (answer?.length ?? 0),
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: work }) => ({ answer: await work() }),
  });
  return async (request, work) =>
    (await answers.forceFetch(hash('sha256', JSON.stringify(request)), { context: work })).answer;
}
