import type { Item } from "@mantel/contract/items";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatDuration } from "../../items/item-text";
import { ChapterRow } from "../../items/playback/chapter-row";
import { PlayingMark } from "../../items/playback/playing-mark";
import { bookAtom, chapterAtom, positionMsAtom, remainingMsAtom } from "../../media/audio/audio-state";
import type { AudioChapter } from "../../media/audio/timeline";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { goBack } from "../../ui/navigation";
import { ProgressBar } from "../../ui/progress-bar";
import { CompactText } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { PlayerSheet } from "./player-sheet";

/** More segments than this are too narrow to read. */
const MAXIMUM_SEGMENT_COUNT = 24;
/** The list opens with this many finished chapters above the current one. */
const LEADING_ROW_COUNT = 3;

function BookProgress({ item, chapters }: { item: Item; chapters: AudioChapter[] }): ReactNode {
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

function RemainingTime(): ReactNode {
  return `${formatDuration(useAtomValue(remainingMsAtom))} left`;
}

function AudioChapterRow({ chapter }: { chapter: AudioChapter }): ReactNode {
  const currentIndex = useAtomValue(chapterAtom)?.index ?? 0;
  const engine = useAudioEngine();
  const { index, title, startMs, endMs } = chapter;
  const isCurrent = index === currentIndex;
  const duration = formatDuration(endMs - startMs);
  const chapterNumber = (
    <CompactText variant="footnote" color="textSecondary" tabular>
      {index + 1}
    </CompactText>
  );
  return (
    <ChapterRow
      chapter={chapter}
      currentIndex={currentIndex}
      label={`${title}, ${duration}`}
      marker={isCurrent ? <PlayingMark /> : chapterNumber}
      detail={isCurrent ? <RemainingTime /> : duration}
      onPress={() => {
        engine.seekTo(startMs);
        engine.play();
        goBack();
      }}
    />
  );
}

export function ChaptersSheet(): ReactNode {
  const book = useAtomValue(bookAtom);
  const currentIndex = useAtomValue(chapterAtom)?.index ?? 0;
  if (!book) return <PlayerSheet title="Chapters" subtitle="Start an audiobook to see its chapters." />;
  return (
    <PlayerSheet title="Chapters" hasOwnList>
      <BookProgress {...book} />
      <FlashList
        nestedScrollEnabled
        data={book.chapters}
        initialScrollIndex={currentIndex > LEADING_ROW_COUNT ? currentIndex - LEADING_ROW_COUNT : undefined}
        renderItem={({ item }) => <AudioChapterRow chapter={item} />}
      />
    </PlayerSheet>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.xl, marginBottom: spacing.md },
});
