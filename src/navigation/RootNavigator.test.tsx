import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { pressControl } from '@/testing/interactions';
import { createDashboard } from '@/testing/listFactories';
import { renderApp } from '@/testing/renderApp';

import { linking } from './linking';

describe('tab bar', () => {
  const routes = { 'GET /dashboard': createDashboard() };

  beforeEach(() => jest.useFakeTimers());

  it('includes the number of waiting requests in the name of the Inbox tab', async () => {
    await renderApp({ routes });

    expect(await screen.findByRole('tab', { name: 'Inbox, 4 waiting' })).toBeOnTheScreen();
  });

  it('selects the pressed tab', async () => {
    await renderApp({ routes });

    await pressControl('tab', 'Inbox, 4 waiting');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(/^Inbox/);
  });
});

describe('deep links', () => {
  it.each([
    ['flows/abc', { name: 'FlowDetail', params: { flowId: 'abc' } }],
    ['leave/abc', { name: 'LeaveDetail', params: { requestId: 'abc' } }],
  ])('opens %s above the tabs', (path, expectedRoute) => {
    const state = getStateFromPath(path, linking.config);

    expect(state.routes).toMatchObject([{ name: 'Tabs' }, expectedRoute]);
  });

  it('opens inbox as a tab', () => {
    const state = getStateFromPath('inbox', linking.config);

    expect(state.routes).toMatchObject([{ name: 'Tabs', state: { routes: [{ name: 'Inbox' }] } }]);
  });
});
