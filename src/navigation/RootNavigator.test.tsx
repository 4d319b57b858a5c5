import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { pressControl, typeSearchText } from '@/testing/interactions';
import { createDashboard } from '@/testing/listFactories';
import { renderApp } from '@/testing/renderApp';

import { linking } from './linking';

describe('tab bar', () => {
  const routes = { 'GET /dashboard': createDashboard() };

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

describe('dashboard tiles', () => {
  it.each([/^Awaiting/, /^My pending flows/])(
    'clears the search text of the list behind %s',
    async (tile) => {
      await renderApp({ routes: { 'GET /dashboard': createDashboard() } });
      await pressControl('button', tile);
      await typeSearchText('taxi');
      await pressControl('tab', 'Home');

      await pressControl('button', tile);

      expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
    },
  );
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
