import { act, renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { neverRespond } from '@/testing/fakeApi';
import tokens from '@/theme/tokens.json';

import { OfflineContext } from './OfflineContext';
import { useRefreshControl } from './useRefreshControl';

function renderControl(refresh, { isOffline = false } = {}) {
  const wrapper = ({ children }) => <OfflineContext value={isOffline}>{children}</OfflineContext>;
  return renderHook(() => useRefreshControl(refresh), { wrapper }).result;
}

it('spins while the refetch is pending', async () => {
  const control = renderControl(neverRespond);

  await act(async () => control.current.props.onRefresh());

  expect(control.current.props.refreshing).toBe(true);
});

it('stops spinning when the refetch settles', async () => {
  const control = renderControl(async () => {});

  await act(async () => control.current.props.onRefresh());

  expect(control.current.props.refreshing).toBe(false);
});

it('does not spin for a refetch that is paused offline', async () => {
  const control = renderControl(neverRespond, { isOffline: true });

  await act(async () => control.current.props.onRefresh());

  expect(control.current.props.refreshing).toBe(false);
});

it.each(Object.entries(tokens.colors))('uses the colors of the %s scheme', (scheme, colors) => {
  jest.mocked(useColorScheme).mockReturnValueOnce(scheme);

  const control = renderControl(neverRespond);

  expect(control.current.props).toMatchObject({
    tintColor: colors.textMuted,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
  });
});
