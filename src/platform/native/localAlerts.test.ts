import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createLocalAlerts } from './localAlerts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const ALERT = {
  id: 'notification-1',
  title: 'R&D <pilot>',
  body: 'Approved',
  url: 'countersign://flows/1',
  channelName: 'Requests',
};
const NOTIFICATION = { data: { url: ALERT.url } };

function emitForegroundEvent(type) {
  const [handleEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('maps authorization status %d to %s', async (authorizationStatus, expected) => {
  jest.mocked(notifee.requestPermission).mockResolvedValue({ authorizationStatus });

  expect(await createLocalAlerts().requestPermission()).toBe(expected);
});

it('displays an alert that opens the app and carries its URL', async () => {
  await createLocalAlerts().showAlert(ALERT);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0]).toMatchObject({
    data: { url: ALERT.url },
    android: { pressAction: { id: 'default' } },
  });
});

it('escapes the text only on Android, which renders it as HTML', async () => {
  await createLocalAlerts().showAlert(ALERT);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].title).toBe(
    Platform.select({ ios: 'R&D <pilot>', android: 'R&#38;D &#60;pilot&#62;' }),
  );
});

it('passes the URL of a pressed alert to the listener', async () => {
  const listener = jest.fn();
  createLocalAlerts().onPress(listener);

  await emitForegroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledWith(ALERT.url);
});

it('ignores a dismissed alert', async () => {
  const listener = jest.fn();
  createLocalAlerts().onPress(listener);

  await emitForegroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers the press that launched the app once', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({ notification: NOTIFICATION });
  const localAlerts = createLocalAlerts();
  await emitForegroundEvent(EventType.PRESS);
  const listener = jest.fn();

  localAlerts.onPress(listener);
  localAlerts.onPress(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[ALERT.url]]));
});
