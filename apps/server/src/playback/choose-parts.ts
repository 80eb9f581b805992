import type { PlaybackRequest } from "@mantel/contract/playback";
import {
  getAbsolutePath,
  groupVersions,
  listPresentFiles,
  sumDurationsMs,
  type VersionFiles,
} from "../catalog/media-files";
import type { ItemRow, MediaFileRow } from "../catalog/schema";
import type { ServerContext } from "../context";
import { createFileUnavailableError, createNotFoundError, HttpError } from "../http/errors";
import { createFileLocator } from "../scanner/file-locator";
import { stat } from "../storage/media-file-system";
import { getVolume } from "../storage/volumes";
import type { NonEmptyArray } from "../utilities/group-by";
import { detectAacLayout } from "./aac-layout";
import { decidePlayback } from "./decision/decide-playback";
import { removeUnsupportedVariant, selectDeliverableVersions } from "./ffmpeg-support";
import { getKeyframeTimes } from "./keyframes/keyframe-index";
import { planTimeline } from "./parts/plan-timeline";
import { copiesVideoIntoHls, type PlannedFile, type PlaybackPlan } from "./plan";

/** Versions whose running times differ by more are different cuts, and don't stand in for each other. */
const SAME_CUT_TOLERANCE_MS = 5000;
const CONVERSION_COSTS = { direct: 0, remux: 1, transcode: 2 };

async function planFile(
  context: ServerContext,
  file: MediaFileRow,
  request: PlaybackRequest,
  allowsVideoCopy = true,
): Promise<PlannedFile> {
  const { container, bitrate, streams } = file;
  if (!container || !streams) throw new HttpError(422, "unreadable_file", "This file can't be opened");
  const source = { container, bitrate, streams: await detectAacLayout(file, streams, request.profile) };

  let plan = decidePlayback({ ...source, hasKeyframeIndex: allowsVideoCopy }, request);
  const keyframeTimesMs = copiesVideoIntoHls(plan) ? await getKeyframeTimes(context, file) : [];
  if (copiesVideoIntoHls(plan) && keyframeTimesMs.length === 0) {
    plan = decidePlayback({ ...source, hasKeyframeIndex: false }, request);
  }
  if (plan.mode !== "direct" && !file.durationMs) {
    throw new HttpError(422, "unreadable_file", "The file states no duration, so it can't be converted");
  }
  return { file, plan: await removeUnsupportedVariant(context, plan), keyframeTimesMs };
}

/** The fields of its first part, which stands for all in a comparison. */
interface PlannedVersion extends PlannedFile {
  parts: NonEmptyArray<PlannedFile>;
}

async function planVersion(
  context: ServerContext,
  files: VersionFiles,
  request: PlaybackRequest,
): Promise<PlannedVersion> {
  const parts: PlannedVersion["parts"] =
    files.length === 1
      ? [await planFile(context, files[0], request)]
      : await planTimeline(files, request, (...parameters) => planFile(context, ...parameters));
  return { ...parts[0], parts };
}

function isResponsive([file]: VersionFiles): boolean {
  return !getVolume(getAbsolutePath(file)).isUnresponsive;
}

/**
 * Reports an absent or failing mount, which the player would take for a damaged file. A file that has only left its
 * directory passes, as its stream looks for the new name.
 */
async function assertDiskAvailable(file: MediaFileRow): Promise<void> {
  try {
    await stat(getAbsolutePath(file));
  } catch (error) {
    const { state } = await createFileLocator()(file.rootPath, file.relativePath);
    if (state !== "gone") throw createFileUnavailableError(error);
  }
}

/** The larger picture first, then the one with less conversion. */
function compareQuality({ plan: left }: PlannedFile, { plan: right }: PlannedFile): number {
  const getWidth = ({ video }: PlaybackPlan): number => (video?.encoding ?? video?.source)?.width ?? 0;
  const getCost = ({ mode, video }: PlaybackPlan): number =>
    CONVERSION_COSTS[mode] + (video?.encoding ? 1 : 0);
  // Crops and rounding make copies of one resolution differ by a few percent.
  const hasSimilarWidth = Math.abs(getWidth(left) - getWidth(right)) <= getWidth(left) * 0.1;
  return hasSimilarWidth ? getCost(left) - getCost(right) : getWidth(right) - getWidth(left);
}

/** Every part of an audiobook, or of the one version of anything else. */
export async function chooseParts(
  context: ServerContext,
  item: ItemRow,
  request: PlaybackRequest,
): Promise<[PlannedFile, ...PlannedFile[]]> {
  const files = (await listPresentFiles(context.database, item.id)).filter(
    ({ status }) => status === "indexed",
  );
  const allVersions = groupVersions(files);
  // A client may know a part's ID from when each part was a version.
  const namedVersions = allVersions.filter((version) =>
    version.some(({ id }) => request.versionId === undefined || id === request.versionId),
  );
  if (namedVersions.length === 0) throw createNotFoundError("version");
  // A native player shows no response body, so a hung mount is reported here, where the app can explain it.
  const namedFiles = namedVersions.find(isResponsive);
  if (!namedFiles) throw createFileUnavailableError();

  if (item.kind === "audiobook") {
    const [firstFile = namedFiles[0], ...otherFiles] = files;
    await assertDiskAvailable(firstFile);
    return [
      await planFile(context, firstFile, request),
      ...(await Promise.all(otherFiles.map((file) => planFile(context, file, request)))),
    ];
  }

  const namedVersion = await planVersion(context, namedFiles, request);
  // A track index is meaningful only within one version.
  const isVersionFixed = [request.versionId, request.audioTrack, request.subtitleTrack].some(
    (value) => value !== undefined && value !== null,
  );
  const sameCutVersions = allVersions.filter(
    (version) =>
      version !== namedFiles &&
      isResponsive(version) &&
      !version[0].hasMissingPart &&
      Math.abs(sumDurationsMs(version) - sumDurationsMs(namedFiles)) <= SAME_CUT_TOLERANCE_MS,
  );
  const alternatives = await Promise.allSettled(
    (isVersionFixed ? [] : sameCutVersions).map((version) => planVersion(context, version, request)),
  );
  // An alternative that the device can't play, such as parts without HLS, doesn't stop the named version.
  const playableAlternatives = alternatives.flatMap((result) =>
    result.status === "fulfilled" ? result.value : [],
  );
  const versions = await selectDeliverableVersions(context, [namedVersion, ...playableAlternatives]);
  const version = versions.reduce((best, candidate) =>
    compareQuality(candidate, best) < 0 ? candidate : best,
  );
  await assertDiskAvailable(version.file);
  return version.parts;
}
