import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStartItem } from "../../items/actions/start-item";
import { ItemRow } from "../../items/cards/item-row";
import { PagedList } from "../../items/cards/paged-list";
import { calculateChapterProgress } from "../../items/chapter-progress";
import { formatDuration, formatSeriesPosition, joinMetadataFields } from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { RefusedPositionCard } from "../../items/playback/refused-position-notice";
import type { DetailProps } from "../../items/states/detail-loader";
import { formatVersionDetails } from "../../items/version-text";
import { useLayout } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list";
import { SectionHeader } from "../../ui/section-header";
import { spacing } from "../../ui/tokens";
import { BookProgressCard } from "./book-progress-card";
import { SecondaryActions } from "./detail-actions";
import { DetailBody, DetailFrame, ScrollingDetail } from "./detail-frame";
import { DetailHero } from "./detail-hero";
import { NumberedRow } from "./numbered-row";
import { PhoneOverview } from "./overview";

function BookSummary({ item }: Pick<DetailProps, "item">): ReactNode {
  const { author, seriesTitle, narrator } = item;
  const isPhone = useLayout().formFactor === "phone";
  const { libraryKind: kind, activity } = KINDS[item.kind];
  const openGroup = (by: string, name: string): void =>
    router.push({ pathname: "/item-group", params: { kind, by, name } });
  const audioVersion = activity === "audiobook" ? item.versions[0] : undefined;
  const credits = Boolean(author ?? seriesTitle ?? narrator ?? audioVersion) && (
    <ListGroup isTranslucent>
      {author && <ListRow title="Author" value={author} onPress={() => openGroup("author", author)} />}
      {seriesTitle && (
        <ListRow
          title="Series"
          value={joinMetadataFields(seriesTitle, formatSeriesPosition(item))}
          onPress={() => openGroup("seriesTitle", seriesTitle)}
        />
      )}
      {narrator && <ListRow title="Narrator" value={narrator} />}
      {audioVersion && <ListRow title="Audio" subtitle={formatVersionDetails(audioVersion)} />}
    </ListGroup>
  );
  return (
    <>
      <DetailHero item={item}>
        <BookProgressCard item={item} />
        <RefusedPositionCard item={item} />
        <SecondaryActions item={item} />
        {!isPhone && credits}
      </DetailHero>
      <DetailBody>
        <PhoneOverview text={item.overview} />
        {isPhone && credits}
      </DetailBody>
    </>
  );
}

/** An ebook or a comic. */
export function BookDetail({ item, query }: DetailProps): ReactNode {
  return (
    <ScrollingDetail item={item} query={query}>
      <BookSummary item={item} />
      {item.nextItem && (
        <View style={styles.section}>
          <SectionHeader title="Next in the series" />
          <ItemRow item={item.nextItem} />
        </View>
      )}
    </ScrollingDetail>
  );
}

export function AudiobookDetail({ item, query }: DetailProps): ReactNode {
  const startItem = useStartItem();
  const { chapters, durationMs } = item;
  const { currentChapter } = calculateChapterProgress(item);
  return (
    <DetailFrame item={item}>
      {(scrollProps) => (
        <PagedList
          {...scrollProps}
          query={{ ...query, data: query.data?.chapters }}
          skeleton={null}
          emptyState={null}
          ListHeaderComponent={
            <>
              <BookSummary item={item} />
              <View style={styles.section}>{chapters.length > 0 && <SectionHeader title="Chapters" />}</View>
            </>
          }
          renderItem={({ item: chapter, index }) => {
            const endMs = chapters[index + 1]?.startMs ?? durationMs;
            return (
              <NumberedRow
                number={index + 1}
                title={chapter.title}
                duration={
                  endMs !== null && chapter.startMs !== null ? formatDuration(endMs - chapter.startMs) : null
                }
                isCurrent={chapter.index === currentChapter?.index}
                onPress={() => startItem(item, { chapterIndex: chapter.index })}
              />
            );
          }}
        />
      )}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
