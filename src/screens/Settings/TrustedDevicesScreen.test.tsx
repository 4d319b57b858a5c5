import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { NETWORK_FAILURE } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { renderScreen, setOnline } from '@/testing/renderScreen';

import { TrustedDevicesScreen } from './TrustedDevicesScreen';

const DEVICE = { platform: 'ios', isTrusted: true, lastSeenAt: '2020-03-05T12:00:00Z' };
const CURRENT_DEVICE = { ...DEVICE, id: 'device-1', label: 'iPhone 17', isCurrent: true };
const OTHER_DEVICE = { ...DEVICE, id: 'device-2', label: 'iPad Air', isCurrent: false };

function renderDevices(revokeResponse = null) {
  return renderScreen(TrustedDevicesScreen, {
    routes: { 'GET /devices': [CURRENT_DEVICE, OTHER_DEVICE], 'DELETE /devices/*': revokeResponse },
  });
}

async function confirmRevocation() {
  await screen.findByRole('heading', { name: /^Revoke / });
  await userEvent.press(screen.getAllByRole('button', { name: 'Revoke' }).at(-1));
}

it('marks this device and says when the others were last seen', async () => {
  await renderDevices();

  expect(await screen.findByText('This device')).toBeOnTheScreen();
  expect(screen.getByText(/^Last seen . Mar 2020/)).toBeOnTheScreen();
});

it('asks before it revokes', async () => {
  const { api } = await renderDevices();

  await pressControl('button', 'Revoke iPad Air');

  expect(await screen.findByText('Revoke iPad Air?')).toBeOnTheScreen();
  expect(api.getRequests('DELETE /devices/*')).toEqual([]);
});

it('removes a revoked device from the list', async () => {
  const { api } = await renderDevices();
  await pressControl('button', 'Revoke iPad Air');
  api.setRoute('GET /devices', [CURRENT_DEVICE]);

  await confirmRevocation();

  await waitFor(() => expect(screen.queryByText('iPad Air')).not.toBeOnTheScreen());
  expect(api.getRequests('DELETE /devices/device-2')).toHaveLength(1);
});

it('explains a failed revocation', async () => {
  await renderDevices(NETWORK_FAILURE);

  await pressControl('button', 'Revoke iPad Air');
  await confirmRevocation();

  expect(await screen.findByRole('alert', { name: /No network/ })).toBeOnTheScreen();
});

it('disables Revoke while offline', async () => {
  await renderDevices();
  const button = await screen.findByRole('button', { name: 'Revoke iPad Air' });

  setOnline(false);

  expect(button).toBeDisabled();
});

it('signs out when this device is revoked', async () => {
  await renderApp({ routes: { 'GET /devices': [CURRENT_DEVICE], 'DELETE /devices/*': null } });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressControl('button', 'Trusted devices');

  await pressControl('button', 'Revoke this device');
  await confirmRevocation();

  await waitFor(() => expect(useSessionStore.getState().endReason).toBe('device_revoked'));
});
