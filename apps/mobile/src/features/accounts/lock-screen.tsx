import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { useAccount } from "../../data/account-provider";
import { activeAccountAtom } from "../../data/saved-servers";
import { usePlatform } from "../../platform/context";
import { useBackAction } from "../../ui/back-action";
import { Button } from "../../ui/button";
import { BackRow, FormScrollView, Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { AccountList } from "./account-list";
import { PasswordCheck } from "./password-check";
import { PinCheck } from "./pin-check";
import { useIsCompactHeight } from "./pin-pad";
import { isScreenLockedAtom } from "./screen-lock";
import { WelcomeFrame } from "./television/welcome-frame";
import { AccountHeading } from "./unlock-view";

/** `BackHandler.exitApp` does nothing on tvOS, which leaves the app itself while Menu has no listener. */
const exitApp = Platform.OS === "ios" ? null : (): void => BackHandler.exitApp();

/** Covers the account's screens until it gets the PIN or the password. */
export function LockScreen(): ReactNode {
  const { isTelevision } = usePlatform();
  const { pinStore } = useAccount();
  const username = useAtomValue(activeAccountAtom)?.username ?? "";
  const setIsLocked = useSetAtom(isScreenLockedAtom);
  const isCompact = useIsCompactHeight();
  const [step, setStep] = useState<"pin" | "password" | "accounts">("pin");
  const showPinStep = (): void => setStep("pin");
  useBackAction(step === "pin" ? exitApp : showPinStep);

  function verifyPin(pin: string): boolean {
    const isCorrect = pinStore.verify(pin);
    if (isCorrect) setIsLocked(false);
    return isCorrect;
  }

  const Frame = isTelevision ? WelcomeFrame : Screen;
  return (
    <Frame>
      <FormScrollView>
        {step !== "pin" && !isTelevision && <BackRow onPress={showPinStep} />}
        <View style={styles.column}>
          {step !== "accounts" && <AccountHeading username={username} />}
          {step === "pin" && (
            <>
              <PinCheck pinStore={pinStore} prompt="Enter your PIN" onSubmit={verifyPin} />
              <View style={[styles.actions, !isCompact && styles.spaced]}>
                <Button label="Use password instead" variant="text" onPress={() => setStep("password")} />
                <Button label="Switch account" variant="text" onPress={() => setStep("accounts")} />
              </View>
            </>
          )}
          {step === "password" && (
            <View style={styles.form}>
              <PasswordCheck onVerified={() => setIsLocked(false)} />
            </View>
          )}
          {step === "accounts" && (
            <View style={styles.form}>
              <Text role="heading" variant="title">
                Switch account
              </Text>
              <AccountList onClose={showPinStep} />
            </View>
          )}
        </View>
      </FormScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.lg },
  spaced: { marginTop: spacing.lg },
  form: { gap: spacing.lg, width: "100%", maxWidth: 440 },
});
