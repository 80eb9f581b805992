import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MiniPlayer } from "../features/audio/mini-player";
import { BottomBarHeightContext, InTabsContext, useLayout } from "../ui/layout";
import { ToastHost } from "../ui/toast";
import { Rail } from "./rail";
import { RailPage } from "./rail-page";
import { Sidebar } from "./sidebar";
import { TabBar, TABS } from "./tab-bar";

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
        return <Rail {...props} />;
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
          screenLayout={
            formFactor === "television" ? ({ children }) => <RailPage>{children}</RailPage> : undefined
          }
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
  bars: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});
