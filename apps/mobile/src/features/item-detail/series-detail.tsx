import { useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../data/account-provider";
import { useNextEpisode } from "../../data/downloads/use-downloads";
import { useItemPages } from "../../data/use-items";
import { AddToCollectionButton } from "../../items/actions/add-to-collection-button";
import { useDoneAction } from "../../items/actions/done-action";
import { getStartButton, useItemWithCredits, useStartItem } from "../../items/actions/start-item";
import { RowsSkeleton } from "../../items/cards/card-skeletons";
import { PagedList } from "../../items/cards/paged-list";
import { formatEpisodeCode, isCompleted } from "../../items/item-text";
import { ASPECT_RATIOS } from "../../items/kinds";
import type { DetailProps } from "../../items/states/detail-loader";
import { Button, IconButton } from "../../ui/button";
import { ChipRow, RadioChips } from "../../ui/chip";
import { useLayout } from "../../ui/layout";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { radii, spacing } from "../../ui/tokens";
import { ActionRow, DetailBody, DetailFrame, NoChildren } from "./detail-frame";
import { DetailHero } from "./detail-hero";
import { EpisodeRow, useStillWidth } from "./episode-row";
import { PhoneOverview } from "./overview";
import { SeasonSummary } from "./season-summary";

export function SeriesDetail({ item: series, query }: DetailProps): ReactNode {
  const { isWideLandscape } = useLayout();
  const stillWidth = useStillWidth();
  const startItem = useStartItem();
  const getDoneAction = useDoneAction();
  const { seasonId: requestedSeasonId } = useLocalSearchParams<{ seasonId?: string }>();
  const [selectedSeasonId, setSelectedSeasonId] = useState(requestedSeasonId);

  const nextEpisode = useNextEpisode(series);
  const seasons = useItemPages({ parentId: series.id });
  const { loadMore: loadMoreSeasons, error: seasonsError } = seasons;
  useEffect(() => {
    if (!seasonsError) loadMoreSeasons();
  }, [loadMoreSeasons, seasonsError]);
  // The first season shown is that of the next episode. It then stays, even when that episode changes.
  const initialSeasonId = query.isLoading ? undefined : (nextEpisode?.parentId ?? seasons.data?.[0]?.id);
  if (!selectedSeasonId && initialSeasonId) setSelectedSeasonId(initialSeasonId);
  // Offline and without a stored list, only the seasons that have a download are known.
  const firstSeasonId = seasons.data?.[0]?.id;
  const isSeasonListed = seasons.hasMore || seasons.data?.some(({ id }) => id === selectedSeasonId);
  if (useIsOffline() && selectedSeasonId && firstSeasonId && !isSeasonListed)
    setSelectedSeasonId(firstSeasonId);
  const episodes = useItemPages(selectedSeasonId ? { parentId: selectedSeasonId } : null);
  const seasonOptions = seasons.data?.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  const season = seasons.data?.find(({ id }) => id === selectedSeasonId);

  const startTarget = nextEpisode ?? (isCompleted(series) ? episodes.data?.[0] : undefined) ?? series;
  const startButton = getStartButton(useItemWithCredits(startTarget));

  const header = (
    <>
      <DetailHero item={series} height={390}>
        <ActionRow>
          <Button
            {...startButton}
            label={`${startButton.label} ${formatEpisodeCode(startTarget)}`.trim()}
            onPress={() => startItem(startTarget)}
            fillsRow
          />
          <IconButton {...getDoneAction(series)} size={50} />
          <AddToCollectionButton item={series} size={50} />
        </ActionRow>
      </DetailHero>
      <DetailBody>
        <PhoneOverview text={series.overview} />
      </DetailBody>
      <View style={[styles.seasons, !seasonsError && seasons.totalCount !== 0 && styles.reservedSeasons]}>
        <ChipRow>
          {seasons.isLoading && (
            <SkeletonGroup>
              <Skeleton width={84} height={36} radius={radii.round} />
            </SkeletonGroup>
          )}
          <RadioChips options={seasonOptions} value={selectedSeasonId} onChange={setSelectedSeasonId} />
        </ChipRow>
        {season && <SeasonSummary season={season} episodes={episodes.data ?? []} />}
      </View>
    </>
  );

  const listQuery = selectedSeasonId
    ? episodes
    : { ...seasons, data: seasons.totalCount === 0 ? [] : undefined };
  return (
    <DetailFrame item={series}>
      {(scrollProps) => (
        <PagedList
          {...scrollProps}
          query={{
            ...listQuery,
            refresh: () => Promise.all([query.refresh(), seasons.refresh(), episodes.refresh()]),
          }}
          hasColumns={isWideLandscape}
          ListHeaderComponent={header}
          skeleton={<RowsSkeleton width={stillWidth} height={stillWidth / ASPECT_RATIOS.episode} />}
          emptyState={<NoChildren kind="episode" />}
          keyExtractor={({ id }) => id}
          renderItem={({ item: episode }) => (
            <EpisodeRow episode={episode} isNext={episode.id === nextEpisode?.id} />
          )}
        />
      )}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  seasons: { paddingTop: spacing.sm },
  /** The height of the chips and the summary, so that the episodes stay in place when they arrive. */
  reservedSeasons: { minHeight: 100 },
});
