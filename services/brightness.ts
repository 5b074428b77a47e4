import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';
import { reportCrash } from './crashReports';
import { oneAtATime } from './oneAtATime';

// Or a quick return would remember full brightness as the member's own.
const inTurn = oneAtATime();
let ownLevel: number | undefined;

export function raiseBrightness(): void {
  inTurn(async () => {
    ownLevel ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }).catch(reportCrash);
}

export function restoreBrightness(): void {
  inTurn(async () => {
    if (ownLevel === undefined) return;
    // On Android a set level would keep overriding automatic brightness.
    await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(ownLevel));
    ownLevel = undefined;
  }).catch(reportCrash);
}
