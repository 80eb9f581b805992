import { userSchema } from "@mantel/contract/accounts";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useQuery } from "../../api/query";
import { savedStateAtom, updateAccountAtom } from "../../api/saved-servers";

/** Keeps the saved account's name and role current, as an administrator can change them after a sign-in. */
export function useAccountRefresh(): void {
  const { data: user } = useQuery("/api/account", userSchema, { isPersisted: false });
  const { activeServerId } = useAtomValue(savedStateAtom);
  const updateAccount = useSetAtom(updateAccountAtom);
  useEffect(() => {
    if (user && activeServerId) updateAccount(activeServerId, user.id, user);
  }, [user, activeServerId, updateAccount]);
}
