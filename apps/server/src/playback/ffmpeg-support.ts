import type { ServerContext } from "../context";
import type { FfmpegComponent } from "../formats/ffmpeg-components";
import { HttpError } from "../http/errors";
import { detectVideoEncoder, SOFTWARE_ENCODER } from "./hls/video-encoders";
import { getSdrVariantPlan, type PlaybackPlan } from "./plan";

/** The component that `plan` needs and the server's ffmpeg lacks, if any. */
async function findMissingComponent(
  context: ServerContext,
  { video }: PlaybackPlan,
): Promise<FfmpegComponent | undefined> {
  if (!video?.encoding) return undefined;
  const missingComponents = await context.missingFfmpegComponents;
  if (video.source.hdrFormat && missingComponents.includes("zscale")) return "zscale";
  if (missingComponents.includes("libx264") && (await detectVideoEncoder()) === SOFTWARE_ENCODER)
    return "libx264";
  return undefined;
}

/** Its colours need the reshaping that Dolby's metadata describes, which ffmpeg applies only with a Vulkan GPU. */
function encodesDolbyVision({ video }: PlaybackPlan): boolean {
  return Boolean(video?.encoding) && video?.source.hdrFormat === "dolby-vision";
}

/** The versions that the server's ffmpeg can deliver. If there is none, throws an error that names the cause. */
export async function selectDeliverableVersions<Version extends { plan: PlaybackPlan }>(
  context: ServerContext,
  allVersions: Version[],
): Promise<Version[]> {
  const versions = allVersions.filter(({ plan }) => !encodesDolbyVision(plan));
  if (versions.length === 0) {
    throw new HttpError(
      422,
      "dolby_vision_unsupported",
      "This video is Dolby Vision only, and converting it would turn it purple and green. It plays on a device with Dolby Vision, at Original quality and without picture-based subtitles.",
    );
  }
  const missingComponents = await Promise.all(
    versions.map(({ plan }) => findMissingComponent(context, plan)),
  );
  if (missingComponents.includes(undefined)) return versions.filter((_, index) => !missingComponents[index]);
  throw new HttpError(
    422,
    "ffmpeg_component_missing",
    `This video has to be converted, and the server’s ffmpeg lacks ${missingComponents[0]}. An administrator finds the fix on the Server page.`,
  );
}

/** Removes `sdrEncoding` if ffmpeg can't encode it, so that the playlist offers no variant that fails. */
export async function removeUnsupportedVariant(
  context: ServerContext,
  plan: PlaybackPlan,
): Promise<PlaybackPlan> {
  const sdrPlan = getSdrVariantPlan(plan);
  return sdrPlan && (await findMissingComponent(context, sdrPlan))
    ? { ...plan, sdrEncoding: undefined }
    : plan;
}
