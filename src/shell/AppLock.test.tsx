import { screen, userEvent } from '@testing-library/react-native';

import { setPreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { createSignedInAdapters, renderApp, setAppState } from '@/testing/renderApp';

import { LOCK_DELAY_MS } from './useAppLock';

const queryLockScreen = () => screen.queryByText('Countersign is locked');

/** The user passes the prompt at launch only if `passesFirstPrompt`, and fails every later one. */
async function renderWithLock({ passesFirstPrompt }) {
  await setPreferences({ isAppLockEnabled: true });
  const adapters = await createSignedInAdapters();
  adapters.biometrics.authenticate.mockResolvedValue(false);
  adapters.biometrics.authenticate.mockResolvedValueOnce(passesFirstPrompt);
  return renderApp({ adapters });
}

async function leaveAppFor(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

it('does not lock by default', async () => {
  const { adapters } = await renderApp();

  await leaveAppFor(LOCK_DELAY_MS);

  expect(adapters.biometrics.authenticate).not.toHaveBeenCalled();
});

it('stays locked at launch if the prompt fails', async () => {
  await renderWithLock({ passesFirstPrompt: false });

  expect(queryLockScreen()).toBeOnTheScreen();
});

it('unlocks when a later prompt passes', async () => {
  const { adapters } = await renderWithLock({ passesFirstPrompt: false });
  adapters.biometrics.authenticate.mockResolvedValue(true);

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(queryLockScreen()).not.toBeOnTheScreen();
});

it('covers the content in the background', async () => {
  await renderWithLock({ passesFirstPrompt: true });

  await setAppState('background');

  expect(queryLockScreen()).toBeOnTheScreen();
});

it('stays unlocked after a short absence', async () => {
  await renderWithLock({ passesFirstPrompt: true });

  await leaveAppFor(LOCK_DELAY_MS / 2);

  expect(queryLockScreen()).not.toBeOnTheScreen();
});

it('locks after a long absence', async () => {
  await renderWithLock({ passesFirstPrompt: true });

  await leaveAppFor(LOCK_DELAY_MS);

  expect(queryLockScreen()).toBeOnTheScreen();
});

it('is not unlocked by a short absence', async () => {
  await renderWithLock({ passesFirstPrompt: false });

  await leaveAppFor(1_000);

  expect(queryLockScreen()).toBeOnTheScreen();
});

it('falls back to the password and keeps the drafts', async () => {
  const { adapters } = await renderWithLock({ passesFirstPrompt: false });

  await userEvent.press(screen.getByRole('button', { name: 'Sign in with your password' }));

  expect(useSessionStore.getState().session).toBeNull();
  expect(adapters.fileStore.deleteKeptFiles).not.toHaveBeenCalled();
});
