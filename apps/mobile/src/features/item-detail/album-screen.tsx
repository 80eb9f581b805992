import type { Item } from "@mantel/contract/items";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsUnavailable } from "../../data/downloads/use-downloads";
import { useItem, useItemPages } from "../../data/use-items";
import { useStartItem } from "../../items/actions/start-item";
import { RowsSkeleton } from "../../items/cards/card-skeletons";
import { PagedList } from "../../items/cards/paged-list";
import { formatTimecode } from "../../items/format-position";
import { useItemNavigation } from "../../items/item-navigation";
import { PlayingMark } from "../../items/playback/playing-mark";
import { type DetailProps } from "../../items/states/detail-loader";
import { useIsCurrentTrack } from "../../media/audio/audio-state";
import { IconButton } from "../../ui/button";
import { SectionHeader } from "../../ui/section-header";
import { spacing } from "../../ui/tokens";
import { MusicActions } from "./detail-actions";
import { DetailFrame, NoChildren } from "./detail-frame";
import { DetailHero } from "./detail-hero";
import { NumberedRow } from "./numbered-row";

export function AlbumScreen({ item: album }: DetailProps): ReactNode {
  const tracks = useItemPages({ parentId: album.id });
  const isLossless = useItem(tracks.data?.[0]?.id ?? null).data?.versions[0]?.lossless;
  const discNumbers = tracks.data?.map(({ discNumber }) => discNumber ?? 1) ?? [];
  const hasSeveralDiscs = new Set(discNumbers).size > 1;
  const artistLink =
    album.artist && album.parentId
      ? { label: album.artist, onPress: () => router.push(`/artist/${album.parentId}`) }
      : undefined;
  return (
    <DetailFrame item={album}>
      {(scrollProps) => (
        <PagedList
          {...scrollProps}
          query={tracks}
          ListHeaderComponent={
            <DetailHero item={album} parentLink={artistLink} badges={isLossless ? ["Lossless"] : []}>
              <MusicActions item={album} />
            </DetailHero>
          }
          skeleton={<RowsSkeleton width={20} height={20} />}
          emptyState={<NoChildren kind="track" />}
          keyExtractor={({ id }) => id}
          renderItem={({ item: track, index }) => (
            <>
              {hasSeveralDiscs && discNumbers[index] !== discNumbers[index - 1] && (
                <SectionHeader title={`Disc ${discNumbers[index]}`} />
              )}
              <TrackRow track={track} albumArtist={album.artist} />
            </>
          )}
        />
      )}
    </DetailFrame>
  );
}

function TrackRow({ track, albumArtist }: { track: Item; albumArtist: string | null }): ReactNode {
  const startItem = useStartItem();
  const { openItemActions } = useItemNavigation();
  const isCurrent = useIsCurrentTrack(track.id);
  const openActions = (): void => openItemActions(track);
  return (
    <NumberedRow
      number={track.trackNumber}
      isCurrent={isCurrent}
      isUnavailable={useIsUnavailable(track.id)}
      leading={isCurrent && <PlayingMark />}
      title={track.title}
      subtitle={track.artist === albumArtist ? null : track.artist}
      duration={track.durationMs === null ? null : formatTimecode(track.durationMs)}
      onPress={() => startItem(track)}
      onLongPress={openActions}
      trailing={
        <IconButton
          label={`More actions for ${track.title}`}
          icon={Ellipsis}
          iconSize={18}
          variant="plain"
          color="textSecondary"
          onPress={openActions}
          style={styles.more}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ more: { marginRight: -spacing.md } });
