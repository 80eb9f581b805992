import { z } from "zod";
import { convertToParagraphs } from "../../formats/xml";
import type { Plugin, PluginContext, RemoteItem } from "../plugin";
import { createServiceClient, type ServiceClient } from "./service-client";
import { createServiceSettingsSchema, type ServiceSettings } from "./service-settings";

const PAGE_SIZE = 200;

const settingsSchema = createServiceSettingsSchema({
  url: "Such as http://nas:13378.",
  apiKey: "Create one under Settings, API Keys.",
});

const librariesSchema = z.object({
  libraries: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      mediaType: z.string(),
      folders: z.array(z.object({ fullPath: z.string() })),
    }),
  ),
});

const itemSchema = z.object({
  id: z.string(),
  path: z.string(),
  updatedAt: z.number().nullish(),
  media: z.object({
    coverPath: z.string().nullish(),
    metadata: z.object({
      title: z.string().nullish(),
      publishedYear: z.union([z.string(), z.number()]).nullish(),
      description: z.string().nullish(),
      genres: z.array(z.string()).nullish(),
    }),
  }),
});
const pageSchema = z.object({ results: z.array(itemSchema), total: z.number() });

function createClient({ settings, abortSignal }: PluginContext<ServiceSettings>): ServiceClient {
  return createServiceClient(settings.url, { authorization: `Bearer ${settings.apiKey}` }, abortSignal);
}

function convertItem({ id, path, updatedAt, media }: z.infer<typeof itemSchema>): RemoteItem {
  const { title, publishedYear, description, genres } = media.metadata;
  return {
    kind: "audiobook",
    path,
    title,
    genres,
    year: Number(publishedYear),
    // The description is HTML.
    overview: convertToParagraphs(description ?? undefined),
    artworkReference: media.coverPath && `/api/items/${id}/cover?width=1200&ts=${updatedAt}`,
  };
}

export const audiobookshelfPlugin: Plugin<ServiceSettings> = {
  id: "audiobookshelf",
  name: "Audiobookshelf",
  description: "Brings over the titles, descriptions, genres and covers of its audiobooks.",
  settingsSchema,

  async testConnection(context) {
    const client = createClient(context);
    // The status is public, so the libraries prove the key.
    await client.getJson("/api/libraries", librariesSchema);
    const { serverVersion } = await client.getJson(
      "/status",
      z.object({ serverVersion: z.string().default("") }),
    );
    return `Audiobookshelf ${serverVersion}`.trim();
  },

  catalog: {
    async listLibraries(context) {
      const { libraries } = await createClient(context).getJson("/api/libraries", librariesSchema);
      return libraries
        .filter(({ mediaType }) => mediaType === "book")
        .map(({ id, name, folders }) => ({
          id,
          name,
          kind: "audiobooks",
          paths: folders.map(({ fullPath }) => fullPath),
        }));
    },

    async *listItems(context, libraryId) {
      for (let page = 0, itemCount = 0; ; page += 1) {
        const location = `/api/libraries/${encodeURIComponent(libraryId)}/items?limit=${PAGE_SIZE}&page=${page}&sort=addedAt`;
        const { results, total } = await createClient(context).getJson(location, pageSchema);
        for (const item of results) yield convertItem(item);
        itemCount += results.length;
        if (results.length === 0 || itemCount >= total) return;
      }
    },

    fetchArtwork: (context, reference) => createClient(context).getBytes(reference),
  },
};
