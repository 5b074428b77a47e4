import { HOUR } from '../../domain/rules/facilityTime';
import { publishSlot, tomorrowAt } from '../../tests/support/bookings';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();

const run = (from: number, to: number, minutes = 60) => ({
  type: 'training' as const,
  slotStart: tomorrowAt(facility, from),
  slotEnd: tomorrowAt(facility, to),
  minutes,
  priceCents: 6000,
});

test('a run publishes the slots that fit, or none when one overlaps', async () => {
  const staff = await facility.staff();
  const { items } = await staff.call('publishSlotRun', run(16, 19.5));
  expect(items.map(({ slotStart }) => slotStart)).toEqual(
    [16, 17, 18].map((hour) => tomorrowAt(facility, hour)),
  );

  for (const overlapping of [run(12, 17), run(18.5, 22), run(10, 23), run(17.25, 17.75, 15)]) {
    expect(await staff.refused('publishSlotRun', overlapping)).toMatchObject({
      status: 409,
      code: 'slots_overlap',
    });
  }
  expect((await staff.call('listSlots')).items).toEqual(items);
});

test('slots may touch, and may overlap the other type', async () => {
  await publishSlot(facility, 16);
  await publishSlot(facility, 15);
  await publishSlot(facility, 17);
  const camera = await publishSlot(facility, 16, { type: 'camera' });
  expect((await (await facility.member()).call('listSlots', { type: 'camera' })).items).toEqual([camera]);
});

test('a bad run is refused beside its field', async () => {
  const staff = await facility.staff();
  const fieldsOf = async (input) => Object.keys((await staff.refused('publishSlotRun', input)).fields!);
  expect(await fieldsOf(run(17, 16))).toEqual(['slotEnd']);
  expect(await fieldsOf(run(16, 17, 90))).toEqual(['minutes']);
  expect(await fieldsOf(run(16, 17, 0))).toEqual(['minutes']);
  expect(await fieldsOf(run(-13, -11))).toEqual(['slotStart']);
  expect(await fieldsOf({ ...run(16, 17), priceCents: -1 })).toEqual(['priceCents']);
});

test('only a free slot can be removed, and its old booking keeps its time', async () => {
  const [staff, member, slot] = [
    await facility.staff(),
    await facility.member(),
    await publishSlot(facility),
  ];
  const { id } = await member.call('book', { slotId: slot.id });
  expect((await member.call('listSlots', { show: 'free' })).items).toEqual([]);
  expect((await staff.refused('removeSlot', slot)).status).toBe(409);

  await member.call('cancelBooking', { id });
  expect((await member.refused('removeSlot', slot)).status).toBe(403);
  await staff.call('removeSlot', { id: slot.id });
  expect((await member.call('listSlots')).items).toEqual([]);
  expect(await member.call('getBooking', { id })).toMatchObject({ slotId: null, slotStart: slot.slotStart });
});

test('the list pages without loss, though the last row of a page goes, and drops started slots', async () => {
  const staff = await facility.staff();
  const { items: all } = await staff.call('publishSlotRun', run(6, 22, 15));
  const first = await staff.call('listSlots');
  await staff.call('removeSlot', { id: first.items.at(-1)!.id });
  const second = await staff.call('listSlots', { cursor: first.next! });
  expect([...first.items, ...second.items]).toEqual(all);
  expect(second.next).toBeNull();

  facility.clock.set(all[0]!.slotStart + 15 * HOUR);
  expect((await staff.call('listSlots', { cursor: 'nonsense_1e99' })).items).toEqual(all.slice(-3));
});
