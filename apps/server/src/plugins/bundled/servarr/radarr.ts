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

const RADARR = { name: "Radarr", apiVersion: "v3" } as const;

const storedMovieSchema = metadataSchema.extend({ movieFile: z.object({ path: z.string() }).nullish() });

const movieSchema = z.looseObject({
  tmdbId: z.number(),
  title: z.string(),
  year: z.number().nullish(),
  hasFile: z.boolean().nullish(),
  digitalRelease: z.string().nullish(),
  physicalRelease: z.string().nullish(),
  inCinemas: z.string().nullish(),
});

export const radarrPlugin: Plugin<ServarrSettings> = {
  id: "radarr",
  name: RADARR.name,
  description: "Downloads requested movies, and describes those that it manages.",
  settingsSchema: servarrSettingsSchema,
  testConnection: (context) => testServarrConnection(RADARR, context),

  catalog: {
    ...createCatalogBase(RADARR, "movies"),
    async *listItems(context, rootPath) {
      for (const movie of await createServarrClient(RADARR, context).getJson(
        "/movie",
        z.array(storedMovieSchema),
      )) {
        const path = movie.movieFile?.path;
        if (path && isBelowRoot(path, rootPath))
          yield { ...movie, kind: "movie", path, artworkReference: findPosterReference(movie) };
      }
    },
  },

  acquisition: createServarrAcquisition(RADARR, {
    kind: "movie",
    path: "/movie",
    schema: movieSchema,
    externalId: { parameter: "tmdbId", lookupPrefix: "tmdb", pattern: /^\d+$/ },
    queueKey: "movieId",
    describeCandidate: ({ tmdbId, title, year }) => ({ id: String(tmdbId), title, year }),
    createAddFields: async (client, settings) => ({
      ...(await getDestination(client, settings)),
      minimumAvailability: "released",
      addOptions: { searchForMovie: true },
    }),
    createSearchCommand: (id) => ({ name: "MoviesSearch", movieIds: [id] }),
    hasFiles: ({ hasFile }) => hasFile === true,
    getReleaseTime: (movie) => movie.digitalRelease ?? movie.physicalRelease ?? movie.inCinemas,
  }),
};
