import { DEVICE_CODE_LENGTH } from "@mantel/contract/accounts";
import Keyboard from "lucide-react-native/icons/keyboard";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SavedServer } from "../../../data/saved-servers";
import { Button } from "../../../ui/button";
import { Overline, Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import { UnencryptedNotice } from "../unencrypted-notice";
import { useDeviceCode } from "./use-device-code";

function CodeDigits({ code }: { code: string | null }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={code ? `Code ${[...code].join(" ")}` : "Getting a code"}
      style={styles.code}
    >
      {Array.from({ length: DEVICE_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index === DEVICE_CODE_LENGTH / 2 && styles.secondHalf,
            { backgroundColor: colors.scrim, borderColor: colors.track },
          ]}
        >
          <Text weight="semibold" tabular allowFontScaling={false} style={styles.digit}>
            {code?.[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

function renderMenuName(name: string): ReactNode {
  return <Text variant="section">{name}</Text>;
}

interface CodeSignInProps {
  server: SavedServer;
  onUsePassword: () => void;
  /** For a saved account whose login has ended. */
  onRemoveAccount?: () => void;
  onBack: () => void;
}

export function CodeSignIn({ server, onUsePassword, onRemoveAccount, onBack }: CodeSignInProps): ReactNode {
  const { code, errorMessage } = useDeviceCode(server);
  return (
    <View style={styles.column}>
      <Overline numberOfLines={1}>{server.name}</Overline>
      <Text role="heading" variant="displayLarge">
        Sign in with your phone
      </Text>
      <Text variant="section" weight="regular" color="textSecondary" align="center">
        In Mantel on your phone, choose {renderMenuName("More")}, then {renderMenuName("Sign in a TV")}, and
        enter this code.
      </Text>
      <CodeDigits code={code} />
      <Text role="status" variant="label" color={errorMessage ? "danger" : "textSecondary"}>
        {errorMessage ?? "Waiting for your phone. The code renews itself every five minutes."}
      </Text>
      <UnencryptedNotice baseUrl={server.baseUrl} />
      <View style={styles.actions}>
        <Button
          label="Use a password"
          icon={Keyboard}
          variant="secondary"
          size="medium"
          onPress={onUsePassword}
        />
        {onRemoveAccount && (
          <Button
            label="Remove from this device"
            variant="secondary"
            size="medium"
            onPress={onRemoveAccount}
          />
        )}
        <Button label="Back" variant="secondary" size="medium" onPress={onBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.xxl,
  },
  code: { flexDirection: "row", gap: 10, marginTop: spacing.xxl, marginBottom: spacing.md },
  cell: {
    width: 66,
    height: 86,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.input,
  },
  secondHalf: { marginLeft: spacing.lg },
  digit: { fontSize: 46, lineHeight: 56 },
  actions: { flexDirection: "row", gap: spacing.lg, marginTop: spacing.xxxl },
});
