export { expect } from '@playwright/test';
export { button, field, shown, signInAs, signInByForm } from './app';
export { test } from './fixtures';
export { expectSoundScreen } from './soundScreen';
