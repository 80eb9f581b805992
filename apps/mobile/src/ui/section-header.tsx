import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./icon";
import { useLayout } from "./layout";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { MINIMUM_TARGET_SIZE, spacing } from "./tokens";

/** A heading with gutters. With `onPress`, it links to the full list. */
export function SectionHeader({ title, onPress }: { title: string; onPress?: () => void }): ReactNode {
  const style = [styles.header, { marginHorizontal: useLayout().gutter }];
  const heading = (
    <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
      {title}
    </Text>
  );
  if (!onPress) return <View style={style}>{heading}</View>;
  return (
    <Pressable role="link" label={`${title}, see all`} onPress={onPress} style={style}>
      {heading}
      <Icon icon={ChevronRight} size={18} color="textTertiary" strokeWidth={2.2} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    minHeight: MINIMUM_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
});
