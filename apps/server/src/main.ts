import { readSettings } from "./settings";
import { stopOnSignal } from "./shutdown";
import { startServer } from "./start-server";
import { exitWithError } from "./startup-error";

try {
  const server = await startServer(readSettings(process.env));
  stopOnSignal(server.stop);
} catch (error) {
  exitWithError(error);
}
