import type { ItemKind } from "@mantel/contract/items";
import type { PartialMetadata } from "@mantel/contract/metadata-fields";
import type { Acquisition, RemoteLibrary } from "@mantel/contract/plugins";
import type { z } from "zod";

export interface PluginContext<Settings> {
  settings: Settings;
  /** Fires when the call has taken too long, or the server shuts down. */
  abortSignal: AbortSignal;
}

export interface RemoteItem extends PartialMetadata {
  kind: ItemKind;
  /** Its file, or the directory that holds its files, as the other application sees it. */
  path: string;
  /** Passed to `fetchArtwork`. It must change when the image does. */
  artworkReference?: string | null;
}

export interface CatalogCapability<Settings> {
  listLibraries(context: PluginContext<Settings>): Promise<RemoteLibrary[]>;
  listItems(context: PluginContext<Settings>, remoteLibraryId: string): AsyncIterable<RemoteItem>;
  fetchArtwork?(context: PluginContext<Settings>, artworkReference: string): Promise<Uint8Array>;
}

export interface Candidate {
  /** Members see it and send it back, so it must hold no secret, and `startDownload` must not trust it. */
  id: string;
  title: string;
  year?: number | null;
  creator?: string | null;
}

export interface DownloadRequest {
  kind: ItemKind;
  title: string;
  candidateId: string;
}

export interface DownloadStatus extends Partial<Omit<Acquisition, "state">> {
  state: Acquisition["state"];
  /** `YYYY-MM-DD` */
  releaseDate?: string | null;
}

export interface AcquisitionCapability<Settings> {
  listKinds(settings: Settings): ItemKind[];
  searchTitles(context: PluginContext<Settings>, kind: ItemKind, query: string): Promise<Candidate[]>;
  /** Returns a reference for `getStatus`. It runs again after a failure or a crash, so it must be idempotent. */
  startDownload(
    context: PluginContext<Settings>,
    request: DownloadRequest,
    reportPercent: (percent: number) => void,
  ): Promise<string>;
  getStatus(context: PluginContext<Settings>, reference: string): Promise<DownloadStatus>;
}

/** See docs/plugins.md. The members are methods, so that a `Plugin<Settings>` is also a `Plugin`. */
export interface Plugin<Settings = unknown> {
  id: string;
  name: string;
  description: string;
  /** An object of strings, numbers, booleans and enums. `.meta({ title, description, writeOnly })` describes each. */
  settingsSchema: z.ZodType<Settings>;
  /** Resolves with what answered, such as "Radarr 5.2". */
  testConnection(context: PluginContext<Settings>): Promise<string>;
  catalog?: CatalogCapability<Settings>;
  acquisition?: AcquisitionCapability<Settings>;
}
