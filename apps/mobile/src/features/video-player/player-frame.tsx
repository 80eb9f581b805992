import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { goBack } from "../../ui/navigation";
import { CompactText } from "../../ui/text";
import { spacing } from "../../ui/tokens";

/** A layer over the video that keeps its children clear of the camera housing and the home bar. */
export function PlayerFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { gutter } = useLayout();
  const padding = {
    paddingTop: top + spacing.lg,
    paddingBottom: bottom + spacing.lg,
    paddingHorizontal: Math.max(left, right, gutter),
  };
  return <View style={[styles.frame, padding]}>{children}</View>;
}

interface PlayerHeaderProps {
  title?: string;
  subtitle?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function PlayerHeader({ title, subtitle, children }: PlayerHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton label="Close player" icon={X} variant="overlay" focusPriority="low" onPress={goBack} />
      <View style={styles.texts}>
        {title ? (
          <CompactText role="heading" variant="sheetTitle" numberOfLines={1}>
            {title}
          </CompactText>
        ) : null}
        {subtitle ? (
          <CompactText variant="footnote" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </CompactText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The header alone, for a screen that has no controls. */
export function CloseButtonLayer(): ReactNode {
  return (
    <PlayerFrame>
      <PlayerHeader />
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    pointerEvents: "box-none",
  },
  texts: { flex: 1, pointerEvents: "none" },
});
