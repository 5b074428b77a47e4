import { expect, type Page } from '@playwright/test';
import config from '../../../playwright.config';
import type { Facility } from '../../support/facility';
import { button, shown, signInAs, untilSaved } from './app';
import { FAKE_CAMERA_ARGS, showToCamera } from './fakeCamera';

const usual = config.use.launchOptions;

/** For `test.use`. */
export const WITH_CAMERA = {
  permissions: ['camera'],
  launchOptions: { ...usual, args: [...usual.args, ...FAKE_CAMERA_ARGS] },
};

export const banner = (page: Page) => page.getByRole('status', { name: 'Scan result' });
export const expectPending = (page: Page, count: number) =>
  expect(shown(page, new RegExp(`^${count} pending sync`))).toBeVisible({ timeout: 20_000 });
export const logged = (page: Page, state: string) => page.getByText(state, { exact: true });
export const storedPassList = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('passList/')));

/** Opens Check-in as staff, and waits until it could go offline. */
export async function openDesk(page: Page, facility: Facility) {
  const reader = page.waitForEvent('requestfinished', (request) => request.url().endsWith('.wasm'));
  await signInAs(page, await facility.staff(), 'staff/check-in');
  await expect(shown(page, /updated just now/)).toBeVisible();
  await reader;
  await untilSaved(page);
}

/** Holds a code up to the camera, and expects these words in the banner. */
export async function scan(page: Page, code: string, ...words: string[]) {
  if (await button(page, 'Close camera').isVisible()) await button(page, 'Close camera').click();
  showToCamera(code);
  await button(page, 'Scan pass QR').click();
  for (const word of words) await expect(banner(page)).toContainText(word);
}

/** Airplane mode as a phone has it: the app still starts, but no call gets through. Gives the way back. */
export async function cutOffServer(page: Page) {
  const isCall = ({ pathname }: URL) => !pathname.startsWith('/app');
  await page.route(isCall, (route) => route.abort());
  return () => page.unroute(isCall);
}

/** The server's log, oldest first. */
export async function serverLog(facility: Facility) {
  const { items } = await (await facility.staff()).call('listCheckIns');
  return items
    .map(({ name, syncState, duplicate }) => `${name}: ${duplicate ? 'duplicate' : syncState}`)
    .reverse();
}
