import { once } from 'node:events';
import { io, type Socket } from 'socket.io-client';
import { LIMITS } from '../../domain/limits';
import { send } from '../../tests/support/client';
import { type Facility, facilityForEachTest, PASSWORD } from '../../tests/support/facility';

const post = (facility: Facility, path: string, headers: object, body = {}) =>
  fetch(facility.url + path, { method: 'POST', headers: { ...headers }, body: JSON.stringify(body) });

/** Uses up the guesses as one forwarded address, then gives the status of the right password as another. */
async function signInAfterGuesses(facility: Facility, guesser: string, next: string) {
  const { email } = await facility.member();
  const from = (address, password) =>
    post(facility, '/auth/signin', { 'X-Forwarded-For': address }, { email, password });
  for (let count = 0; count < LIMITS.wrongGuesses; count += 1) await from(guesser, 'wrong');
  return (await from(next, PASSWORD)).status;
}

async function forwardedInviteLink(facility: Facility) {
  const parent = await facility.member();
  const { id } = await parent.call('addChild', { name: 'Sam', dob: '2018-01-01' });
  const forwarded = { 'X-Forwarded-Proto': 'https', 'X-Forwarded-Host': 'gym.example.com' };
  const headers = { ...forwarded, Authorization: `Bearer ${parent.token}` };
  return (await (await post(facility, `/players/${id}/invites`, headers)).json()).url;
}

afterEach(() => jest.restoreAllMocks());

