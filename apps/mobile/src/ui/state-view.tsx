import { LinearGradient } from "expo-linear-gradient";
import type { LucideIcon } from "lucide-react-native";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ServerCrash from "lucide-react-native/icons/server-crash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "./button";
import { Icon } from "./icon";
import { useLayout } from "./layout";
import { Shelf } from "./shelf";
import { Text } from "./text";
import { useTheme } from "./theme";
import { radii, spacing } from "./tokens";

const WIDE_TEXT_MINIMUM_WIDTH = 560;

interface StateViewProps {
  /** The objects on the shelf. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** Leaves out the illustration and lets the text run wide, for a window with little height. */
  isCompact?: boolean;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

export function StateView({ illustration, title, message, action, isCompact }: StateViewProps): ReactNode {
  const { colors } = useTheme();
  const { width, hasLargeText } = useLayout();
  const textStyle =
    !hasLargeText && !isCompact && (width < WIDE_TEXT_MINIMUM_WIDTH ? styles.narrowText : styles.wideText);
  const bracket = <View style={[styles.bracket, { backgroundColor: colors.shelfBottom }]} />;
  return (
    <View style={styles.state}>
      <View aria-hidden style={[styles.illustration, isCompact && styles.hidden]}>
        <View style={styles.objects}>{illustration}</View>
        <Shelf style={styles.shelf} />
        <View style={styles.brackets}>
          {bracket}
          {bracket}
        </View>
      </View>
      <Text role="heading" variant="title" align="center" style={textStyle}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={[styles.message, textStyle]}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

function ShelfObject({
  width,
  height,
  children,
}: {
  width: number;
  height: number;
  children?: ReactNode;
}): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <LinearGradient
      colors={isDark ? [colors.surfaceRaised, colors.surface] : [colors.surface, colors.surfaceRaised]}
      style={[styles.object, { width, height, borderColor: colors.hairline }]}
    >
      {children}
    </LinearGradient>
  );
}

interface EmptyStateProps extends Omit<StateViewProps, "illustration"> {
  icon: LucideIcon;
  secondaryIcon?: LucideIcon;
}

export function EmptyState({ icon, secondaryIcon, ...props }: EmptyStateProps): ReactNode {
  const illustration = (
    <>
      <ShelfObject width={66} height={100}>
        <Icon icon={icon} size={26} color="accent" />
      </ShelfObject>
      <ShelfObject width={20} height={84} />
      <ShelfObject width={68} height={68}>
        {secondaryIcon && <Icon icon={secondaryIcon} size={26} color="textTertiary" />}
      </ShelfObject>
    </>
  );
  return <StateView {...props} illustration={illustration} />;
}

interface ErrorStateProps extends Omit<StateViewProps, "illustration"> {
  icon?: LucideIcon;
  /** Shows a Retry button, unless `action` gives another. */
  onRetry?: () => void;
}

export function ErrorState({ icon = ServerCrash, onRetry, action, ...props }: ErrorStateProps): ReactNode {
  const illustration = (
    <ShelfObject width={96} height={84}>
      <Icon icon={icon} size={30} color="danger" />
    </ShelfObject>
  );
  const retryAction = onRetry && { label: "Retry", icon: RefreshCw, onPress: () => onRetry() };
  return <StateView {...props} illustration={illustration} action={action ?? retryAction} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xxxl },
  illustration: { width: 230, marginBottom: spacing.xxl },
  hidden: { display: "none" },
  objects: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center", gap: 10 },
  object: { alignItems: "center", justifyContent: "center", borderWidth: 1, borderRadius: radii.poster },
  shelf: { borderRadius: 2 },
  brackets: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 26 },
  bracket: { width: 8, height: 16, borderBottomLeftRadius: 4, borderBottomRightRadius: 4 },
  narrowText: { maxWidth: 272 },
  wideText: { maxWidth: 520 },
  message: { marginTop: spacing.sm },
  action: { marginTop: spacing.xl },
});
