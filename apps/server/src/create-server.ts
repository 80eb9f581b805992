import { registerAccountRoutes } from "./accounts/routes";
import { registerArtworkRoutes } from "./artwork/routes";
import { registerBackupRoutes } from "./backups/routes";
import { registerCatalogRoutes } from "./catalog/routes";
import { registerCollectionRoutes } from "./collections/routes";
import type { ServerContext } from "./context";
import { registerEditionRoutes } from "./editions/routes";
import { enforceAccessLevels } from "./http/access";
import type { App } from "./http/app";
import { createApp } from "./http/create-app";
import { registerLibraryRoutes } from "./libraries/routes";
import { registerManagementRoutes } from "./management/routes";
import { registerPlaybackRoutes } from "./playback/routes";
import { registerProgressRoutes } from "./progress/routes";
import { registerGalleryRoutes } from "./reading/gallery-routes";
import { registerReadingRoutes } from "./reading/routes";
import { registerRequestRoutes } from "./requests/routes";
import { registerSystemRoutes } from "./system/routes";
import { registerSuggestionRoutes } from "./acquisition/routes";
import type { Plugin } from "./plugins/plugin";
import { registerPluginRoutes } from "./plugins/routes";

/** What an entry point other than the production one hands in. */
export interface ServerExtensions {
  plugins?: Plugin[];
  /** The built management pages. Default: the output of `npm run build`. */
  managementPagesDirectory?: string;
  /** Runs before access levels and routes are registered. */
  configureApp?: (app: App) => Promise<void> | void;
}

export async function createServer(context: ServerContext, extensions: ServerExtensions): Promise<App> {
  const app = await createApp(context);
  await extensions.configureApp?.(app);
  enforceAccessLevels(app, context.database);

  registerSystemRoutes(app, context);
  registerAccountRoutes(app, context);
  registerCatalogRoutes(app, context);
  registerArtworkRoutes(app, context);
  registerLibraryRoutes(app, context);
  registerPlaybackRoutes(app, context);
  registerProgressRoutes(app, context);
  registerReadingRoutes(app, context);
  registerGalleryRoutes(app, context);
  registerEditionRoutes(app, context);
  registerCollectionRoutes(app, context);
  registerRequestRoutes(app, context);
  registerPluginRoutes(app, context);
  registerSuggestionRoutes(app, context);
  registerBackupRoutes(app, context);
  registerManagementRoutes(app, context, extensions.managementPagesDirectory);
  return app;
}
