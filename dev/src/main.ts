import { stopOnSignal } from "@mantel/server/shutdown";
import type { RunningServer } from "@mantel/server/start-server";
import { exitWithError } from "@mantel/server/startup-error";
import { assertMediaToolsInstalled } from "@mantel/server/system/media-tools";
import { getDatabaseUrl } from "@mantel/server/test/databases";
import path from "node:path";
import { getReachableHost, printInstructions, printLibraryProgress } from "./console-output";
import { prepareDatabase, recordSeedHash } from "./database";
import { ensureDemoLibrary } from "./demo-library/build-library";
import { startDemoServer } from "./demo-server";
import { hashSources } from "./generated-directory";
import { ensureManagementPages } from "./management-pages";
import { startMetro, startMetroOnDemand } from "./metro";
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, STATE_DIRECTORY } from "./paths";
import { assertPortsAvailable } from "./ports";
import { enableDownloads } from "./seed/downloads";
import { runAsAdministrator, seedDemo } from "./seed/seed-demo";
import { readDevSettings } from "./settings";

let server: RunningServer | undefined;
stopOnSignal(async () => server?.stop());

try {
  const settings = readDevSettings(process.env);
  const { databaseName, host, ports } = settings;
  await assertMediaToolsInstalled();
  await assertPortsAvailable(host, ports);
  const recordedSeedHash = await prepareDatabase(databaseName, process.argv.includes("--reset"));
  const libraryHash = await ensureDemoLibrary(printLibraryProgress);

  const previewStart = startMetro({
    projectDirectory: PREVIEW_DIRECTORY,
    host,
    port: ports.PREVIEW_PORT,
    environment: { EXPO_PUBLIC_SERVER_PORT: String(ports.PORT) },
  });
  await startMetroOnDemand({ projectDirectory: MOBILE_DIRECTORY, host, port: ports.METRO_PORT });
  await ensureManagementPages();
  server = await startDemoServer({
    DATA_DIRECTORY: path.join(STATE_DIRECTORY, "data"),
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    HOST: host,
  });

  const seedHash = libraryHash + (await hashSources(["dev/src/seed", "apps/server/src/scanner"]));
  if (seedHash !== recordedSeedHash) {
    console.log("Scanning the demo library");
    const baseUrl = `http://${getReachableHost(host)}:${ports.PORT}`;
    await seedDemo(server, baseUrl);
    await runAsAdministrator(baseUrl, (client) =>
      enableDownloads(client, path.join(STATE_DIRECTORY, "downloads")),
    );
    await recordSeedHash(databaseName, seedHash);
  }

  await previewStart;
  printInstructions(settings);
} catch (error) {
  exitWithError(error);
}
