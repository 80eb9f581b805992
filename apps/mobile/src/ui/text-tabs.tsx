import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useLayout } from "./layout";
import { Pressable } from "./pressable";
import { CompactText } from "./text";
import { useTheme } from "./theme";

const TAB_PADDING = 12;

interface TextTabsProps<Value> {
  label: string;
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that scroll sideways and keep the selected one in view. */
export function TextTabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: TextTabsProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { gutter, width } = useLayout();
  const scrollView = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Partial<Record<Value, number>>>({});
  const isMotionReduced = useReducedMotion();
  const selectedCenter = tabCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollView.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: !isMotionReduced });
  }, [selectedCenter, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={{ paddingHorizontal: gutter - TAB_PADDING }}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            label={tab.label}
            aria-selected={isSelected}
            focusEffect="highlight"
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              if (layout.width > 0)
                setTabCenters((centers) => ({ ...centers, [tab.value]: layout.x + layout.width / 2 }));
            }}
            style={styles.tab}
          >
            <CompactText
              variant="bodyMedium"
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? "text" : "textSecondary"}
            >
              {tab.label}
            </CompactText>
            {isSelected && <View style={[styles.underline, { backgroundColor: colors.accent }]} />}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
  tab: { justifyContent: "center", paddingHorizontal: TAB_PADDING },
  underline: {
    position: "absolute",
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 3,
    height: 2,
    borderRadius: 1,
  },
});
