import type { DownloadRequest } from "@mantel/contract/downloads";
import { listPresentFiles } from "../../catalog/media-files";
import type { ItemRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import { HttpError, isDiskFull } from "../../http/errors";
import { estimatePartBytes, estimatePhotoBytes, estimatePublicationBytes } from "../sizes";
import type { PreparedContent } from "../schema";
import { prepareArtwork, prepareGallery } from "./images";
import { isSentAsItIs, planParts, preparePlayable } from "./playable";
import { preparePublication } from "./publication";
import type { PreparationTask } from "./task";

export interface DownloadPlan {
  /** `none` takes no longer than a request. `encoding` may take hours, so it has a queue of its own. */
  work: "none" | "copying" | "encoding";
  /** The approximate disk space of its preparation. */
  outputBytes: number;
  prepareMedia: (task: PreparationTask) => Promise<PreparedContent>;
}

/** Throws an `HttpError` that names the cause when `item` can't be downloaded. */
export async function planDownload(
  context: ServerContext,
  item: ItemRow,
  request: DownloadRequest,
): Promise<DownloadPlan> {
  if (item.kind === "gallery")
    return { work: "copying", outputBytes: estimatePhotoBytes(item), prepareMedia: prepareGallery };

  if (item.kind === "ebook" || item.kind === "comic") {
    const file = (await listPresentFiles(context.database, item.id)).find(
      ({ status }) => status === "indexed",
    );
    if (!file) throw new HttpError(422, "unreadable_file", "This file can't be opened");
    const isEpub = file.container === "epub";
    return {
      work: isEpub ? "none" : "copying",
      outputBytes: isEpub ? 0 : estimatePublicationBytes(item, file),
      prepareMedia: (task) => preparePublication(task, file),
    };
  }

  if (item.format !== "video" && item.format !== "audio")
    throw new HttpError(400, "not_downloadable", `An item of kind ${item.kind} has no download of its own`);
  const parts = await planParts(context, item, request);
  const convertedParts = parts.filter(({ plan }) => plan.mode !== "direct");
  const convertedBytes = convertedParts.reduce((total, part) => total + estimatePartBytes(part), 0);
  const isJoined = item.format === "video" && parts.length > 1;
  const copyingWork = isSentAsItIs(parts) ? "none" : "copying";
  return {
    work: parts.some(({ plan }) => plan.video?.encoding) ? "encoding" : copyingWork,
    outputBytes: convertedBytes * (isJoined ? 2 : 1),
    prepareMedia: (task) => preparePlayable(task, parts),
  };
}

/** Writes the files of `plan` and the item's artwork. */
export async function prepareContent(plan: DownloadPlan, task: PreparationTask): Promise<PreparedContent> {
  const content = await plan.prepareMedia(task);
  // A book opens through its download, so a full disk must not fail one that needs no other space.
  const artworkFiles = await prepareArtwork(task).catch((error: unknown) => {
    if (plan.work === "none" && isDiskFull(error)) return [];
    throw error;
  });
  return { ...content, files: [...content.files, ...artworkFiles] };
}
