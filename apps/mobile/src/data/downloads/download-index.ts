import { downloadFileSchema, downloadSchema } from "@mantel/contract/downloads";
import { itemKindSchema } from "@mantel/contract/items";
import { atom, type Atom, type PrimitiveAtom } from "jotai";
import { z } from "zod";
import type { KeyValueStorage } from "../../platform/types";
import { QUALITIES } from "../playback-preferences";
import { createScopedStorage, readJson, writeJson, type Store } from "../storage";

const downloadFailureSchema = z.enum([
  "connectionLost",
  "serverError",
  "deviceDiskFull",
  "serverDiskFull",
  "conversionFailed",
  "itemRemoved",
]);
export type DownloadFailure = z.infer<typeof downloadFailureSchema>;

const entrySchema = z.object({
  itemId: z.string(),
  kind: itemKindSchema,
  /** Names its stored row and its directory: the ID of its album or season, or else its own. */
  groupId: z.string(),
  /** The parent of its group: a series, an artist or an outer gallery. */
  rootId: z.string().optional(),
  state: z.enum(["queued", "paused", "failed", "complete"]),
  failure: downloadFailureSchema.optional(),
  quality: z.enum(QUALITIES),
  versionId: z.string().optional(),
  audioTrack: z.number().optional(),
  /** Approximate until the server has prepared the files. */
  sizeBytes: z.number(),
  /** Its position in the queue, and among the finished downloads. It increases with each request. */
  sequenceNumber: z.number(),
  /** Overrides the preference for Wi-Fi. */
  allowsCellular: z.boolean().optional(),
  /** An episode that "next three unwatched" added, and removes once it is watched. */
  isFromRule: z.boolean().optional(),
  /** A book that was opened, not chosen. It counts as cache, and goes when that is cleared or over its limit. */
  isEvictable: z.boolean().optional(),
  /** The server's, until the files have arrived. */
  downloadId: z.string().optional(),
});
export type DownloadEntry = z.infer<typeof entrySchema>;

const manifestSchema = downloadSchema
  .pick({ playback: true, reading: true })
  .extend({ files: z.array(downloadFileSchema.omit({ url: true })) });
export type DownloadManifest = z.infer<typeof manifestSchema>;

/**
 * One account's downloads on disk. An entry is small and all are read at the start, one row for each group. A
 * manifest is read when its item plays.
 */
export class DownloadIndex {
  /** By item ID, in the order of `sequenceNumber`. */
  readonly entriesAtom: Atom<ReadonlyMap<string, DownloadEntry>>;
  /** The complete entries, by `groupId`. */
  readonly completeGroupsAtom = atom((get) => {
    const groups = new Map<string, DownloadEntry[]>();
    for (const entry of get(this.entriesAtom).values()) {
      if (entry.state === "complete")
        groups.set(entry.groupId, [...(groups.get(entry.groupId) ?? []), entry]);
    }
    return groups;
  });
  /** The IDs of the complete entries and of their parents. */
  readonly availableIdsAtom = atom((get) => {
    const entries = [...get(this.completeGroupsAtom).values()].flat();
    return new Set(entries.flatMap(({ itemId, groupId, rootId }) => [itemId, groupId, rootId]));
  });
  /** Those that aren't evictable. */
  readonly chosenEntriesAtom = atom((get) =>
    [...get(this.entriesAtom).values()].filter(({ isEvictable }) => !isEvictable),
  );
  private readonly readManifests = new Map<string, DownloadManifest | undefined>();
  private readonly writableEntriesAtom: PrimitiveAtom<ReadonlyMap<string, DownloadEntry>>;
  private readonly groups: KeyValueStorage;
  private readonly manifests: KeyValueStorage;

  constructor(
    private readonly store: Store,
    storage: KeyValueStorage,
  ) {
    this.groups = createScopedStorage(storage, "groups");
    this.manifests = createScopedStorage(storage, "manifests");
    const entries = this.groups
      .listKeys()
      .flatMap((groupId) => readJson(this.groups, groupId, entrySchema.array()) ?? [])
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    this.writableEntriesAtom = atom<ReadonlyMap<string, DownloadEntry>>(
      new Map(entries.map((entry) => [entry.itemId, entry])),
    );
    this.entriesAtom = this.writableEntriesAtom;
  }

  getEntry(itemId: string): DownloadEntry | undefined {
    return this.store.get(this.entriesAtom).get(itemId);
  }

  listEntries(): DownloadEntry[] {
    return [...this.store.get(this.entriesAtom).values()];
  }

  getCompleteGroups(): ReadonlyMap<string, DownloadEntry[]> {
    return this.store.get(this.completeGroupsAtom);
  }

  createSequenceNumber(): number {
    return (this.listEntries().at(-1)?.sequenceNumber ?? 0) + 1;
  }

  setEntries(entries: DownloadEntry[]): void {
    const allEntries = new Map(this.store.get(this.entriesAtom));
    for (const entry of entries) {
      // A new `sequenceNumber` is the highest, and moves the entry to the end.
      if (allEntries.get(entry.itemId)?.sequenceNumber !== entry.sequenceNumber)
        allEntries.delete(entry.itemId);
      allEntries.set(entry.itemId, entry);
    }
    this.saveGroups(allEntries, entries);
  }

  /** Ignores an item that has no entry. */
  updateEntries(itemIds: string[], changes: Partial<DownloadEntry>): void {
    const entries = itemIds.flatMap((itemId) => this.getEntry(itemId) ?? []);
    this.setEntries(entries.map((entry) => ({ ...entry, ...changes })));
  }

  removeEntries(entries: DownloadEntry[]): void {
    const allEntries = new Map(this.store.get(this.entriesAtom));
    for (const { itemId } of entries) allEntries.delete(itemId);
    this.saveGroups(allEntries, entries);
    this.removeManifests(entries.map(({ itemId }) => itemId));
  }

  /** It exists from the start of the transfer, so only a complete entry has all of its files. */
  getManifest(itemId: string): DownloadManifest | undefined {
    if (!this.readManifests.has(itemId))
      this.readManifests.set(itemId, readJson(this.manifests, itemId, manifestSchema));
    return this.readManifests.get(itemId);
  }

  setManifest(itemId: string, manifest: DownloadManifest): void {
    writeJson(this.manifests, itemId, manifestSchema.parse(manifest));
    this.readManifests.delete(itemId);
  }

  removeManifests(itemIds: string[]): void {
    this.manifests.removeItems(itemIds);
    for (const itemId of itemIds) this.readManifests.delete(itemId);
  }

  private saveGroups(allEntries: Map<string, DownloadEntry>, changedEntries: DownloadEntry[]): void {
    if (changedEntries.length === 0) return;
    const groups = new Map(changedEntries.map(({ groupId }): [string, DownloadEntry[]] => [groupId, []]));
    for (const entry of allEntries.values()) groups.get(entry.groupId)?.push(entry);
    const rows = [...groups].filter(([, entries]) => entries.length > 0);
    const emptyGroupIds = [...groups.keys()].filter((groupId) => groups.get(groupId)?.length === 0);
    if (emptyGroupIds.length > 0) this.groups.removeItems(emptyGroupIds);
    if (rows.length > 0)
      this.groups.setItems(rows.map(([groupId, entries]) => [groupId, JSON.stringify(entries)]));
    this.store.set(this.writableEntriesAtom, allEntries);
  }
}
