import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useAccount, useSavedAccount } from "../../data/account-provider";
import { countChanges } from "../../data/pending-writes";
import { savedServersAtom } from "../../data/saved-servers";
import { signOutAtom, type AccountReference } from "../../data/session";
import { useAction } from "../../data/use-action";
import { formatCount } from "../../items/item-text";
import { ConfirmationSheet } from "../../ui/confirmation-sheet";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { Footnote } from "../../ui/text";
import { FieldError } from "../../ui/text-field";
import { DownloadsWarning } from "./downloads-warning";

export function SignOutSheet(reference: AccountReference): ReactNode {
  const stores = useSavedAccount(reference);
  const isActive = useAccount() === stores;
  const server = useAtomValue(savedServersAtom).find(({ id }) => id === reference.serverId);
  const [account] = useState(server?.accounts.find(({ id }) => id === reference.accountId));
  const { writes } = useAtomValue(stores.pendingWrites.stateAtom);
  const isOffline = useAtomValue(stores.isOfflineAtom);
  const hasPin = useAtomValue(stores.pinStore.isSetAtom);
  const signOutAccount = useSetAtom(signOutAtom);

  const signOut = useAction(async () => {
    await signOutAccount(reference);
    if (!isActive) goBack();
  });

  if (!account || (!isActive && account.isSignedIn && hasPin)) {
    return <Sheet title="Switch to this account first" />;
  }
  const unsyncedText = formatCount(countChanges(writes), ["change hasn’t", "changes haven’t"]);
  return (
    <ConfirmationSheet
      title={`Sign out ${account.username}?`}
      message="This device forgets the account, its PIN and its settings. Nothing on the server is deleted."
      action={{ label: "Sign out", isLoading: signOut.isRunning, onPress: signOut.run }}
    >
      {writes.length > 0 && <FieldError message={`${unsyncedText} reached the server, and will be lost.`} />}
      <DownloadsWarning stores={stores} />
      {isOffline && (
        <Footnote>You’re offline, so the server will be told when this device next reaches it.</Footnote>
      )}
    </ConfirmationSheet>
  );
}
