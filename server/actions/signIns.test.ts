import { DAY, MINUTE } from '../../domain/rules/facilityTime';
import { facilityForEachTest, PASSWORD } from '../../tests/support/facility';

const facility = facilityForEachTest();

test('an email matches in any letter case, and has one account', async () => {
  const { user } = await facility.stranger.call('signUp', {
    email: ' Dana@Example.com\u200b',
    password: PASSWORD,
  });
  expect(user).toMatchObject({ email: 'dana@example.com', roles: [], profileComplete: false });
  const again = await facility.stranger.call('signIn', { email: 'DANA@example.COM', password: PASSWORD });
  expect(again.user.id).toBe(user.id);
  const twice = await facility.stranger.refused('signUp', { email: 'dana@EXAMPLE.com', password: PASSWORD });
  expect(twice).toMatchObject({ status: 409, fields: { email: expect.stringContaining('Sign in') } });
});

test.each([
  ['seven77', 'at least 8'],
  ['é'.repeat(37), 'at most 72 bytes'],
])('the password %s is refused beside its field', async (password, message) => {
  const { fields } = await facility.stranger.refused('signUp', { email: 'dana@example.com', password });
  expect(fields?.password).toContain(message);
});

test('signing out ends that sign-in only', async () => {
  const dana = await facility.member();
  const other = facility.as((await facility.stranger.call('signIn', dana)).token);
  await dana.call('signOut');
  expect((await dana.refused('getMe')).status).toBe(401);
  expect((await other.call('getMe')).id).toBe(dana.id);
});

test('a sign-in lasts 90 days from its last use', async () => {
  const dana = await facility.member();
  for (let round = 0; round < 2; round += 1) {
    facility.clock.advance(89 * DAY);
    await dana.call('getMe');
  }
  facility.clock.advance(90 * DAY + 1);
  expect((await dana.refused('getMe')).status).toBe(401);
});

test('ten wrong passwords stop one account for 15 minutes, even when sent at once', async () => {
  const [dana, ray] = [await facility.member(), await facility.member()];
  const wrong = Array.from({ length: 25 }, () =>
    facility.stranger.refused('signIn', { ...dana, password: 'wrong' }),
  );
  const statuses = (await Promise.all(wrong)).map(({ status }) => status);
  expect(statuses.filter((status) => status === 401)).toHaveLength(10);
  expect((await facility.stranger.refused('signIn', dana)).status).toBe(429);
  await Promise.all(Array.from({ length: 15 }, () => facility.stranger.call('signIn', ray)));
  facility.clock.advance(15 * MINUTE);
  await facility.stranger.call('signIn', dana);
});

test('changing the password needs the old one, and ends other sign-ins', async () => {
  const dana = await facility.member();
  const other = facility.as((await facility.stranger.call('signIn', dana)).token);
  const wrong = await dana.refused('changePassword', {
    currentPassword: 'wrong',
    password: 'a new password',
  });
  expect(wrong).toMatchObject({ status: 422, fields: { currentPassword: expect.any(String) } });
  await dana.call('changePassword', { currentPassword: PASSWORD, password: 'a new password' });
  await dana.call('getMe');
  expect((await other.refused('getMe')).status).toBe(401);
  await facility.stranger.call('signIn', { email: dana.email, password: 'a new password' });
});

test('a reset code works once, for its own account, for a day, and ends old sign-ins', async () => {
  const [staff, dana, ray] = [await facility.staff(), await facility.member(), await facility.member()];
  const { code } = await staff.call('issueResetCode', { id: dana.id });
  const reset = {
    email: dana.email,
    code: ` ${code.toLowerCase().replace('-', ' ')}`,
    password: 'a new password',
  };
  expect((await facility.stranger.refused('resetPassword', { ...reset, email: ray.email })).code).toBe(
    'wrong_code',
  );
  expect((await facility.stranger.call('resetPassword', reset)).user.id).toBe(dana.id);
  expect((await dana.refused('getMe')).status).toBe(401);
  expect((await facility.stranger.refused('resetPassword', reset)).code).toBe('wrong_code');

  const late = await staff.call('issueResetCode', { id: dana.id });
  facility.clock.advance(DAY);
  expect((await facility.stranger.refused('resetPassword', { ...reset, code: late.code })).code).toBe(
    'wrong_code',
  );
});
