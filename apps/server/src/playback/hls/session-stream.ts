import type { Login } from "../../accounts/logins";
import { getAbsolutePath } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import { getTimelineOriginMs } from "../file-revision";
import { getKeyframeTimes } from "../keyframes/keyframe-index";
import type { PlaybackPlan } from "../plan";
import { getSessionPart } from "../sessions";
import type { StreamSource } from "./ffmpeg-arguments";
import type { HlsStream } from "./hls-stream";
import { INIT_SEGMENT_INDEX } from "./segmenter";
import { calculateBoundaries, findSegmentIndex } from "./segments";
import type { StreamRegistry } from "./stream-registry";

async function createStreamSource(
  context: ServerContext,
  file: MediaFileRow,
  plan: PlaybackPlan,
): Promise<StreamSource> {
  const originMs = getTimelineOriginMs(file);
  const keyframeTimesMs = plan.video && !plan.video.encoding ? await getKeyframeTimes(context, file) : [];
  const keyframeSeconds = keyframeTimesMs.map((timeMs) => (timeMs - originMs) / 1000);
  return {
    filePath: getAbsolutePath(file),
    container: file.container ?? "",
    originSeconds: originMs / 1000,
    plan,
    boundaries: calculateBoundaries(plan, (file.durationMs ?? 0) / 1000, keyframeSeconds),
  };
}

export async function openSessionStream(
  context: ServerContext,
  registry: StreamRegistry,
  login: Login,
  sessionId: string,
  partIndex: number,
): Promise<HlsStream> {
  const { file, plan, startPositionMs } = await getSessionPart(context.database, login, sessionId, partIndex);
  const streamId = `${sessionId}-part${partIndex}`;
  const openedStream = registry.findStream(streamId);
  if (openedStream) return openedStream;

  const source = await createStreamSource(context, file, plan);
  const startIndex = findSegmentIndex(source.boundaries, (startPositionMs - file.startMs) / 1000);
  return registry.openStream(streamId, login.id, source, startIndex);
}

/** Starts ffmpeg while the player is still fetching playlists. A failure recurs at the player's own request. */
export function startStreamEarly(
  context: ServerContext,
  registry: StreamRegistry,
  login: Login,
  sessionId: string,
): void {
  openSessionStream(context, registry, login, sessionId, 0)
    .then((stream) => stream.getSegment(INIT_SEGMENT_INDEX, new AbortController().signal))
    .catch((error: unknown) => context.logger.debug({ err: error }, "The stream didn't start early"));
}
