import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View, type NativeScrollEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT } from "../../../items/viewer/reader-chrome";
import { useLayout } from "../../../ui/layout";
import { spacing } from "../../../ui/tokens";
import { ListZoom } from "./list-zoom";
import { PageImage } from "./page-image";
import type { PageViewProps } from "./page-view";

const MAXIMUM_PAGE_WIDTH = 900;
/** The page at this fraction of the screen's height is the current one. */
const READING_LINE_FRACTION = 0.2;

export function ScrollingPages(props: PageViewProps): ReactNode {
  const { item, pages, spreadIndex: pageIndex, onTurn, onCenterTap } = props;
  // 0 joins the panels of a comic strip.
  const gap = item.format === "pdf" ? spacing.sm : 0;
  const { width, height } = useLayout();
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
    const readIndex = rows.findLastIndex(({ offset }) => offset <= readingLine);
    const nextIndex = isAtEnd ? pages.count - 1 : Math.max(0, readIndex);
    if (nextIndex === shown.current.pageIndex) return;
    shown.current.pageIndex = nextIndex;
    onTurn(nextIndex - pageIndex);
  }

  const renderList = (isZoomed: boolean): ReactElement => (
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
  );
  return <ListZoom onTap={onCenterTap} renderList={renderList} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  row: { alignItems: "center" },
});
