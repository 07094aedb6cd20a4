import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Reports the present state, then each change. Returns how to stop. */
  watch(listener: (online: boolean) => void): () => void;
}

export const phoneNetwork: Network = {
  watch(listener) {
    const report = (state: NetworkState): void => listener(state.isInternetReachable !== false);
    getNetworkStateAsync().then(report, () => undefined);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
};
