import { useAtomValue } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount, useIsOffline } from "../data/account-provider";
import { usePlatform } from "../platform/context";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Caption, Text } from "../ui/text";
import { useTheme } from "../ui/theme";
import { radii, spacing } from "../ui/tokens";

interface BannerProps {
  icon: LucideIcon;
  iconColor: "accent" | "danger";
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

function Banner({ icon, iconColor, title, message, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { isTelevision } = usePlatform();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors.surfaceRaised },
        isTelevision && styles.withinOverscan,
      ]}
    >
      <Icon icon={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Caption>{message}</Caption>
      </View>
      <Button variant="text" {...action} />
    </View>
  );
}

function describeOfflineState(writeCount: number): string {
  if (writeCount === 0) return "Showing what’s saved on this device";
  return `${writeCount} ${writeCount === 1 ? "change" : "changes"} will sync when you reconnect`;
}

/** Says that the server can't be reached, or that it refused a queued write. Otherwise it draws nothing. */
export function OfflineBanner(): ReactNode {
  const { pendingWrites, invalidateQueries } = useAccount();
  const { writes, refusals } = useAtomValue(pendingWrites.stateAtom);
  const isOffline = useIsOffline();
  const [refusal] = refusals;

  if (isOffline) {
    const retry = (): void => {
      void pendingWrites.flush();
      invalidateQueries();
    };
    return (
      <Banner
        icon={CloudOff}
        iconColor="accent"
        title="Offline"
        message={describeOfflineState(writes.length)}
        action={{ label: "Retry", onPress: retry }}
      />
    );
  }
  if (!refusal) return null;
  return (
    <Banner
      icon={CircleAlert}
      iconColor="danger"
      title="A change wasn’t saved"
      message={`${refusal.description}: ${refusal.reason}`}
      action={{ label: "Dismiss", onPress: () => pendingWrites.dismissRefusal(refusal.id) }}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  withinOverscan: { marginHorizontal: spacing.huge, marginTop: 0 },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
