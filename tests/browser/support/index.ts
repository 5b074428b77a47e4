export { expect } from '@playwright/test';
export { button, field, pushBanner, shown, signInAs, signInByForm, untilSaved } from './app';
export { test } from './fixtures';
export { expectSoundScreen } from './soundScreen';
