import NetInfo from '@react-native-community/netinfo';
import type { WatchConnection } from './ports';

export const watchConnection: WatchConnection = (probeUrl, onChange) => {
  // Left alone, the library probes a third party. Any answer from our own backend will do.
  NetInfo.configure({
    reachabilityUrl: probeUrl,
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
};
