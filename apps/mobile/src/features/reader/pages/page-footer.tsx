import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactNode } from "react";
import { formatCount } from "../../../items/item-text";
import { PositionSlider, ReaderFooter } from "../../../items/viewer/reader-chrome";
import { Button } from "../../../ui/button";
import { ListenFromHere } from "../listen-from-here";
import type { PageViewProps } from "./page-view";
import { findSpreadIndex, type Spread } from "./spreads";

/** A longer label would wrap, and the footer would cover the last page. */
const MAXIMUM_LABEL_LENGTH = 30;

/** The slider counts pages, or screens in a book with a strip, which may be its only page. */
export function PageFooter(
  props: PageViewProps & { onSeek: (spread: Spread | undefined) => void },
): ReactNode {
  const { reader, item, pages, spreads, spreadIndex, isRightToLeft, onSeek } = props;
  const pageIndexes = spreads[spreadIndex]?.pageIndexes ?? [];
  const { nextItem } = item;
  const nextLabel = `Next: ${nextItem?.title}`;
  const countsScreens = spreads.some(({ top }) => top > 0);
  const maximum = (countsScreens ? spreads.length : pages.count) - 1;
  const value = countsScreens ? spreadIndex : (pageIndexes.at(-1) ?? 0);

  function getSpread(sliderValue: number): Spread | undefined {
    return spreads[
      countsScreens ? sliderValue : findSpreadIndex(spreads, { pageIndex: sliderValue, offset: 0 })
    ];
  }

  function describeValue(sliderValue: number, isPreview: boolean): [string, string] {
    const previewIndexes = countsScreens ? (getSpread(sliderValue)?.pageIndexes ?? []) : [sliderValue];
    const pageNumbers = (isPreview ? previewIndexes : pageIndexes).map((index) => index + 1);
    const remainingText = formatCount(
      maximum - sliderValue,
      countsScreens ? ["screen", "screens"] : ["page", "pages"],
    );
    return [
      `${pageNumbers.length > 1 ? "Pages" : "Page"} ${pageNumbers.join("–")} of ${pages.count}`,
      sliderValue === maximum ? "The end" : `${remainingText} left`,
    ];
  }

  return (
    <ReaderFooter>
      <PositionSlider
        label="Page"
        value={value}
        maximum={maximum}
        step={1}
        isRightToLeft={isRightToLeft}
        describeValue={describeValue}
        onCommit={(sliderValue) => onSeek(getSpread(sliderValue))}
      >
        <ListenFromHere reader={reader} item={item} />
        {nextItem && value === maximum && (
          <Button
            label={nextLabel.length > MAXIMUM_LABEL_LENGTH ? "Next in the series" : nextLabel}
            accessibilityLabel={nextLabel}
            icon={BookOpen}
            onPress={() => router.replace(`/read/${nextItem.id}`)}
          />
        )}
      </PositionSlider>
    </ReaderFooter>
  );
}
