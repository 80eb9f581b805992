import type { Item } from "@mantel/contract/items";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Images from "lucide-react-native/icons/images";
import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useItemPages } from "../../data/use-items";
import { CardRow } from "../../items/cards/card-row";
import { ItemCard } from "../../items/cards/item-card";
import { DownloadButton } from "../../items/downloads/download-button";
import { useItemNavigation } from "../../items/item-navigation";
import { formatKindCount, joinMetadataFields } from "../../items/item-text";
import type { DetailProps } from "../../items/states/detail-loader";
import { QueryError } from "../../items/states/query-error";
import { usePhotos, type Photo } from "../../media/use-photos";
import { IconButton } from "../../ui/button";
import { useBottomInset, useLayout, type FormFactor } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { BackButton, Screen, ScreenHeader } from "../../ui/screen";
import { useScrollAnchor } from "../../ui/scroll-anchor";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { EmptyState } from "../../ui/state-view";
import { useTheme } from "../../ui/theme";
import { MINIMUM_TARGET_SIZE, spacing } from "../../ui/tokens";
import { TOP_BAR_HEIGHT, TopBar, TopBarTitle, useScrollThreshold } from "../../ui/top-bar";
import { createRowMapping, justifyRows, type JustifiedRow } from "./justified-rows";
import { PhotoImage } from "./photo-image";

const GAPS: Record<FormFactor, number> = { phone: 2, tablet: 4, television: 10 };
const ROW_HEIGHTS: Record<FormFactor, number> = { phone: 160, tablet: 200, television: 140 };
/** The title lies below a phone's Back button, and is centred on it elsewhere. */
const HEADER_OFFSETS: Record<FormFactor, number> = {
  phone: TOP_BAR_HEIGHT - spacing.sm,
  tablet: -13,
  television: -5,
};
/** An empty or failed state is centred in this much of the window. */
const STATE_HEIGHT_FRACTION = 0.6;

/** Photos run to the edges of a phone, and keep the gutters elsewhere. */
function usePhotoSpacing(): { gap: number; margin: number } {
  const { formFactor, gutter } = useLayout();
  return { gap: GAPS[formFactor], margin: formFactor === "phone" ? 0 : gutter };
}

function PhotoRow({ row, galleryId }: { row: JustifiedRow<Photo>; galleryId: string }): ReactNode {
  const { colors } = useTheme();
  const { gap, margin } = usePhotoSpacing();
  return (
    <View style={[styles.row, { gap, paddingBottom: gap, paddingHorizontal: margin }]}>
      {row.tiles.map(({ photo, width }, columnIndex) => (
        // Keyed by column, so that a recycled row reuses its views.
        <Pressable
          key={columnIndex}
          role="button"
          label={photo.title}
          testID="photo-tile"
          focusRadius={0}
          onPress={() => router.push(`/photos/${galleryId}?imageId=${photo.id}`)}
          onLongPress={() => router.push(`/item-actions/${photo.id}`)}
        >
          <PhotoImage
            photo={photo}
            displayWidth={Math.max(width, row.height * photo.aspectRatio)}
            style={{ width, height: row.height, backgroundColor: colors.surfaceRaised }}
          />
        </Pressable>
      ))}
    </View>
  );
}

function useNestedGalleries(parentId: string): Item[] | undefined {
  const { data, error, loadMore } = useItemPages({ parentId, kind: "gallery" });
  useEffect(() => {
    if (!error) loadMore();
  }, [error, loadMore]);
  return data;
}

export function GalleryScreen({ item }: DetailProps): ReactNode {
  const { width, height, formFactor } = useLayout();
  const { top } = useSafeAreaInsets();
  const { openItemActions } = useItemNavigation();
  const [isScrolled, handleScroll] = useScrollThreshold(TOP_BAR_HEIGHT);
  const { data: photos, error, refresh } = usePhotos(item.id, item.childCount);
  const galleries = useNestedGalleries(item.id);
  const isPhone = formFactor === "phone";
  const { gap, margin } = usePhotoSpacing();
  const targetHeight = ROW_HEIGHTS[formFactor];
  const rows = useMemo(
    () => justifyRows(photos ?? [], { width: width - 2 * margin, targetHeight, gap }),
    [photos, width, margin, targetHeight, gap],
  );
  const list = useRef<FlashListRef<JustifiedRow<Photo>>>(null);
  const recordAnchor = useScrollAnchor(list, createRowMapping(rows));
  const photoCount = photos?.length ?? item.childCount;
  const subtitle = joinMetadataFields(
    item.year,
    photoCount > 0 && formatKindCount(photoCount, "image"),
    galleries && galleries.length > 0 && formatKindCount(galleries.length, "gallery"),
  );

  function renderEmptyState(): ReactNode {
    if (error) return <QueryError error={error} subject="these photos" onRetry={refresh} />;
    if (photos && galleries?.length === 0) {
      return (
        <EmptyState
          icon={Images}
          title="No photos here"
          message="Photos added to this folder appear after the next scan."
        />
      );
    }
    return (
      !photos && (
        <SkeletonGroup style={{ gap, paddingHorizontal: margin }}>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} height={targetHeight} radius={0} />
          ))}
        </SkeletonGroup>
      )
    );
  }

  return (
    <Screen isFullBleed>
      <TopBar isOpaque={isScrolled} isOverArtwork={false} paddingHorizontal={14}>
        <BackButton />
        {isScrolled && <TopBarTitle title={item.title} />}
        <View style={styles.topActions}>
          <DownloadButton item={item} size={44} />
          <IconButton label="More actions" icon={Ellipsis} onPress={() => openItemActions(item, "detail")} />
        </View>
      </TopBar>
      <FlashList
        data={rows}
        ref={list}
        onScroll={(event) => {
          handleScroll(event);
          recordAnchor(event);
        }}
        renderItem={({ item: row }) => <PhotoRow row={row} galleryId={item.id} />}
        contentContainerStyle={{ paddingBottom: useBottomInset() }}
        ListEmptyComponent={
          <View style={{ minHeight: height * STATE_HEIGHT_FRACTION }}>{renderEmptyState()}</View>
        }
        ListHeaderComponent={
          <View style={[styles.header, { paddingTop: top + HEADER_OFFSETS[formFactor] }]}>
            <View style={!isPhone && styles.besideBack}>
              <ScreenHeader title={item.title} subtitle={subtitle} />
            </View>
            <CardRow
              title="Galleries"
              entries={galleries ?? []}
              shape="square"
              renderCard={(gallery, cardWidth) => <ItemCard item={gallery} width={cardWidth} />}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topActions: { flexDirection: "row", gap: 10 },
  header: { gap: spacing.sm, paddingBottom: spacing.lg },
  row: { flexDirection: "row" },
  besideBack: { marginLeft: MINIMUM_TARGET_SIZE + spacing.lg, marginRight: MINIMUM_TARGET_SIZE },
});
