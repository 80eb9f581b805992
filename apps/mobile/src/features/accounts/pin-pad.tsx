import Delete from "lucide-react-native/icons/delete";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PIN_LENGTH } from "../../data/pin-store";
import { usePlatform } from "../../platform/context";
import { IconButton } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { COMPACT_FONT_SCALE, radii, spacing } from "../../ui/tokens";

const DIGIT_ROWS = ["123", "456", "789"];
const COMPACT_HEIGHT = 700;

/** True on a small phone and on a television, where the full-size pad wouldn't fit. */
export function useIsCompactHeight(): boolean {
  return useLayout().height < COMPACT_HEIGHT;
}

interface PinPadProps {
  prompt: string;
  /** Replaces the prompt until the next digit. */
  error?: string | null;
  /** Called with the last digit, after which the pad is empty again. */
  onComplete: (pin: string) => void;
}

/** The app's own keys, which a remote can operate and which no keyboard learns from. */
export function PinPad({ prompt, error, onComplete }: PinPadProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const keySize = useIsCompactHeight() ? 52 : 68;
  const [digits, setDigits] = useState("");
  const visibleError = digits === "" ? error : null;

  function appendDigit(digit: string): void {
    haptics.signalSelection();
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : "");
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  const renderKey = (digit: string): ReactNode => (
    <Pressable
      key={digit}
      role="button"
      label={digit}
      hasTVPreferredFocus={digit === "1"}
      focusRadius={radii.round}
      onPress={() => appendDigit(digit)}
      style={[styles.key, { width: keySize, height: keySize, backgroundColor: colors.fill }]}
    >
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.digit}>
        {digit}
      </Text>
    </Pressable>
  );

  return (
    <View style={styles.pad}>
      <Text role="status" aria-live="polite" color={visibleError ? "danger" : "textSecondary"} align="center">
        {visibleError ?? prompt}
      </Text>
      <View accessible role="img" aria-label={`${digits.length} of ${PIN_LENGTH} digits`} style={styles.dots}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: visibleError ? colors.danger : colors.textTertiary },
              index < digits.length && { borderColor: colors.accent, backgroundColor: colors.accent },
            ]}
          />
        ))}
      </View>
      {DIGIT_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={{ width: keySize }} />
        {renderKey("0")}
        <IconButton
          label="Delete last digit"
          icon={Delete}
          iconSize={24}
          variant="plain"
          size={keySize}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: "center", gap: spacing.md },
  dots: { flexDirection: "row", gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  dot: { width: 14, height: 14, borderWidth: 1.5, borderRadius: radii.round },
  row: { flexDirection: "row", gap: spacing.xxl },
  key: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  digit: { fontSize: 26, lineHeight: 32 },
});
