import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import Plus from "lucide-react-native/icons/plus";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { savedServersAtom, savedStateAtom } from "../../data/saved-servers";
import { selectAccountAtom, selectServerAtom } from "../../data/session";
import { ListGroup, ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { AccountRow } from "./account-row";

/** Every saved server with its accounts. Outside a sheet, each server also leads to its address. */
export function AccountList({ isInSheet = false }: { isInSheet?: boolean }): ReactNode {
  const servers = useAtomValue(savedServersAtom);
  const { activeServerId, activeAccountId } = useAtomValue(savedStateAtom);
  const selectAccount = useSetAtom(selectAccountAtom);
  const selectServer = useSetAtom(selectServerAtom);
  const onPressActive = isInSheet ? goBack : undefined;

  return servers.map(({ id: serverId, name, baseUrl, accounts }) => (
    <ListGroup key={serverId} title={name} isTranslucent={isInSheet}>
      {accounts.map((account) => {
        const isActive = serverId === activeServerId && account.id === activeAccountId;
        return (
          <AccountRow
            key={account.id}
            serverId={serverId}
            account={account}
            isActive={isActive}
            onPress={isActive ? onPressActive : () => selectAccount({ serverId, accountId: account.id })}
          />
        );
      })}
      {!isInSheet && (
        <ListRow
          title="Server"
          icon={Server}
          value={baseUrl.replace(/^https?:\/\//, "")}
          onPress={() => router.push(`/server/${serverId}`)}
        />
      )}
      <ListRow title="Add account" icon={Plus} trailing={null} onPress={() => selectServer(serverId)} />
      {serverId === servers.at(-1)?.id && (
        <ListRow title="Add another server" icon={Plus} trailing={null} onPress={() => selectServer(null)} />
      )}
    </ListGroup>
  ));
}

export function SwitchAccountSheet(): ReactNode {
  return (
    <Sheet title="Switch account">
      <AccountList isInSheet />
    </Sheet>
  );
}
