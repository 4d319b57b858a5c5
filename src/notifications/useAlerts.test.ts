import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setPreferences } from '@/stores/preferences';
import { createNotification } from '@/testing/factories';
import { createSignedInAdapters, renderApp } from '@/testing/renderApp';

import { createScriptedPushGateway } from '../../dev/standIns/pushGateway';

async function renderWithPermission(permission) {
  const pushGateway = createScriptedPushGateway([createNotification()]);
  const adapters = { ...(await createSignedInAdapters()), pushGateway };
  adapters.localAlerts.getPermission.mockResolvedValue(permission);
  return { ...(await renderApp({ adapters })), pushGateway, localAlerts: adapters.localAlerts };
}

it('shows a push message as an alert', async () => {
  const { pushGateway, localAlerts } = await renderWithPermission('granted');

  await act(async () => pushGateway.emitNextMessage());

  expect(localAlerts.showAlert).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Expense claim #1042',
      body: 'Daniel Reyes asked for your approval',
    }),
  );
});

it('shows no alert without the permission', async () => {
  const { pushGateway, localAlerts } = await renderWithPermission('denied');

  await act(async () => pushGateway.emitNextMessage());

  expect(localAlerts.showAlert).not.toHaveBeenCalled();
});

it('opens the item of a pressed alert', async () => {
  const { localAlerts, getCurrentRoute } = await renderWithPermission('granted');

  await act(async () => localAlerts.pressAlert('countersign://flows/flow-1'));

  expect(getCurrentRoute()).toMatchObject({ name: 'FlowDetail', params: { flowId: 'flow-1' } });
});

it('opens the item of the alert that launched the app', async () => {
  const adapters = await createSignedInAdapters();
  adapters.localAlerts.onPress = (listener) => {
    listener('countersign://flows/flow-1');
    return () => {};
  };

  const { getCurrentRoute } = await renderApp({ adapters });

  expect(getCurrentRoute()).toMatchObject({ name: 'FlowDetail', params: { flowId: 'flow-1' } });
});

it('schedules the background check', async () => {
  const { adapters } = await renderApp();

  expect(adapters.backgroundCheck.schedule).toHaveBeenCalledTimes(1);
});

it('gives a reason before the system asks for the permission', async () => {
  const { localAlerts } = await renderWithPermission('undetermined');

  expect(await screen.findByText('Know when you’re needed')).toBeOnTheScreen();
  expect(localAlerts.requestPermission).not.toHaveBeenCalled();
});

it('asks the system once the user agrees', async () => {
  const { localAlerts } = await renderWithPermission('undetermined');

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on alerts' }));

  await waitFor(() => expect(localAlerts.requestPermission).toHaveBeenCalledTimes(1));
});

it('does not ask a second time', async () => {
  await setPreferences({ hasAnsweredAlertPrompt: true });

  await renderWithPermission('denied');

  expect(screen.queryByText('Know when you’re needed')).not.toBeOnTheScreen();
});
