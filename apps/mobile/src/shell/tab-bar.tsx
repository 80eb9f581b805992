import type { BottomTabBarProps } from "expo-router/js-tabs";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import LibraryBig from "lucide-react-native/icons/library-big";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BarBackground } from "../ui/bar-background";
import { Icon } from "../ui/icon";
import { Pressable } from "../ui/pressable";
import { Text } from "../ui/text";
import { useTheme } from "../ui/theme";
import { spacing } from "../ui/tokens";

export const TABS = [
  { name: "(home)", label: "Home", icon: House },
  { name: "(browse)", label: "Library", icon: LibraryBig },
  { name: "(search)", label: "Search", icon: Search },
  { name: "(collections)", label: "Collections", icon: Layers },
  { name: "(more)", label: "More", icon: Ellipsis },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const activeRoute = state.routes[state.index];

  function selectTab(name: string): void {
    // On the active tab, this event pops its stack or scrolls its list to the top.
    if (name === activeRoute?.name)
      navigation.emit({ type: "tabPress", target: activeRoute.key, canPreventDefault: true });
    else navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom, borderTopColor: colors.hairline }]}
    >
      <BarBackground />
      {TABS.map(({ name, label, icon }) => {
        const isSelected = name === activeRoute?.name;
        const color = isSelected ? "accent" : "textSecondary";
        return (
          <Pressable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon icon={icon} size={23} color={color} strokeWidth={isSelected ? 2.1 : 1.8} />
            <Text
              variant="micro"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, minHeight: 52, paddingTop: spacing.sm },
});
