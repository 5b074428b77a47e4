import * as system from 'expo-notifications';
import { openTray, showInTray } from './tray';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const message = { id: 'n1', type: 'entry_changed', title: 'Registered', body: 'Heat 10U', linkId: 'e1' };

afterEach(() => jest.clearAllMocks());

test('the first message asks leave and shows, and a tap gives it back', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  system.requestPermissionsAsync.mockResolvedValue({ granted: true });
  const onTap = jest.fn();
  const close = openTray(onTap);

  expect(await showInTray(message)).toBe(true);
  const [request] = system.scheduleNotificationAsync.mock.calls[0];
  expect(request.content).toMatchObject({ title: 'Registered', body: 'Heat 10U' });
  system.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } });
  expect(onTap).toHaveBeenCalledWith(message);

  close();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('once refused it does not ask again, and leaves the message to the app', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await showInTray(message)).toBe(false);
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});
