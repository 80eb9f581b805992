import { useAtomValue } from "jotai";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useAccount } from "../../data/account-provider";
import type { ProgressItem } from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { CompactText } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { formatPosition } from "../format-position";

const MESSAGE = "Continued from another device";
const DURATION_MS = 15_000;

interface AdoptionNoticeProps {
  item: ProgressItem;
  handle: ProgressHandle;
  style?: StyleProp<ViewStyle>;
}

/** For players and readers: says that the position came from another device, and offers the previous one. */
export function AdoptionNotice({ item, handle, style }: AdoptionNoticeProps): ReactNode {
  const store = useAccount().progress;
  const { colors } = useTheme();
  const previousPosition = useAtomValue(store.getStateAtom(item))?.positionBeforeAdoption;
  const dismissNotice = useEffectEvent(() => store.dismissAdoption(item));

  useEffect(() => {
    if (!previousPosition) return;
    AccessibilityInfo.announceForAccessibility(MESSAGE);
    const timer = setTimeout(() => dismissNotice(), DURATION_MS);
    return () => clearTimeout(timer);
  }, [previousPosition]);
  useEffect(() => () => dismissNotice(), []);

  if (!previousPosition) return null;
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.surfaceRaised }, style]}>
      <Icon icon={MonitorSmartphone} size={18} color="textSecondary" />
      <CompactText variant="label" style={styles.message}>
        {MESSAGE}
      </CompactText>
      <Button
        variant="text"
        label="Go back"
        accessibilityLabel={`Go back to ${formatPosition(previousPosition)}`}
        onPress={() => handle.jumpTo(previousPosition)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    maxWidth: "100%",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.round,
    boxShadow: "0 6px 20px rgba(0,0,0,0.35)",
  },
  message: { flexShrink: 1 },
});
