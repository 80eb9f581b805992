import { printLibraryProgress } from "@mantel/dev/console-output";
import { ensureDemoLibrary } from "@mantel/dev/demo-library/build-library";
import { ensureManagementPages } from "@mantel/dev/management-pages";
import { startPreviewServer } from "@mantel/dev/preview-server";
import { exitWithError } from "@mantel/server/startup-error";
import { assertMediaToolsInstalled } from "@mantel/server/system/media-tools";
import { runMaintenanceStatement } from "@mantel/server/test/databases";
import { createTemplate } from "./test-server";

/** Test workers inherit the environment variables that this sets. The returned function is the teardown. */
export default async function setUpTests() {
  await Promise.all([assertMediaToolsInstalled(), runMaintenanceStatement("select 1")]).catch(exitWithError);

  const previewServer = process.env.PREVIEW_URL ? null : await startPreviewServer();
  process.env.PREVIEW_URL ||= previewServer.url;

  await ensureDemoLibrary(printLibraryProgress);
  await ensureManagementPages();
  const template = await createTemplate();
  process.env.TEMPLATE_DATABASE_NAME = template.databaseName;
  process.env.TEMPLATE_DATA_DIRECTORY = template.dataDirectory;

  return async () => {
    previewServer?.stop();
    await template.remove();
  };
}
