import type { Logger } from 'pino';
import type { Topic } from '../../domain/contract/realtime';
import type { Day } from '../../domain/rules/calendar';
import { facilityDay } from '../../domain/rules/facilityTime';
import type { Role } from '../../domain/rules/roles';
import type { MediaStore } from '../adapters/mediaStore';
import type { PaymentProviders } from '../adapters/paymentProviders';
import type { Audience, Sockets } from '../adapters/sockets';
import type { Settings } from '../config/settings';
import type { Db } from '../models/tables';
import type { Person } from '../models/users';
import type { Writer } from '../models/writer';

/** What one running server is made of. */
export interface Services {
  settings: Settings;
  clock: () => number;
  log: Logger;
  db: Db;
  writer: Writer;
  sockets: Sockets;
  media: MediaStore;
  providers: PaymentProviders;
  setupCode: string;
  /** How many commits have changed each topic. An answer kept in memory is fresh while its counts stand. */
  revisions: Map<Topic, number>;
}

/** The signed-in member behind a request. */
export interface Caller extends Person {
  roles: Role[];
  tokenHash: string;
}

export interface Reading {
  db: Db;
  now: number;
  today: Day;
  /** Inside a transaction, use the `db` above and make no outside call. */
  services: Services;
}

export interface Transaction extends Reading {
  afterCommit: (effect: () => void | Promise<void>) => void;
  /** After the commit, tells open apps which of their reads to refetch. */
  changed: (audience: Audience, ...topics: Topic[]) => void;
}

export function reading(services: Services, db: Db = services.db): Reading {
  const now = services.clock();
  return { db, now, today: facilityDay(now), services };
}

export function revisionOf({ revisions }: Services, topics: readonly Topic[]): number {
  return topics.reduce((sum, topic) => sum + (revisions.get(topic) ?? 0), 0);
}

/** Every write goes through here. Its body must wait for nothing but `tx.db`, since all other writes wait for it. */
export async function transact<Result>(
  services: Services,
  body: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void | Promise<void>)[] = [];
  const result = await services.writer((db) =>
    body({
      ...reading(services, db),
      afterCommit: (effect) => effects.push(effect),
      changed: (audience, ...topics) =>
        effects.push(() => {
          for (const topic of topics) services.revisions.set(topic, revisionOf(services, [topic]) + 1);
          services.sockets.announce(audience, topics);
        }),
    }),
  );
  // The write stands whatever happens to these.
  for (const outcome of await Promise.allSettled(effects.map(async (effect) => effect()))) {
    if (outcome.status === 'rejected')
      services.log.error({ err: outcome.reason }, 'a step after a commit failed');
  }
  return result;
}

/** Something kept in memory, made once for each running server. */
export function perServer<Value>(create: (services: Services) => Value): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    if (!values.has(services)) values.set(services, create(services));
    return values.get(services) as Value;
  };
}
