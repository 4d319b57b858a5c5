import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSessionToken } from '@/stores/session';
import { createProfile } from '@/testing/factories';
import { pressControl } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderScreen';

import { ResetPasswordScreen } from './ResetPasswordScreen';

async function fillReset(newPassword) {
  await renderScreen(ResetPasswordScreen, {
    user: null,
    params: { challenge: 'challenge-1', email: 'maya@alder.example' },
    routes: { 'POST /auth/reset': { token: 'new-token' }, 'GET /me': createProfile() },
  });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482913');
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
}

it('disables Save password while a rule is unmet', async () => {
  await fillReset('short1');

  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
});

it('signs in once the password is reset', async () => {
  await fillReset('correct horse 1');

  await pressControl('button', 'Save password');

  await waitFor(() => expect(getSessionToken()).toBe('new-token'));
});
