import { posix } from "node:path";
import type { LibraryKind } from "@mantel/contract/libraries";
import { z } from "zod";
import type { CatalogCapability, RemoteItem } from "../../plugin";
import type { ServiceClient } from "../service-client";
import { createServarrClient, listRootPaths, type ServarrApplication, type ServarrSettings } from "./client";

const imageSchema = z.object({ coverType: z.string(), url: z.string().nullish() });

export const metadataSchema = z.object({
  id: z.number(),
  title: z.string().nullish(),
  year: z.number().nullish(),
  overview: z.string().nullish(),
  genres: z.array(z.string()).nullish(),
  images: z.array(imageSchema).nullish(),
});

/** The API's copy of the poster. An image's `remoteUrl` is on the internet, and is never used. */
export function findPosterReference({ id, images }: z.infer<typeof metadataSchema>): string | undefined {
  const url = images?.find(({ coverType }) => coverType === "poster")?.url;
  return url?.startsWith("/") ? `/mediacover/${id}/${posix.basename(url)}` : undefined;
}

export function isBelowRoot(path: string, rootPath: string): boolean {
  const normalizePath = (text: string): string => `${text.replaceAll("\\", "/").replace(/\/+$/, "")}/`;
  return normalizePath(path).startsWith(normalizePath(rootPath));
}

/** Each root folder is one library, with its path as its ID. */
export function createServarrCatalog(
  application: ServarrApplication,
  kind: LibraryKind,
  listItems: (client: ServiceClient, rootPath: string) => AsyncIterable<RemoteItem>,
): CatalogCapability<ServarrSettings> {
  return {
    async listLibraries(context) {
      const paths = await listRootPaths(createServarrClient(application, context));
      return paths.map((path) => ({
        id: path,
        name: posix.basename(path.replaceAll("\\", "/")),
        kind,
        paths: [path],
      }));
    },
    listItems: (context, rootPath) => listItems(createServarrClient(application, context), rootPath),
    // The query only versions the reference.
    fetchArtwork: (context, reference) =>
      createServarrClient(application, context).getBytes(reference.replace(/\?.*/, "")),
  };
}
