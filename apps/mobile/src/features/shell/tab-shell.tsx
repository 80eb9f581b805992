import { LinearGradient } from "expo-linear-gradient";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottomBarHeightContext, InTabsContext, RAIL_WIDTH, useLayout } from "../../ui/layout";
import { useTheme } from "../../ui/theme";
import { applyAlpha } from "../../ui/tint";
import { ToastHost } from "../../ui/toast";
import { MiniPlayer } from "../audio/mini-player";
import { Rail } from "../television/rail";
import { Sidebar } from "./sidebar";
import { TabBar, TABS } from "./tab-bar";

/** Fades a tinted page, and the cards that scroll out of it, into the closed rail. */
function RailEdge(): ReactNode {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[
        background,
        applyAlpha(background, 0.6),
        applyAlpha(background, 0.2),
        applyAlpha(background, 0),
      ]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.railEdge}
    />
  );
}

/**
 * One navigator serves every form factor, and each navigation floats over it. A resize therefore replaces the
 * navigation alone, and the screens keep their state.
 */
export function TabShell(): ReactNode {
  const { formFactor, navigationWidth } = useLayout();
  const [barHeight, setBarHeight] = useState(0);

  function renderNavigation(props: BottomTabBarProps): ReactNode {
    switch (formFactor) {
      case "television":
        return (
          <>
            <RailEdge />
            <Rail {...props} />
          </>
        );
      case "tablet":
        return <Sidebar {...props} />;
      case "phone":
        return (
          <View style={styles.bars} onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
            <MiniPlayer />
            <TabBar {...props} />
          </View>
        );
    }
  }

  return (
    <InTabsContext value>
      <BottomBarHeightContext value={formFactor === "phone" ? barHeight : 0}>
        <Tabs
          screenOptions={{ headerShown: false, sceneStyle: { paddingLeft: navigationWidth } }}
          tabBar={renderNavigation}
        >
          {TABS.map(({ name }) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs>
        <ToastHost />
      </BottomBarHeightContext>
    </InTabsContext>
  );
}

const styles = StyleSheet.create({
  railEdge: { position: "absolute", top: 0, bottom: 0, left: RAIL_WIDTH, width: 40, pointerEvents: "none" },
  bars: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});
