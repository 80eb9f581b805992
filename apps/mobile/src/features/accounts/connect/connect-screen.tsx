import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../ui/icon";
import { useIsCompactLayout, useLayout } from "../../../ui/layout";
import { Logo } from "../../../ui/logo";
import { FormScrollView, Screen } from "../../../ui/screen";
import { Caption, Text } from "../../../ui/text";
import { ThemeProvider } from "../../../ui/theme";
import { spacing } from "../../../ui/tokens";
import { ConnectForm } from "./connect-form";
import { PosterWall } from "./poster-wall";
import { WelcomeFrame } from "./welcome-frame";

export function ConnectScreen(): ReactNode {
  const { formFactor, isWideLandscape } = useLayout();
  const isCompactLayout = useIsCompactLayout();
  return (
    <ThemeProvider name="dark">
      <Screen isFullBleed>
        <WelcomeFrame>
          <FormScrollView bounces={false} contentContainerStyle={isWideLandscape && styles.centered}>
            {!isWideLandscape && <PosterWall />}
            <View style={[styles.column, formFactor === "tablet" && !isWideLandscape && styles.raised]}>
              <Logo />
              <Text role="heading" variant={isCompactLayout ? "title" : "display"} style={styles.headline}>
                {"Everything you love,\nkept at home."}
              </Text>
              <ConnectForm />
              <View style={styles.privacyNote}>
                <Icon icon={Lock} size={13} color="textSecondary" />
                <Caption style={styles.privacyText}>Mantel only ever talks to your server.</Caption>
              </View>
            </View>
          </FormScrollView>
        </WelcomeFrame>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", width: "100%", maxWidth: 440, paddingHorizontal: spacing.xs },
  centered: { justifyContent: "center", paddingTop: spacing.xxxl },
  raised: { marginBottom: 120 },
  headline: { marginTop: spacing.md, marginBottom: spacing.lg },
  privacyText: { flexShrink: 1 },
  privacyNote: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginTop: spacing.xl,
  },
});
