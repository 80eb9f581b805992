import ArrowDown from "lucide-react-native/icons/arrow-down";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useAccount, useIsOffline } from "../../data/account-provider";
import { useIsUnavailable } from "../../data/downloads/use-downloads";
import { Icon } from "../../ui/icon";
import { Footnote } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii } from "../../ui/tokens";

/** Whether the server is unreachable, and the item or a descendant is downloaded. */
export function useIsAvailableOffline(itemId: string): boolean {
  const isOffline = useIsOffline();
  const isUnavailable = useIsUnavailable(itemId);
  return useAccount().downloads !== null && isOffline && !isUnavailable;
}

export function DownloadedMark({ size = 14 }: { size?: number }): ReactNode {
  const backgroundColor = useTheme().colors.success;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={ArrowDown} size={Math.round(size * 0.65)} color="textInverse" strokeWidth={2.8} />
    </View>
  );
}

/** For the artwork of an item that can't be played without the server. */
export function UnavailableBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const backgroundColor = useTheme().colors.background;
  return (
    <View aria-hidden style={[styles.disc, styles.badge, { backgroundColor }, style]}>
      <Icon icon={CloudOff} size={14} color="textSecondary" />
    </View>
  );
}

/** A line of its own in a wrapping row of actions. */
export function UnavailableNote(): ReactNode {
  return (
    <View style={styles.note}>
      <Icon icon={CloudOff} size={15} color="textSecondary" />
      <Footnote style={styles.noteText}>Not downloaded, so it needs the server</Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  note: { flexDirection: "row", alignItems: "center", gap: 6, width: "100%" },
  noteText: { flex: 1 },
  badge: { width: 24, height: 24 },
});
