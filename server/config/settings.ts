import { resolve } from 'node:path';
import { z } from 'zod';
import { fieldMessages } from '../../domain/contract/failure';

const PORT_HELP = 'must be a number from 0 to 65535';

const Environment = z.object({
  PORT: z.coerce.number(PORT_HELP).int(PORT_HELP).min(0, PORT_HELP).max(65_535, PORT_HELP).default(4000),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an address or a host name').default('127.0.0.1'),
  PUBLIC_URL: z
    .string()
    .regex(/^https?:\/\/[^\s/?#]+\/?$/i, 'must be an address with no path, like https://gym.example.com')
    .optional(),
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
    dataDir,
    database: data.DATABASE_URL ? { url: data.DATABASE_URL } : { file: resolve(dataDir, 'tipoff.sqlite') },
    payments: data.PAYMENTS,
    setupCode: data.SETUP_CODE,
  };
}
