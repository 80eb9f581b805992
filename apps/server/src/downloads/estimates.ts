import {
  MAXIMUM_DOWNLOAD_ITEM_COUNT,
  type DownloadEstimateRequest,
  type DownloadEstimates,
} from "@mantel/contract/downloads";
import { and, eq, sql } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import { groupVersions, VERSION_ORDER } from "../catalog/media-files";
import { mediaFiles, type ItemRow, type MediaFileRow } from "../catalog/schema";
import type { Database } from "../database/connection";
import { HttpError } from "../http/errors";
import { decidePlayback } from "../playback/decision/decide-playback";
import { getLanguageName } from "../playback/decision/languages";
import { chooseAudio, isTextSubtitle } from "../playback/decision/tracks";
import { preloadItems } from "../progress/item-selection";
import { groupBy } from "../utilities/group-by";
import { addHlsContainer } from "./prepare/playable";
import { estimatePartBytes, estimatePhotoBytes, estimatePublicationBytes } from "./sizes";
import { listTargetItems } from "./targets";

type Estimate = Omit<DownloadEstimates[number], "item">;

const NO_STREAMS = { width: null, height: null, audioLanguageName: null, subtitleLanguageNames: [] };

/** From the catalog alone, so it assumes that a video can be cut at its keyframes. */
function estimatePlayable(parts: MediaFileRow[], request: DownloadEstimateRequest): Estimate {
  const sizes = request.limits.map((limits) => {
    const plannedParts = parts.flatMap((file) => {
      const { container, bitrate, streams } = file;
      if (!container || !streams) return [];
      const source = { container, bitrate, streams, hasKeyframeIndex: true };
      return {
        file,
        plan: decidePlayback(
          source,
          addHlsContainer({
            ...request,
            ...(streams.video ? limits : { maxBitrate: limits.maxAudioBitrate }),
          }),
        ),
      };
    });
    return {
      sizeBytes: plannedParts.reduce((total, part) => total + estimatePartBytes(part), 0),
      isConverted: plannedParts.some(({ plan }) => plan.mode !== "direct"),
    };
  });
  const streams = parts[0]?.streams;
  if (!streams?.video) return { ...NO_STREAMS, sizes };
  const subtitleNames = streams.subtitles
    .filter(isTextSubtitle)
    .flatMap(({ language }) => getLanguageName(language) ?? []);
  return {
    sizes,
    width: streams.video.width,
    height: streams.video.height,
    audioLanguageName: getLanguageName(chooseAudio(streams, request)?.language ?? null),
    subtitleLanguageNames: [...new Set(subtitleNames)],
  };
}

/** Undefined for an item without a readable file. */
function estimateItem(
  item: ItemRow,
  files: MediaFileRow[],
  request: DownloadEstimateRequest,
): Estimate | undefined {
  const createFixedEstimate = (sizeBytes: number, isConverted: boolean): Estimate => ({
    ...NO_STREAMS,
    sizes: request.limits.map(() => ({ sizeBytes, isConverted })),
  });
  if (item.kind === "gallery") return createFixedEstimate(estimatePhotoBytes(item), true);
  const [firstFile] = files;
  if (!firstFile) return undefined;
  if (item.kind === "ebook" || item.kind === "comic")
    return createFixedEstimate(estimatePublicationBytes(item, firstFile), firstFile.container === "pdf");
  if (item.kind === "audiobook") return estimatePlayable(files, request);
  const versions = groupVersions(files);
  return estimatePlayable(
    versions.find(([{ id }]) => id === request.versionId) ?? versions[0] ?? [],
    request,
  );
}

export async function listDownloadEstimates(
  database: Database,
  login: Login,
  request: DownloadEstimateRequest,
): Promise<DownloadEstimates> {
  const rows = await listTargetItems(
    database,
    login.account,
    request.target,
    MAXIMUM_DOWNLOAD_ITEM_COUNT + 1,
  );
  if (rows.length > MAXIMUM_DOWNLOAD_ITEM_COUNT) {
    const limitText = MAXIMUM_DOWNLOAD_ITEM_COUNT.toLocaleString("en");
    throw new HttpError(422, "too_many_items", `At most ${limitText} items can be downloaded at once`);
  }
  const itemIds = rows.map(({ id }) => id);
  const [resolveItems, files] = await Promise.all([
    preloadItems(database, login, itemIds),
    database
      .select()
      .from(mediaFiles)
      .where(
        and(eq(mediaFiles.itemId, sql`any(${sql.param(itemIds)}::uuid[])`), eq(mediaFiles.status, "indexed")),
      )
      .orderBy(...VERSION_ORDER),
  ]);
  const filesByItemId = groupBy(files, ({ itemId }) => itemId);
  return rows.flatMap((row) => {
    const estimate = estimateItem(row, filesByItemId.get(row.id) ?? [], request);
    return estimate ? resolveItems([row.id]).map((item) => ({ ...estimate, item })) : [];
  });
}
