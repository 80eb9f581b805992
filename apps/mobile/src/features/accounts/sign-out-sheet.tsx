import { useAtomValue, useSetAtom } from "jotai";
import { useState, useSyncExternalStore, type ReactNode } from "react";
import { useSWRConfig } from "swr";
import { savedServersAtom } from "../../api/saved-servers";
import { signOutAtom, useConnection, type AccountReference } from "../../api/session";
import { useAction } from "../../api/use-action";
import { useSavedConnection } from "../../api/use-saved-connection";
import { ConfirmationSheet } from "../../ui/confirmation-sheet";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { FieldError } from "../../ui/text-field";
import { formatCount } from "../cards/item-text";

export function SignOutSheet(reference: AccountReference): ReactNode {
  const connection = useSavedConnection(reference);
  const isActive = useConnection() === connection;
  const server = useAtomValue(savedServersAtom).find(({ id }) => id === reference.serverId);
  const [account] = useState(server?.accounts.find(({ id }) => id === reference.accountId));
  const { writes } = useSyncExternalStore(
    connection.pendingWrites.subscribe,
    connection.pendingWrites.getState,
  );
  const isOffline = useSyncExternalStore(connection.subscribeToReachability, connection.isOffline);
  const { mutate } = useSWRConfig();
  const signOutAccount = useSetAtom(signOutAtom);

  const signOut = useAction(async () => {
    await signOutAccount(reference);
    await mutate((key) => Array.isArray(key) && key[0] === connection.key, undefined, { revalidate: false });
    if (!isActive) goBack();
  });

  if (!account || (!isActive && account.isSignedIn && connection.pinStore.isSet())) {
    return <Sheet title="Switch to this account first" />;
  }
  const unsyncedText = formatCount(writes.length, ["change hasn’t", "changes haven’t"]);
  return (
    <ConfirmationSheet
      title={`Sign out ${account.username}?`}
      message="This device forgets the account, its PIN and its settings. Nothing on the server is deleted."
      action={{ label: "Sign out", isLoading: signOut.isRunning, onPress: signOut.run }}
    >
      {writes.length > 0 && <FieldError message={`${unsyncedText} reached the server, and will be lost.`} />}
      {isOffline && (
        <Text variant="footnote" color="textSecondary">
          The server can’t be told while you’re offline, so it will list this device until an administrator
          removes it or you change your password.
        </Text>
      )}
    </ConfirmationSheet>
  );
}
