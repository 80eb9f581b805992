import type { Item } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { useItem } from "../../data/use-items";
import { HeroText } from "../../items/heroes/hero-text";
import { formatFacts } from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { getVersionBadges } from "../../items/version-text";
import { Text } from "../../ui/text";

interface ItemSpotlightProps {
  item: Item;
  overline: string;
  titleLineCount: number;
  /** False leaves the badges out, and with them the request for the item's versions. */
  hasBadges?: boolean;
}

/** What Home says about the featured or the focused item on a tablet or a television. */
export function ItemSpotlight({ item, hasBadges = true, ...props }: ItemSpotlightProps): ReactNode {
  const isVideo = KINDS[item.kind].activity === "video";
  const detail = useItem(isVideo && hasBadges ? item.id : null).data;
  return (
    <HeroText
      {...props}
      title={item.title}
      facts={formatFacts(item)}
      badges={getVersionBadges(detail?.versions[0])}
    >
      {item.overview && <Text numberOfLines={3}>{item.overview}</Text>}
    </HeroText>
  );
}
