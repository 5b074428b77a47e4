import type { Page } from '@playwright/test';
import { setTimeout as pause } from 'node:timers/promises';
import { button, expect, shown, signInAs, signInByForm, test } from './support';
import { heading, profileBar, watchForPrompt } from './support/profile';

const DANA = { name: 'Dana Ruiz' };
const greeting = (page: Page) => heading(page, 'Hi, Dana');
const slowDown = (page: Page, milliseconds: number) =>
  page.route('**/me', (route) => pause(milliseconds).then(() => route.continue()));
const savedCache = (page: Page) => page.evaluate(() => localStorage.getItem('tipoff.cache') ?? '');

test('the watcher does see the prompt of an incomplete member', async ({ page, facility }) => {
  const sightings = await watchForPrompt(page);
  await signInAs(page, await facility.member({ phone: null }));
  await expect.poll(() => sightings).not.toEqual([]);
});

for (const path of ['', 'finish-profile']) {
  test.describe(`a complete member who opens /app/${path} sees no prompt`, () => {
    test('on a cold start, or on the next', async ({ page, facility }) => {
      const sightings = await watchForPrompt(page);
      await signInAs(page, await facility.member(DANA), path);
      await expect(greeting(page)).toBeVisible();
      await page.goto(`/app/${path}`);
      await expect(greeting(page)).toBeVisible();
      expect(sightings).toEqual([]);
    });

    test('while GET /me takes 5 s', async ({ page, facility }) => {
      const sightings = await watchForPrompt(page);
      await slowDown(page, 5000);
      await signInAs(page, await facility.member(DANA), path);
      await expect(greeting(page)).toBeVisible({ timeout: 20_000 });
      expect(sightings).toEqual([]);
    });

    test('when GET /me answers 500', async ({ page, facility }) => {
      const sightings = await watchForPrompt(page);
      await page.route('**/me', (route) => route.fulfill({ status: 500, body: 'Bad gateway' }));
      await signInAs(page, await facility.member(DANA), path);
      if (!path) await page.getByRole('tab', { name: 'Account' }).click();
      await expect(shown(page, 'Something went wrong on our side')).toBeVisible();
      expect(sightings).toEqual([]);
    });

    test('offline, nor once the connection returns', async ({ page, facility }) => {
      const sightings = await watchForPrompt(page);
      const isApi = ({ pathname }: URL) => !/^\/(app|openapi)/.test(pathname);
      await page.route(isApi, (route) => route.abort());
      await signInAs(page, await facility.member(DANA), path);
      await expect(shown(page, "You're offline")).toBeVisible();
      await page.unroute(isApi);
      await expect(greeting(page)).toBeVisible();
      await expect(shown(page, "You're offline")).toHaveCount(0);
      expect(sightings).toEqual([]);
    });

    test('when the phone last knew them as incomplete', async ({ page, facility }) => {
      const dana = await facility.member({ ...DANA, phone: null });
      await signInAs(page, dana);
      await expect.poll(() => savedCache(page)).toContain('"profileComplete":false');
      await page.goto('/openapi.json');
      await dana.call('updateMe', { phone: '6025550142' });

      const sightings = await watchForPrompt(page);
      await slowDown(page, 1500);
      await page.goto(`/app/${path}`);
      await expect.poll(() => savedCache(page)).toContain('"profileComplete":true');
      await expect(greeting(page)).toBeVisible();
      expect(sightings).toEqual([]);
    });
  });
}

test('nor after an incomplete member used the same phone', async ({ page, facility }) => {
  const sightings = await watchForPrompt(page);
  await signInAs(page, await facility.member({ name: 'Eli Stone', phone: null }));
  await button(page, 'Not now').click();
  await expect(profileBar(page)).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Eli');

  sightings.length = 0;
  await signInByForm(page, await facility.member(DANA));
  await expect(greeting(page)).toBeVisible();
  expect(sightings).toEqual([]);
});
