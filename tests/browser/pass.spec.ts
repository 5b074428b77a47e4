import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { passOf } from '../support/passes';
import { button, expect, expectSoundScreen, shown, signInAs, test, untilSaved } from './support';
import { cutOffServer } from './support/desk';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

async function codeOnScreen(page: Page, name: string) {
  const picture = await page.getByRole('img', { name: `QR code for ${name}` }).screenshot();
  return (await readBarcodes(picture))[0]?.text;
}

test('passes that were never opened can be read offline after a restart', async ({ page, facility }) => {
  const dana = await facility.member({ name: 'Dana Ruiz' });
  const eli = await dana.call('addChild', { name: 'Eli Ruiz', dob: '2017-03-04' });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await signInAs(page, dana);
  await untilSaved(page, 'listMyPasses');
  await cutOffServer(page);
  await page.reload();

  await button(page, 'My pass').click();
  await expect.poll(() => codeOnScreen(page, 'Dana Ruiz')).toBe(await passOf(dana));
  await page.getByRole('radio', { name: 'Eli Ruiz' }).click();
  await expect.poll(() => codeOnScreen(page, 'Eli Ruiz')).toBe(await passOf(dana, eli.id));
  await expectSoundScreen(page);
  expect(requests.join()).not.toContain('.wasm');
});

test('a pass that staff reissue from People replaces the one on screen', async ({
  page,
  newDevice,
  facility,
}) => {
  const dana = await facility.member({ name: 'Dana Ruiz' });
  await signInAs(page, dana, 'pass');
  await expect.poll(() => codeOnScreen(page, 'Dana Ruiz')).toBe(await passOf(dana));
  const old = await passOf(dana);

  const desk = await newDevice();
  await signInAs(desk, await facility.staff(), `staff/people/${dana.id}`);
  await button(desk, 'Reissue pass').click();
  await button(desk, 'Reissue').click();
  await expect(shown(desk, 'The old one is inactive')).toBeVisible();
  expect(await passOf(dana)).not.toBe(old);
  await expect.poll(() => codeOnScreen(page, 'Dana Ruiz')).toBe(await passOf(dana));
});
