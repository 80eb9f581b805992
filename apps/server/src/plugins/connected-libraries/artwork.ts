import { eq } from "drizzle-orm";
import { hashSecret } from "../../accounts/secrets";
import { storeArtwork } from "../../artwork/stored-artwork";
import type { ServerContext } from "../../context";
import { openImage } from "../../formats/image";
import { runPluginCall, type ConfiguredPlugin } from "../calls";
import { getCatalog } from "./remote-items";
import { connectedArtwork } from "./schema";

/** Every backup holds these images, so they are kept no larger than a screen shows them. */
const MAXIMUM_SIDE_PIXELS = 1500;

/** Keeps the image in the data directory, so that it outlives the other application. Undefined if the download fails. */
export async function importArtwork(
  context: ServerContext,
  configured: ConfiguredPlugin,
  libraryId: string,
  reference: string,
  abortSignal: AbortSignal,
): Promise<string | undefined> {
  const { database, logger } = context;
  const referenceDigest = hashSecret(`${libraryId} ${reference}`);
  const [known] = await database
    .select()
    .from(connectedArtwork)
    .where(eq(connectedArtwork.referenceDigest, referenceDigest));
  if (known) return known.artworkId;

  try {
    const bytes = await runPluginCall(
      configured,
      async (pluginContext) => getCatalog(configured).fetchArtwork?.(pluginContext, reference),
      { abortSignal },
    );
    if (!bytes) return undefined;
    const image = (await openImage(bytes)).resize(MAXIMUM_SIDE_PIXELS, MAXIMUM_SIDE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
    });
    const artworkId = await storeArtwork(context, await image.jpeg({ quality: 85 }).toBuffer());
    await database.insert(connectedArtwork).values({ referenceDigest, artworkId }).onConflictDoNothing();
    return artworkId;
  } catch (error) {
    abortSignal.throwIfAborted();
    logger.warn(
      { libraryId },
      `Artwork was not imported, and is tried again at the next sync: ${(error as Error).message}`,
    );
    return undefined;
  }
}
