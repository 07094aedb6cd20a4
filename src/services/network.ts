import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Reports the present state, then each change. Returns how to stop. */
  watch(listener: (online: boolean) => void): () => void;
}

export const phoneNetwork: Network = {
  watch(listener) {
    const report = (state: NetworkState): void => listener(state.isInternetReachable !== false);
    // The first reading can take seconds, and must not undo a change heard meanwhile.
    let changed = false;
    getNetworkStateAsync().then(
      (state) => {
        if (!changed) report(state);
      },
      () => undefined,
    );
    const subscription = addNetworkStateListener((state) => {
      changed = true;
      report(state);
    });
    return () => subscription.remove();
  },
};
