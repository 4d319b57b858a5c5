import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

const OFFLINE_CHECK_INTERVAL_MS = 3_000;
const CHECK_TIMEOUT_MS = 8_000;

/** Defines "online" as "`healthUrl` answers", so an unreachable server counts as no network. */
export function monitorConnectivity(healthUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: OFFLINE_CHECK_INTERVAL_MS,
    reachabilityRequestTimeout: CHECK_TIMEOUT_MS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Both values are null while NetInfo determines them; the previous result holds until then.
      if (isConnected === false) {
        setOnline(false);
      } else if (isConnected && typeof isInternetReachable === 'boolean') {
        setOnline(isInternetReachable);
      }
    }),
  );
}

/** Starts a reachability check now. While offline, NetInfo already repeats it. */
export function checkConnectivity(): void {
  if (onlineManager.isOnline()) {
    void NetInfo.refresh();
  }
}
