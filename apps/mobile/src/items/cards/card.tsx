import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../../ui/layout";
import { FocusRing, Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { ThemeProvider } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { DownloadedMark, UnavailableBadge } from "../downloads/offline-marks";
import { UNAVAILABLE_STYLE } from "../downloads/unavailable-style";
import { REFUSAL_STATUS, RefusalBadge } from "../playback/refusal-badge";

/** Called when the card inside gains focus. */
export const CardFocusContext = createContext<(() => void) | undefined>(undefined);

interface CardProps {
  onPress: () => void;
  onLongPress?: () => void;
  title: string;
  subtitle: string;
  /** A state that only the artwork shows, for screen readers. */
  status?: string;
  /** Marks the artwork: this device's position in the item was refused. */
  hasRefusal?: boolean;
  /** Dims the card: it can't be played without the server. */
  isUnavailable?: boolean;
  /** Shows `subtitle` also while `isUnavailable`, because it names the episode or the chapter. */
  keepsSubtitle?: boolean;
  /** Marks the caption: it plays although the server is unreachable. */
  isAvailableOffline?: boolean;
  width: number;
  radius?: number;
  titleLineCount?: number;
  isCentered?: boolean;
  /** Extra space below the artwork, for a shelf. */
  captionOffset?: number;
  /** Space beside the caption, for a button. */
  captionInset?: number;
  /** The artwork. */
  children: ReactNode;
}

/** Artwork above a title and a subtitle. */
export function Card({
  title,
  subtitle,
  status,
  hasRefusal,
  isUnavailable,
  keepsSubtitle,
  isAvailableOffline,
  width,
  radius = radii.poster,
  titleLineCount = 1,
  isCentered,
  captionOffset = 0,
  captionInset,
  children,
  onPress,
  onLongPress,
}: CardProps): ReactNode {
  const onFocus = use(CardFocusContext);
  const hasLargeText = useHasLargeText();
  const align = isCentered ? "center" : undefined;
  return (
    <Pressable
      testID="card"
      role="button"
      label={[title, subtitle, status, hasRefusal && REFUSAL_STATUS, isUnavailable && "Not downloaded"]
        .filter(Boolean)
        .join(", ")}
      focusEffect="scale"
      focusPriority="high"
      onFocus={onFocus}
      onPress={onPress}
      onLongPress={onLongPress}
      style={{ width }}
    >
      {(isFocused) => (
        <>
          <View>
            <View style={isUnavailable && UNAVAILABLE_STYLE}>{children}</View>
            {isUnavailable && !hasRefusal && <UnavailableBadge style={styles.badge} />}
            {hasRefusal && (
              <ThemeProvider name="artwork">
                <RefusalBadge size={24} style={styles.badge} />
              </ThemeProvider>
            )}
            {isFocused && <FocusRing radius={radius} />}
          </View>
          <View style={[styles.caption, { marginTop: captionOffset, paddingRight: captionInset }]}>
            <Text
              variant="label"
              color={isUnavailable ? "textTertiary" : "text"}
              numberOfLines={hasLargeText ? 2 : titleLineCount}
              align={align}
            >
              {title}
            </Text>
            <View style={[styles.subtitle, isCentered && styles.centered]}>
              {isAvailableOffline && <DownloadedMark />}
              <Text
                variant="caption"
                color={isUnavailable ? "textTertiary" : "textSecondary"}
                numberOfLines={1}
                style={styles.subtitleText}
              >
                {isUnavailable && !keepsSubtitle ? "Not downloaded" : subtitle || " "}
              </Text>
            </View>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: spacing.sm },
  subtitle: { flexDirection: "row", alignItems: "center", gap: 5 },
  subtitleText: { flexShrink: 1 },
  centered: { justifyContent: "center" },
  badge: { position: "absolute", top: 5, right: 5 },
});
