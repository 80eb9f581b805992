import { useAtomValue, useSetAtom } from "jotai";
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import { SWRConfig } from "swr";
import { usePlatform } from "../platform/context";
import type { AccountStores } from "./account-stores";
import { updateServerAtom } from "./saved-servers";
import { activeStoresAtom, openAccountAtom, type AccountReference } from "./session";
import { startSynchronization } from "./synchronization";

type SwrConfiguration = Parameters<typeof SWRConfig>[0]["value"];

const AccountContext = createContext<AccountStores | null>(null);

/** SWR keeps only the state of each request; `ResponseStore` keeps the responses. */
function createSwrConfiguration({
  store,
  pendingWrites,
  invalidationCountAtom,
}: AccountStores): SwrConfiguration {
  return {
    provider: () => new Map(),
    initFocus(revalidate) {
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState !== "active") return;
        void pendingWrites.flush();
        revalidate();
      });
      return () => subscription.remove();
    },
    initReconnect: (revalidate) => store.sub(invalidationCountAtom, revalidate),
    focusThrottleInterval: 0,
    dedupingInterval: 0,
    // Any other value starts a timer for each request, for an `onLoadingSlow` that the app doesn't use.
    loadingTimeout: 0,
  };
}

/** Hands the active account's stores to its routes. Routes that are closing after a sign-out keep them. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { network } = usePlatform();
  const updateServer = useSetAtom(updateServerAtom);
  const activeStores = useAtomValue(activeStoresAtom);
  const [stores, setStores] = useState(activeStores);
  if (activeStores && activeStores !== stores) setStores(activeStores);
  const configuration = useMemo(() => stores && createSwrConfiguration(stores), [stores]);
  useEffect(() => {
    if (!activeStores) return;
    return startSynchronization(activeStores, network, (update) =>
      updateServer(activeStores.serverId, () => update),
    );
  }, [activeStores, network, updateServer]);
  useEffect(() => activeStores?.downloads?.start(), [activeStores]);
  if (!stores || !configuration) return null;
  return (
    <AccountContext key={stores.key} value={stores}>
      <SWRConfig value={configuration}>{children}</SWRConfig>
    </AccountContext>
  );
}

export function useAccount(): AccountStores {
  const stores = use(AccountContext);
  if (!stores) throw new Error("useAccount requires an AccountProvider");
  return stores;
}

/** The stores of any saved account, whether it is active or not. */
export function useSavedAccount({ serverId, accountId }: AccountReference): AccountStores {
  const openAccount = useSetAtom(openAccountAtom);
  return useMemo(() => openAccount({ serverId, accountId }), [openAccount, serverId, accountId]);
}

/** True while the server can't be reached. A LAN without internet is online. */
export function useIsOffline(): boolean {
  return useAtomValue(useAccount().isOfflineAtom);
}