describe('behind one reverse proxy', () => {
  const facility = facilityForEachTest({ env: { TRUST_PROXY: '1' } });

  test("the proxy's word on the address is taken, and the client's is not", async () => {
    expect(await signInAfterGuesses(facility, '192.0.2.1', '192.0.2.2')).toBe(200);
    expect(await signInAfterGuesses(facility, '192.0.2.1', '192.0.2.2, 192.0.2.1')).toBe(429);
    expect(await signInAfterGuesses(facility, '2001:db8::1', '2001:db8::2')).toBe(429);
  });

  test('links use the address that the proxy was reached at', async () => {
    expect(await forwardedInviteLink(facility)).toMatch(/^https:\/\/gym\.example\.com\/app\//);
  });
});

describe('by default', () => {
  const facility = facilityForEachTest();

  test('forwarding headers are not believed', async () => {
    expect(await signInAfterGuesses(facility, '192.0.2.1', '192.0.2.2')).toBe(429);
    expect(await forwardedInviteLink(facility)).toContain(facility.url);
  });

  test.each(['/facility', '/me', '/nowhere', '/app/'])('%s has the security headers', async (path) => {
    const headers = Object.fromEntries((await fetch(facility.url + path)).headers);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      ...(path === '/app/' && { 'content-security-policy': expect.stringContaining("default-src 'self'") }),
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  test("a failure's log line holds no token, code or child", async () => {
    const parent = await facility.member();
    const fromDatabase = Object.assign(new Error('invalid input syntax: "2018-03-04"'), {
      code: '22007',
      detail: 'Maya',
    });
    jest.spyOn(facility.services, 'writer').mockRejectedValue(new Error('It broke', { cause: fromDatabase }));
    const written = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
    await parent.refused('addChild', { name: 'Maya Ruiz', dob: '2018-03-04' });
    await parent.refused('acceptInvite', { code: 'INVITECODE', dob: '2018-03-04' });
    const log = written.mock.calls.join('');
    expect(log).toMatch(/22007.*addChild.*22007.*acceptInvite/s);
    for (const secret of [parent.token, 'INVITECODE', 'Maya', '2018-03-04'])
      expect(log).not.toContain(secret);
  });

  test('a JSON body may be 256 KB and no more', async () => {
    const member = await facility.member();
    const ofSize = (bytes) =>
      send(`${facility.url}/teams`, 'POST', member.token, '{"name":"Heat"}'.padEnd(bytes));
    expect(await ofSize(256 * 1024 + 1)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('256 KB') },
    });
    expect((await member.call('listTeams')).items).toEqual([]);
    expect((await ofSize(256 * 1024)).status).toBe(200);
  });

  test.each([
    ['createTeam', 'name', 100, '100 characters'],
    ['startInquiry', 'text', 2000, '2,000 characters'],
    ['publishWaiver', 'text', 50_000, '50,000 characters'],
  ] as const)('%s takes a %s of %i code points and no more', async (name, field, limit, words) => {
    const staff = await facility.staff();
    const ofLength = (length) => ({ subject: 'Hello', [field]: '🏀'.repeat(length) });
    expect((await staff.refused(name, ofLength(limit + 1))).fields![field]).toContain(words);
    expect(JSON.stringify(await staff.call(name, ofLength(limit)))).toContain('🏀'.repeat(limit));
  });

  test('a password is 8 characters to 72 bytes', async () => {
    const signUp = async (password) =>
      (await facility.stranger.attempt('signUp', { email: `${password.length}@example.com`, password }))
        .status;
    const passwords = ['a'.repeat(7), 'a'.repeat(8), 'é'.repeat(36), `${'é'.repeat(36)}a`];
    expect(await Promise.all(passwords.map(signUp))).toEqual([422, 200, 200, 422]);
  });

  test('one address makes 300 accounts an hour and no more', async () => {
    jest.spyOn(jest.requireActual('bcrypt'), 'hash').mockResolvedValue('a hash that took no time');
    const account = (number) => ({ email: `new${number}@example.com`, password: PASSWORD });
    for (let number = 0; number < 300; number += 1) await facility.stranger.call('signUp', account(number));
    expect(await facility.stranger.refused('signUp', account(300))).toMatchObject({
      status: 429,
      message: expect.stringContaining('300'),
    });
  });

  test('padding does not get a message past its limit, nor repeating a letter a search', async () => {
    const member = await facility.member();
    const { fields } = await member.refused('startInquiry', { subject: 'Camps', text: 'a'.padEnd(2001) });
    expect(fields.text).toContain('2,000');
    expect((await member.refused('searchPlayers', { search: 'z z z' })).status).toBe(422);
  });
});

describe('an open socket', () => {
  const sockets: Socket[] = [];
  afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));
  const facility = facilityForEachTest();

  function dial(token: string) {
    sockets.push(
      io(facility.url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false }),
    );
    return sockets.at(-1)!;
  }

  async function open(token: string) {
    const socket = dial(token);
    await once(socket, 'connect');
    return socket;
  }

  test('closes when its own sign-in ends, and cannot be opened again', async () => {
    const member = await facility.member();
    const { token } = await facility.stranger.call('signIn', member);
    const [ending, other] = [await open(member.token), await open(token)];
    await Promise.all([once(ending, 'disconnect'), member.call('signOut')]);
    expect((await once(dial(member.token), 'connect_error'))[0].message).toBe('not_signed_in');
    await Promise.all([once(other, 'changed'), facility.as(token).call('updateMe', { name: 'Still Here' })]);
  });

  test('closes at a password reset, and when the account is deleted', async () => {
    const member = await facility.member();
    const { code } = await (await facility.staff()).call('issueResetCode', member);
    const closed = once(await open(member.token), 'disconnect');
    const { token } = await facility.stranger.call('resetPassword', { ...member, code });
    expect((await closed)[0]).toBe('io server disconnect');
    await Promise.all([once(await open(token), 'disconnect'), facility.as(token).call('deleteMe')]);
  });

  test('hears the first change for everyone, and the burst after it as one', async () => {
    const staff = await facility.staff();
    const socket = await open(staff.token);
    const heard: string[][] = [];
    const ended = new Promise((resolve) =>
      socket.on('changed', (topics) => heard.push(topics) === 2 && resolve(null)),
    );
    for (const topic of ['facility', 'slots', 'games', 'slots'] as const)
      facility.services.sockets.announce('everyone', [topic]);
    await ended;
    expect(heard).toEqual([['facility'], ['slots', 'games']]);
  });

  test("hears no more of staff's business once the role is lost", async () => {
    const [staff, leaver, member] = [
      await facility.staff(),
      await facility.member({ roles: ['staff'] }),
      await facility.member(),
    ];
    const socket = await open(leaver.token);

    async function heardOfAnInquiry() {
      const heard: unknown[] = [];
      // Events come in order, so the announcement is the last.
      const ended = new Promise((resolve) =>
        socket
          .offAny()
          .onAny((_event, payload) => (payload.title === 'End' ? resolve(null) : heard.push(payload))),
      );
      await member.call('startInquiry', { subject: 'Hello', text: 'Hello' });
      await staff.call('announce', { title: 'End', body: 'End' });
      await ended;
      return /inquir/.test(JSON.stringify(heard));
    }

    expect(await heardOfAnInquiry()).toBe(true);
    await staff.call('setRoles', { id: leaver.id, roles: [] });
    expect(await heardOfAnInquiry()).toBe(false);
  });
});
