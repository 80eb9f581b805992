import type { Collection } from "@mantel/contract/collections";
import type { ItemKind } from "@mantel/contract/items";
import type { SeedClient } from "./api-client";

/** Oldest first. The first three entries make the cover. */
const COLLECTIONS: Record<string, [kind: ItemKind, title: string][]> = {
  "With the kids": [
    ["movie", "Wickwood"],
    ["comic", "Inspector Moth #1"],
    ["movie", "Mount Ansa"],
    ["series", "The Branch Line"],
  ],
  "Sunday records": [
    ["album", "After the Last Set"],
    ["album", "Slow Tide"],
    ["album", "Small Rooms"],
    ["album", "Greenhouse Songs"],
    ["album", "Field Notes"],
    ["album", "Open Water"],
  ],
  "Book club": [
    ["ebook", "The Night Orchard"],
    ["ebook", "A Year of Tides"],
    ["ebook", "A Winter Herbal"],
    ["ebook", "The Late Guest"],
    ["ebook", "Small Circles"],
  ],
  "Out there": [
    ["movie", "Far Tethys"],
    ["series", "Red Acre"],
    ["movie", "Four Dark Minutes"],
    ["album", "Long Wave"],
    ["ebook", "The Quiet Signal"],
    ["comic", "Ring Patrol #1"],
    ["series", "Polar Station"],
  ],
  "Rainy nights": [
    ["movie", "Rain on Calder St."],
    ["series", "Harbour Division"],
    ["movie", "The Ninth Landing"],
    ["album", "Warm Static"],
  ],
  "Long summers": [
    ["movie", "August, Underwater"],
    ["movie", "Room Eleven"],
    ["movie", "The People Upstairs"],
    ["movie", "Slow Train to Varda"],
    ["album", "Dry Season"],
  ],
};

/** Gives the administrator collections, unless the account already has one. */
export async function seedCollections(administrator: SeedClient): Promise<void> {
  if ((await administrator.sendRequest<Collection[]>("GET", "/api/collections")).length > 0) return;
  for (const [name, entries] of Object.entries(COLLECTIONS)) {
    const items = await Promise.all(entries.map(([kind, title]) => administrator.findItem(kind, title)));
    await administrator.sendRequest("POST", "/api/collections", {
      name,
      itemIds: items.flatMap((item) => item?.id ?? []),
    });
  }
}
