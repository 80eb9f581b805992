import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../ui/button";
import { FocusGuide, TRAP_ALL_DIRECTIONS } from "../../../ui/focus/focus-guide";
import { useLayout } from "../../../ui/layout";
import { goBack } from "../../../ui/navigation";
import { Text } from "../../../ui/text";
import { ThemeProvider } from "../../../ui/theme";
import { COMPACT_FONT_SCALE, spacing } from "../../../ui/tokens";
import { activePlayerAtom, usePanelSection, type ActivePlayer } from "./active-player";

const PANEL_WIDTH = 480;
const MENU_WIDTH = 360;
const SECTION_TITLES = { audio: "Audio", subtitles: "Subtitles", quality: "Quality", speed: "Speed" };

interface SidePanelProps {
  title: string;
  children: (activePlayer: ActivePlayer) => ReactNode;
}

/** A route's content at the right edge of the player, which keeps playing beside it. */
export function SidePanel({ title: panelTitle, children }: SidePanelProps): ReactNode {
  const activePlayer = useAtomValue(activePlayerAtom);
  const { top, right, bottom } = useSafeAreaInsets();
  const { width, gutter } = useLayout();
  const section = usePanelSection();
  const title = section ? SECTION_TITLES[section] : panelTitle;
  if (!activePlayer) return <Redirect href="/" />;
  const panelStyle = {
    width: Math.min(width, section ? MENU_WIDTH : PANEL_WIDTH),
    paddingTop: top + spacing.lg,
    paddingRight: Math.max(right, gutter),
    paddingBottom: bottom,
  };
  return (
    <ThemeProvider name="dark">
      <FocusGuide {...TRAP_ALL_DIRECTIONS} style={styles.screen}>
        <View style={styles.backdrop} onStartShouldSetResponder={() => true} onResponderRelease={goBack} />
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={goBack}
          style={[styles.panel, panelStyle]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="sheetTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton label="Close" icon={X} focusPriority="low" onPress={goBack} />
          </View>
          {children(activePlayer)}
        </View>
      </FocusGuide>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row" },
  backdrop: { flex: 1 },
  panel: { paddingLeft: spacing.xl, backgroundColor: "rgba(18,16,20,0.96)" },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1, paddingLeft: spacing.md },
});
