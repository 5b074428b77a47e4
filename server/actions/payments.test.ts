import { MINUTE } from '../../domain/rules/facilityTime';
import { send } from '../../tests/support/client';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

async function unpaidEntry() {
  const [staff, coach] = [await facility.staff(), await facility.member()];
  const tournament = await facility.tournament({ startDate: '2027-03-13' });
  const request = {
    teamId: (await facility.clearedTeam(coach, 'Heat', 1)).id,
    divisionId: tournament.divisions[0].id,
  };
  const { id } = await coach.call('register', request);
  const item = { itemType: 'registration', itemId: id } as const;
  return {
    staff,
    coach,
    tournament,
    request,
    item,
    entry: () => coach.call('getRegistration', { id }),
    card: (sandboxResult) => coach.call('pay', { ...item, method: 'sandbox', sandboxResult }),
    desk: () => coach.call('pay', item),
  };
}

const typesSentTo = async (member) => (await member.call('listNotifications')).items.map(({ type }) => type);

test('only the server sets an amount or a status', async () => {
  const { coach, item } = await unpaidEntry();
  const forged = { ...item, method: 'desk', amountCents: 1, status: 'paid', sandboxResult: 'paid' };
  const { body } = await send(`${facility.url}/payments`, 'POST', coach.token, forged);
  expect(body).toMatchObject({ amountCents: 27_500, status: 'pending' });
});

test('fifty simultaneous requests make one payment', async () => {
  const { staff, coach, card, entry } = await unpaidEntry();
  const payments = await Promise.all(Array.from({ length: 50 }, () => card('paid')));
  expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
  expect((await coach.call('listPayments')).items).toMatchObject([{ status: 'paid', method: 'sandbox' }]);
  expect((await entry()).status).toBe('registered');
  expect(await typesSentTo(staff)).toEqual(['registration_new']);
});

test('each attempt is its own payment, and a retry checks the roster again', async () => {
  const { staff, coach, card, entry, request, item } = await unpaidEntry();
  await card('failed');
  expect((await entry()).status).toBe('failed');
  expect((await coach.call('listPayments')).items).toMatchObject([{ canRetry: true }]);
  await staff.call('updateDivision', { id: request.divisionId, maxAge: 8 });
  expect((await coach.refused('pay', item)).blockers).toMatchObject([{ code: 'over_age' }]);
  await staff.call('updateDivision', { id: request.divisionId, maxAge: 10 });
  await card('paid');
  expect((await coach.call('listPayments')).items).toMatchObject([
    { status: 'paid' },
    { status: 'failed', canRetry: false },
  ]);
});

test.each([undefined, 'failed', 'pending'])(
  'after a %s card an entry expires at 30 minutes with no scheduler',
  async (result) => {
    const { card, entry } = await unpaidEntry();
    facility.clock.advance(30 * MINUTE - 1);
    if (result) await card(result);
    expect((await entry()).status).not.toBe('cancelled');
    facility.clock.advance(1);
    expect(await entry()).toMatchObject({ status: 'cancelled', cancelReason: 'expired' });
  },
);

