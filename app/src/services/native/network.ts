import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../device';

// By default the library polls a Google URL on iOS. This call must precede the
// first subscription, because it removes all listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkStatus = {
  subscribe: listener =>
    // An unknown state (null) counts as connected, so that requests are tried.
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
