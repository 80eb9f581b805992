import { exitWithError } from "./startup-error";

/** The first SIGINT or SIGTERM stops gracefully; a second one of the same kind ends the process at once. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  const handleSignal = (): void => {
    if (isStopping) return;
    isStopping = true;
    stop().then(() => process.exit(0), exitWithError);
  };
  process.once("SIGINT", handleSignal);
  process.once("SIGTERM", handleSignal);
}
