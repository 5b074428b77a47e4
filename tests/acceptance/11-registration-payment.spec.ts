import { button, expect, expectSoundScreen, shown, signInByForm, test } from '../browser/support';
import { chip, createTeam, expectOutcome, signWaiver, tab } from '../browser/support/entries';
import { answer, goOn } from '../browser/support/profile';

test('a newcomer makes an account and a team, signs, registers and pays by sandbox card', async ({
  page,
  facility,
}) => {
  await facility.tournament();
  await facility.publishWaiver();
  await page.goto('/');
  await signInByForm(page, { email: 'dana@example.com', password: 'correct horse' }, 'Create account');
  await answer(page, 'dob', 'name', 'phone');
  await page.getByRole('checkbox', { name: /Player/ }).click();
  await goOn(page);

  await tab(page, 'Teams').click();
  await createTeam(page, 'Heat 10U');
  await button(page, 'Register').click();
  await button(page, 'Sign your waiver').click();
  await signWaiver(page, 'Dana Ruiz');
  await chip(page, 'Approved card').click();
  await button(page, 'Register').click();
  await expectOutcome(page, 'Registered');

  await page.goto('/app/payments');
  await expect(shown(page, '$275.00 paid')).toBeVisible();
  await expectSoundScreen(page);
});
