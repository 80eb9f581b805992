import type { RunningServer } from "@mantel/server/start-server";
import { assertMediaToolsInstalled } from "@mantel/server/system/media-tools";
import { getDatabaseUrl } from "@mantel/server/test/databases";
import path from "node:path";
import { getReachableHost, printLibraryProgress } from "./console-output";
import { prepareDatabase, recordSeedHash } from "./database";
import { ensureDemoLibrary } from "./demo-library/build-library";
import { startDemoServer } from "./demo-server";
import { hashSources } from "./generated-directory";
import { ensureManagementPages } from "./management-pages";
import { STATE_DIRECTORY } from "./paths";
import { enableDownloads } from "./seed/downloads";
import { runAsAdministrator, seedDemo } from "./seed/seed-demo";
import type { DevSettings } from "./settings";

async function seedServer(
  server: RunningServer,
  { databaseName, host, ports }: DevSettings,
  seedHash: string,
): Promise<void> {
  console.log("Scanning the demo library");
  const baseUrl = `http://${getReachableHost(host)}:${ports.PORT}`;
  await seedDemo(server, baseUrl);
  await runAsAdministrator(baseUrl, (client) =>
    enableDownloads(client, path.join(STATE_DIRECTORY, "downloads")),
  );
  await recordSeedHash(databaseName, seedHash);
}

/** Resolves as soon as the server runs, so that the caller can stop it while `seeding` is pending. */
export async function startSeededServer(
  settings: DevSettings,
  shouldReset: boolean,
): Promise<{ runningServer: RunningServer; seeding: Promise<void> }> {
  await assertMediaToolsInstalled();
  const recordedSeedHash = await prepareDatabase(settings.databaseName, shouldReset);
  const [libraryHash, seedSourceHash] = await Promise.all([
    ensureDemoLibrary(printLibraryProgress),
    hashSources(["dev/src/seed", "apps/server/src/scanner"]),
    ensureManagementPages(),
  ]);
  const runningServer = await startDemoServer({
    DATA_DIRECTORY: path.join(STATE_DIRECTORY, "data"),
    ...process.env,
    DATABASE_URL: getDatabaseUrl(settings.databaseName),
    HOST: settings.host,
  });
  const seedHash = libraryHash + seedSourceHash;
  const seeding =
    seedHash === recordedSeedHash ? Promise.resolve() : seedServer(runningServer, settings, seedHash);
  return { runningServer, seeding };
}
