import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../lib/services';

/**
 * Reports whether the phone has a network. `isInternetReachable` is not used: it needs a probe to a third-party
 * host on iOS and can be wrong for a minute after resume. An unknown state counts as online.
 */
export function createNetInfoConnectivity(): ConnectivityService {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
}
