import { z } from "zod";
import type { Plugin, RemoteItem } from "../../plugin";
import type { ServiceClient } from "../service-client";
import { createServarrAcquisition } from "./acquisition";
import { createServarrCatalog, findPosterReference, isBelowRoot, metadataSchema } from "./catalog";
import { createServarrBase, getDestination, type ServarrSettings } from "./client";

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

async function* listSeriesAndEpisodes(client: ServiceClient, rootPath: string): AsyncGenerator<RemoteItem> {
  for (const series of await client.getJson("/series", z.array(storedSeriesSchema))) {
    if (!isBelowRoot(series.path, rootPath)) continue;
    const location = `/episode?seriesId=${series.id}&includeEpisodeFile=true`;
    const episodes = await client.getJson(location, z.array(episodeSchema));
    const storedEpisodes = episodes.flatMap(({ episodeFile, ...episode }) =>
      episodeFile ? [{ ...episode, ...episodeFile }] : [],
    );
    if (storedEpisodes.length === 0) continue;
    yield { ...series, kind: "series", artworkReference: findPosterReference(series) };
    for (const episode of storedEpisodes) yield { ...episode, kind: "episode" };
  }
}

export const sonarrPlugin: Plugin<ServarrSettings> = {
  ...createServarrBase(SONARR),
  description: "Downloads requested series, and describes those that it manages.",
  catalog: createServarrCatalog(SONARR, "series", listSeriesAndEpisodes),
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
