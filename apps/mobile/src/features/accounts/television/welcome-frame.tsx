import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Image } from "../../../ui/image";
import { useLayout } from "../../../ui/layout";
import { Logo } from "../../../ui/logo";
import { Screen } from "../../../ui/screen";
import mountain from "./mountain.webp";

const SCRIM_COLORS = ["#0A1B30B8", "#0B1119DB", "#0C0B0DF2"] as const;

/** The backdrop and the logo of the screens that precede an account. */
export function WelcomeFrame({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Screen isFullBleed>
      <Image aria-hidden source={mountain} contentFit="cover" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
      <View style={[styles.logo, { top, left: gutter }]}>
        <Logo />
      </View>
      <View style={[styles.content, { paddingTop: top, paddingBottom: bottom }]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { position: "absolute" }, content: { flex: 1 } });
