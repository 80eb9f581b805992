import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { INSET_BELOW_BANNER } from "../ui/layout";
import { useTheme } from "../ui/theme";
import { Banner } from "./banner";
import { useBanner } from "./use-banner";

/** Pushes `children` down while the banner shows. The banner then takes the top safe area in their place. */
export function BannerFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useBanner();
  const hasBanner = banner !== null;
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: INSET_BELOW_BANNER } : insets),
    [hasBanner, insets],
  );
  return (
    <View
      style={[styles.frame, { paddingTop: hasBanner ? insets.top : 0, backgroundColor: colors.background }]}
    >
      {banner && <Banner {...banner} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
