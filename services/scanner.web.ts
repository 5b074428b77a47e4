/** Fetches the QR reader from our own server, where expo-camera would go to a CDN at the first scan. */
export async function loadQrReader(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: OWN_COPY, fireImmediately: true });
  } catch (error) {
    // Or the failed download would be remembered.
    purgeZXingModule();
    throw error;
  }
}

const OWN_COPY = { locateFile: (name: string): string => `${process.env.EXPO_BASE_URL}/${name}` };

// A page cannot open the browser's settings.
export const cameraSettings: { advice: string; open?: () => Promise<void> } = {
  advice:
    'Allow the camera in this site’s settings, beside the address bar. The address must start with https.',
};
