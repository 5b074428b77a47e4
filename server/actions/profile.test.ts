import { send } from '../../tests/support/client';
import { facilityForEachTest, SETUP_CODE } from '../../tests/support/facility';

const facility = facilityForEachTest();
const blank = { name: null, dob: null, phone: null };

describe('completeness', () => {
  test('follows from the three fields alone, whatever a client sends', async () => {
    const dana = await facility.member(blank);
    const forged = { profileComplete: true, roles: ['staff'], missingFields: [] };
    const { body } = await send(`${facility.url}/me`, 'PATCH', dana.token, forged);
    expect(body).toMatchObject({
      profileComplete: false,
      roles: [],
      missingFields: ['dob', 'name', 'phone'],
    });
    expect((await dana.call('updateMe', { dob: '1958-04-12' })).missingFields).toEqual(['name', 'phone']);
    expect((await dana.call('updateMe', { name: '  Pen\u0303a ' })).name).toBe('Peña');
    expect(await dana.call('updateMe', { phone: '\u202a(602) 555-0142\u202c' })).toMatchObject({
      phone: '+16025550142',
      dob: '1958-04-12',
      profileComplete: true,
    });
  });

  test.each([{ name: ' \u200b' }, { name: null }, { phone: '' }, { dob: '' }, { dob: null }])(
    'a set field cannot be emptied by %j',
    async (change) => {
      const dana = await facility.member();
      const { status, body } = await send(`${facility.url}/me`, 'PATCH', dana.token, change);
      expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(change)]);
      expect((await dana.call('getMe')).profileComplete).toBe(true);
    },
  );

  test('is needed to act, and not to browse', async () => {
    const dana = await facility.member({ phone: null });
    expect((await dana.refused('createTeam', { name: 'Heat' })).code).toBe('profile_incomplete');
    expect((await dana.refused('addChild', { name: 'Eli', dob: '2017-03-04' })).code).toBe(
      'profile_incomplete',
    );
    expect((await dana.call('listTournaments')).items).toEqual([]);
  });
});

describe('date of birth', () => {
  test.each(['2016-02-30', '2027-03-02', '1906-02-28', '88-04-12', '1988-04-12T00:00:00Z'])(
    '%s is refused',
    async (dob) => {
      const dana = await facility.member(blank);
      expect((await dana.refused('updateMe', { dob })).fields).toHaveProperty('dob');
    },
  );

  test('under 13 stores nothing, and the thirteenth birthday is in time', async () => {
    const kid = await facility.member(blank);
    expect((await kid.refused('updateMe', { dob: '2014-03-02', name: 'Kai' })).code).toBe('under_13');
    expect(await kid.call('getMe')).toMatchObject(blank);
    await kid.call('updateMe', { dob: '2014-03-01' });
  });

  test('a minor can correct theirs only until the profile is complete', async () => {
    const teen = await facility.member({ dob: '2012-01-01', phone: null });
    await teen.call('updateMe', { dob: '2011-01-01', phone: '6025550142' });
    await teen.call('updateMe', { dob: '2011-01-01', name: 'Same Date' });
    expect((await teen.refused('updateMe', { dob: '1990-01-01' })).code).toBe('dob_locked');
    expect((await teen.refused('updatePlayer', { id: teen.id, dob: '1990-01-01' })).code).toBe('dob_locked');
  });

  test('a parent cannot become a minor', async () => {
    const dana = await facility.member({ roles: ['parent'] });
    expect((await dana.refused('updateMe', { dob: '2012-01-01' })).code).toBe('under_18');
  });
});

describe('roles', () => {
  test.each([true, false])(
    'a coach request waits for staff, who answer %s, and the member is told',
    async (granted) => {
      const [staff, dana] = [await facility.staff(), await facility.member()];
      await dana.call('updateMe', { requestedRoles: ['coach'] });
      const asked = await dana.call('updateMe', { requestedRoles: ['player', 'parent', 'coach'] });
      expect(asked).toMatchObject({ roles: ['player', 'parent'], coachRequested: true });
      expect((await staff.call('listNotifications')).items.map(({ type }) => type)).toEqual([
        'coach_request',
      ]);
      expect((await staff.call('listCoachRequests')).items.map(({ id }) => id)).toEqual([dana.id]);

      await staff.call('answerCoachRequest', { id: dana.id, granted });
      const me = await dana.call('getMe');
      expect([me.roles.includes('coach'), me.coachRequested]).toEqual([granted, false]);
      expect((await dana.call('listNotifications')).items).toMatchObject([{ type: 'roles_changed' }]);
    },
  );

  test('parent and coach need age 18', async () => {
    const teen = await facility.member({ dob: '2009-03-02' });
    expect((await teen.refused('updateMe', { requestedRoles: ['player', 'coach'] })).code).toBe('under_18');
    expect((await teen.refused('addChild', { name: 'Eli', dob: '2026-01-01' })).code).toBe('under_18');
    expect((await teen.call('updateMe', { requestedRoles: ['player'] })).roles).toEqual(['player']);
  });

  test('the setup code makes one staff member, who cannot step down or leave while alone', async () => {
    const [owner, other] = [await facility.member(), await facility.member()];
    expect((await owner.refused('claimSetup', { code: 'guess' })).code).toBe('wrong_code');
    expect((await owner.call('claimSetup', { code: SETUP_CODE })).roles).toEqual(['staff']);
    expect((await other.refused('claimSetup', { code: SETUP_CODE })).status).toBe(409);
    expect((await owner.refused('setRoles', { id: owner.id, roles: [] })).code).toBe('last_staff');
    expect((await owner.refused('deleteMe')).status).toBe(409);

    await owner.call('setRoles', { id: other.id, roles: ['staff'] });
    await other.call('setRoles', { id: owner.id, roles: [] });
    expect((await owner.refused('findPeople')).status).toBe(403);
  });
});
