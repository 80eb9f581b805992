import type { Login } from "../../accounts/logins";
import { getTimelineOriginMs } from "../../catalog/file-revision";
import { getAbsolutePath } from "../../catalog/media-files";
import type { ServerContext } from "../../context";
import { createNotFoundError } from "../../http/errors";
import { resolveExcerpt } from "../excerpts";
import { getKeyframeTimes } from "../keyframes/keyframe-index";
import { copiesVideoIntoHls, getSdrVariantPlan, type PlannedFile } from "../plan";
import type { HlsPart } from "../sessions";
import type { StreamSource } from "./ffmpeg-arguments";
import type { HlsStream } from "./hls-stream";
import { INIT_SEGMENT_INDEX } from "./segmenter";
import { calculateBoundaries, findSegmentIndex } from "./segments";
import type { StreamRegistry } from "./stream-registry";

interface StreamKey {
  login: Login;
  sessionId: string;
  partIndex: number;
  variant?: "sdr";
}

function getStreamId({ sessionId, partIndex, variant }: StreamKey): string {
  return `${sessionId}-part${partIndex}${variant ? `-${variant}` : ""}`;
}

export function createStreamSource({ file, plan, keyframeTimesMs }: PlannedFile): StreamSource {
  const originMs = getTimelineOriginMs(file);
  const keyframeSeconds = keyframeTimesMs.map((timeMs) => (timeMs - originMs) / 1000);
  return {
    filePath: getAbsolutePath(file),
    container: file.container ?? "",
    originSeconds: originMs / 1000,
    plan,
    boundaries: calculateBoundaries(plan, (file.durationMs ?? 0) / 1000, keyframeSeconds),
  };
}

function openPartStream(
  registry: StreamRegistry,
  key: StreamKey,
  part: PlannedFile,
  startPositionMs: number,
): Promise<HlsStream> {
  const source = createStreamSource(part);
  const startIndex = findSegmentIndex(source.boundaries, (startPositionMs - part.file.startMs) / 1000);
  return registry.openStream(
    getStreamId(key),
    { loginId: key.login.id, fileId: part.file.id },
    source,
    startIndex,
  );
}

export async function openSessionStream(
  context: ServerContext,
  registry: StreamRegistry,
  key: StreamKey,
  { file: catalogFile, plan: partPlan, startPositionMs }: HlsPart,
): Promise<HlsStream> {
  const file = await resolveExcerpt(context.cache, catalogFile);
  const openedStream = registry.findStream(getStreamId(key));
  if (openedStream) {
    // A scan may have found the file under another name since the stream was opened.
    openedStream.options.source.filePath = getAbsolutePath(file);
    return openedStream;
  }

  const plan = key.variant ? getSdrVariantPlan(partPlan) : partPlan;
  if (!plan) throw createNotFoundError("variant");
  const keyframeTimesMs = copiesVideoIntoHls(plan) ? await getKeyframeTimes(context, file) : [];
  return openPartStream(registry, key, { file, plan, keyframeTimesMs }, startPositionMs);
}

/** Starts ffmpeg before the player asks for a segment. Resolves once it has written the init segment. */
export async function startStreamEarly(
  registry: StreamRegistry,
  key: StreamKey,
  part: PlannedFile,
  startPositionMs: number,
): Promise<void> {
  const stream = await openPartStream(registry, key, part, startPositionMs);
  await stream.getSegment(INIT_SEGMENT_INDEX, new AbortController().signal);
}
