import type { Network, NetworkState } from "@mantel/mobile/src/platform/types";

function readNetworkState(): NetworkState {
  return { isConnected: navigator.onLine, isCellular: false };
}

export const browserNetwork: Network = {
  getState: () => Promise.resolve(readNetworkState()),
  subscribe: (listener) => {
    const controller = new AbortController();
    for (const eventName of ["online", "offline"]) {
      window.addEventListener(eventName, () => listener(readNetworkState()), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
