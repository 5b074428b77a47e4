import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { facilityForEachTest } from '@/tests/support/facility';
import { passesFor } from '@/tests/support/passes';
import { press, startApp } from '@/tests/support/phone';

// Jest cannot load a lazy screen.
jest.mock('@/app/navigation/routes/desk', () => {
  const { StaffCheckIn } = jest.requireActual('@/app/navigation/routes/desk').deskScreens;
  return {
    deskScreens: {
      StaffCheckIn: { ...StaffCheckIn, component: jest.requireActual('./CheckInScreen').default },
    },
  };
});

const mockPermission = { granted: true };
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => mockPermission },
}));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});

const facility = facilityForEachTest();

test('a pass that the camera reports 30 times is checked in and synced once', async () => {
  mockPermission.granted = true;
  const [kai] = await passesFor(facility, 'Kai Begay');
  const staff = await facility.staff();
  startApp(facility, staff, 'staff/check-in');
  await screen.findByText(/2 passes/);
  await press('Scan pass QR');
  await screen.findByText('Ready');
  const { onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
  await act(async () => Array.from({ length: 30 }, () => onBarcodeScanned({ data: kai })));

  await screen.findByText('Synced');
  expect(screen.getByText('Checked in')).toBeTruthy();
  expect((await staff.call('listCheckIns')).items).toMatchObject([{ name: 'Kai Begay', duplicate: false }]);
});

test('a denied camera is explained, with a link to the phone’s settings', async () => {
  mockPermission.granted = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  startApp(facility, await facility.staff(), 'staff/check-in');
  await press('Scan pass QR');
  await screen.findByText('Check-in needs the camera');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
