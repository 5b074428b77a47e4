import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';
import { reportCrash } from './crashReports';

// One change at a time, or a quick return would remember full brightness as the member's own.
let changes: Promise<void> = Promise.resolve();
let ownLevel: number | undefined;

export function raiseBrightness(): void {
  changes = changes
    .then(async () => {
      ownLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(1);
    })
    .catch(reportCrash);
}

export function restoreBrightness(): void {
  changes = changes
    .then(async () => {
      if (ownLevel === undefined) return;
      // On Android a set level would keep overriding automatic brightness.
      await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(ownLevel));
      ownLevel = undefined;
    })
    .catch(reportCrash);
}
