import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsUnavailable } from "../../data/downloads/use-downloads";
import { usePlatform } from "../../platform/context";
import { SHELF_HEIGHT } from "../../ui/shelf";
import { useTheme } from "../../ui/theme";
import { calculateCardGradient } from "../../ui/tint";
import { radii } from "../../ui/tokens";
import { Artwork, BookCover, hasJacket } from "../artwork/artwork";
import { ProgressOverlay } from "../artwork/artwork-overlays";
import { useIsAvailableOffline } from "../downloads/offline-marks";
import { openItem, useItemNavigation } from "../item-navigation";
import { formatCardSubtitle, isCompleted } from "../item-text";
import { ASPECT_RATIOS, hasPortrait, KINDS } from "../kinds";
import { useRefusedPosition } from "../playback/refused-position";
import { Card } from "./card";

interface CoverProps {
  item: Item;
  width: number;
}

/** An item's artwork in the shape of its kind. */
export function ItemArtwork({ item, width, children }: PropsWithChildren<CoverProps>): ReactNode {
  const { shape, radius } = KINDS[item.kind];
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
    <Artwork item={item} width={width} height={Math.round(width / ASPECT_RATIOS[shape])} radius={radius}>
      {children}
    </Artwork>
  );
}

/** An item's artwork with a shadow, at the top of its screen. */
export function HeroCover({ item, width }: CoverProps): ReactNode {
  const boxShadow = `0 12px 28px ${useTheme().colors.shadow}`;
  const Cover = hasJacket(item) ? BookCover : ItemArtwork;
  return (
    <View style={{ borderRadius: hasPortrait(item) ? radii.round : radii.album, boxShadow }}>
      <Cover item={item} width={width} />
    </View>
  );
}

interface ItemCardProps extends CoverProps {
  subtitle?: string;
  titleLineCount?: number;
}

export const ItemCard = memo(function ItemCard({
  item,
  width,
  subtitle,
  titleLineCount,
}: ItemCardProps): ReactNode {
  const { openItemActions } = useItemNavigation();
  const hasRefusal = useRefusedPosition(item) !== null;
  const { shape, radius, keepsProgress, isBook } = KINDS[item.kind];
  const { isTelevision } = usePlatform();
  return (
    <Card
      title={item.title}
      subtitle={subtitle ?? formatCardSubtitle(item)}
      hasRefusal={hasRefusal}
      isUnavailable={useIsUnavailable(item.id)}
      isAvailableOffline={useIsAvailableOffline(item.id)}
      status={!isBook && isCompleted(item) ? "Watched" : undefined}
      width={width}
      radius={radius}
      titleLineCount={titleLineCount ?? (ASPECT_RATIOS[shape] < 1 && !isTelevision ? 2 : 1)}
      isCentered={hasPortrait(item)}
      captionOffset={shape === "book" ? SHELF_HEIGHT + 4 : 0}
      onPress={() => openItem(item)}
      onLongPress={() => openItemActions(item)}
    >
      <ItemArtwork item={item} width={width}>
        {keepsProgress && <ProgressOverlay item={item} isFlush />}
      </ItemArtwork>
    </Card>
  );
});

const styles = StyleSheet.create({
  sleeve: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderRadius: radii.album },
});
