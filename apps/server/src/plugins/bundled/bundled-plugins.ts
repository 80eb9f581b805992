import type { Plugin } from "../plugin";
import { audiobookshelfPlugin } from "./audiobookshelf";
import { jellyfinPlugin } from "./jellyfin";
import { opdsPlugin } from "./opds/opds";
import { lidarrPlugin } from "./servarr/lidarr";
import { radarrPlugin } from "./servarr/radarr";
import { sonarrPlugin } from "./servarr/sonarr";

export const BUNDLED_PLUGINS: Plugin[] = [
  radarrPlugin,
  sonarrPlugin,
  lidarrPlugin,
  jellyfinPlugin,
  audiobookshelfPlugin,
  opdsPlugin,
];
