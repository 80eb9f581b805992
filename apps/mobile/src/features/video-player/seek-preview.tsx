import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../data/account-provider";
import { formatTimecode } from "../../items/format-position";
import { useVideo } from "../../media/video/use-video";
import { Image } from "../../ui/image";
import { CompactText } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { MINIMUM_TARGET_SIZE, radii, spacing } from "../../ui/tokens";

const LONGER_SIDE = 176;

function Thumbnail({ positionMs }: { positionMs: number }): ReactNode {
  const previews = useVideo().source?.seekPreviews;
  const { colors } = useTheme();
  const [missingSheetIndex, setMissingSheetIndex] = useState<number>();
  const address = useAtomValue(useAccount().addressAtom);
  if (!previews || address.trust !== "trusted") return null;
  const { columnCount, rowCount } = previews;
  const scale = LONGER_SIDE / Math.max(previews.width, previews.height);
  const [width, height] = [previews.width * scale, previews.height * scale];
  const thumbnailIndex = Math.floor(positionMs / previews.intervalMs);
  const sheetIndex = Math.floor(thumbnailIndex / (columnCount * rowCount));
  // The job makes sheets in order, so the later ones are missing too.
  if (missingSheetIndex !== undefined && sheetIndex >= missingSheetIndex) return null;
  return (
    <View style={[styles.thumbnail, { width, height, backgroundColor: colors.surface }]}>
      <Image
        testID="seek-preview"
        source={{ uri: address.url + previews.getSheetPath(sheetIndex) }}
        cachePolicy="memory"
        contentFit="fill"
        onError={() => setMissingSheetIndex(sheetIndex)}
        style={{
          width: width * columnCount,
          height: height * rowCount,
          left: -(thumbnailIndex % columnCount) * width,
          top: -(Math.floor(thumbnailIndex / columnCount) % rowCount) * height,
        }}
      />
      <View style={[styles.outline, { borderColor: colors.text }]} />
    </View>
  );
}

/** Floats above the thumb of the slider that it shares a parent with. */
export function SeekPreview({ positionMs }: { positionMs: number }): ReactNode {
  const { durationMs } = useVideo();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.preview, { left: `${(positionMs / Math.max(1, durationMs)) * 100}%` }]}>
      <Thumbnail positionMs={Math.max(0, Math.min(positionMs, durationMs - 1))} />
      <CompactText
        variant="label"
        weight="semibold"
        tabular
        style={[styles.time, { backgroundColor: colors.surface }]}
      >
        {formatTimecode(positionMs)}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: "absolute",
    bottom: MINIMUM_TARGET_SIZE - spacing.xs,
    width: LONGER_SIDE,
    marginLeft: -LONGER_SIDE / 2,
    alignItems: "center",
    gap: 6,
    pointerEvents: "none",
  },
  thumbnail: { borderRadius: radii.still, overflow: "hidden" },
  outline: { position: "absolute", inset: 0, borderWidth: 1.5, borderRadius: radii.still },
  time: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.still, overflow: "hidden" },
});
