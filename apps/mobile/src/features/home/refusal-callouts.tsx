import type { Item } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { RefusedPositionCallout } from "../../items/playback/refused-position-notice";

/** Draws nothing unless this device's position in one of `continueItems` was refused. */
export function RefusalCallouts({ continueItems }: { continueItems: Item[] }): ReactNode {
  return continueItems.map((item, index) => (
    <RefusedPositionCallout key={item.id} item={item} isFirstCard={index === 0} />
  ));
}
