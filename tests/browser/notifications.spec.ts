import type { Page, WebSocketRoute } from '@playwright/test';
import { ALERT_TYPES, NOTICE_TYPES } from '../../domain/rules/alerts';
import { insertNotification } from '../../server/models/notifications';
import { newId } from '../../server/models/queries';
import { button, expect, expectSoundScreen, field, pushBanner, shown, signInAs, test } from './support';

const socketJoined = async (page: Page) =>
  (await page.waitForEvent('websocket')).waitForEvent('framereceived', ({ payload }) =>
    payload.includes('40{'),
  );

test('an announcement reaches an open app', async ({ page, facility, newDevice }) => {
  const parent = await facility.member();
  const desk = await newDevice();
  await signInAs(desk, await facility.staff(), 'staff/announcements');
  await field(desk, 'Title').fill('Doors open at 7');
  await field(desk, 'Message').fill(`Park in the north lot. https://example.com/${'a'.repeat(80)}`);
  await expectSoundScreen(desk);
  await Promise.all([socketJoined(page), signInAs(page, parent)]);

  await button(desk, 'Send to everyone').click();
  await expect(pushBanner(page)).toContainText('Doors open at 7');
  await expect(shown(desk, 'Sent to 2 members.')).toBeVisible();
  await button(page, 'Notifications, 1 unread').click();
  await expect(pushBanner(page)).toBeHidden();
  await expectSoundScreen(page);
  await button(page, /^Doors open at 7/).click();
  await expect.poll(() => parent.call('countUnread')).toEqual({ count: 0 });
});

test('one sent while the socket was down appears when it reconnects', async ({ page, facility }) => {
  let down = false;
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (down) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });
  await signInAs(page, await facility.member(), 'notifications');
  await expect(shown(page, 'Nothing yet')).toBeVisible();
  await expect.poll(() => sockets.length).toBeGreaterThan(0);

  down = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await (await facility.staff()).call('announce', { title: 'Court 2 is closed', body: 'A leak.' });
  down = false;
  await expect(button(page, /^Court 2 is closed/)).toBeVisible({ timeout: 30_000 });
});

test('the test trigger shows a push', async ({ page, facility }) => {
  await signInAs(page, await facility.member(), 'notifications');
  await button(page, 'Send me a test notification').click();
  await expect(pushBanner(page)).toContainText('Test notification');
  await expect(shown(page, /^Test notification/)).toHaveCount(0);
  await pushBanner(page).getByRole('button', { name: 'Dismiss' }).click();
  await expect(pushBanner(page)).toBeHidden();
});

const OPENS = {
  registration_new: 'staff/tournaments/linked/entries',
  payment_failed: 'staff/payments?show=all',
  refund_due: 'staff/payments?show=refund_due',
  inquiry_new: 'inquiries/linked',
  inquiry_quiet: 'inquiries/linked',
  court_request: 'staff/requests?kind=courts',
  booking_request: 'staff/requests?kind=bookings',
  coach_request: 'staff/requests?kind=coaches',
  checkin_sync_error: 'staff/check-in',
  health_fail: 'staff/health',
  roles_changed: 'account',
  family_changed: 'family/linked',
  team_changed: 'teams/linked',
  waiver_reminder: 'waivers',
  entry_changed: 'entries/linked',
  payment_changed: 'payments',
  booking_changed: 'bookings/linked',
  court_request_answered: 'court-requests',
  inquiry_reply: 'inquiries/linked',
  announcement: 'notifications',
};

test('a tap on each type marks it read and opens its item', async ({ page, facility }) => {
  test.slow();
  const staff = await facility.staff();
  const types = [...ALERT_TYPES, ...NOTICE_TYPES];
  for (const type of types.toReversed()) {
    const record = { id: newId(), userId: staff.id, type, title: type, body: 'About', linkId: 'linked' };
    await facility.services.writer((db) => insertNotification(db, { ...record, createdAt: Date.now() }));
  }
  await signInAs(page, staff, 'notifications');
  for (const type of types) {
    await button(page, new RegExp(`^${type} `)).click();
    await expect(page).toHaveURL(`/app/${OPENS[type]}`);
    if (type === 'roles_changed') await button(page, 'Notifications').click();
    else if (type !== 'announcement') await button(page, 'Back to Notifications').click();
    await expect(page).toHaveURL('/app/notifications');
  }
  await expect.poll(() => staff.call('countUnread')).toEqual({ count: 0 });
});

test('a tap on a push opens its item and marks it read', async ({ page, facility }) => {
  const [staff, parent] = [await facility.staff(), await facility.member()];
  await Promise.all([socketJoined(page), signInAs(page, parent, 'reels')]);
  await staff.call('setRoles', { id: parent.id, roles: ['coach'] });
  await pushBanner(page).getByRole('button').first().click();
  await expect(page).toHaveURL('/app/account');
  await expect.poll(() => parent.call('countUnread')).toEqual({ count: 0 });
});
