import { itemKindSchema } from "@mantel/contract/items";
import {
  createValueSchema,
  mapMetadataFields,
  type MetadataField,
  type MetadataShape,
  type MetadataValues,
} from "@mantel/contract/metadata-fields";
import { z } from "zod";
import { HttpError } from "../../http/errors";
import { callPlugin, type CallOptions, type ConfiguredPlugin } from "../calls";
import type { PluginHostContext } from "../host-context";
import type { CatalogCapability } from "../plugin";

const textSchema = z
  .string()
  .transform((text) => text.replaceAll("\0", "").trim())
  .pipe(z.string().min(1));

/** A text or a list may exceed the limits of `field`, since `resolveMetadata` truncates it. */
function createRemoteValueSchema(field: MetadataField): z.ZodType {
  if (field.type === "list") return z.array(textSchema).min(1);
  return field.type === "integer" ? createValueSchema(field) : textSchema;
}

/** A blank or invalid field counts as unknown, so that it never replaces what Mantel has. */
const remoteItemSchema = z.object({
  kind: itemKindSchema,
  path: z.string(),
  ...mapMetadataFields<MetadataShape<{ [Name in keyof MetadataValues]: MetadataValues[Name] | undefined }>>(
    (field) => createRemoteValueSchema(field).optional().catch(undefined),
  ),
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
