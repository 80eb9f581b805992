import { Redirect, router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useSavedAccount } from "../../data/account-provider";
import { countChanges } from "../../data/pending-writes";
import { savedServersAtom } from "../../data/saved-servers";
import { signOutAtom, type AccountReference } from "../../data/session";
import { useAction } from "../../data/use-action";
import { formatCount } from "../../items/item-text";
import { ConfirmationSheet } from "../../ui/confirmation-sheet";
import { goBack } from "../../ui/navigation";
import { FieldError } from "../../ui/text-field";
import { DownloadsWarning } from "./downloads-warning";

export function openRemoveAccountSheet({ serverId, accountId }: AccountReference): void {
  router.push({ pathname: "/remove-account", params: { serverId, accountId } });
}

function Confirmation({ username, ...reference }: AccountReference & { username: string }): ReactNode {
  const stores = useSavedAccount(reference);
  const { writes } = useAtomValue(stores.pendingWrites.stateAtom);
  const signOut = useSetAtom(signOutAtom);
  const removal = useAction(async () => {
    await signOut(reference);
    goBack();
  });
  const unsyncedText = formatCount(countChanges(writes), ["change hasn’t", "changes haven’t"]);
  return (
    <ConfirmationSheet
      title={`Remove ${username}?`}
      message="This device forgets the account, its PIN and its settings. Nothing on the server is deleted."
      action={{ label: "Remove", isLoading: removal.isRunning, onPress: removal.run }}
    >
      {writes.length > 0 && <FieldError message={`${unsyncedText} reached the server, and will be lost.`} />}
      <DownloadsWarning stores={stores} />
    </ConfirmationSheet>
  );
}

/** Removes an account whose login has ended. A deleted user can't sign in again in order to sign out. */
export function RemoveAccountSheet(reference: AccountReference): ReactNode {
  const server = useAtomValue(savedServersAtom).find(({ id }) => id === reference.serverId);
  const [account] = useState(server?.accounts.find(({ id }) => id === reference.accountId));
  if (!account || account.isSignedIn) return <Redirect href={server ? "/sign-in" : "/connect"} />;
  return <Confirmation {...reference} username={account.username} />;
}
