import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { savedServersAtom } from "../../../data/saved-servers";
import {
  cancelSelectionAtom,
  hasPreviousAccountAtom,
  saveServerAtom,
  selectServerAtom,
} from "../../../data/session";
import { usePlatform } from "../../../platform/context";
import { useBackAction } from "../../../ui/back-action";
import { Button } from "../../../ui/button";
import { TextField } from "../../../ui/text-field";
import { spacing } from "../../../ui/tokens";
import { checkServer, type ServerCheck } from "./check-server";
import { SavedServers } from "./saved-servers";
import { ServerCheckCard } from "./server-check-card";

export function ConnectForm(): ReactNode {
  const { suggestedServerAddress, haptics } = usePlatform();
  const savedServers = useAtomValue(savedServersAtom);
  const saveServer = useSetAtom(saveServerAtom);
  const selectServer = useSetAtom(selectServerAtom);
  const hasPreviousAccount = useAtomValue(hasPreviousAccountAtom);
  const cancelSelection = useSetAtom(cancelSelectionAtom);
  useBackAction(hasPreviousAccount ? cancelSelection : null);
  const [address, setAddress] = useState(savedServers.length > 0 ? "" : (suggestedServerAddress ?? ""));
  // By address, so that a slow answer is never shown for an address that was edited meanwhile.
  const [checks, setChecks] = useState(new Map<string, ServerCheck | "checking">());
  const checkState = checks.get(address);
  const check = checkState === "checking" ? undefined : checkState;
  const hasFailed = check !== undefined && check.status !== "found";
  const canRetry = hasFailed && check.status !== "invalidAddress";
  const checkLabel = canRetry ? "Retry" : "Connect";

  function openSignIn(serverId: string): void {
    selectServer(serverId);
    router.push("/sign-in");
  }

  async function submitAddress(): Promise<void> {
    if (check?.status === "found") {
      saveServer(check.baseUrl, check.info);
      return openSignIn(check.info.id);
    }
    setChecks(new Map([[address, "checking"]]));
    const result = await checkServer(address);
    setChecks((currentChecks) => new Map(currentChecks).set(address, result));
    if (result.status === "found") Keyboard.dismiss();
    else haptics.signalError();
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Server address"
        placeholder="192.168.1.5 or media.example.com"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => void submitAddress()}
        isInvalid={hasFailed}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
      />
      {check && <ServerCheckCard check={check} />}
      <Button
        label={check?.status === "found" ? "Continue to sign in" : checkLabel}
        icon={canRetry ? RefreshCw : undefined}
        isLoading={checkState === "checking"}
        onPress={() => void submitAddress()}
        style={styles.button}
      />
      {hasPreviousAccount && <Button label="Cancel" variant="text" onPress={cancelSelection} />}
      <SavedServers onSelect={openSignIn} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md }, button: { marginVertical: spacing.sm } });
