import { useAtomValue } from "jotai";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode } from "react";
import { useSavedAccount } from "../../data/account-provider";
import type { SavedAccount } from "../../data/saved-servers";
import { Avatar } from "../../ui/avatar";
import { Icon } from "../../ui/icon";
import { ListRow } from "../../ui/list";

interface AccountRowProps {
  serverId: string;
  account: SavedAccount;
  isActive?: boolean;
  onPress?: () => void;
}

export function AccountRow({ serverId, account, isActive, onPress }: AccountRowProps): ReactNode {
  const { pinStore } = useSavedAccount({ serverId, accountId: account.id });
  const hasPin = useAtomValue(pinStore.isSetAtom);
  const roleText = account.isAdmin ? "Administrator" : undefined;
  const subtitle = account.isSignedIn ? roleText : "Password needed";
  const lock = hasPin ? <Icon icon={Lock} size={17} color="textTertiary" /> : undefined;
  const state = isActive ? "current account" : hasPin && "PIN needed";
  return (
    <ListRow
      leading={<Avatar name={account.username} />}
      title={account.username}
      subtitle={subtitle}
      label={[account.username, subtitle, state].filter(Boolean).join(", ")}
      trailing={isActive ? <Icon icon={Check} color="accent" /> : lock}
      onPress={onPress}
    />
  );
}
