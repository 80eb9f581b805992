import { formatPageLocator, WHOLE_PAGE, type PageLocation, type PageSpan } from "@mantel/contract/pages";
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { FlatList, StyleSheet, View, type NativeScrollEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT } from "../../../items/viewer/reader-chrome";
import { useLayout } from "../../../ui/layout";
import { spacing } from "../../../ui/tokens";
import { ListZoom } from "./list-zoom";
import { PageImage } from "./page-image";
import type { PageSet, PageViewProps } from "./page-view";
import { layOutSlices, type Slice } from "./slices";

const MAXIMUM_PAGE_WIDTH = 900;
/** The page at this fraction of the screen's height is the current one. */
const READING_LINE_FRACTION = 0.2;
/** Within a strip, the position follows the scrolling in steps of this fraction of the screen's height. */
const STRIP_STEP_FRACTION = 0.05;

/** A page, or a slice of a strip. `index`, `offset` and `length` are as `getItemLayout` returns them. */
interface Row {
  index: number;
  offset: number;
  length: number;
  pageIndex: number;
  slice: Slice;
}

interface PageFrame {
  top: number;
  height: number;
}

interface ListLayout {
  rows: Row[];
  pageFrames: PageFrame[];
}

function layOutPages(pages: PageSet, pageWidth: number, gap: number): ListLayout {
  const layout: ListLayout = { rows: [], pageFrames: [] };
  let top = 0;
  for (let pageIndex = 0; pageIndex < pages.count; pageIndex++) {
    const slices = layOutSlices(pageWidth / pages.getAspectRatio(pageIndex), pages.getSliceCount(pageIndex));
    const height = slices.reduce((sum, slice) => sum + slice.height, 0);
    for (const slice of slices) {
      const length = slice.height + (slice === slices.at(-1) ? gap : 0);
      layout.rows.push({ index: layout.rows.length, offset: top + slice.top, length, pageIndex, slice });
    }
    layout.pageFrames.push({ top, height });
    top += height + gap;
  }
  return layout;
}

function measureSpan(frame: PageFrame, topOffset: number, bottomOffset: number): PageSpan {
  const getFraction = (offset: number): number =>
    Math.min(1, Math.max(0, (offset - frame.top) / frame.height));
  return { top: getFraction(topOffset), bottom: getFraction(bottomOffset) };
}

export function ScrollingPages(props: PageViewProps): ReactNode {
  const { item, pages, location, spreads, onMove, onCenterTap } = props;
  // 0 joins the panels of a comic strip.
  const gap = item.format === "pdf" ? spacing.sm : 0;
  const { width, height } = useLayout();
  const list = useRef<FlatList<Row>>(null);
  // Row offsets leave this out, so a position that is scrolled to starts under the header.
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;
  const pageWidth = Math.min(width, MAXIMUM_PAGE_WIDTH);
  const { rows, pageFrames } = useMemo(() => layOutPages(pages, pageWidth, gap), [pages, pageWidth, gap]);

  function getScrollOffset({ pageIndex, offset }: PageLocation): number {
    const frame = pageFrames[pageIndex];
    return frame ? frame.top + offset * frame.height : 0;
  }

  const locationOffset = getScrollOffset(location);
  const locator = formatPageLocator(location);
  const [initialRow] = useState(() => rows.findLast(({ offset }) => offset <= locationOffset));
  const shown = useRef({ location, width, isAtEnd: false });
  /** Where the reader has scrolled by itself since the user last did. Those scrolls are reported late. */
  const requestedOffsets = useRef(initialRow && locationOffset > 0 ? [initialRow.offset] : []);

  const requestScroll = useCallback(() => {
    requestedOffsets.current.push(locationOffset);
    list.current?.scrollToOffset({ offset: locationOffset, animated: false });
  }, [locationOffset]);

  useLayoutEffect(() => {
    if (formatPageLocator(shown.current.location) === locator && shown.current.width === width) return;
    shown.current = { location, width, isAtEnd: false };
    requestScroll();
  }, [location, locator, width, requestScroll]);

  /** `initialScrollIndex` reaches only the top of a slice, and a page's size may become known late. */
  function repeatRequestedScroll(): void {
    if (requestedOffsets.current.length > 0) requestScroll();
  }

  function handleScroll({ contentOffset: { y }, contentSize }: NativeScrollEvent): void {
    const maximumOffset = contentSize.height - height;
    // Only the user's scrolling changes the position.
    if (requestedOffsets.current.some((offset) => Math.abs(y - Math.min(offset, maximumOffset)) < 2)) return;
    requestedOffsets.current = [];

    const isAtEnd = y >= maximumOffset - 1;
    const readingLine = y + height * READING_LINE_FRACTION;
    const readIndex = pageFrames.findLastIndex(({ top }) => top <= readingLine);
    const pageIndex = isAtEnd ? pages.count - 1 : Math.max(0, readIndex);
    const frame = pages.isStrip(pageIndex) ? pageFrames[pageIndex] : undefined;
    const distance = Math.abs(y - getScrollOffset(shown.current.location));
    const hasMovedInStrip = distance >= height * STRIP_STEP_FRACTION || isAtEnd !== shown.current.isAtEnd;
    if (pageIndex === shown.current.location.pageIndex && !(frame && hasMovedInStrip)) return;

    const span = frame ? measureSpan(frame, y, y + height - paddingTop) : WHOLE_PAGE;
    // At the end, the position is that of the last screen, which can start lower.
    const spread = (isAtEnd && spreads.at(-1)) || { pageIndexes: [pageIndex], ...span };
    shown.current = { width, location: { pageIndex, offset: spread.top }, isAtEnd };
    onMove(spread);
  }

  const renderList = (isZoomed: boolean): ReactElement => (
    <FlatList
      ref={list}
      data={rows}
      extraData={`${location.pageIndex}/${isZoomed}`}
      keyExtractor={({ pageIndex, slice }) => `${pageIndex}/${slice.sliceIndex}`}
      getItemLayout={(_, index) => rows[index] ?? { index, offset: 0, length: 0 }}
      initialScrollIndex={initialRow?.index}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      scrollEventThrottle={100}
      showsVerticalScrollIndicator={false}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      onContentSizeChange={repeatRequestedScroll}
      contentContainerStyle={[styles.content, { paddingTop }]}
      renderItem={({ item: { pageIndex, slice, length } }) => (
        <View style={[styles.row, { height: length }]}>
          <PageImage
            pages={pages}
            pageIndex={pageIndex}
            slice={slice}
            width={pageWidth}
            isCurrent={pageIndex === location.pageIndex}
            isZoomed={isZoomed && Math.abs(pageIndex - location.pageIndex) <= 1}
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