describe('at the front desk', () => {
  test('an entry stands until the first day ends, wherever that moves', async () => {
    const { staff, tournament, desk, entry } = await unpaidEntry();
    await desk();
    expect((await entry()).expiresAt).toBe(Date.parse('2027-03-14T07:00Z'));
    await staff.call('updateTournament', {
      id: tournament.id,
      startDate: '2027-03-20',
      endDate: '2027-03-21',
    });
    facility.clock.set('2027-03-21T06:59Z');
    expect((await entry()).status).toBe('pending_payment');
    facility.clock.advance(MINUTE);
    expect((await entry()).cancelReason).toBe('expired');
    expect((await staff.call('listDeskPayments')).items).toEqual([]);
  });

  test('a second confirmation changes nothing, a void cannot undo it, and the record names who did it', async () => {
    const { staff, coach, desk, entry } = await unpaidEntry();
    const payment = await desk();
    await Promise.all([staff.call('confirmPayment', payment), staff.call('confirmPayment', payment)]);
    expect((await coach.call('listNotifications')).items).toMatchObject([{ title: 'Payment received' }]);
    expect((await staff.refused('voidPayment', { id: payment.id, reason: 'Late' })).code).toBe(
      'already_paid',
    );
    expect((await entry()).status).toBe('registered');
    const [{ history }] = (await staff.call('listDeskPayments', { show: 'all' })).items;
    expect(history).toMatchObject([{ action: 'confirmed', staffName: 'Morgan Tate' }]);
  });

  test('a void leaves 30 minutes to pay, and voided money that arrives after all is owed back', async () => {
    const { staff, desk, card, entry } = await unpaidEntry();
    const payment = await desk();
    facility.clock.advance(100 * MINUTE);
    await staff.call('voidPayment', { id: payment.id, reason: 'No show' });
    expect(await entry()).toMatchObject({ status: 'failed', expiresAt: facility.clock.now() + 30 * MINUTE });
    const paid = await card('paid');
    expect(await staff.call('confirmPayment', payment)).toMatchObject({ status: 'paid', refundDue: true });
    await staff.call('refundPayment', { id: payment.id, reason: 'Paid twice' });
    expect(await entry()).toMatchObject({ status: 'registered', paymentId: paid.id });
  });
});

describe('money that arrives late', () => {
  test('brings back an expired entry, even past the deadline', async () => {
    const { staff, card, entry } = await unpaidEntry();
    const payment = await card('pending');
    facility.clock.set('2027-03-14T19:00Z');
    expect(await staff.call('confirmPayment', payment)).toMatchObject({ status: 'paid', refundDue: false });
    expect(await entry()).toMatchObject({ status: 'registered', cancelReason: null });
  });

  const expire = () => facility.clock.advance(30 * MINUTE);
  test.each([
    ['was withdrawn', ({ coach, item }) => coach.call('withdrawEntry', { id: item.itemId })],
    [
      'was cancelled with the word expired',
      ({ staff, item }) => staff.call('cancelEntry', { id: item.itemId, reason: 'expired' }),
    ],
    ['was made anew', ({ coach, request }) => (expire(), coach.call('register', request))],
    ['lost its team', ({ coach, request }) => (expire(), coach.call('deleteTeam', { id: request.teamId }))],
    ['needs a newer waiver', () => (expire(), facility.publishWaiver('Second text'))],
  ])('is owed back when the entry %s, and both sides are told', async (_, change) => {
    const setting = await unpaidEntry();
    const payment = await setting.card('pending');
    await change(setting);
    expect(await setting.staff.call('confirmPayment', payment)).toMatchObject({
      status: 'paid',
      refundDue: true,
    });
    expect((await setting.entry()).status).toBe('cancelled');
    expect(await typesSentTo(setting.staff)).toEqual(['refund_due']);
    expect(await typesSentTo(setting.coach)).toContain('payment_changed');
  });
});

test('cancelling a paid entry leaves a refund due, until staff record the refund', async () => {
  const { staff, card, entry, item } = await unpaidEntry();
  const { id } = await card('paid');
  await staff.call('cancelEntry', { id: item.itemId, reason: 'Division folded' });
  expect((await staff.call('listDeskPayments', { show: 'refund_due' })).items).toMatchObject([{ id }]);
  await staff.call('refundPayment', { id, reason: 'Cash returned' });
  expect(await entry()).toMatchObject({
    cancelReason: 'Division folded',
    payment: { status: 'refunded', refundDue: false },
  });
});

test('a refund cancels the entry that it paid for, and the payer is told both', async () => {
  const { staff, coach, card, entry } = await unpaidEntry();
  await staff.call('refundPayment', { id: (await card('paid')).id, reason: 'Team is sick' });
  const [latest] = (await coach.call('listNotifications')).items;
  expect(latest.title).toBe('Your payment was refunded, and the entry cancelled');
  expect(await entry()).toMatchObject({
    status: 'cancelled',
    payment: { status: 'refunded', refundDue: false },
  });
});
