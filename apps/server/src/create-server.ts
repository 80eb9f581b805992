import { enforceAccessLevels } from "./accounts/access";
import { registerAccountRoutes } from "./accounts/routes";
import { registerArtworkRoutes } from "./artwork/routes";
import { registerBackupRoutes } from "./backups/routes";
import { registerBrowseRoutes } from "./browse/routes";
import { registerCollectionRoutes } from "./collections/routes";
import { registerDownloadRoutes } from "./downloads/routes";
import { registerEditionRoutes } from "./editions/routes";
import type { App } from "./http/app";
import { createApp } from "./http/create-app";
import { registerItemEditRoutes } from "./item-edits/routes";
import type { ApplicationContext } from "./open-context";
import { registerPlaybackRoutes } from "./playback/routes";
import { registerConnectedLibraryRoutes } from "./plugins/connected-libraries/routes";
import type { Plugin } from "./plugins/plugin";
import { registerPluginRoutes } from "./plugins/routes";
import { registerProgressRoutes } from "./progress/routes";
import { registerGalleryRoutes } from "./reading/gallery-routes";
import { registerReadingRoutes } from "./reading/routes";
import { registerSuggestionRoutes } from "./requests/acquisition/routes";
import { registerRequestRoutes } from "./requests/routes";
import { registerLibraryRoutes } from "./scanner/libraries/routes";
import { createLibraryWatcher } from "./scanner/watcher";
import { registerPageRoutes } from "./system/management-pages";
import { addServerIdHeader, registerSystemRoutes } from "./system/routes";
import { registerUserRoutes } from "./users/routes";
import { registerSetupRoutes } from "./users/setup";

/** What an entry point other than the production one hands in. */
export interface ServerExtensions {
  plugins?: Plugin[];
  /** The built management pages. Default: the output of `npm run build`. */
  managementPagesDirectory?: string;
  /** Runs before access levels and routes are registered. */
  configureApp?: (app: App) => Promise<void> | void;
}

export async function createServer(context: ApplicationContext, extensions: ServerExtensions): Promise<App> {
  const app = await createApp(context);
  await extensions.configureApp?.(app);
  await addServerIdHeader(app, context);
  enforceAccessLevels(app, context.database);

  const watcher = createLibraryWatcher(context);
  // Subscribing visits every directory, so no reply waits for it.
  const refreshWatcher = (): void => void watcher.refresh();
  app.addHook("onListen", refreshWatcher);
  app.addHook("onClose", () => watcher.stop());

  registerSystemRoutes(app, context);
  registerPageRoutes(app, extensions.managementPagesDirectory);
  registerSetupRoutes(app, context);
  registerUserRoutes(app, context);
  registerAccountRoutes(app, context);
  registerBrowseRoutes(app, context);
  registerArtworkRoutes(app, context);
  registerLibraryRoutes(app, context, refreshWatcher);
  registerItemEditRoutes(app, context);
  registerPlaybackRoutes(app, context);
  registerProgressRoutes(app, context);
  registerReadingRoutes(app, context);
  registerGalleryRoutes(app, context);
  registerDownloadRoutes(app, context);
  registerEditionRoutes(app, context);
  registerCollectionRoutes(app, context);
  registerRequestRoutes(app, context);
  registerPluginRoutes(app, context);
  registerConnectedLibraryRoutes(app, context, refreshWatcher);
  registerSuggestionRoutes(app, context);
  registerBackupRoutes(app, context);
  return app;
}
