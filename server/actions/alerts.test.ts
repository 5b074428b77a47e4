import { rmSync } from 'node:fs';
import { ALERT_TYPES, type AlertType } from '../../domain/rules/alerts';
import { DAY } from '../../domain/rules/facilityTime';
import { notificationsOf, publishSlot, tomorrowAt } from '../../tests/support/bookings';
import { facilityForEachTest, type Member } from '../../tests/support/facility';
import { scanOf, syncScansOf } from '../../tests/support/passes';

const facility = facilityForEachTest();

async function payForEntry(member: Member, sandboxResult: 'paid' | 'failed') {
  const { divisions } = await facility.tournament();
  const team = await facility.clearedTeam(member, 'Heat', 1);
  const entry = await member.call('register', { teamId: team.id, divisionId: divisions[0].id });
  await member.call('pay', { itemType: 'registration', itemId: entry.id, method: 'sandbox', sandboxResult });
}

async function payForBooking(member: Member) {
  const booking = await member.call('book', { slotId: (await publishSlot(facility)).id });
  await member.call('pay', { itemType: 'booking', itemId: booking.id, method: 'sandbox' });
  return booking;
}

const inquire = (member: Member) => member.call('startInquiry', { subject: 'Camp', text: 'Is there room?' });

/** What really happens at the facility, for each alert. A new type fails below until it has its event here. */
const EVENTS: Record<AlertType, (member: Member) => Promise<unknown>> = {
  registration_new: (member) => payForEntry(member, 'paid'),
  payment_failed: (member) => payForEntry(member, 'failed'),
  inquiry_new: inquire,
  async inquiry_quiet(member) {
    const { id } = await inquire(member);
    await (await facility.staff()).call('addInquiryMessage', { id, text: 'Yes, there is.' });
    facility.clock.advance(4 * DAY);
    await facility.runScheduler();
  },
  async court_request() {
    const coach = await facility.member({ roles: ['coach'] });
    await coach.call('requestCourt', {
      startAt: tomorrowAt(facility, 20),
      endAt: tomorrowAt(facility, 21),
      message: 'Practice',
    });
  },
  booking_request: payForBooking,
  checkin_sync_error: () => syncScansOf(facility, scanOf('an unknown pass', facility.clock.now())),
  async health_fail() {
    rmSync(facility.services.media.folder, { recursive: true });
    await facility.runScheduler();
  },
  coach_request: (member) => member.call('updateMe', { requestedRoles: ['coach'] }),
  refund_due: async (member) => member.call('cancelBooking', { id: (await payForBooking(member)).id }),
};

test.each(ALERT_TYPES)('%s reaches staff who have it on, and nobody else', async (alertType) => {
  const [untouched, turnedOff, onlyThis] = await Promise.all(
    [1, 2, 3].map(() => facility.member({ roles: ['staff'] })),
  );
  await turnedOff.call('setAlertPref', { alertType, enabled: false });
  for (const other of ALERT_TYPES) await onlyThis.call('setAlertPref', { alertType: other, enabled: false });
  await onlyThis.call('setAlertPref', { alertType, enabled: true });
  const member = await facility.member();
  const push = jest.spyOn(facility.services.sockets, 'push');

  await EVENTS[alertType](member);

  const everyone = [untouched, onlyThis, turnedOff, member];
  const pushed = push.mock.calls
    .map(([notification]) => notification)
    .filter(({ type }) => type === alertType);
  const listed = await Promise.all(everyone.map((person) => notificationsOf(person, alertType)));
  expect(listed.map(({ length }) => length)).toEqual([1, 1, 0, 0]);
  expect(everyone.map(({ id }) => pushed.filter(({ userId }) => userId === id))).toEqual(listed);
});

test('the settings list every type, all on until changed, for each staff member apart', async () => {
  const [staff, colleague] = [await facility.staff(), await facility.member({ roles: ['staff'] })];
  await staff.call('setAlertPref', { alertType: 'health_fail', enabled: false });
  const prefsOf = async (person) =>
    (await person.call('listAlertPrefs')).items.map(({ alertType, enabled }) => [alertType, enabled]);
  expect(await prefsOf(colleague)).toEqual(ALERT_TYPES.map((type) => [type, true]));
  expect(await prefsOf(staff)).toEqual(ALERT_TYPES.map((type) => [type, type !== 'health_fail']));
  expect((await staff.refused('setAlertPref', { alertType: 'weather', enabled: true })).status).toBe(422);
});
