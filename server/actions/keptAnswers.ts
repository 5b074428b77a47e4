import { LRUCache } from 'lru-cache';
import type { Topic } from '../../domain/contract/realtime';
import { perServer, revisionOf, type Services } from './context';

type Build = () => Promise<object>;

/**
 * Keeps large answers as JSON until one of `topics` changes. `key` must hold everything else that an answer
 * depends on, so that a stale copy is never found. Requests that miss together share one build.
 */
export function keptAnswers(
  topics: readonly Topic[],
): (services: Services, key: unknown[], build: Build) => Promise<Buffer> {
  const answers = perServer(
    () =>
      new LRUCache<string, Buffer, Build>({
        maxSize: 8 * 1024 * 1024,
        max: 32,
        sizeCalculation: (bytes) => bytes.length,
        ignoreFetchAbort: true,
        fetchMethod: async (_key, _stale, { context: build }) => Buffer.from(JSON.stringify(await build())),
      }),
  );
  return (services, key, build) =>
    answers(services).forceFetch([revisionOf(services, topics), ...key].join(), { context: build });
}
