import { useIsFocused } from '@react-navigation/native';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/space';
import { type CameraState, usePassCamera } from '@/hooks/camera';
import { useScanner } from '@/hooks/checkIns';
import { cameraSettings } from '@/services/scanner';
import { ScanBanner } from './ScanBanner';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

const FAILURES: Partial<Record<CameraState, string>> = {
  failed: 'The camera did not start. Close other apps that use it, then try again.',
  noReader: 'The QR reader has not loaded yet. Connect once, then try again.',
};

export function Scanner(): ReactElement {
  const camera = usePassCamera();
  if (camera.state === 'open') return <OpenCamera onClose={camera.close} onFail={camera.fail} />;

  return (
    <>
      {camera.state === 'denied' && (
        <Notice
          kind="error"
          title="Check-in needs the camera"
          message={`It only reads the pass’s QR code, and keeps no pictures. ${cameraSettings.advice}`}
          action={cameraSettings.open && { label: 'Open settings', onPress: cameraSettings.open }}
        />
      )}
      <Notice kind="error" message={FAILURES[camera.state]} />
      <Button
        label="Scan pass QR"
        busy={camera.state === 'opening'}
        busyLabel="Opening camera"
        onPress={camera.open}
      />
    </>
  );
}

/** The banner and the memory of what is in view both end with the camera, so a pass shown again is read again. */
function OpenCamera({ onClose, onFail }: { onClose: () => void; onFail: () => void }): ReactElement {
  const focused = useIsFocused();
  const { verdict, onRead } = useScanner();
  return (
    <>
      <ScanBanner verdict={verdict} />
      <View aria-hidden style={styles.viewfinder}>
        {focused && (
          <CameraView
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onRead(data)}
            onMountError={onFail}
            style={styles.camera}
          />
        )}
      </View>
      <Button label="Close camera" variant="pale" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 3 / 2,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  camera: { flex: 1 },
});
