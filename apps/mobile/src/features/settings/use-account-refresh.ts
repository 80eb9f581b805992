import { useAtomValue, useStore } from "jotai";
import { useEffect } from "react";
import { getAccount, getServerInfo } from "../../api/accounts";
import { savedStateAtom, updateAccountAtom } from "../../data/saved-servers";
import { refreshServerAtom } from "../../data/session";
import { useQuery } from "../../data/use-query";

/** Keeps the saved account's name and role, and its server's name and version, current. */
export function useAccountRefresh(): void {
  const { data: user } = useQuery(getAccount(), { isPersisted: false });
  const { data: serverInfo } = useQuery(getServerInfo(), { isPersisted: false });
  const { activeServerId } = useAtomValue(savedStateAtom);
  const store = useStore();
  useEffect(() => {
    if (user && activeServerId) store.set(updateAccountAtom, activeServerId, user.id, user);
  }, [store, user, activeServerId]);
  useEffect(() => serverInfo && store.set(refreshServerAtom, serverInfo), [store, serverInfo]);
}
