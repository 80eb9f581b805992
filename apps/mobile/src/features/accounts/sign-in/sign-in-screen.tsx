import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import Server from "lucide-react-native/icons/server";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { activeServerAtom, lockedAccountAtom } from "../../../data/saved-servers";
import { cancelSelectionAtom, hasPreviousAccountAtom, selectAccountAtom } from "../../../data/session";
import { useBackAction } from "../../../ui/back-action";
import { Icon } from "../../../ui/icon";
import { useLayout } from "../../../ui/layout";
import { BackRow, FormScrollView, Screen } from "../../../ui/screen";
import { Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { spacing } from "../../../ui/tokens";
import { UnlockView } from "../unlock-view";
import { SignInForm } from "./sign-in-form";

export function SignInScreen(): ReactNode {
  const server = useAtomValue(activeServerAtom);
  const { colors, isDark } = useTheme();
  const { formFactor } = useLayout();
  const lockedAccount = useAtomValue(lockedAccountAtom);
  const hasPreviousAccount = useAtomValue(hasPreviousAccountAtom);
  const selectAccount = useSetAtom(selectAccountAtom);
  const cancelSelection = useSetAtom(cancelSelectionAtom);
  const [isUsingPassword, setIsUsingPassword] = useState(false);

  function leaveForm(): void {
    if (isUsingPassword) setIsUsingPassword(false);
    else if (hasPreviousAccount) cancelSelection();
    else router.dismissTo("/connect");
  }
  useBackAction(isUsingPassword || hasPreviousAccount ? leaveForm : null);
  if (!server) return null;

  return (
    <Screen>
      <LinearGradient colors={[isDark ? "#3A2410" : "#F6DFC0", colors.background]} style={styles.gradient} />
      {lockedAccount && !isUsingPassword ? (
        <UnlockView
          key={lockedAccount.id}
          serverId={server.id}
          account={lockedAccount}
          onUsePassword={() => setIsUsingPassword(true)}
        />
      ) : (
        <FormScrollView>
          <BackRow onPress={leaveForm} />
          <View style={[styles.column, formFactor !== "phone" && styles.centered]}>
            <Text role="heading" variant="display">
              Sign in
            </Text>
            <View style={styles.serverRow}>
              <Icon icon={Server} size={16} color="textSecondary" />
              <Text color="textSecondary" style={styles.serverName}>
                {`${server.name} · Version ${server.version}`}
              </Text>
            </View>
            <SignInForm
              // A removed account's name leaves the form.
              key={`${server.id}/${server.accounts.length}`}
              server={server}
              onChooseAccount={({ id }) => {
                setIsUsingPassword(false);
                selectAccount({ serverId: server.id, accountId: id });
              }}
            />
          </View>
        </FormScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: 360 },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    paddingTop: spacing.xxxl,
    paddingHorizontal: spacing.xs,
  },
  centered: { flexGrow: 1, justifyContent: "center", paddingBottom: 80 },
  serverRow: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: 6, marginBottom: spacing.xxxl },
  serverName: { flex: 1 },
});
