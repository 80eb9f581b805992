import { stopOnSignal } from "@mantel/server/shutdown";
import type { RunningServer } from "@mantel/server/start-server";
import { exitWithError } from "@mantel/server/startup-error";
import { printInstructions } from "./console-output";
import { startMetro } from "./metro";
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from "./paths";
import { assertPortsAvailable } from "./ports";
import { startSeededServer } from "./seeded-server";
import { readDevSettings } from "./settings";

let server: RunningServer | undefined;
stopOnSignal(async () => server?.stop());

try {
  const settings = readDevSettings(process.env);
  const { host, ports } = settings;
  await assertPortsAvailable(host, ports);
  const metroStart = Promise.all([
    startMetro({
      projectDirectory: PREVIEW_DIRECTORY,
      host,
      port: ports.PREVIEW_PORT,
      environment: { EXPO_PUBLIC_SERVER_PORT: String(ports.PORT) },
    }),
    startMetro({ projectDirectory: MOBILE_DIRECTORY, host, port: ports.METRO_PORT }),
  ]);
  const { runningServer, seeding } = await startSeededServer(settings, process.argv.includes("--reset"));
  server = runningServer;
  await Promise.all([seeding, metroStart]);
  printInstructions(settings);
} catch (error) {
  exitWithError(error);
}
