import { z } from "zod";
import type { Plugin, RemoteItem } from "../../plugin";
import type { ServiceClient } from "../service-client";
import { createServarrAcquisition } from "./acquisition";
import { createServarrCatalog, findPosterReference, isBelowRoot, metadataSchema } from "./catalog";
import { createServarrBase, getDestination, type ServarrSettings } from "./client";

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

async function* listMovies(client: ServiceClient, rootPath: string): AsyncGenerator<RemoteItem> {
  for (const movie of await client.getJson("/movie", z.array(storedMovieSchema))) {
    const path = movie.movieFile?.path;
    if (!path || !isBelowRoot(path, rootPath)) continue;
    yield { ...movie, kind: "movie", path, artworkReference: findPosterReference(movie) };
  }
}

export const radarrPlugin: Plugin<ServarrSettings> = {
  ...createServarrBase(RADARR),
  description: "Downloads requested movies, and describes those that it manages.",
  catalog: createServarrCatalog(RADARR, "movies", listMovies),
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
