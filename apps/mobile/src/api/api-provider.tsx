import { createStore, Provider, useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { SWRConfig, type SWRConfiguration } from "swr";
import { usePlatform } from "../platform/context";
import type { PlatformAdapters } from "../platform/types";
import { providedPlatformAtom, savedStateAtom } from "./saved-servers";
import { activeConnectionAtom, refreshServerAtom, selectServerAtom, unlockAccountAtom } from "./session";
import { startSynchronization } from "./synchronization";

/** SWR's own triggers need a browser; `startSynchronization` and `useRevalidation` replace them. */
const SWR_CONFIGURATION = {
  provider: () => new Map(),
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  dedupingInterval: 0,
  // Any other value starts a timer for each request, for an `onLoadingSlow` that the app doesn't use.
  loadingTimeout: 0,
} satisfies SWRConfiguration & { provider: unknown };

function createSessionStore(platform: PlatformAdapters): ReturnType<typeof createStore> {
  const store = createStore();
  store.set(providedPlatformAtom, platform);
  const { servers, activeServerId } = store.get(savedStateAtom);
  // A television that several people share starts at its profile picker.
  const isShared = platform.isTelevision && servers.flatMap(({ accounts }) => accounts).length > 1;
  if (isShared) store.set(selectServerAtom, activeServerId);
  else store.set(unlockAccountAtom, null);
  return store;
}

function Synchronization(): null {
  const { network } = usePlatform();
  const connection = useAtomValue(activeConnectionAtom);
  const refreshServer = useSetAtom(refreshServerAtom);
  useEffect(
    () => (connection ? startSynchronization(connection, network, refreshServer) : undefined),
    [connection, network, refreshServer],
  );
  return null;
}

/** Provides the app's jotai store and SWR cache. Render it inside `PlatformContext`. */
export function ApiProvider({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const [store] = useState(() => createSessionStore(platform));
  return (
    <Provider store={store}>
      <SWRConfig value={SWR_CONFIGURATION}>
        <Synchronization />
        {children}
      </SWRConfig>
    </Provider>
  );
}
