import { facilityForEachTest } from '../../tests/support/facility';
import { newId } from '../models/queries';

const facility = facilityForEachTest();
const words = { title: 'Doors open at 7', body: 'Use the north lot.\n100% of games are on.' };

test('everyone with a login gets their own copy, in order with their other notifications', async () => {
  const [staff, parent] = [await facility.staff(), await facility.member()];
  await parent.call('addChild', { name: 'Ana Ruiz', dob: '2017-03-04' });
  expect(await staff.call('announce', words)).toEqual({ recipients: 2 });
  await staff.call('setRoles', { id: parent.id, roles: ['coach'] });
  await staff.call('announce', { ...words, title: 'Later' });

  const { items } = await parent.call('listNotifications');
  expect(items).toMatchObject([
    { title: 'Later' },
    { type: 'roles_changed' },
    { ...words, type: 'announcement', userId: parent.id, read: false, createdAt: facility.clock.now() },
  ]);
  await parent.call('readNotification', items[2]);
  expect(await parent.call('countUnread')).toEqual({ count: 2 });
  expect(await staff.call('countUnread')).toEqual({ count: 2 });
});

test('it reaches 20,000 members', async () => {
  const staff = await facility.staff();
  for (let batch = 0; batch < 10; batch += 1) {
    const ids = Array.from({ length: 2000 }, newId);
    await facility.services.writer((db) =>
      db
        .insertInto('users')
        .values(ids.map((id) => ({ id, email: `${id}@example.com`, createdAt: 0 })))
        .execute(),
    );
  }
  expect(await staff.call('announce', words)).toEqual({ recipients: 20_001 });
});
