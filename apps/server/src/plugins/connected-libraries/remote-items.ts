import { itemKindSchema } from "@mantel/contract/items";
import { z } from "zod";
import { HttpError } from "../../http/errors";
import { callPlugin, type CallOptions, type ConfiguredPlugin } from "../calls";
import type { PluginHostContext } from "../host-context";
import type { CatalogCapability } from "../plugin";

const textSchema = z
  .string()
  .transform((text) => text.replaceAll("\0", "").trim())
  .pipe(z.string().min(1));

/** A blank or invalid field counts as unknown, so that it never replaces what Mantel has. */
const remoteItemSchema = z.object({
  kind: itemKindSchema,
  path: z.string(),
  title: textSchema.optional().catch(undefined),
  year: z.number().int().min(1).max(9999).optional().catch(undefined),
  overview: textSchema.optional().catch(undefined),
  genres: z.array(textSchema).min(1).optional().catch(undefined),
  artworkReference: textSchema.optional().catch(undefined),
});
export type ValidRemoteItem = z.infer<typeof remoteItemSchema>;

export function getCatalog({ plugin }: ConfiguredPlugin): CatalogCapability<unknown> {
  if (!plugin.catalog) throw new HttpError(400, "no_catalog", `${plugin.name} has no libraries to connect`);
  return plugin.catalog;
}

export function listRemoteItems(
  context: PluginHostContext,
  configured: ConfiguredPlugin,
  remoteLibraryId: string,
  { maximumCount, ...options }: CallOptions & { maximumCount: number },
): Promise<ValidRemoteItem[]> {
  const catalog = getCatalog(configured);
  return callPlugin(
    context,
    configured,
    async (pluginContext) => {
      const remoteItems: ValidRemoteItem[] = [];
      for await (const item of catalog.listItems(pluginContext, remoteLibraryId)) {
        remoteItems.push(remoteItemSchema.parse(item));
        if (remoteItems.length >= maximumCount || pluginContext.abortSignal.aborted) break;
      }
      return remoteItems;
    },
    options,
  );
}
