import { expect, type Page } from '@playwright/test';
import { button, field } from './app';

const PROMPT = /Finish your profile|Step \d of \d|Your date of birth|Not now/;

export const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });
export const profileBar = (page: Page) => button(page, /^Finish your profile/);
export const goOn = (page: Page) => button(page, /^(Next|Finish)$/).click();

export async function typeBirthDate(page: Page, month: string, day: string, year: string) {
  await field(page, 'Month').fill(month);
  await field(page, 'Day').fill(day);
  await field(page, 'Year').fill(year);
}

export const QUESTIONS = {
  dob: { title: 'Your date of birth', answer: (page: Page) => typeBirthDate(page, '4', '12', '1988') },
  name: { title: 'Your name', answer: (page: Page) => field(page, 'Full name').fill('Dana Ruiz') },
  phone: { title: 'Your phone number', answer: (page: Page) => field(page, 'Phone').fill('(602) 555-0142') },
};

export async function answer(page: Page, ...questions: (keyof typeof QUESTIONS)[]) {
  for (const question of questions) {
    await expect(heading(page, QUESTIONS[question].title)).toBeVisible();
    await QUESTIONS[question].answer(page);
    await goOn(page);
  }
}

/** Reads every change to the document, across reloads. The list gains an entry whenever a prompt is in it. */
export async function watchForPrompt(page: Page) {
  const sightings: string[] = [];
  await page.exposeFunction('reportPrompt', (words: string) => sightings.push(words));
  await page.addInitScript((source) => {
    new MutationObserver((changes) => {
      const nodes = changes.flatMap(({ addedNodes, target }) => [...addedNodes, target]);
      const words = nodes
        .map((node) => node.textContent)
        .join(' ')
        .match(new RegExp(source));
      if (words) (window as unknown as { reportPrompt: (words: string) => void }).reportPrompt(words[0]);
    }).observe(document, { childList: true, subtree: true, characterData: true });
  }, PROMPT.source);
  return sightings;
}
