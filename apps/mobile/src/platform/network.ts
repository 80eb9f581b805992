import * as ExpoNetwork from "expo-network";
import type { Network, NetworkState } from "./types";

// `isInternetReachable` is ignored: Android reports false on a LAN without internet, where the server answers.
function convertNetworkState(state: ExpoNetwork.NetworkState): NetworkState {
  return {
    isConnected: state.isConnected ?? true,
    isCellular: state.type === ExpoNetwork.NetworkStateType.CELLULAR,
  };
}

export const network: Network = {
  getState: async () => convertNetworkState(await ExpoNetwork.getNetworkStateAsync()),
  subscribe: (listener) => {
    const subscription = ExpoNetwork.addNetworkStateListener((state) => listener(convertNetworkState(state)));
    return () => subscription.remove();
  },
};
