import { expect, type Page } from '@playwright/test';
import { button, field } from './app';

export const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const expectOutcome = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

export async function createTeam(page: Page, name: string) {
  await button(page, 'New team').click();
  await field(page, 'Team name').fill(name);
  await button(page, 'Create team').click();
}

export async function addNewPlayer(page: Page, name: string, dob: string) {
  await button(page, 'Add player').click();
  await field(page, 'Player’s name').fill(name);
  await field(page, 'Month').fill(dob);
  await button(page, 'Add to team').click();
  await expect(button(page, `Invite ${name}`)).toBeVisible();
  await button(page, 'Done').click();
}

export async function signWaiver(page: Page, name: string) {
  await field(page, 'Type your full name').fill(name);
  await page.getByRole('checkbox', { name: /agree/ }).click();
  await button(page, 'Sign').click();
}

/** Counts the taps that the page itself receives from now on. */
export async function countTaps(page: Page) {
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener('pointerdown', () => (sessionStorage.taps = Number(sessionStorage.taps) + 1), true);
  });
  return () => page.evaluate(() => Number(sessionStorage.taps));
}
