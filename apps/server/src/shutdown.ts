import { setTimeout as sleep } from "node:timers/promises";
import { exitWithError } from "./startup-error";
import { hasUnfinishedReads } from "./storage/external-reads";
import { setVolumeTimeout } from "./storage/volumes";

/** Replaces MEDIA_TIMEOUT_SECONDS, so that requests and jobs on a hung mount don't delay the stop. */
const VOLUME_TIMEOUT_MS = 1000;

async function exitProcess(signal: NodeJS.Signals): Promise<void> {
  if (hasUnfinishedReads()) await sleep(VOLUME_TIMEOUT_MS);
  // `process.exit` joins every thread, also one that is blocked on a mount. The signal's default action doesn't.
  if (hasUnfinishedReads()) process.kill(process.pid, signal);
  else process.exit(0);
}

/** The first SIGINT or SIGTERM stops gracefully; a second one of the same kind ends the process at once. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  const handleSignal = (signal: NodeJS.Signals): void => {
    if (isStopping) return;
    isStopping = true;
    setVolumeTimeout(VOLUME_TIMEOUT_MS);
    stop().then(() => exitProcess(signal), exitWithError);
  };
  process.once("SIGINT", handleSignal);
  process.once("SIGTERM", handleSignal);
}
