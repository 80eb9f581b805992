import { z } from "zod";
import type { Plugin } from "../../plugin";
import { createServarrAcquisition } from "./acquisition";
import { createServarrBase, getDestination, getProfileId, type ServarrSettings } from "./client";

const LIDARR = { name: "Lidarr", apiVersion: "v1" } as const;

const albumSchema = z.looseObject({
  foreignAlbumId: z.string(),
  title: z.string(),
  releaseDate: z.string().nullish(),
  artist: z.looseObject({ artistName: z.string().nullish() }).nullish(),
  statistics: z.looseObject({ trackFileCount: z.number().default(0) }).nullish(),
});

export const lidarrPlugin: Plugin<ServarrSettings> = {
  ...createServarrBase(LIDARR),
  description: "Downloads requested albums.",
  acquisition: createServarrAcquisition(LIDARR, {
    kind: "album",
    path: "/album",
    schema: albumSchema,
    externalId: { parameter: "foreignAlbumId", lookupPrefix: "lidarr", pattern: /^[\da-f-]{36}$/ },
    queueKey: "albumId",
    describeCandidate: ({ foreignAlbumId, title, releaseDate, artist }) => ({
      id: foreignAlbumId,
      title,
      year: Number(releaseDate?.slice(0, 4)),
      creator: artist?.artistName,
    }),
    createAddFields: async (client, settings, { artist, foreignAlbumId }) => ({
      artist: {
        ...artist,
        ...(await getDestination(client, settings)),
        metadataProfileId: await getProfileId(client, "metadata"),
        // A new artist must be monitored for the album to be, and must not bring its other albums.
        monitored: true,
        monitorNewItems: "none",
        addOptions: { albumsToMonitor: [foreignAlbumId], searchForMissingAlbums: false },
      },
      addOptions: { searchForNewAlbum: true },
    }),
    createSearchCommand: (id) => ({ name: "AlbumSearch", albumIds: [id] }),
    hasFiles: ({ statistics }) => (statistics?.trackFileCount ?? 0) > 0,
    getReleaseTime: ({ releaseDate }) => releaseDate,
  }),
};
