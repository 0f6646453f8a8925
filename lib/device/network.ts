import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '@/lib/services';

// By default, NetInfo polls a Google host on iOS for `isInternetReachable`, which is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  watchConnection(onChange) {
    let wasConnected: boolean | undefined;
    const removeListener = NetInfo.addEventListener((state) => {
      // Null means unknown, which must not disable the actions that need a network.
      const isConnected = state.isConnected !== false;
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      onChange(isConnected);
    });
    // iOS delivers no network event to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void NetInfo.refresh();
    });
    return () => {
      removeListener();
      appStateSubscription.remove();
    };
  },
};
