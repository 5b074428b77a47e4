import { Linking } from 'react-native';

/** The phone's QR reader is built in. */
export async function loadQrReader(): Promise<void> {}

export const cameraSettings: { advice: string; open?: () => Promise<void> } = {
  advice: 'Allow the camera for Tipoff in Settings, then come back.',
  open: () => Linking.openSettings(),
};
