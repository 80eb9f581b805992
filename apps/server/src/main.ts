import { readSettings } from "./settings";
import { stopOnSignal } from "./shutdown";
import { startServer } from "./start-server";
import { exitWithError } from "./startup-error";

try {
  const startup = startServer(readSettings(process.env));
  // The server answers requests before its job worker has started, so a signal can arrive during startup.
  stopOnSignal(async () => (await startup).stop());
  await startup;
} catch (error) {
  exitWithError(error);
}
