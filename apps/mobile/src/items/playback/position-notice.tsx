import type { Position } from "@mantel/contract/progress";
import { useAtomValue } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Undo2 from "lucide-react-native/icons/undo-2";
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

const DURATION_MS = 15_000;

interface PositionNoticeProps {
  item: ProgressItem;
  handle: ProgressHandle;
  style?: StyleProp<ViewStyle>;
}

interface NoticeProps extends Omit<PositionNoticeProps, "item"> {
  icon: LucideIcon;
  message: string;
  /** Where "Go back" leads. */
  position: Position;
  /** Called after `DURATION_MS` and on leaving the screen. */
  onExpire: () => void;
}

function Notice({ icon, message, position, handle, onExpire, style }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const expire = useEffectEvent(onExpire);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => expire(), DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, position]);
  useEffect(() => () => expire(), []);

  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.surfaceRaised }, style]}>
      <Icon icon={icon} size={18} color="textSecondary" />
      <CompactText variant="label" style={styles.message}>
        {message}
      </CompactText>
      <Button
        variant="text"
        label="Go back"
        accessibilityLabel={`Go back to ${formatPosition(position)}`}
        onPress={() => handle.jumpTo(position, "restore")}
      />
    </View>
  );
}

/** Says that the position came from another device, and offers the previous one. */
export function AdoptionNotice({ item, ...props }: PositionNoticeProps): ReactNode {
  const store = useAccount().progress;
  const position = useAtomValue(store.getStateAtom(item))?.positionBeforeAdoption;
  if (!position) return null;
  return (
    <Notice
      {...props}
      icon={MonitorSmartphone}
      message="Continued from another device"
      position={position}
      onExpire={() => store.dismissAdoption(item)}
    />
  );
}

/** For players: the way back from a jump, or else from an adoption. It stays once the jump has led to the end. */
export function PositionNotice({ item, ...props }: PositionNoticeProps): ReactNode {
  const { handle } = props;
  const origin = useAtomValue(handle.jumpOriginAtom);
  if (!origin) return <AdoptionNotice item={item} {...props} />;
  return (
    <Notice
      {...props}
      icon={Undo2}
      message={`Jumped from ${formatPosition(origin)}`}
      position={origin}
      onExpire={() => handle.position.percent < 100 && handle.dismissJump()}
    />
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
