import { DAY } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

test("the typed name must be the signer's, and the box ticked", async () => {
  const signer = await facility.member({ name: 'Zoë O’Neal-Peña' });
  const { version } = await facility.publishWaiver();
  const signature = { signedForId: signer.id, version, signedName: "  zoe  o'neal pena", agreed: true };
  expect((await signer.refused('signWaiver', { ...signature, signedName: 'Zoe' })).fields).toHaveProperty(
    'signedName',
  );
  expect((await signer.refused('signWaiver', { ...signature, agreed: false })).fields).toHaveProperty(
    'agreed',
  );
  const waiver = await signer.call('signWaiver', signature);
  expect(waiver).toMatchObject({
    userId: signer.id,
    signedName: "zoe  o'neal pena",
    signedAt: facility.clock.now(),
  });
  expect(await signer.call('signWaiver', signature)).toEqual(waiver);
});

test('a signed waiver reopens with its own text, and an old version cannot be signed', async () => {
  const dana = await facility.member();
  await facility.publishWaiver('First text');
  const waiver = await facility.sign(dana);
  await facility.publishWaiver('Second text');
  expect((await dana.call('getWaiver', waiver)).text).toBe('First text');
  expect((await dana.call('getCurrentWaiver')).pending).toMatchObject([{ id: dana.id, signer: 'me' }]);
  expect((await dana.refused('signWaiver', { ...waiver, agreed: true })).code).toBe('waiver_outdated');
});

test('a guardian signs until the eighteenth birthday in Phoenix, and the player from then on', async () => {
  const [parent, teen] = [await facility.member(), await facility.member({ dob: '2009-03-02' })];
  await facility.publishWaiver();
  const signerNeeded = async () => (await teen.call('getCurrentWaiver')).pending.map(({ signer }) => signer);
  expect(await signerNeeded()).toEqual(['guardian_needed']);
  await expect(facility.sign(teen)).rejects.toThrow('guardian_must_sign');
  await parent.call('acceptInvite', { ...(await teen.call('createInvite', teen)), dob: '2009-03-02' });
  await facility.sign(parent, teen.id);

  facility.clock.set('2027-03-02T06:59Z');
  expect(await signerNeeded()).toEqual([]);
  facility.clock.advance(DAY / 24);
  expect(await signerNeeded()).toEqual(['me']);
  await expect(facility.sign(parent, teen.id)).rejects.toThrow('signs_for_self');
  await facility.sign(teen);
  expect((await teen.call('listWaivers')).items).toHaveLength(2);
});
