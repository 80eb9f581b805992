import type { Chapter } from "@mantel/contract/items";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatPercent } from "../../items/format-position";
import { ChapterRow } from "../../items/playback/chapter-row";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { ListenFromHere } from "./listen-from-here";
import type { ReaderProps } from "./reader-sheet-frame";

/** Up to this many rows fit without scrolling, and the sheet is as tall as they are. */
const SHORT_LIST_LENGTH = 7;

export function ContentsSheet({ reader, item }: ReaderProps): ReactNode {
  const { colors } = useTheme();
  const { chapterIndex, chapterStarts } = useAtomValue(reader.locationAtom);
  const list = useRef<FlashListRef<Chapter>>(null);
  const hasOwnList = item.chapters.length > SHORT_LIST_LENGTH;
  const startLabels = chapterStarts.map((start) =>
    reader.type === "epub" ? formatPercent(reader.calculatePercentAt(start)) : String(start + 1),
  );

  /** Marked with a dot, because a number would count front matter and subsections too. */
  function renderRow(chapter: Chapter): ReactElement {
    const backgroundColor = chapter.index === chapterIndex ? colors.accent : colors.track;
    return (
      <ChapterRow
        key={hasOwnList ? undefined : chapter.index}
        chapter={chapter}
        currentIndex={chapterIndex}
        label={chapter.title}
        marker={<View style={[styles.dot, { backgroundColor }]} />}
        detail={startLabels[chapter.index]}
        onPress={() => {
          reader.goToChapter(chapter.index, "lookup");
          goBack();
        }}
      />
    );
  }

  const footer = item.alignment && <ListenFromHere reader={reader} item={item} />;
  return (
    <Sheet title="Contents" hasOwnList={hasOwnList} footer={footer}>
      {hasOwnList ? (
        <FlashList
          ref={list}
          data={item.chapters}
          nestedScrollEnabled
          onLoad={() =>
            void list.current?.scrollToIndex({ index: Math.max(0, chapterIndex), viewPosition: 0.4 })
          }
          renderItem={({ item: chapter }) => renderRow(chapter)}
        />
      ) : (
        <View style={styles.shortList}>{item.chapters.map(renderRow)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -spacing.xl },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
