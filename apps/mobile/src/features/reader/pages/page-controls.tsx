import type { ItemDetail } from "@mantel/contract/items";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { formatCount } from "../../../items/item-text";
import { PositionSlider, ReaderFooter, ReaderHeader } from "../../../items/viewer/reader-chrome";
import { Button, IconButton } from "../../../ui/button";
import { ContentsButton } from "../contents-button";

/** A longer label would wrap, and the footer would cover the last page. */
const MAXIMUM_LABEL_LENGTH = 30;

interface PageControlsProps {
  item: ItemDetail;
  pageCount: number;
  /** The one or two pages on the screen. */
  pageIndexes: number[];
  isRightToLeft: boolean;
  action: ReactNode;
  onSeek: (pageIndex: number) => void;
}

export function PageControls({
  item,
  pageCount,
  pageIndexes,
  isRightToLeft,
  action,
  onSeek,
}: PageControlsProps): ReactNode {
  const { nextItem } = item;
  const nextLabel = `Next: ${nextItem?.title}`;
  const lastIndex = pageIndexes.at(-1) ?? 0;

  function describePage(pageIndex: number, isPreview: boolean): [string, string] {
    const pageNumbers = (isPreview ? [pageIndex] : pageIndexes).map((index) => index + 1);
    const remainingCount = pageCount - pageIndex - 1;
    return [
      `${pageNumbers.length > 1 ? "Pages" : "Page"} ${pageNumbers.join("–")} of ${pageCount}`,
      remainingCount === 0 ? "The end" : `${formatCount(remainingCount, ["page", "pages"])} left`,
    ];
  }

  return (
    <>
      <ReaderHeader isOverImage title={item.title} subtitle={item.format?.toUpperCase()} actionCount={2}>
        <ContentsButton item={item} />
        <IconButton
          label="Reading settings"
          icon={SlidersHorizontal}
          variant="plain"
          onPress={() => router.push("/reader-page-settings")}
        />
      </ReaderHeader>
      <ReaderFooter isOverImage>
        <PositionSlider
          label="Page"
          value={lastIndex}
          maximum={pageCount - 1}
          step={1}
          isRightToLeft={isRightToLeft}
          describeValue={describePage}
          onCommit={onSeek}
        >
          {action}
          {nextItem && lastIndex === pageCount - 1 && (
            <Button
              label={nextLabel.length > MAXIMUM_LABEL_LENGTH ? "Next in the series" : nextLabel}
              accessibilityLabel={nextLabel}
              icon={BookOpen}
              onPress={() => router.replace(`/read/${nextItem.id}`)}
            />
          )}
        </PositionSlider>
      </ReaderFooter>
    </>
  );
}
