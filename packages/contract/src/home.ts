import { z } from "zod";
import { collectionSchema } from "./collections";
import { itemSchema } from "./items";
import { librarySchema } from "./libraries";

export const homeSchema = z.object({
  continueItems: z.array(itemSchema),
  /** The next unstarted episode of each series that the account is watching. */
  nextEpisodes: z.array(itemSchema),
  /** One entry for every visible library, empty libraries included. */
  recentlyAdded: z.array(z.object({ library: librarySchema, items: z.array(itemSchema) })),
  collections: z.array(collectionSchema),
});
export type Home = z.infer<typeof homeSchema>;
