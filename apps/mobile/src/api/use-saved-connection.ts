import { useSetAtom } from "jotai";
import { useMemo } from "react";
import type { Connection } from "./connection";
import { openConnectionAtom, type AccountReference } from "./session";

/** The connection of any saved account, whether it is active or not. */
export function useSavedConnection({ serverId, accountId }: AccountReference): Connection {
  const openConnection = useSetAtom(openConnectionAtom);
  return useMemo(() => openConnection({ serverId, accountId }), [openConnection, serverId, accountId]);
}
