import type { Locator, Page } from '@playwright/test';

export const pushBanner = (page: Page) => page.getByRole('log', { name: 'New notification' });

// Screens lower in the stack stay in the document, hidden, and a push repeats a screen's words for a few
// seconds. These find only what the top screen shows.
const onScreen = (found: Locator) =>
  found.filter({ visible: true }).and(found.page().locator(':not([aria-label="New notification"] *)'));
export const button = (page: Page, name: string | RegExp) =>
  onScreen(page.getByRole('button', { name, exact: true }));
export const field = (page: Page, label: string) => onScreen(page.getByLabel(label, { exact: true }));
export const shown = (page: Page, text: string | RegExp) => onScreen(page.getByText(text));

/** The cache is written a moment after a read, so a restart with no server must wait for it. */
export const untilSaved = (page: Page, ...reads: string[]) =>
  page.waitForFunction(
    (names) => names.every((name) => localStorage['tipoff.cache']?.includes(name)),
    ['getMe', ...reads],
  );

/** Starts the app already signed in, at a path under /app/ such as `teams/ID`. */
export async function signInAs(page: Page, member: { id: string; token: string }, path = '') {
  await page.goto('/openapi.json');
  await page.evaluate(
    (session) => localStorage.setItem('tipoff.signIn', JSON.stringify({ state: { session }, version: 0 })),
    { token: member.token, userId: member.id },
  );
  await page.goto(`/app/${path.replace(/^\/(app\/)?/, '')}`);
}

/** From Welcome. */
export async function signInByForm(
  page: Page,
  { email, password }: { email: string; password: string },
  way: 'Sign in' | 'Create account' = 'Sign in',
) {
  await button(page, way).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, way).click();
}
