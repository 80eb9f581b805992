import { z } from "zod";
import type { Plugin } from "../../plugin";
import { createServarrAcquisition } from "./acquisition";
import {
  createCatalogBase,
  createServarrClient,
  findPosterReference,
  getDestination,
  isBelowRoot,
  metadataSchema,
  servarrSettingsSchema,
  testServarrConnection,
  type ServarrSettings,
} from "./client";

const SONARR = { name: "Sonarr", apiVersion: "v3" } as const;

const storedSeriesSchema = metadataSchema.extend({ path: z.string() });
const episodeSchema = z.object({
  title: z.string().nullish(),
  overview: z.string().nullish(),
  episodeFile: z.object({ path: z.string() }).nullish(),
});

const seriesSchema = z.looseObject({
  tvdbId: z.number(),
  title: z.string(),
  year: z.number().nullish(),
  network: z.string().nullish(),
  nextAiring: z.string().nullish(),
  firstAired: z.string().nullish(),
  statistics: z.looseObject({ episodeFileCount: z.number().default(0) }).nullish(),
});

export const sonarrPlugin: Plugin<ServarrSettings> = {
  id: "sonarr",
  name: SONARR.name,
  description: "Downloads requested series, and describes those that it manages.",
  settingsSchema: servarrSettingsSchema,
  testConnection: (context) => testServarrConnection(SONARR, context),

  catalog: {
    ...createCatalogBase(SONARR, "series"),
    async *listItems(context, rootPath) {
      const client = createServarrClient(SONARR, context);
      for (const series of await client.getJson("/series", z.array(storedSeriesSchema))) {
        if (!isBelowRoot(series.path, rootPath)) continue;
        const episodes = await client.getJson(
          `/episode?seriesId=${series.id}&includeEpisodeFile=true`,
          z.array(episodeSchema),
        );
        const storedEpisodes = episodes.flatMap(({ episodeFile, ...episode }) =>
          episodeFile ? [{ ...episode, ...episodeFile }] : [],
        );
        if (storedEpisodes.length > 0)
          yield { ...series, kind: "series", artworkReference: findPosterReference(series) };
        for (const episode of storedEpisodes) yield { ...episode, kind: "episode" };
      }
    },
  },

  acquisition: createServarrAcquisition(SONARR, {
    kind: "series",
    path: "/series",
    schema: seriesSchema,
    externalId: { parameter: "tvdbId", lookupPrefix: "tvdb", pattern: /^\d+$/ },
    queueKey: "seriesId",
    describeCandidate: ({ tvdbId, title, year, network }) => ({
      id: String(tvdbId),
      title,
      year,
      creator: network,
    }),
    createAddFields: async (client, settings) => ({
      ...(await getDestination(client, settings)),
      seasonFolder: true,
      addOptions: { monitor: "all", searchForMissingEpisodes: true },
    }),
    createSearchCommand: (id) => ({ name: "SeriesSearch", seriesId: id }),
    hasFiles: ({ statistics }) => (statistics?.episodeFileCount ?? 0) > 0,
    getReleaseTime: (series) => series.nextAiring ?? series.firstAired,
  }),
};
