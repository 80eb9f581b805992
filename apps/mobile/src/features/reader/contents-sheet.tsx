import type { Chapter } from "@mantel/contract/items";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChapterRow } from "../../items/playback/chapter-row";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import type { ReaderSheetProps } from "./reader-sheet-frame";

/** Up to this many rows fit without scrolling, and the sheet is as tall as they are. */
const SHORT_LIST_LENGTH = 7;

/** Marked with a dot, because a number would count front matter and subsections too. */
function ContentsRow({ reader, chapter }: ReaderSheetProps & { chapter: Chapter }): ReactNode {
  const { colors } = useTheme();
  const dotColor = chapter.index === reader.chapterIndex ? colors.accent : colors.track;
  return (
    <ChapterRow
      chapter={chapter}
      currentIndex={reader.chapterIndex ?? -1}
      label={chapter.title}
      marker={<View style={[styles.dot, { backgroundColor: dotColor }]} />}
      detail={reader.chapterLabels[chapter.index]}
      onPress={() => {
        reader.goToChapter(chapter.index);
        goBack();
      }}
    />
  );
}

export function ContentsSheet({ reader }: ReaderSheetProps): ReactNode {
  const { chapters } = reader.item;
  const list = useRef<FlashListRef<Chapter>>(null);
  const hasOwnList = chapters.length > SHORT_LIST_LENGTH;
  return (
    <Sheet title="Contents" hasOwnList={hasOwnList} footer={reader.action}>
      {hasOwnList ? (
        <FlashList
          ref={list}
          data={chapters}
          nestedScrollEnabled
          onLoad={() =>
            void list.current?.scrollToIndex({ index: reader.chapterIndex ?? 0, viewPosition: 0.4 })
          }
          renderItem={({ item }) => <ContentsRow reader={reader} chapter={item} />}
        />
      ) : (
        <View style={styles.shortList}>
          {chapters.map((chapter) => (
            <ContentsRow key={chapter.index} reader={reader} chapter={chapter} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -spacing.xl },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
