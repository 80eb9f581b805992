import { serverInfoSchema, userSchema } from "@mantel/contract/accounts";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useQuery } from "../../api/query";
import { savedStateAtom, updateAccountAtom } from "../../api/saved-servers";
import { refreshServerAtom } from "../../api/session";

/** Keeps the saved account's name and role, and its server's name and version, current. */
export function useAccountRefresh(): void {
  const { data: user } = useQuery("/api/account", userSchema, { isPersisted: false });
  const { activeServerId } = useAtomValue(savedStateAtom);
  const updateAccount = useSetAtom(updateAccountAtom);
  useEffect(() => {
    if (user && activeServerId) updateAccount(activeServerId, user.id, user);
  }, [user, activeServerId, updateAccount]);
  useQuery("/api/info", serverInfoSchema, { isPersisted: false, onResponse: useSetAtom(refreshServerAtom) });
}
