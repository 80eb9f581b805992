import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { VideoContext } from "../../../media/video/use-video";
import { videoControllerAtom } from "../../../media/video/video-controller";
import { IconButton } from "../../../ui/button";
import { FocusGuide, TRAP_ALL_DIRECTIONS } from "../../../ui/focus/focus-guide";
import { useLayout } from "../../../ui/layout";
import { goBack } from "../../../ui/navigation";
import { CompactText } from "../../../ui/text";
import { ThemeProvider } from "../../../ui/theme";
import { spacing } from "../../../ui/tokens";
import { PANEL_SECTIONS, usePanelSection } from "./panel-navigation";

const PANEL_WIDTH = 480;
const MENU_WIDTH = 360;

/** A route's content at the right edge of the player, which keeps playing beside it. */
export function SidePanel({
  title: panelTitle,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const controller = useAtomValue(videoControllerAtom);
  const { top, right, bottom } = useSafeAreaInsets();
  const { width, gutter } = useLayout();
  const section = usePanelSection();
  const title = section ? PANEL_SECTIONS[section].label : panelTitle;
  if (!controller) return <Redirect href="/" />;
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
            <CompactText role="heading" variant="sheetTitle" numberOfLines={1} style={styles.title}>
              {title}
            </CompactText>
            <IconButton label="Close" icon={X} focusPriority="low" onPress={goBack} />
          </View>
          <VideoContext value={controller}>{children}</VideoContext>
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
