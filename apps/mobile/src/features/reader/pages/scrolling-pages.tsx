import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View, type NativeScrollEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT } from "../../../items/viewer/reader-chrome";
import { useLayout } from "../../../ui/layout";
import { PageImage, type PageSet } from "./page-image";
import { useListZoom } from "./use-list-zoom";

const MAXIMUM_PAGE_WIDTH = 900;
/** The page at this fraction of the screen's height is the current one. */
const READING_LINE_FRACTION = 0.2;

interface ScrollingPagesProps {
  pages: PageSet;
  pageIndex: number;
  /** 0 joins the panels of a comic strip. */
  gap: number;
  onPageChange: (pageIndex: number) => void;
  onTap: () => void;
}

export function ScrollingPages({
  pages,
  pageIndex,
  gap,
  onPageChange,
  onTap,
}: ScrollingPagesProps): ReactNode {
  const { width, height } = useLayout();
  const { zoomGesture, scrollGesture, zoomStyle, isZoomed } = useListZoom(onTap);
  const list = useRef<FlatList<{ index: number; offset: number; length: number }>>(null);
  const [initialIndex] = useState(pageIndex);
  const shown = useRef({ pageIndex, width, isRequested: pageIndex > 0 });
  // Row offsets leave this out, so a page that is scrolled to starts under the header.
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;
  const pageWidth = Math.min(width, MAXIMUM_PAGE_WIDTH);

  const rows = useMemo(() => {
    let offset = 0;
    return Array.from({ length: pages.count }, (_, index) => {
      const row = { index, offset, length: pageWidth / pages.getAspectRatio(index) + gap };
      offset += row.length;
      return row;
    });
  }, [pages, pageWidth, gap]);

  useEffect(() => {
    if (shown.current.pageIndex === pageIndex && shown.current.width === width) return;
    shown.current = { pageIndex, width, isRequested: true };
    list.current?.scrollToIndex({ index: pageIndex, animated: false });
  }, [pageIndex, width]);

  function handleScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    const maximumOffset = contentSize.height - height;
    const requestedOffset = Math.min(rows[shown.current.pageIndex]?.offset ?? 0, maximumOffset);
    // Only the user's scrolling changes the page.
    if (shown.current.isRequested && Math.abs(contentOffset.y - requestedOffset) < 2) return;
    shown.current.isRequested = false;
    const isAtEnd = contentOffset.y >= maximumOffset - 1;
    const readingLine = contentOffset.y + height * READING_LINE_FRACTION;
    const nextIndex = isAtEnd
      ? pages.count - 1
      : Math.max(
          0,
          rows.findLastIndex(({ offset }) => offset <= readingLine),
        );
    if (nextIndex === shown.current.pageIndex) return;
    shown.current.pageIndex = nextIndex;
    onPageChange(nextIndex);
  }

  return (
    <GestureDetector gesture={zoomGesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <GestureDetector gesture={scrollGesture}>
            <FlatList
              ref={list}
              data={rows}
              extraData={`${pageIndex}/${isZoomed}`}
              keyExtractor={({ index }) => String(index)}
              getItemLayout={(_, index) => rows[index] ?? { index, offset: 0, length: 0 }}
              initialScrollIndex={initialIndex}
              initialNumToRender={2}
              maxToRenderPerBatch={2}
              windowSize={5}
              scrollEventThrottle={100}
              showsVerticalScrollIndicator={false}
              onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
              contentContainerStyle={[styles.content, { paddingTop }]}
              renderItem={({ item: { index, length } }) => (
                <View style={[styles.row, { height: length }]}>
                  <PageImage
                    pages={pages}
                    pageIndex={index}
                    width={pageWidth}
                    isCurrent={index === pageIndex}
                    isZoomed={isZoomed && Math.abs(index - pageIndex) <= 1}
                  />
                </View>
              )}
            />
          </GestureDetector>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center" },
  row: { alignItems: "center" },
});
