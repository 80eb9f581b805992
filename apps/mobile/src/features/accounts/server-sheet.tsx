import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactNode } from "react";
import { useAccount, useSavedAccount } from "../../data/account-provider";
import { savedServersAtom, savedStateAtom, type SavedAccount } from "../../data/saved-servers";
import { forgetServerAtom, saveServerAtom } from "../../data/session";
import { useAction } from "../../data/use-action";
import { Button } from "../../ui/button";
import { SheetButtons } from "../../ui/confirmation-sheet";
import { ListGroup, ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { checkServer, type ServerCheck } from "./connect/check-server";
import { ServerCheckCard } from "./connect/server-check-card";

/** An account that is signed in and has a PIN can be signed out only from inside it. */
function SignOutRow({ serverId, account }: { serverId: string; account: SavedAccount }): ReactNode {
  const reference = { serverId, accountId: account.id };
  const { pinStore } = useSavedAccount(reference);
  const isProtected = useAtomValue(pinStore.isSetAtom) && account.isSignedIn;
  return (
    <ListRow
      title={`Sign out ${account.username}`}
      subtitle={isProtected ? "Switch to this account first" : undefined}
      icon={LogOut}
      disabled={isProtected}
      onPress={() => router.push({ pathname: "/sign-out", params: reference })}
    />
  );
}

/** Changes a saved server's address. Accounts and their data are keyed by the server's ID, so they stay. */
export function ServerSheet({ serverId }: { serverId: string }): ReactNode {
  const server = useAtomValue(savedServersAtom).find(({ id }) => id === serverId);
  const { activeAccountId } = useAtomValue(savedStateAtom);
  const saveServer = useSetAtom(saveServerAtom);
  const forgetServer = useSetAtom(forgetServerAtom);
  const { invalidateQueries } = useAccount();
  const showToast = useToast();
  const [address, setAddress] = useState(server?.baseUrl ?? "");
  const [failedCheck, setFailedCheck] = useState<ServerCheck | null>(null);

  const save = useAction(async () => {
    const check = await checkServer(address);
    if (check.status !== "found" || check.info.id !== serverId) return setFailedCheck(check);
    saveServer(check.baseUrl, check.info);
    invalidateQueries();
    goBack();
    showToast({ message: "Address saved" });
  });

  if (!server) return <Sheet title="Server removed" />;
  const otherAccounts = server.accounts.filter(({ id }) => id !== activeAccountId);
  const isOtherServer = failedCheck?.status === "found";
  return (
    <Sheet
      title={server.name}
      subtitle={`Version ${server.version}`}
      footer={<SheetButtons label="Save" isLoading={save.isRunning} onPress={save.run} />}
    >
      <TextField
        label="Server address"
        value={address}
        onChangeText={(text) => {
          setAddress(text);
          setFailedCheck(null);
        }}
        onSubmitEditing={save.run}
        isInvalid={failedCheck !== null}
        error={isOtherServer ? "That’s a different server. To use it, choose Add another server." : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="done"
      />
      {failedCheck && !isOtherServer && <ServerCheckCard check={failedCheck} />}
      {otherAccounts.length > 0 && (
        <ListGroup title="Saved on this device" isTranslucent>
          {otherAccounts.map((account) => (
            <SignOutRow key={account.id} serverId={serverId} account={account} />
          ))}
        </ListGroup>
      )}
      {server.accounts.length === 0 && (
        <Button
          label="Forget this server"
          variant="danger"
          onPress={() => {
            goBack();
            forgetServer(serverId);
          }}
        />
      )}
    </Sheet>
  );
}
