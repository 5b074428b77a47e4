import { resolve } from 'node:path';
import { z } from 'zod';
import { fieldMessages } from '../../domain/contract/failure';

const PORT_HELP = 'must be a number from 0 to 65535';
const PROXY_HELP = 'must be the number of reverse proxies in front of the server, usually 0 or 1';

/** What a data folder, or a backup of one, holds. */
export const DATABASE_FILE = 'tipoff.sqlite';
export const MEDIA_FOLDER = 'media';

const Environment = z.object({
  PORT: z.coerce.number(PORT_HELP).int(PORT_HELP).min(0, PORT_HELP).max(65_535, PORT_HELP).default(4000),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an address or a host name').default('127.0.0.1'),
  PUBLIC_URL: z
    .string()
    .regex(/^https?:\/\/[^\s/?#]+\/?$/i, 'must be an address with no path, like https://gym.example.com')
    .optional(),
  TRUST_PROXY: z.coerce.number(PROXY_HELP).int(PROXY_HELP).min(0, PROXY_HELP).max(9, PROXY_HELP).default(0),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PAYMENTS: z.enum(['desk', 'sandbox'], 'must be desk or sandbox').default('desk'),
  SETUP_CODE: z.string().max(100, 'must be at most 100 characters').optional(),
});

export interface Settings {
  port: number;
  host: string;
  publicUrl: string | undefined;
  /** How many reverse proxies' word on the client's address and protocol is believed. */
  trustedProxies: number;
  dataDir: string;
  /** A PostgreSQL address, or else a SQLite file. */
  database: { url: string } | { file: string };
  payments: 'desk' | 'sandbox';
  setupCode: string | undefined;
}

/** Stops a command with its message alone, because the owner can put it right. */
export class StartupError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = Environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = Object.entries(fieldMessages(error)).map(([name, problem]) => `${name} ${problem}.`);
    throw new StartupError(problems.join('\n'));
  }
  const dataDir = resolve(data.DATA_DIR);
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    trustedProxies: data.TRUST_PROXY,
    dataDir,
    database: data.DATABASE_URL ? { url: data.DATABASE_URL } : { file: resolve(dataDir, DATABASE_FILE) },
    payments: data.PAYMENTS,
    setupCode: data.SETUP_CODE,
  };
}
