import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderScreen';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';

const EMAIL = 'maya@alder.example';

async function requestCode(response) {
  const result = await renderScreen(ForgotPasswordScreen, {
    user: null,
    params: { email: EMAIL },
    routes: { 'POST /auth/forgot': response },
  });
  await pressControl('button', 'Send code');
  return result;
}

it('asks for the mailed code on a trusted device', async () => {
  const { getCurrentRoute } = await requestCode({ challenge: 'challenge-1' });

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'ResetPassword',
      params: { challenge: 'challenge-1', email: EMAIL },
    }),
  );
});

it('points to the administrator on an untrusted device', async () => {
  await requestCode(createErrorResponse(403, 'device_not_trusted'));

  expect(await screen.findByRole('alert', { name: /ask your administrator/ })).toBeOnTheScreen();
});
