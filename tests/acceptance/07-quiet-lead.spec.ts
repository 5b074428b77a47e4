import { DAY } from '../../domain/rules/facilityTime';
import { button, expect, signInAs, test } from '../browser/support';

test('the scheduler brings back a thread whose one staff reply is four days old', async ({
  page,
  facility,
}) => {
  const [staff, member] = [await facility.staff(), await facility.member()];
  const answered = async (subject: string) => {
    const { id } = await member.call('startInquiry', { subject, text: 'Hello' });
    return staff.call('addInquiryMessage', { id, text: 'Which Saturday suits you?' });
  };
  facility.clock.set(Date.now() - 4 * DAY);
  const lead = await answered('Topic: birthday party');
  facility.clock.set(Date.now());
  await answered('Topic: parking');

  await signInAs(page, staff, 'staff/inquiries');
  await expect(button(page, /Topic:/)).toHaveText([/parking.*answered/, /birthday party.*answered/]);
  await facility.runScheduler();

  expect((await staff.call('getInquiry', { id: lead.id })).state).toBe('quiet');
  await expect(button(page, /Topic:/)).toHaveText([/birthday party.*quiet 4d/, /parking.*answered/]);
});
