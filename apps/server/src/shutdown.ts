import { setTimeout as sleep } from "node:timers/promises";
import { exitWithError } from "./startup-error";
import { hasUnfinishedReads } from "./storage/external-reads";
import { setVolumeTimeout } from "./storage/volumes";
import { STOP_SIGNALS, SUPERVISION_VARIABLE } from "./supervision";

/** Replaces MEDIA_TIMEOUT_SECONDS, so that requests and jobs on a hung mount don't delay the stop. */
const VOLUME_TIMEOUT_MS = 1000;

const isSupervised = process.env[SUPERVISION_VARIABLE] !== undefined;

async function exitProcess(signal: NodeJS.Signals): Promise<void> {
  if (hasUnfinishedReads()) await sleep(VOLUME_TIMEOUT_MS);
  if (!hasUnfinishedReads()) process.exit(0);
  // `process.exit` joins every thread, also one that is blocked on a mount. A signal's default action doesn't.
  if (isSupervised) process.send?.("stopped");
  else process.kill(process.pid, signal);
}

function endWithSupervisor(): void {
  const killProcess = (): void => void process.kill(process.pid, "SIGKILL");
  if (!process.connected) killProcess();
  process.once("disconnect", killProcess);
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
  for (const signal of STOP_SIGNALS) process.once(signal, handleSignal);
  if (!isSupervised) return;
  process.on("message", handleSignal);
  endWithSupervisor();
}
