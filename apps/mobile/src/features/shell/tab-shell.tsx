import { Tabs } from "expo-router/js-tabs";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottomBarHeightContext } from "../../ui/layout";
import { ToastHost } from "../../ui/toast";
import { TabBar, TABS } from "./tab-bar";

/** `accessory` floats above the tab bar; `useBottomInset` includes its height. */
export function TabShell({ accessory }: { accessory?: ReactNode }): ReactNode {
  const [barHeight, setBarHeight] = useState(0);
  return (
    <BottomBarHeightContext value={barHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <View style={styles.bars} onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
            {accessory}
            <TabBar {...props} />
          </View>
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <ToastHost />
    </BottomBarHeightContext>
  );
}

const styles = StyleSheet.create({
  bars: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});
