import { act, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { createErrorResponse, NETWORK_FAILURE } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';
import { setOnline } from '@/testing/renderScreen';

import { signOut } from './signOut';

const LOGOUT_ROUTE = 'POST /auth/logout';

function getSentTokens(api) {
  return api.getRequests(LOGOUT_ROUTE).map(({ config }) => config.headers.Authorization);
}

async function signOutWithResponse(response) {
  const result = await renderApp({ routes: { [LOGOUT_ROUTE]: response } });
  await act(() => signOut(result.adapters, 'signed_out'));
  return result;
}

it('repeats an offline sign-out once the server is reachable', async () => {
  const { api } = await signOutWithResponse(NETWORK_FAILURE);
  setOnline(false);

  await act(async () => setOnline(true));

  expect(getSentTokens(api)).toEqual(['Bearer stored-token', 'Bearer stored-token']);
});

it('repeats an offline sign-out at the next launch, without restoring its session', async () => {
  const { adapters } = await signOutWithResponse(NETWORK_FAILURE);
  screen.unmount();

  const { api } = await renderApp({ adapters });

  expect(getSentTokens(api)).toEqual(['Bearer stored-token']);
  expect(useSessionStore.getState().session).toBeNull();
});

it.each([
  ['accepts', null],
  ['refuses', createErrorResponse(401, 'session_ended')],
])('deletes the token once the server %s it', async (_outcome, response) => {
  const { adapters } = await signOutWithResponse(response);

  expect(await adapters.secureStorage.getItem('signedOutToken')).toBeNull();
});
