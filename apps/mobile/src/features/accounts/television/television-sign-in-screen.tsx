import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  activeServerAtom,
  savedServersAtom,
  selectedAccountAtom,
  type SavedServer,
} from "../../../data/saved-servers";
import { cancelSelectionAtom, hasPreviousAccountAtom, selectServerAtom } from "../../../data/session";
import { useBackAction } from "../../../ui/back-action";
import { FormScrollView } from "../../../ui/screen";
import { Overline, Text } from "../../../ui/text";
import { spacing } from "../../../ui/tokens";
import { openRemoveAccountSheet } from "../remove-account-sheet";
import { SignInForm } from "../sign-in/sign-in-form";
import { UnlockView } from "../unlock-view";
import { CodeSignIn } from "./code-sign-in";
import { ProfilePicker } from "./profile-picker";
import { WelcomeFrame } from "./welcome-frame";

function SignInSteps({ server }: { server: SavedServer }): ReactNode {
  const account = useAtomValue(selectedAccountAtom);
  const hasSavedAccounts = useAtomValue(savedServersAtom).some(({ accounts }) => accounts.length > 0);
  const hasPreviousAccount = useAtomValue(hasPreviousAccountAtom);
  const cancelSelection = useSetAtom(cancelSelectionAtom);
  const selectServer = useSetAtom(selectServerAtom);
  const needsLogin = account ? !account.isSignedIn : server.accounts.length === 0 || hasPreviousAccount;
  const firstStep = needsLogin ? "code" : "profile";
  const [step, setStep] = useState<"profile" | "code" | "password">(firstStep);

  function leaveStep(): void {
    if (step === "password") setStep(account?.isSignedIn ? "profile" : "code");
    else if (hasPreviousAccount) cancelSelection();
    else if (account) selectServer(server.id);
    else if (hasSavedAccounts) setStep("profile");
    else router.dismissTo("/connect");
  }
  useBackAction(step === "profile" ? null : leaveStep);

  if (step === "code") {
    return (
      <CodeSignIn
        server={server}
        onUsePassword={() => setStep("password")}
        onRemoveAccount={
          account ? () => openRemoveAccountSheet({ serverId: server.id, accountId: account.id }) : undefined
        }
        onBack={leaveStep}
      />
    );
  }
  if (step === "password") {
    return (
      <FormScrollView contentContainerStyle={styles.form}>
        <Overline numberOfLines={1}>{server.name}</Overline>
        <Text role="heading" variant="display" style={styles.heading}>
          Sign in
        </Text>
        <SignInForm server={server} />
      </FormScrollView>
    );
  }
  return account ? (
    <UnlockView serverId={server.id} account={account} onUsePassword={() => setStep("password")} />
  ) : (
    <ProfilePicker activeServer={server} onAddAccount={() => setStep("code")} />
  );
}

/** The profile picker, and the PIN, code and password steps that follow it. */
export function TelevisionSignInScreen(): ReactNode {
  const server = useAtomValue(activeServerAtom);
  const account = useAtomValue(selectedAccountAtom);
  return (
    <WelcomeFrame>
      {server && <SignInSteps key={`${server.id}/${account?.id}`} server={server} />}
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: "center", justifyContent: "center", width: 500 },
  heading: { marginBottom: spacing.xl },
});
