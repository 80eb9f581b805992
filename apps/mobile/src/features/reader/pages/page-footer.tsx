import { router } from "expo-router";
import { useAtomValue } from "jotai";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactNode } from "react";
import { formatCount } from "../../../items/item-text";
import { PositionSlider, ReaderFooter } from "../../../items/viewer/reader-chrome";
import { Button } from "../../../ui/button";
import { ListenFromHere } from "../listen-from-here";
import type { PageViewProps } from "./page-view";

/** A longer label would wrap, and the footer would cover the last page. */
const MAXIMUM_LABEL_LENGTH = 30;

export function PageFooter(props: PageViewProps & { onSeek: (pageIndex: number) => void }): ReactNode {
  const { reader, item, pages, spreads, spreadIndex, isRightToLeft, onSeek } = props;
  const pageIndexes = spreads[spreadIndex]?.pageIndexes ?? [];
  const { nextItem } = item;
  const nextLabel = `Next: ${nextItem?.title}`;
  const lastIndex = pageIndexes.at(-1) ?? 0;
  const { percent } = useAtomValue(reader.progress.positionAtom);
  const isAtEnd = lastIndex === pages.count - 1 && (!pages.isStrip(lastIndex) || percent >= 100);

  function describePage(pageIndex: number, isPreview: boolean): [string, string] {
    const pageNumbers = (isPreview ? [pageIndex] : pageIndexes).map((index) => index + 1);
    const remainingCount = pages.count - pageIndex - 1;
    const lastPageText = isAtEnd || !pages.isStrip(pageIndex) ? "The end" : "Last page";
    return [
      `${pageNumbers.length > 1 ? "Pages" : "Page"} ${pageNumbers.join("–")} of ${pages.count}`,
      remainingCount === 0 ? lastPageText : `${formatCount(remainingCount, ["page", "pages"])} left`,
    ];
  }

  return (
    <ReaderFooter>
      <PositionSlider
        label="Page"
        value={lastIndex}
        maximum={pages.count - 1}
        step={1}
        isRightToLeft={isRightToLeft}
        describeValue={describePage}
        onCommit={onSeek}
      >
        <ListenFromHere reader={reader} item={item} />
        {nextItem && isAtEnd && (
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
