import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { monitorConnectivity } from './connectivity';

const HEALTH_URL = 'https://countersign.test/health';

function reportStates(...states) {
  monitorConnectivity(HEALTH_URL);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach(listener);
}

beforeEach(() => onlineManager.setOnline(true));

it('checks reachability against our server only', () => {
  monitorConnectivity(HEALTH_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: HEALTH_URL, useNativeReachability: false }),
  );
});

it('is offline without a network', () => {
  reportStates({ isConnected: false, isInternetReachable: null });

  expect(onlineManager.isOnline()).toBe(false);
});

it('is offline while the server is unreachable', () => {
  reportStates({ isConnected: true, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays offline until a check succeeds', () => {
  reportStates(
    { isConnected: false, isInternetReachable: false },
    { isConnected: true, isInternetReachable: null },
  );

  expect(onlineManager.isOnline()).toBe(false);
});

it('is online again once the server answers', () => {
  reportStates(
    { isConnected: true, isInternetReachable: false },
    { isConnected: true, isInternetReachable: true },
  );

  expect(onlineManager.isOnline()).toBe(true);
});
