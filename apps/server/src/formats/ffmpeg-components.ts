import { runMediaTool } from "./ffmpeg";

/** The parts of ffmpeg that the server uses and that a build may omit, each with the option that lists it. */
const LIST_OPTIONS = { zscale: "-filters", libx264: "-encoders" };

export type FfmpegComponent = keyof typeof LIST_OPTIONS;

export async function listMissingFfmpegComponents(): Promise<FfmpegComponent[]> {
  const missingComponents: FfmpegComponent[] = [];
  for (const [component, listOption] of Object.entries(LIST_OPTIONS)) {
    const listing = String(await runMediaTool("ffmpeg", [listOption]));
    if (!listing.includes(` ${component} `)) missingComponents.push(component as FfmpegComponent);
  }
  return missingComponents;
}
