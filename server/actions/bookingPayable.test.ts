import { MINUTE } from '../../domain/rules/facilityTime';
import { notificationsOf, publishSlot } from '../../tests/support/bookings';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

async function booked() {
  const [staff, member, slot] = [
    await facility.staff(),
    await facility.member(),
    await publishSlot(facility),
  ];
  const { id } = await member.call('book', { slotId: slot.id });
  const pay = (how: 'desk' | 'paid' | 'failed' | 'pending') =>
    member.call('pay', {
      itemType: 'booking',
      itemId: id,
      ...(how === 'desk' ? { method: how } : { method: 'sandbox', sandboxResult: how }),
    });
  return { staff, member, slot, id, pay, read: () => member.call('getBooking', { id }) };
}

test('an unpaid booking expires at 30 minutes with no scheduler, and frees its slot', async () => {
  const { slot, read } = await booked();
  const rival = await facility.member();
  facility.clock.advance(30 * MINUTE - 1);
  expect((await rival.refused('book', { slotId: slot.id })).status).toBe(409);
  facility.clock.advance(1);
  expect((await rival.call('book', { slotId: slot.id })).status).toBe('requested');
  expect(await read()).toMatchObject({ status: 'cancelled', cancelReason: 'expired' });
});

test('a failed card can be retried, and a retry after a lost answer pays once', async () => {
  const { member, pay, read } = await booked();
  await pay('failed');
  expect((await member.call('listPayments')).items).toMatchObject([{ status: 'failed', canRetry: true }]);
  const [first, second] = await Promise.all([pay('paid'), pay('paid')]);
  expect(second.id).toBe(first.id);
  facility.clock.advance(60 * MINUTE);
  expect(await read()).toMatchObject({
    status: 'requested',
    expiresAt: null,
    payment: { status: 'paid', amountCents: 6000 },
  });
});

test('a desk payment stands until the slot starts, and money taken just after brings the booking back', async () => {
  const { staff, slot, id, pay, read } = await booked();
  const payment = await pay('desk');
  await staff.call('answerBooking', { id, approved: true });
  facility.clock.set(slot.slotStart - 1);
  expect(await read()).toMatchObject({ status: 'confirmed', expiresAt: slot.slotStart });
  facility.clock.advance(5 * MINUTE);
  expect(await read()).toMatchObject({ status: 'cancelled', cancelReason: 'expired' });

  await staff.call('confirmPayment', payment);
  expect(await read()).toMatchObject({
    status: 'confirmed',
    cancelReason: null,
    payment: { status: 'paid', refundDue: false },
  });
});

test.each(['taken', 'removed', 'over'])('a late payment for a slot that is %s is owed back', async (fate) => {
  const { staff, member, slot, pay, read } = await booked();
  const payment = await pay('pending');
  facility.clock.advance(31 * MINUTE);
  if (fate === 'taken') await (await facility.member()).call('book', { slotId: slot.id });
  if (fate === 'removed') await staff.call('removeSlot', { id: slot.id });
  if (fate === 'over') facility.clock.set(slot.slotEnd);

  expect(await staff.call('confirmPayment', payment)).toMatchObject({ status: 'paid', refundDue: true });
  expect((await read()).status).toBe('cancelled');
  expect(await notificationsOf(staff, 'refund_due')).toHaveLength(1);
  expect(await notificationsOf(member, 'payment_changed')).toMatchObject([{ title: 'We owe you a refund' }]);
});

test.each(['cancelled', 'declined'])('a paid booking that is %s leaves a refund due', async (status) => {
  const { staff, member, id, pay, read } = await booked();
  const payment = await pay('paid');
  await (status === 'cancelled'
    ? member.call('cancelBooking', { id })
    : staff.call('answerBooking', { id, approved: false }));
  expect(await read()).toMatchObject({ status, payment: { status: 'paid', refundDue: true } });

  await staff.call('refundPayment', { id: payment.id, reason: 'Cash' });
  expect(await read()).toMatchObject({ status, payment: { status: 'refunded', refundDue: false } });
});

test('a member holds at most three unpaid bookings', async () => {
  const { staff, member, pay } = await booked();
  const payment = await pay('desk');
  for (const hour of [17, 18]) await member.call('book', { slotId: (await publishSlot(facility, hour)).id });
  const fourth = { slotId: (await publishSlot(facility, 19)).id };
  expect(await member.refused('book', fourth)).toMatchObject({ status: 422, code: 'too_many_unpaid' });

  await member.call('book', { slotId: (await publishSlot(facility, 20, { priceCents: 0 })).id });
  await staff.call('confirmPayment', payment);
  expect((await member.call('book', fourth)).status).toBe('requested');
});

test.each([
  [true, 'confirmed'],
  [false, 'cancelled'],
])('desk money after the slot, where approved is %s, leaves it %s', async (approved, status) => {
  const { staff, slot, id, pay, read } = await booked();
  const payment = await pay('desk');
  if (approved) await staff.call('answerBooking', { id, approved });
  facility.clock.set(slot.slotEnd + MINUTE);
  expect(await staff.call('confirmPayment', payment)).toMatchObject({ status: 'paid', refundDue: !approved });
  expect((await read()).status).toBe(status);
});
