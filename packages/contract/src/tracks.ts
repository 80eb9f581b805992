import { z } from "zod";
import { idSchema } from "./common";
import { itemSchema } from "./items";

/** A larger selection is reduced to a random sample of this size. */
export const MAXIMUM_TRACK_COUNT = 10_000;

/** Without either field, the query selects every music library that the account may see. */
export const trackQuerySchema = z.object({
  /** An artist, an album or a track. */
  itemId: idSchema.optional(),
  libraryId: idSchema.optional(),
});
export type TrackQuery = z.infer<typeof trackQuerySchema>;

export const trackAlbumSchema = itemSchema.pick({
  id: true,
  libraryId: true,
  kind: true,
  title: true,
  artworkUrl: true,
  backdropUrl: true,
  artworkVersion: true,
  thumbhash: true,
  tint: true,
});
export type TrackAlbum = z.infer<typeof trackAlbumSchema>;

export const trackSchema = itemSchema.pick({ id: true, title: true, artist: true, durationMs: true });
export type Track = z.infer<typeof trackSchema>;

/** What a play queue needs, in playing order. Tracks are grouped so that an album is sent once. */
export const trackListSchema = z.array(z.object({ album: trackAlbumSchema, tracks: z.array(trackSchema) }));
export type TrackList = z.infer<typeof trackListSchema>;
