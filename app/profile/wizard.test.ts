import type { User } from '@/domain/contract/accounts';
import { openWizard, wizardReducer } from './wizard';

const newcomer = openWizard({
  missingFields: ['dob', 'name', 'phone'],
  roles: [],
  coachRequested: false,
} as unknown as User);

test('a saved page stays in the count and can be gone back to', () => {
  const onName = wizardReducer(newcomer, { type: 'saved', missing: ['name', 'phone'] });
  expect(onName).toMatchObject({ steps: ['dob', 'name', 'phone', 'roles'], index: 1 });
  expect(wizardReducer(onName, { type: 'back' }).index).toBe(0);
});

test('a page answered on another device is dropped, and the next takes its place', () => {
  const onName = wizardReducer(newcomer, { type: 'saved', missing: ['name', 'phone'] });
  expect(wizardReducer(onName, { type: 'answeredElsewhere', missing: ['phone'] })).toMatchObject({
    steps: ['dob', 'phone', 'roles'],
    index: 1,
  });
});

test('a save that finds the rest already answered runs on to the roles', () => {
  expect(wizardReducer(newcomer, { type: 'saved', missing: [] })).toMatchObject({
    steps: ['dob', 'roles'],
    index: 1,
  });
});
