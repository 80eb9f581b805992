import which from "which";
import { StartupError } from "../startup-error";

export async function assertMediaToolsInstalled(): Promise<void> {
  for (const command of ["ffmpeg", "ffprobe"]) {
    if (!(await which(command, { nothrow: true }))) {
      throw new StartupError(
        `${command} was not found. Install ffmpeg 5.1 or newer, and add its directory to PATH.`,
      );
    }
  }
}
