import { expect, signInByForm, test } from '../browser/support';
import { heading, watchForPrompt } from '../browser/support/profile';

test('9. A member with a name, date of birth and phone signs in and sees no prompt', async ({
  page,
  facility,
}) => {
  const dana = await facility.member({ name: 'Dana Ruiz' });
  const sightings = await watchForPrompt(page);
  await page.goto('/app/');
  await signInByForm(page, dana);
  await expect(heading(page, 'Hi, Dana')).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('(602) 555-0142')).toBeVisible();
  expect(sightings).toEqual([]);
});
