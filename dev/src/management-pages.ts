import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { ensureGeneratedDirectory, hashSources } from "./generated-directory";
import { REPOSITORY_DIRECTORY, STATE_DIRECTORY } from "./paths";

export const MANAGEMENT_PAGES_DIRECTORY = path.join(STATE_DIRECTORY, "management-pages");

/** Builds the pages unless the last build is current. */
export async function ensureManagementPages(): Promise<void> {
  const sourceHash = await hashSources([
    "package-lock.json",
    "apps/admin/{index.html,src/**}",
    "packages/contract/src/**",
  ]);
  await ensureGeneratedDirectory(MANAGEMENT_PAGES_DIRECTORY, sourceHash, async (outputDirectory) => {
    const viteArguments = ["--outDir", outputDirectory, "--emptyOutDir"];
    const buildArguments = ["run", "build", "--workspace", "@mantel/admin", "--", ...viteArguments];
    await promisify(execFile)("npm", buildArguments, { cwd: REPOSITORY_DIRECTORY });
  });
}
