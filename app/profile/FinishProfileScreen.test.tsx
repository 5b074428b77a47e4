import { screen } from '@testing-library/react-native';
import { facilityForEachTest } from '@/tests/support/facility';
import { press, startApp, typeInto } from '@/tests/support/phone';

const facility = facilityForEachTest();

test('a newcomer signs up, answers each page and adds a child', async () => {
  const login = { email: 'dana@example.com', password: 'correct horse' };
  startApp(facility);
  await press('Create account');
  await typeInto('Email', login.email);
  await typeInto('Password', login.password);
  await press('Create account');

  await typeInto('Month', 'April 12, 1988');
  await screen.findByText(/April 12, 1988 · \d+ years old/);
  await press('Next');
  await typeInto('Full name', 'Dana Ruiz');
  await press('Next');
  await typeInto('Phone', '602.555.0142');
  await press('Next');
  await press(/Parent/, 'checkbox');
  await press('Finish');
  await typeInto('Child’s name', 'Ana Ruiz');
  await typeInto('Year', '9/1/2016');
  await press('Add child');
  await press('Done');

  await screen.findByText('Hi, Dana');
  const { user } = await facility.stranger.call('signIn', login);
  expect(user).toMatchObject({ dob: '1988-04-12', phone: '+16025550142', roles: ['parent'] });
  expect(user.childIds).toHaveLength(1);
});

test('Not now leaves the bar, which asks only for what is missing', async () => {
  startApp(facility, await facility.member({ name: 'Dana Ruiz', phone: null, roles: ['player'] }));
  await press('Not now');
  await press(/Finish your profile.*Add your phone number/);
  await screen.findByText('Step 1 of 1');
  await typeInto('Phone', '6025550142');
  await press('Finish');
  await screen.findByText('Hi, Dana');
  expect(screen.queryByText('Finish your profile')).toBeNull();
});

test('a link to the pages takes a complete member Home', async () => {
  startApp(facility, await facility.member({ name: 'Dana Ruiz' }), 'finish-profile');
  await screen.findByText('Hi, Dana');
  expect(screen.queryByText(/Step \d of/)).toBeNull();
});
