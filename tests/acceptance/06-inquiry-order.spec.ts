import { HOUR, MINUTE } from '../../domain/rules/facilityTime';
import { button, expect, expectSoundScreen, signInAs, test } from '../browser/support';

test('unanswered inquiries come first, the longest wait on top, and the answered one is last', async ({
  page,
  facility,
}) => {
  const staff = await facility.staff();
  const askedAgo = async (age: number, subject: string) => {
    facility.clock.set(Date.now() - age);
    return (await facility.member()).call('startInquiry', { subject, text: 'Hello' });
  };
  const { id } = await askedAgo(9 * HOUR, 'Topic: parking');
  await staff.call('addInquiryMessage', { id, text: 'Behind the east doors.' });
  await askedAgo(20 * MINUTE, 'Topic: lost jacket');
  await askedAgo(5 * HOUR, 'Topic: summer camp');
  facility.clock.set(Date.now());

  await signInAs(page, staff, 'staff');
  await button(page, /Inquiry queue/).click();
  await expect(button(page, /Topic:/)).toHaveText([
    /summer camp.*waiting 5h/,
    /lost jacket.*waiting 20m/,
    /parking.*answered/,
  ]);
  await expectSoundScreen(page);
});
