import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderScreen';

import { ChangePasswordScreen } from './ChangePasswordScreen';

async function fillPasswords({ newPassword = 'correct horse 2', response = null, isOnline } = {}) {
  const routes = { 'POST /auth/password': response };
  const result = await renderScreen(ChangePasswordScreen, { routes, isOnline });
  fireEvent.changeText(screen.getByLabelText('Current password'), 'correct horse 1');
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  return result;
}

it('shows which rules the new password meets', async () => {
  await fillPasswords({ newPassword: 'only letters' });

  expect(screen.getByLabelText('At least 10 characters: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('A letter: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('A digit: missing')).toBeOnTheScreen();
});

it('disables Save password while a rule is unmet', async () => {
  await fillPasswords({ newPassword: 'only letters' });

  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
});

it('needs a connection', async () => {
  await fillPasswords({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('sends both passwords and goes back', async () => {
  const { api, getCurrentRoute } = await fillPasswords();

  await pressControl('button', 'Save password');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(api.requests[0].body).toEqual({
    currentPassword: 'correct horse 1',
    newPassword: 'correct horse 2',
  });
});

it('keeps the input after a wrong current password', async () => {
  await fillPasswords({ response: createErrorResponse(422, 'wrong_password') });

  await pressControl('button', 'Save password');

  expect(await screen.findByRole('alert', { name: /current password/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('correct horse 2');
});
