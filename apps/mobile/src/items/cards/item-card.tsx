import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { usePlatform } from "../../platform/context";
import { SHELF_HEIGHT } from "../../ui/shelf";
import { calculateCardGradient } from "../../ui/tint";
import { radii } from "../../ui/tokens";
import { Artwork, BookCover, hasJacket } from "../artwork/artwork";
import { ProgressOverlay } from "../artwork/artwork-overlays";
import { useItemNavigation } from "../item-navigation";
import { formatCardSubtitle, isCompleted } from "../item-text";
import { ASPECT_RATIOS, KIND_APPEARANCES } from "../kinds";
import { Card } from "./card";

function getArtworkRadius({ kind }: Item): number {
  if (kind === "artist") return radii.round;
  if (kind === "gallery") return radii.input;
  if (kind === "comic") return 3;
  return KIND_APPEARANCES[kind].shape === "square" ? radii.album : radii.poster;
}

/** An item's artwork in the shape of its kind. */
export function ItemArtwork({
  item,
  width,
  children,
}: {
  item: Item;
  width: number;
  children?: ReactNode;
}): ReactNode {
  const { shape } = KIND_APPEARANCES[item.kind];
  if (shape === "book") return <BookCover item={item} width={width} />;
  if (hasJacket(item)) {
    return (
      <LinearGradient
        colors={calculateCardGradient(item.tint)}
        style={[styles.sleeve, { width, height: width }]}
      >
        <BookCover item={item} width={Math.round(width * 0.56)} />
        {children}
      </LinearGradient>
    );
  }
  return (
    <Artwork
      item={item}
      width={width}
      height={Math.round(width / ASPECT_RATIOS[shape])}
      radius={getArtworkRadius(item)}
    >
      {children}
    </Artwork>
  );
}

interface ItemCardProps {
  item: Item;
  width: number;
  subtitle?: string;
  titleLineCount?: number;
}

export const ItemCard = memo(function ItemCard({
  item,
  width,
  subtitle,
  titleLineCount,
}: ItemCardProps): ReactNode {
  const { openItem, openItemActions } = useItemNavigation();
  const { shape, libraryKind } = KIND_APPEARANCES[item.kind];
  const { isTelevision } = usePlatform();
  const isVideo = libraryKind === "movies" || libraryKind === "series";
  return (
    <Card
      title={item.title}
      subtitle={subtitle ?? formatCardSubtitle(item)}
      status={isVideo && isCompleted(item) ? "Watched" : undefined}
      width={width}
      radius={getArtworkRadius(item)}
      titleLineCount={titleLineCount ?? (ASPECT_RATIOS[shape] < 1 && !isTelevision ? 2 : 1)}
      isCentered={item.kind === "artist"}
      captionOffset={shape === "book" ? SHELF_HEIGHT + 4 : 0}
      onPress={() => openItem(item)}
      onLongPress={() => openItemActions(item)}
    >
      <ItemArtwork item={item} width={width}>
        {libraryKind !== "music" && <ProgressOverlay item={item} isFlush />}
      </ItemArtwork>
    </Card>
  );
});

const styles = StyleSheet.create({
  sleeve: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderRadius: radii.album },
});
