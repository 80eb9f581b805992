import type { ReactNode } from "react";
import { useItemPages } from "../../data/use-items";
import { CardGrid } from "../../items/cards/card-grid";
import { ItemCard } from "../../items/cards/item-card";
import { formatLength, joinMetadataFields } from "../../items/item-text";
import { type DetailProps } from "../../items/states/detail-loader";
import { SectionHeader } from "../../ui/section-header";
import { MusicActions } from "./detail-actions";
import { DetailBody, DetailFrame, NoChildren } from "./detail-frame";
import { DetailHero } from "./detail-hero";
import { PhoneOverview } from "./overview";

export function ArtistScreen({ item: artist }: DetailProps): ReactNode {
  const albums = useItemPages({ parentId: artist.id });
  const hasAlbumCover = albums.data?.some(({ thumbhash }) => thumbhash === artist.thumbhash) ?? true;
  return (
    <DetailFrame item={artist}>
      {(scrollProps) => (
        <CardGrid
          {...scrollProps}
          query={albums}
          shape="square"
          ListHeaderComponent={
            <>
              <DetailHero item={artist} height={350} hasAlbumCover={hasAlbumCover}>
                <MusicActions item={artist} />
              </DetailHero>
              <DetailBody>
                <PhoneOverview text={artist.overview} />
              </DetailBody>
              <SectionHeader title="Albums" />
            </>
          }
          getKey={({ id }) => id}
          renderCard={(album, width) => (
            <ItemCard
              item={album}
              width={width}
              subtitle={joinMetadataFields(album.year, formatLength(album))}
            />
          )}
          emptyState={<NoChildren kind="album" />}
        />
      )}
    </DetailFrame>
  );
}
