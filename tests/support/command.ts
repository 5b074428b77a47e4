import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from './client';
import { PASSWORD, SETUP_CODE } from './facility';

const ROOT = join(__dirname, '../..');

type Environment = Record<string, string>;

/** For Jest: the built `tipoff` command, run as a process of its own in a new folder for each test. */
export function commandForEachTest() {
  const children: ChildProcess[] = [];
  let scratch: string;
  let folder: string;

  beforeAll(() => {
    scratch = mkdtempSync(join(tmpdir(), 'tipoff-command-'));
    symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
    execFileSync(process.execPath, ['scripts/buildServer.mjs', join(scratch, 'server')], { cwd: ROOT });
  });
  beforeEach(() => void (folder = mkdtempSync(join(scratch, 'facility-'))));
  afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));
  afterAll(() => rmSync(scratch, { recursive: true, maxRetries: 5 }));

  function launch(words: string[], env: Environment = {}) {
    const child = spawn(process.execPath, [join(scratch, 'server/tipoff.js'), ...words], {
      cwd: folder,
      env: { PORT: '0', PAYMENTS: 'sandbox', SETUP_CODE, ...env },
    });
    children.push(child);
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
    return { child, ended, output: () => output };
  }

  async function start(command: 'serve' | 'demo' = 'serve', env?: Environment) {
    const { child, ended, output } = launch([command], env);
    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on('data', () => {
        const address = /Tipoff is at (\S+)\/app\//.exec(output())?.[1];
        if (address) resolve(address);
      });
      void ended.then(() => reject(new Error(`The server ended: ${output()}`)));
    });
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
    return { url, stop };
  }

  return {
    start,
    run: (words: string[], env?: Environment) => launch(words, env).ended,
    path: (...names: string[]) => join(folder, ...names),
  };
}

/** Signs up the first staff member, and gives their token. */
export async function signUpOwner(url: string) {
  const { token } = await createClient(url).call('signUp', {
    email: 'owner@example.com',
    password: PASSWORD,
  });
  const owner = createClient(url, token);
  await owner.call('updateMe', { name: 'Morgan Tate', dob: '1980-01-01', phone: '6025550142' });
  await owner.call('claimSetup', { code: SETUP_CODE });
  return token;
}
