import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { activeAccountAtom, activeServerAtom } from "../data/saved-servers";
import { MiniPlayer } from "../features/audio/mini-player";
import { Avatar } from "../ui/avatar";
import { Icon } from "../ui/icon";
import { SIDEBAR_WIDTH, useLayout } from "../ui/layout";
import { Logo } from "../ui/logo";
import { Pressable } from "../ui/pressable";
import { Caption, Text } from "../ui/text";
import { useTheme } from "../ui/theme";
import { applyAlpha } from "../ui/tint";
import { COMPACT_FONT_SCALE, spacing } from "../ui/tokens";
import { ACCOUNT_ROUTE, useDestinations, type Destination } from "./destinations";

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface RowProps {
  isSelected: boolean;
  hasLabel: boolean;
  onPress: () => void;
}

/** The tablet's navigation. In a narrow window it shows icons alone. */
export function Sidebar(props: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { navigationWidth } = useLayout();
  const { groups, isSelected, openDestination } = useDestinations(props);
  const hasLabels = navigationWidth === SIDEBAR_WIDTH;
  return (
    <View
      style={[
        styles.sidebar,
        {
          width: navigationWidth,
          paddingTop: top + spacing.sm,
          paddingBottom: Math.max(bottom, spacing.sm),
          backgroundColor: applyAlpha(colors.surface, 0.6),
          borderRightColor: colors.hairline,
        },
      ]}
    >
      <View style={styles.logo}>
        <Logo hasName={hasLabels} />
      </View>
      <ScrollView
        role="tablist"
        aria-label="Main"
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.destinations}
      >
        {groups.map((group, groupIndex) => (
          <Fragment key={group[0]?.label}>
            {groupIndex > 0 && <View style={[styles.separator, { backgroundColor: colors.hairline }]} />}
            {group.map((destination) => (
              <DestinationRow
                key={destination.label}
                destination={destination}
                hasLabel={hasLabels}
                isSelected={isSelected(destination)}
                onPress={() => openDestination(destination)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <View style={styles.player}>
        <MiniPlayer size={hasLabels ? "compact" : "icon"} />
      </View>
      <AccountRow
        hasLabel={hasLabels}
        isSelected={isSelected(ACCOUNT_ROUTE)}
        onPress={() => openDestination(ACCOUNT_ROUTE)}
      />
    </View>
  );
}

function DestinationRow({
  destination: { label, icon },
  isSelected,
  hasLabel,
  onPress,
}: RowProps & { destination: Destination }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.fill }]}
    >
      <Icon icon={icon} color={isSelected ? "accent" : "textSecondary"} />
      {hasLabel && (
        <Text
          {...TEXT_PROPS}
          weight={isSelected ? "semibold" : "medium"}
          color={isSelected ? "text" : "textSecondary"}
          style={styles.fill}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

function AccountRow({ isSelected, hasLabel, onPress }: RowProps): ReactNode {
  const { colors } = useTheme();
  const username = useAtomValue(activeAccountAtom)?.username ?? "";
  const serverName = useAtomValue(activeServerAtom)?.name;
  return (
    <Pressable
      role="button"
      label={`Account, ${username}`}
      onPress={onPress}
      style={[styles.row, styles.account, isSelected && { backgroundColor: colors.fill }]}
    >
      <Avatar name={username} />
      {hasLabel && (
        <View style={styles.fill}>
          <Text {...TEXT_PROPS} variant="label" weight="semibold">
            {username}
          </Text>
          <Caption {...TEXT_PROPS}>{serverName}</Caption>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  sidebar: { position: "absolute", top: 0, bottom: 0, left: 0, borderRightWidth: 1 },
  fill: { flex: 1 },
  logo: { height: 52, justifyContent: "center", paddingLeft: 23 },
  destinations: { paddingHorizontal: spacing.md },
  separator: { height: 1, marginVertical: 6, marginHorizontal: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 13,
    borderRadius: 12,
  },
  player: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  account: { gap: 10, marginHorizontal: spacing.md, paddingHorizontal: 6, paddingVertical: 6 },
});
