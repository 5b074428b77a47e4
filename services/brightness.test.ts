import { Platform } from 'react-native';
import { raiseBrightness, restoreBrightness } from './brightness';

let mockLevel: number | 'automatic' = 0.3;
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => (mockLevel === 'automatic' ? 0.3 : mockLevel),
  setBrightnessAsync: async (level) => (mockLevel = level),
  restoreSystemBrightnessAsync: async () => (mockLevel = 'automatic'),
}));
const settled = () => new Promise((resolve) => setTimeout(resolve));

test('brightness goes back to the member’s own, however quickly they come and go', async () => {
  for (const change of [raiseBrightness, raiseBrightness, restoreBrightness, raiseBrightness]) change();
  await settled();
  expect(mockLevel).toBe(1);
  restoreBrightness();
  await settled();
  expect(mockLevel).toBe(Platform.OS === 'android' ? 'automatic' : 0.3);
});
