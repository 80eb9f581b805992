import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useAtomValue, useSetAtom } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import { useEffect, useMemo, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { activeAccountAtom } from "../data/saved-servers";
import { Artwork } from "../items/artwork/artwork";
import { nowPlayingAtom } from "../media/audio/audio-state";
import { Avatar } from "../ui/avatar";
import { FocusGuide, TRAP_ALL_DIRECTIONS } from "../ui/focus/focus-guide";
import { useFocusManager } from "../ui/focus/focus-manager";
import { useRemoteKeys } from "../ui/focus/use-remote-keys";
import { Icon } from "../ui/icon";
import { Pressable, type PressableProps } from "../ui/pressable";
import { Text } from "../ui/text";
import { useTheme } from "../ui/theme";
import { radii, spacing } from "../ui/tokens";
import { ACCOUNT_ROUTE, useDestinations } from "./destinations";
import { isRailOpenAtom, OPEN_RAIL_WIDTH } from "./rail-page";

/** Fourteen rows fit between the overscan margins. */
const ROW_HEIGHT = 34;
/** The rows shrink towards this under the offline banner. */
const MINIMUM_ROW_HEIGHT = 26;
const GLYPH_SIZE = 26;
const LEFT_MARGIN = 42;

interface RailRowProps extends Omit<PressableProps, "children"> {
  title: string;
  icon?: LucideIcon;
  /** An avatar or artwork in place of `icon`. */
  leading?: ReactNode;
  isOpen: boolean;
  isSelected?: boolean;
  selectedRef: Ref<View>;
}

function RailRow({
  title,
  icon,
  leading,
  isOpen,
  isSelected,
  selectedRef,
  ...props
}: RailRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      {...props}
      ref={isSelected ? selectedRef : undefined}
      compactSize={MINIMUM_ROW_HEIGHT}
      focusEffect="none"
      focusPriority={isSelected ? "fallback" : "none"}
      style={(isFocused) => [
        styles.row,
        isOpen && styles.openRow,
        isFocused && { backgroundColor: colors.text },
      ]}
    >
      {(isFocused) => {
        const restingColor = isSelected ? "accent" : "textSecondary";
        const color = isFocused ? "textInverse" : restingColor;
        return (
          <>
            <View style={styles.glyph}>{icon ? <Icon icon={icon} size={19} color={color} /> : leading}</View>
            {isOpen && (
              <Text
                weight={isFocused || isSelected ? "semibold" : "medium"}
                color={color}
                numberOfLines={1}
                style={styles.title}
              >
                {title}
              </Text>
            )}
          </>
        );
      }}
    </Pressable>
  );
}

/** The television's navigation: a column of icons that opens while the viewer is in it. */
export function Rail(props: BottomTabBarProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { groups, isSelected, openDestination } = useDestinations(props);
  const username = useAtomValue(activeAccountAtom)?.username ?? "";
  const nowPlaying = useAtomValue(nowPlayingAtom);
  const focusManager = useFocusManager();
  const [hasFocus, setHasFocus] = useState(false);
  const [selectedRow, setSelectedRow] = useState<View | null>(null);
  const destinations = useMemo(() => (selectedRow ? [selectedRow] : []), [selectedRow]);
  // The rail stays closed while it only holds the focus for a page that is loading.
  const isProvisional = useAtomValue(focusManager.isProvisionalAtom);
  const isOpen = hasFocus && !isProvisional;
  const setIsRailOpen = useSetAtom(isRailOpenAtom);
  useEffect(() => {
    setIsRailOpen(isOpen);
    return () => setIsRailOpen(false);
  }, [isOpen, setIsRailOpen]);

  // Right returns to the control that the viewer left, wherever it lies on the page.
  useRemoteKeys((key) => key === "right" && hasFocus && focusManager.reassignFocus());

  function selectDestination(route: Parameters<typeof openDestination>[0]): void {
    openDestination(route);
    focusManager.reassignFocus();
  }

  const rowProps = {
    isOpen,
    selectedRef: setSelectedRow,
    onFocus: () => setHasFocus(true),
    onBlur: () => setHasFocus(false),
  };
  return (
    <FocusGuide {...TRAP_ALL_DIRECTIONS} destinations={destinations} style={styles.rail}>
      <View
        role="tablist"
        aria-label="Main"
        style={[styles.rows, { paddingTop: top, paddingBottom: bottom }]}
      >
        <RailRow
          {...rowProps}
          role="button"
          label={`Account, ${username}`}
          title={username}
          leading={<Avatar name={username} size={GLYPH_SIZE} />}
          isSelected={isSelected(ACCOUNT_ROUTE)}
          onPress={() => selectDestination(ACCOUNT_ROUTE)}
        />
        {nowPlaying && (
          <RailRow
            {...rowProps}
            role="button"
            label={`Open player: ${nowPlaying.title}`}
            title={nowPlaying.title}
            leading={<Artwork item={nowPlaying.source} width={22} height={22} radius={4} />}
            onPress={() => router.push("/player")}
          />
        )}
        {groups.flat().map((destination) => (
          <RailRow
            {...rowProps}
            key={destination.label}
            role="tab"
            label={destination.label}
            aria-selected={isSelected(destination)}
            title={destination.label}
            icon={destination.icon}
            isSelected={isSelected(destination)}
            onPress={() => selectDestination(destination)}
          />
        ))}
      </View>
    </FocusGuide>
  );
}

const styles = StyleSheet.create({
  rail: { position: "absolute", top: 0, bottom: 0, left: 0 },
  rows: { flex: 1, justifyContent: "center", gap: 1, paddingLeft: LEFT_MARGIN },
  row: {
    height: ROW_HEIGHT,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  openRow: { width: OPEN_RAIL_WIDTH - LEFT_MARGIN, paddingRight: spacing.md },
  glyph: { width: GLYPH_SIZE, alignItems: "center" },
  title: { flex: 1 },
});
