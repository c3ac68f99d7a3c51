import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from './appServices';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected === true);
    getNetworkStateAsync().then(reportState, () => listener(false));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
