import type { ItemKind } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import { z } from "zod";
import type { Plugin, PluginContext, RemoteItem } from "../plugin";
import { createServiceClient, type ServiceClient } from "./service-client";
import { createServiceSettingsSchema, type ServiceSettings } from "./service-settings";

const PAGE_SIZE = 200;
const LIBRARY_KINDS: Record<string, LibraryKind> = {
  movies: "movies",
  tvshows: "series",
  music: "music",
  books: "books",
};
const ITEM_KINDS: Record<string, ItemKind> = {
  Movie: "movie",
  Series: "series",
  Episode: "episode",
  MusicAlbum: "album",
  Book: "ebook",
};

const settingsSchema = createServiceSettingsSchema({
  url: "Such as http://nas:8096.",
  apiKey: "Create one under Dashboard, API Keys.",
});

const librarySchema = z.object({
  ItemId: z.string(),
  Name: z.string(),
  CollectionType: z.string().nullish(),
  Locations: z.array(z.string()),
});

const itemSchema = z.object({
  Id: z.string(),
  Type: z.string(),
  Path: z.string().nullish(),
  Name: z.string().nullish(),
  ProductionYear: z.number().nullish(),
  Overview: z.string().nullish(),
  Genres: z.array(z.string()).nullish(),
  ImageTags: z.object({ Primary: z.string().optional() }).nullish(),
});
const pageSchema = z.object({ Items: z.array(itemSchema), TotalRecordCount: z.number() });

function createClient({ settings, abortSignal }: PluginContext<ServiceSettings>): ServiceClient {
  const authorization = `MediaBrowser Client="Mantel", Device="Mantel", DeviceId="mantel", Version="1", Token="${settings.apiKey}"`;
  return createServiceClient(settings.url, { authorization }, abortSignal);
}

/** An episode that Jellyfin knows of but has no file for has no path. */
function convertItem({ Id, Type, Path, ImageTags, ...item }: z.infer<typeof itemSchema>): RemoteItem[] {
  const kind = ITEM_KINDS[Type];
  if (!kind || !Path) return [];
  const artworkReference =
    ImageTags?.Primary && `/Items/${Id}/Images/Primary?maxWidth=1200&tag=${ImageTags.Primary}`;
  return [
    {
      kind,
      path: Path,
      title: item.Name,
      year: item.ProductionYear,
      overview: item.Overview,
      genres: item.Genres,
      artworkReference,
    },
  ];
}

export const jellyfinPlugin: Plugin<ServiceSettings> = {
  id: "jellyfin",
  name: "Jellyfin",
  description: "Brings over the titles, overviews, genres and artwork of its libraries.",
  settingsSchema,

  async testConnection(context) {
    const { Version } = await createClient(context).getJson(
      "/System/Info",
      z.object({ Version: z.string() }),
    );
    return `Jellyfin ${Version}`;
  },

  catalog: {
    async listLibraries(context) {
      const libraries = await createClient(context).getJson(
        "/Library/VirtualFolders",
        z.array(librarySchema),
      );
      return libraries.flatMap(({ ItemId, Name, CollectionType, Locations }) => {
        const kind = LIBRARY_KINDS[CollectionType ?? ""];
        return kind ? [{ id: ItemId, name: Name, kind, paths: Locations }] : [];
      });
    },

    async *listItems(context, parentId) {
      const query = new URLSearchParams({
        parentId,
        recursive: "true",
        collapseBoxSetItems: "false",
        includeItemTypes: Object.keys(ITEM_KINDS).join(","),
        fields: "Path,Overview,Genres",
        sortBy: "SortName",
        limit: String(PAGE_SIZE),
      });
      for (let startIndex = 0; ;) {
        const page = await createClient(context).getJson(
          `/Items?${query.toString()}&startIndex=${startIndex}`,
          pageSchema,
        );
        yield* page.Items.flatMap(convertItem);
        startIndex += page.Items.length;
        if (page.Items.length === 0 || startIndex >= page.TotalRecordCount) return;
      }
    },

    fetchArtwork: (context, reference) => createClient(context).getBytes(reference),
  },
};
