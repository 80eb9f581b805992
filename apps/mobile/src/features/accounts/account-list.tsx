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

interface AccountListProps {
  /** Closes the sheet or the step that shows the list. Without it, each server also leads to its address. */
  onClose?: () => void;
}

/** Every saved server with its accounts. */
export function AccountList({ onClose }: AccountListProps): ReactNode {
  const servers = useAtomValue(savedServersAtom);
  const { activeServerId, activeAccountId } = useAtomValue(savedStateAtom);
  const selectAccount = useSetAtom(selectAccountAtom);
  const selectServer = useSetAtom(selectServerAtom);

  return servers.map(({ id: serverId, name, baseUrl, accounts }) => (
    <ListGroup key={serverId} title={name} isTranslucent={onClose !== undefined}>
      {accounts.map((account) => {
        const isActive = serverId === activeServerId && account.id === activeAccountId;
        return (
          <AccountRow
            key={account.id}
            serverId={serverId}
            account={account}
            isActive={isActive}
            onPress={isActive ? onClose : () => selectAccount({ serverId, accountId: account.id })}
          />
        );
      })}
      {!onClose && (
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
      <AccountList onClose={goBack} />
    </Sheet>
  );
}
