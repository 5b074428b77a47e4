import { notificationsOf, publishSlot } from '../../tests/support/bookings';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

test('fifty members book one slot at once: one booking, and 49 answers of 409', async () => {
  const slot = await publishSlot(facility);
  const members = await Promise.all(Array.from({ length: 50 }, () => facility.member()));
  const answers = await Promise.all(members.map((member) => member.attempt('book', { slotId: slot.id })));

  const refusals = answers.filter(({ status }) => status !== 200);
  expect(refusals).toEqual(
    Array(49).fill({ status: 409, body: { code: 'slot_taken', message: 'Slot taken' } }),
  );
  const staff = await facility.staff();
  expect((await staff.call('listBookingRequests')).items).toHaveLength(1);
  expect(await notificationsOf(staff, 'booking_request')).toHaveLength(1);
});

test('the database itself refuses a second holder of a slot', async () => {
  await (await facility.member()).call('book', { slotId: (await publishSlot(facility)).id });
  const { db } = facility.services;
  const row = await db.selectFrom('bookings').selectAll().executeTakeFirstOrThrow();
  const twin = db.insertInto('bookings').values({ ...row, id: 'twin', status: 'confirmed' });
  expect(await twin.execute().catch(String)).toMatch(/unique/i);
});

test('asking again for my own slot says that I have it', async () => {
  const [member, { id: slotId }] = [await facility.member(), await publishSlot(facility)];
  await member.call('book', { slotId });
  expect(await member.refused('book', { slotId })).toMatchObject({ status: 409, code: 'already_booked' });
});

test('cancelling or declining frees the slot', async () => {
  const [staff, first, second] = [await facility.staff(), await facility.member(), await facility.member()];
  const { id: slotId } = await publishSlot(facility);
  const { id } = await first.call('book', { slotId });
  expect(await first.call('cancelBooking', { id })).toMatchObject({
    status: 'cancelled',
    cancelReason: 'withdrawn',
  });
  expect((await staff.refused('answerBooking', { id, approved: true })).status).toBe(409);

  const next = await second.call('book', { slotId });
  await staff.call('answerBooking', { id: next.id, approved: false, reason: 'The trainer is away.' });
  expect(await second.call('cancelBooking', next)).toMatchObject({
    status: 'declined',
    cancelReason: 'The trainer is away.',
  });
  expect(await notificationsOf(second, 'booking_changed')).toMatchObject([
    { title: 'Booking declined', body: expect.stringContaining('The trainer is away.'), linkId: next.id },
  ]);
  expect((await first.call('book', { slotId })).status).toBe('requested');
});

test('confirming tells the member once, and keeps the slot held', async () => {
  const [staff, member, slot] = [
    await facility.staff(),
    await facility.member(),
    await publishSlot(facility, 16, { priceCents: 0 }),
  ];
  const { id, expiresAt } = await member.call('book', { slotId: slot.id });
  expect(expiresAt).toBeNull();
  await staff.call('answerBooking', { id, approved: true });
  await staff.call('answerBooking', { id, approved: true });

  expect(await notificationsOf(member, 'booking_changed')).toMatchObject([{ title: 'Booking confirmed' }]);
  expect((await staff.call('listBookingRequests')).items).toEqual([]);
  expect((await staff.call('listBookingRequests', { show: 'approved' })).items).toMatchObject([{ id }]);
  expect((await staff.refused('book', { slotId: slot.id })).code).toBe('slot_taken');

  facility.clock.set(slot.slotStart);
  expect((await member.refused('cancelBooking', { id })).code).toBe('started');
});

test('a slot that has started, or an incomplete profile, books nothing', async () => {
  const slot = await publishSlot(facility);
  const newcomer = await facility.member({ phone: null });
  expect((await newcomer.refused('book', { slotId: slot.id })).code).toBe('profile_incomplete');
  facility.clock.set(slot.slotStart);
  expect((await (await facility.member()).refused('book', { slotId: slot.id })).code).toBe('in_the_past');
});

test('one family cannot see, pay, cancel or book for another', async () => {
  const [parent, other] = [await facility.member(), await facility.member({ roles: ['coach'] })];
  const child = await parent.call('addChild', { name: 'Eli Ruiz', dob: '2017-03-04' });
  const { id: slotId } = await publishSlot(facility);
  expect((await other.refused('book', { slotId, forUserId: child.id })).status).toBe(404);

  const { id, forName } = await parent.call('book', { slotId, forUserId: child.id, notes: 'Left hand' });
  expect(forName).toBe('Eli Ruiz');
  expect((await other.call('listBookings')).items).toEqual([]);
  expect((await other.refused('getBooking', { id })).status).toBe(404);
  expect((await other.refused('cancelBooking', { id })).status).toBe(404);
  expect((await other.refused('pay', { itemType: 'booking', itemId: id })).status).toBe(404);
  expect((await other.refused('listBookingRequests')).status).toBe(403);
  expect((await other.refused('answerBooking', { id, approved: false })).status).toBe(403);
});

test('a second guardian sees the time, but not the notes or the payment', async () => {
  const [parent, guardian] = [await facility.member(), await facility.member()];
  const child = await parent.call('addChild', { name: 'Eli Ruiz', dob: '2017-03-04' });
  const { code } = await parent.call('createInvite', child);
  await guardian.call('acceptInvite', { code, dob: '2017-03-04' });
  const slot = await publishSlot(facility);
  const { id } = await parent.call('book', { slotId: slot.id, forUserId: child.id, notes: 'Call me' });
  await parent.call('pay', { itemType: 'booking', itemId: id });

  expect(await guardian.call('getBooking', { id })).toMatchObject({
    slotStart: slot.slotStart,
    notes: '',
    payment: null,
  });
  expect((await guardian.refused('cancelBooking', { id })).status).toBe(404);
});

test('deleting an account frees its slots, owes its money back and drops its words', async () => {
  const [staff, member] = [await facility.staff(), await facility.member({ roles: ['coach'] })];
  const slot = await publishSlot(facility);
  const { id } = await member.call('book', { slotId: slot.id, notes: 'Call me' });
  await member.call('pay', { itemType: 'booking', itemId: id, method: 'sandbox' });
  await member.call('requestCourt', { startAt: slot.slotStart, endAt: slot.slotEnd });
  await member.call('startInquiry', { subject: 'Camps', text: 'When?' });
  await member.call('deleteMe');

  expect(await staff.call('getBooking', { id })).toMatchObject({
    status: 'cancelled',
    notes: '',
    payment: { refundDue: true },
  });
  expect((await staff.call('listSlots', { show: 'free' })).items).toEqual([slot]);
  expect((await staff.call('listCourtRequests')).items).toEqual([]);
  expect((await staff.call('listInquiries')).items).toEqual([]);
});

test('a booking follows a child whose record merges into their own login', async () => {
  const [parent, teen] = [await facility.member(), await facility.member({ dob: '2012-03-04' })];
  const child = await parent.call('addChild', { name: 'Ana Ruiz', dob: '2012-03-04' });
  const { id } = await parent.call('book', { slotId: (await publishSlot(facility)).id, forUserId: child.id });
  const { code } = await parent.call('createInvite', child);
  await teen.call('acceptInvite', { code, playerId: teen.id });
  expect(await teen.call('getBooking', { id })).toMatchObject({ forUserId: teen.id, status: 'requested' });
});
