import type { Page, Route } from '@playwright/test';
import { eventWithTeams } from '../support/games';
import { button, expect, field, shown, signInAs, test, untilSaved } from './support';

const isApi = ({ pathname }: URL) => !pathname.startsWith('/app/');
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('the schedule is readable after a restart with the API out of reach, until sign-out', async ({
  page,
  facility,
}) => {
  const { coach, addGame } = await eventWithTeams(facility);
  await addGame('21:30');
  await signInAs(page, coach);
  await untilSaved(page, 'getSchedule', 'homeTeamName');

  await page.route(isApi, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto('/app/schedule');
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(shown(page, 'Heat 10U vs Mesa Storm')).toBeVisible();
  await expect(shown(page, '9:30 pm')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, /Sign out/).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Heat 10U');
});

test('a write says that the phone is offline and keeps the form', async ({ page, facility }) => {
  await signInAs(page, await facility.staff(), 'staff/announcements');
  await field(page, 'Title').fill('Closed Monday');
  await field(page, 'Message').fill('The floor is being sealed.');
  await page.route(isApi, (route) => route.abort());
  await button(page, 'Send to everyone').click();
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(field(page, 'Message')).toHaveValue('The floor is being sealed.');

  await page.unroute(isApi);
  await button(page, 'Send to everyone').click();
  await expect(shown(page, 'Sent to 1 member.')).toBeVisible();
});

test('a write whose answer was lost is saved once, and the same one after it is saved again', async ({
  page,
  facility,
}) => {
  const staff = await facility.staff();
  const write = async () => {
    await field(page, 'Title').fill('Closed Monday');
    await field(page, 'Message').fill('The floor is being sealed.');
    await button(page, 'Send to everyone').click();
  };
  await signInAs(page, staff, 'staff/announcements');
  const loseAnswer = (route: Route) => route.fetch().then(() => route.fulfill({ status: 504, body: '' }));
  await page.route(`${facility.url}/announcements`, loseAnswer, { times: 1 });
  await write();
  await expect(shown(page, 'Something went wrong on our side')).toBeVisible();
  await button(page, 'Send to everyone').click();
  await expect(shown(page, 'Sent to 1 member.')).toBeVisible();
  expect(await staff.call('countUnread')).toEqual({ count: 1 });

  await write();
  await expect.poll(() => staff.call('countUnread')).toEqual({ count: 2 });
});
