import type { AddressInfo } from "node:net";
import { createAccount, hasAnyAccount } from "./accounts/accounts";
import { ALL_JOBS } from "./all-jobs";
import { createServer, type ServerExtensions } from "./create-server";
import type { App } from "./http/app";
import { startJobWorker } from "./jobs/worker";
import { closeContext, openContext, type ApplicationContext } from "./open-context";
import { queueRemovedLibraryDeletion } from "./scanner/libraries/removal";
import type { Settings } from "./settings";
import { StartupError } from "./startup-error";
import { queueCacheTrim } from "./system/cache-trim";
import { ensureServerIdentity } from "./system/server-info";
import { queueTemporaryFileDeletion } from "./system/temporary-files";

export interface RunningServer {
  app: App;
  context: ApplicationContext;
  /** The port in use; differs from the setting when that is 0. */
  port: number;
  stop: () => Promise<void>;
}

async function createFirstAdministrator({ database, settings }: ApplicationContext): Promise<void> {
  if (settings.firstAdministrator && !(await hasAnyAccount(database))) {
    await createAccount(database, { ...settings.firstAdministrator, isAdmin: true });
  }
}

async function listenOnPort(app: App, { host, port }: Settings): Promise<number> {
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is already in use. Stop the program that uses it, or set PORT.`
        : `Can't listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  });
  return (app.server.address() as AddressInfo).port;
}

/** Migrates the database, then serves HTTP and runs jobs until `stop`. */
export async function startServer(
  settings: Settings,
  extensions: ServerExtensions = {},
): Promise<RunningServer> {
  const context = await openContext(settings, extensions.plugins);
  const cleanupSteps: (() => PromiseLike<unknown>)[] = [() => closeContext(context)];
  const stopServer = async (): Promise<void> => {
    for (const runStep of cleanupSteps.splice(0).reverse()) await runStep();
  };

  try {
    await ensureServerIdentity(context.database);
    await createFirstAdministrator(context);
    await queueTemporaryFileDeletion(context.database);
    await queueCacheTrim(context.database);
    await queueRemovedLibraryDeletion(context.database);
    const app = await createServer(context, extensions);
    cleanupSteps.push(() => app.close());
    const port = await listenOnPort(app, settings);
    const worker = await startJobWorker(context, ALL_JOBS);
    cleanupSteps.push(() => worker.stop());
    return { app, context, port, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
