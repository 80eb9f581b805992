import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { goBack } from "../../ui/navigation";
import { Pressable } from "../../ui/pressable";
import { ProgressBar } from "../../ui/progress-bar";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { formatDuration } from "../cards/item-text";
import { bookAtom, chapterAtom, positionMsAtom, speedAtom, type OpenBook } from "./audio-state";
import { PlayingMark } from "./playing-mark";
import type { AudioChapter } from "./timeline";
import { useAudioEngine } from "./use-audio-engine";

/** More segments than this are too narrow to read. */
const MAXIMUM_SEGMENT_COUNT = 24;
/** The list opens with this many finished chapters above the current one. */
const LEADING_ROW_COUNT = 3;

function BookProgress({ book: { item, chapters } }: { book: OpenBook }): ReactNode {
  const durationMs = item.durationMs ?? 1;
  const segments = chapters.length <= MAXIMUM_SEGMENT_COUNT ? chapters.slice(1) : [];
  return (
    <ProgressBar
      fraction={useAtomValue(positionMsAtom) / durationMs}
      boundaries={segments.map(({ startMs }) => startMs / durationMs)}
      style={styles.progress}
    />
  );
}

function RemainingTime({ endMs }: { endMs: number }): ReactNode {
  return `${formatDuration((endMs - useAtomValue(positionMsAtom)) / useAtomValue(speedAtom))} left`;
}

function ChapterRow({ chapter, currentIndex }: { chapter: AudioChapter; currentIndex: number }): ReactNode {
  const engine = useAudioEngine();
  const { colors } = useTheme();
  const { index, title, startMs, endMs } = chapter;
  const isCurrent = index === currentIndex;
  const isFinished = index < currentIndex;
  const duration = formatDuration(endMs - startMs);
  const titleColor = isFinished ? "textSecondary" : "text";
  return (
    <Pressable
      role="button"
      label={`${title}, ${duration}`}
      aria-selected={isCurrent}
      focusEffect="highlight"
      onPress={() => {
        engine.seekTo(startMs);
        engine.play();
        goBack();
      }}
      style={[styles.row, isCurrent && { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={styles.marker}>
        {isFinished && <Icon icon={Check} size={16} color="textSecondary" />}
        {isCurrent && <PlayingMark />}
        {index > currentIndex && (
          <Text variant="footnote" color="textSecondary" tabular>
            {index + 1}
          </Text>
        )}
      </View>
      <Text
        variant="bodyMedium"
        color={isCurrent ? "accent" : titleColor}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="footnote" color="textSecondary" tabular>
        {isCurrent ? <RemainingTime endMs={endMs} /> : duration}
      </Text>
    </Pressable>
  );
}

export function ChaptersSheet(): ReactNode {
  const book = useAtomValue(bookAtom);
  const currentIndex = useAtomValue(chapterAtom)?.index ?? 0;
  if (!book) return <Sheet title="Chapters" subtitle="Start an audiobook to see its chapters." />;
  return (
    <Sheet title="Chapters" hasOwnList>
      <BookProgress book={book} />
      <FlashList
        nestedScrollEnabled
        data={book.chapters}
        extraData={currentIndex}
        initialScrollIndex={currentIndex > LEADING_ROW_COUNT ? currentIndex - LEADING_ROW_COUNT : undefined}
        renderItem={({ item }) => <ChapterRow chapter={item} currentIndex={currentIndex} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.xl, marginBottom: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: 10,
    padding: 10,
    borderRadius: radii.input,
  },
  marker: { minWidth: 24, alignItems: "center" },
  title: { flex: 1 },
});
