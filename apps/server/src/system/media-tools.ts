import type { FfmpegProblem } from "@mantel/contract/management";
import type { Logger } from "pino";
import which from "which";
import { listMissingFfmpegComponents, type FfmpegComponent } from "../formats/ffmpeg-components";
import { StartupError } from "../startup-error";

const PROBLEM_DESCRIPTIONS: Record<FfmpegComponent, string> = {
  zscale:
    "HDR video can’t be converted, and gets no seek previews. Install an ffmpeg built with libzimg, then restart Mantel.",
  libx264:
    "Video can be converted only with a hardware encoder. Install an ffmpeg built with libx264, then restart Mantel.",
};

export async function assertMediaToolsInstalled(): Promise<void> {
  for (const command of ["ffmpeg", "ffprobe"]) {
    if (!(await which(command, { nothrow: true }))) {
      throw new StartupError(
        `${command} was not found. Install ffmpeg 5.1 or newer, and add its directory to PATH.`,
      );
    }
  }
}

export function describeFfmpegProblem(component: FfmpegComponent): FfmpegProblem {
  return { title: `ffmpeg lacks ${component}`, description: PROBLEM_DESCRIPTIONS[component] };
}

/** Logs a warning for each missing component. Never rejects, since nothing awaits it at the start. */
export async function checkFfmpegComponents(logger: Logger): Promise<FfmpegComponent[]> {
  try {
    const missingComponents = await listMissingFfmpegComponents();
    for (const { title, description } of missingComponents.map(describeFfmpegProblem)) {
      logger.warn(`${title}. ${description}`);
    }
    return missingComponents;
  } catch (error) {
    logger.error({ err: error }, "ffmpeg failed to list its filters and encoders");
    return [];
  }
}
