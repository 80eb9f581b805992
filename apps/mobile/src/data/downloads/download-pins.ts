import { getCollections } from "../../api/collections";
import type { Endpoint } from "../../api/endpoint";
import { getHome, getItem, getLibraries, getPhotos } from "../../api/items";
import type { ItemStore } from "../item-store";
import type { ResponseStore } from "../response-store";
import type { DownloadEntry } from "./download-index";

/** Keeps the items and the responses that the screens of a download need, whatever happens to the cache. */
export class DownloadPins {
  constructor(
    private readonly items: ItemStore,
    private readonly responses: ResponseStore,
  ) {}

  /** Fetches the responses of `entry` and of its parents that aren't pinned yet. */
  async pinResponses(entry: DownloadEntry): Promise<void> {
    for (const endpoint of this.listEndpoints(entry)) await this.pinResponse(endpoint);
    let parentId = this.items.get(entry.itemId)?.parentId;
    while (parentId) {
      await this.pinResponse(getItem(parentId));
      parentId = this.items.get(parentId)?.parentId;
    }
  }

  /** Releases everything that `entries` don't need. */
  unpinExcept(entries: DownloadEntry[]): void {
    const endpoints = entries.flatMap((entry) => this.listEndpoints(entry));
    const parentIds = new Set(entries.flatMap(({ itemId }) => this.items.get(itemId)?.parentId ?? []));
    // The loop also visits the IDs that it adds.
    for (const parentId of parentIds) {
      endpoints.push(getItem(parentId));
      parentIds.add(this.items.get(parentId)?.parentId ?? parentId);
    }
    const referencedIds = this.responses.unpinExcept(new Set(endpoints.map(({ path }) => path)));
    this.items.unpinExcept(new Set([...entries.map(({ itemId }) => itemId), ...referencedIds]));
  }

  /** With any download that the user chose, the tabs' own responses are pinned too. */
  private listEndpoints(entry: DownloadEntry): Endpoint[] {
    const tabEndpoints = entry.isEvictable ? [] : [getHome(), getLibraries(), getCollections()];
    return [...this.listOwnEndpoints(entry), ...tabEndpoints];
  }

  private listOwnEndpoints({ itemId, kind }: DownloadEntry): Endpoint[] {
    if (kind === "track") return [];
    return kind === "gallery" ? [getItem(itemId), getPhotos(itemId)] : [getItem(itemId)];
  }

  private async pinResponse(endpoint: Endpoint): Promise<void> {
    if (this.responses.isPinned(endpoint)) return;
    await this.responses.fetch(endpoint);
    this.responses.pin(endpoint);
  }
}
