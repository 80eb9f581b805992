import { useEffect, useState, type ReactNode } from "react";
import { Text as NativeText, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCues } from "../../media/video/use-cues";
import { usePositionValue, useVideo } from "../../media/video/use-video";
import { getTextAt, splitIntoSpans } from "../../media/video/webvtt";
import { useLayout } from "../../ui/layout";
import { CompactText, Text } from "../../ui/text";
import { radii, spacing } from "../../ui/tokens";
import { fontFamilies } from "../../ui/typography";

const FONT_SIZE_PER_PICTURE_HEIGHT = 0.046;
const MINIMUM_FONT_SIZE = 16;
const LOADING_NOTICE_DELAY_MS = 1_500;
const NOTICE_DURATION_MS = 6_000;

function Notice({ message, delayMs }: { message: string; delayMs: number }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timers = [
      setTimeout(() => setIsVisible(true), delayMs),
      setTimeout(() => setIsVisible(false), delayMs + NOTICE_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [delayMs]);
  if (!isVisible) return null;
  return (
    <Text role="status" variant="label" color="textSecondary" style={styles.box}>
      {message}
    </Text>
  );
}

interface SubtitleOverlayProps {
  /** The cues stay loaded meanwhile. */
  isHidden: boolean;
  /** The height of the controls at the bottom of the screen, or null while they are hidden. */
  footerHeight: number | null;
}

export function SubtitleOverlay(props: SubtitleOverlayProps): ReactNode {
  const path = useVideo().subtitle?.url;
  return path ? <Cues key={path} path={path} {...props} /> : null;
}

function Cues({ path, isHidden, footerHeight }: SubtitleOverlayProps & { path: string }): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom + spacing.lg;
  const coveredHeight = footerHeight === null ? 0 : bottomInset + footerHeight;
  const { width, height, gutter } = useLayout();
  const cues = useCues(path, useVideo().source?.baseUrl === null);
  const text = usePositionValue((positionMs) => getTextAt(cues ?? [], positionMs));
  const pictureHeight = Math.min(height, (width * 9) / 16);
  const fontSize = Math.max(MINIMUM_FONT_SIZE, Math.round(pictureHeight * FONT_SIZE_PER_PICTURE_HEIGHT));
  const bottom = Math.max(coveredHeight, (height - pictureHeight) / 2 + pictureHeight * 0.08);
  return (
    <View style={[styles.overlay, { bottom, paddingHorizontal: gutter * 3 }, isHidden && styles.hidden]}>
      {cues === undefined && <Notice message="Preparing subtitles…" delayMs={LOADING_NOTICE_DELAY_MS} />}
      {cues === null && <Notice message="These subtitles can’t be read" delayMs={0} />}
      {text !== "" && (
        <CompactText
          testID="subtitle"
          weight="medium"
          align="center"
          style={[styles.box, { fontSize, lineHeight: Math.round(fontSize * 1.3) }]}
        >
          {splitIntoSpans(text).map((span, index) => (
            <NativeText key={index} style={[span.isItalic && styles.italic, span.isBold && styles.bold]}>
              {span.text}
            </NativeText>
          ))}
        </CompactText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, alignItems: "center", pointerEvents: "none" },
  hidden: { display: "none" },
  box: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.poster,
    overflow: "hidden",
    backgroundColor: "rgba(12,11,13,0.72)",
  },
  italic: { fontFamily: fontFamilies.mediumItalic },
  bold: { fontFamily: fontFamilies.semibold },
});
