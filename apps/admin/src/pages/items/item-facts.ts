import type { Item } from "@mantel/contract/items";
import { joinFacts } from "../../ui/format";

export function describeItem(item: Item): string {
  const episodeNumber = item.kind === "episode" && `S${item.seasonNumber} E${item.episodeNumber}`;
  const kindName = item.kind.charAt(0).toUpperCase() + item.kind.slice(1);
  return joinFacts([kindName, item.author ?? item.artist ?? item.seriesTitle, episodeNumber, item.year]);
}
