import { DAY, HOUR, MINUTE } from '../../domain/rules/facilityTime';
import { notificationsOf } from '../../tests/support/bookings';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

/** Starts a thread, and gives the ways to carry it on. */
async function thread(subject: string) {
  const [staff, member] = [await facility.staff(), await facility.member()];
  const { id } = await member.call('startInquiry', { subject, text: 'Hello' });
  return {
    id,
    staff,
    member,
    reply: (text = 'Thanks') => staff.call('addInquiryMessage', { id, text }),
    write: (text = 'And another thing') => member.call('addInquiryMessage', { id, text }),
    state: async () => (await staff.call('getInquiry', { id })).state,
  };
}

async function after(milliseconds: number) {
  facility.clock.advance(milliseconds);
  await facility.runScheduler();
}

test('the queue runs: never answered, waiting again, quiet, answered', async () => {
  await (await thread('quiet')).reply();
  await after(4 * DAY);
  await (await thread('answered')).reply();
  const again = await thread('waiting again');
  await again.reply();
  await again.write();
  await after(HOUR);
  await thread('5h');
  await after(5 * HOUR);
  await thread('20m');
  await again.staff.call('closeInquiry', { id: (await thread('closed')).id });
  await after(20 * MINUTE);

  const subjects = async (show?: 'closed') =>
    (await again.staff.call('listInquiries', { show })).items.map(({ subject }) => subject);
  expect(await subjects()).toEqual(['5h', '20m', 'waiting again', 'quiet', 'answered']);
  expect(await subjects('closed')).toEqual(['closed']);
});

test('three quiet days count from the staff reply, and alert once', async () => {
  const lead = await thread('Camps');
  await after(2 * DAY);
  await lead.reply();
  await after(3 * DAY - 1);
  expect(await lead.state()).toBe('answered');
  await after(1);
  expect(await lead.state()).toBe('quiet');
  await after(DAY);
  expect(await notificationsOf(lead.staff, 'inquiry_quiet')).toMatchObject([{ linkId: lead.id }]);
});

test('no reply, two replies, a later message or closing never goes quiet', async () => {
  const [none, twice, wroteBack, closed] = [
    await thread('a'),
    await thread('b'),
    await thread('c'),
    await thread('d'),
  ];
  for (const one of [twice, twice, wroteBack, closed]) await one.reply();
  await wroteBack.write();
  await closed.staff.call('closeInquiry', { id: closed.id });
  await after(10 * DAY);
  expect(await Promise.all([none, twice, wroteBack, closed].map((one) => one.state()))).toEqual([
    'open',
    'answered',
    'open',
    'closed',
  ]);
});

test('each side is told of the other’s message, and writing reopens a closed thread', async () => {
  const { id, staff, member, reply, write } = await thread('Camps');
  await reply('In June.');
  await staff.call('closeInquiry', { id });
  const { state, messages } = await write('Which week?');

  expect(state).toBe('open');
  expect(messages.map(({ authorId, text }) => [authorId, text])).toEqual([
    [member.id, 'Hello'],
    [staff.id, 'In June.'],
    [member.id, 'Which week?'],
  ]);
  expect(await notificationsOf(member, 'inquiry_reply')).toMatchObject([{ linkId: id }]);
  expect(await notificationsOf(staff, 'inquiry_new')).toHaveLength(2);
});

test('a thread is private to its member and staff', async () => {
  const { id, member } = await thread('Camps');
  const other = await facility.member();
  expect((await other.call('listInquiries', { show: 'queue' })).items).toEqual([]);
  expect((await other.refused('getInquiry', { id })).status).toBe(404);
  expect((await other.refused('addInquiryMessage', { id, text: 'Hi' })).status).toBe(404);
  expect((await member.refused('closeInquiry', { id })).status).toBe(403);
  expect((await member.refused('addInquiryMessage', { id, text: ' \n' })).fields).toEqual({
    text: 'Write a message.',
  });
});

test('the queue pages without loss while staff answer it', async () => {
  const [staff, member] = [await facility.staff(), await facility.member()];
  const ids: string[] = [];
  while (ids.length < 55) ids.push((await member.call('startInquiry', { subject: 'Hi', text: 'Hi' })).id);
  const { next } = await staff.call('listInquiries');
  await staff.call('closeInquiry', { id: ids[49]! });
  const { items } = await staff.call('listInquiries', { cursor: next! });
  expect(items.map(({ id }) => id)).toEqual(ids.slice(50));
});
