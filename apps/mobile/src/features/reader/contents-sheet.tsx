import type { Chapter } from "@mantel/contract/items";
import Check from "lucide-react-native/icons/check";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { Icon } from "../../ui/icon";
import { goBack } from "../../ui/navigation";
import { Pressable } from "../../ui/pressable";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import type { ReaderSheetProps } from "./reader-sheet-frame";

const MAXIMUM_INDENT_DEPTH = 4;
/** Up to this many rows fit without scrolling, and the sheet is as tall as they are. */
const SHORT_LIST_LENGTH = 7;

function ChapterRow({ reader, chapter }: ReaderSheetProps & { chapter: Chapter }): ReactNode {
  const { colors } = useTheme();
  const isCurrent = chapter.index === reader.chapterIndex;
  const isRead = chapter.index < (reader.chapterIndex ?? 0);
  return (
    <Pressable
      role="button"
      label={chapter.title}
      aria-selected={isCurrent}
      focusEffect="highlight"
      onPress={() => {
        reader.goToChapter(chapter.index);
        goBack();
      }}
      style={[styles.row, isCurrent && { backgroundColor: colors.fill }]}
    >
      <View
        style={[styles.marker, { marginLeft: Math.min(chapter.depth, MAXIMUM_INDENT_DEPTH) * spacing.xl }]}
      >
        {isRead ? (
          <Icon icon={Check} size={15} color="textSecondary" />
        ) : (
          <View style={[styles.dot, { backgroundColor: isCurrent ? colors.accent : colors.track }]} />
        )}
      </View>
      <Text
        variant={chapter.depth === 0 ? "bodyMedium" : "body"}
        color={isCurrent ? "accent" : isRead ? "textSecondary" : "text"}
        numberOfLines={2}
        style={styles.title}
      >
        {chapter.title}
      </Text>
      <Text variant="footnote" color="textSecondary" tabular>
        {reader.chapterLabels[chapter.index]}
      </Text>
    </Pressable>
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
          renderItem={({ item }) => <ChapterRow reader={reader} chapter={item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View style={styles.shortList}>
          {chapters.map((chapter) => (
            <ChapterRow key={chapter.index} reader={reader} chapter={chapter} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  shortList: { marginHorizontal: -spacing.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  marker: { width: 16, alignItems: "center" },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  title: { flex: 1 },
});
