import type { ItemKind } from "@mantel/contract/items";
import type { Suggestion } from "@mantel/contract/plugins";
import { normalizeSearchText } from "@mantel/contract/text";
import { z } from "zod";
import { HttpError } from "../../http/errors";
import {
  callPlugin,
  listEnabledPlugins,
  runPluginCall,
  type CallOptions,
  type ConfiguredPlugin,
} from "../../plugins/calls";
import type { PluginHostContext } from "../../plugins/host-context";
import type { AcquisitionCapability } from "../../plugins/plugin";

/** Below the app's own timeout, so that a slow plugin costs only its own suggestions. */
const SUGGESTION_TIMEOUT_MS = 6000;
const SUGGESTIONS_PER_PLUGIN = 8;

const candidateSchema = z.object({
  id: z.string().max(1000),
  title: z.string(),
  year: z.number().int().min(1).nullable().catch(null),
  creator: z.string().nullable().catch(null),
});

export function getAcquisition({ plugin }: ConfiguredPlugin): AcquisitionCapability<unknown> {
  if (!plugin.acquisition)
    throw new HttpError(400, "no_acquisition", `${plugin.name} doesn’t download anything`);
  return plugin.acquisition;
}

export async function listPluginsForKind(
  context: PluginHostContext,
  kind: ItemKind,
): Promise<ConfiguredPlugin[]> {
  const enabledPlugins = await listEnabledPlugins(context);
  const kindLists = await Promise.all(
    enabledPlugins.map((configured) =>
      runPluginCall(configured, ({ settings }) =>
        Promise.resolve(getAcquisition(configured).listKinds(settings)),
      ).catch((): ItemKind[] => []),
    ),
  );
  return enabledPlugins.filter((_, index) => kindLists[index]?.includes(kind));
}

export function searchPlugin(
  context: PluginHostContext,
  configured: ConfiguredPlugin,
  kind: ItemKind,
  query: string,
  options: CallOptions,
): Promise<Suggestion[]> {
  return callPlugin(
    context,
    configured,
    async (pluginContext) => {
      const candidates = candidateSchema
        .array()
        .parse(await getAcquisition(configured).searchTitles(pluginContext, kind, query));
      return candidates.map(({ id, ...candidate }) => ({
        ...candidate,
        pluginId: configured.plugin.id,
        candidateId: id,
      }));
    },
    options,
  );
}

/** A failing plugin gives none, and free text still works; its error is on the Plugins page. */
export async function listSuggestions(
  context: PluginHostContext,
  kind: ItemKind,
  query: string,
): Promise<Suggestion[]> {
  const searches = (await listPluginsForKind(context, kind)).map((configured) =>
    searchPlugin(context, configured, kind, query, { timeoutMs: SUGGESTION_TIMEOUT_MS }).catch(
      (): Suggestion[] => [],
    ),
  );
  return (await Promise.all(searches)).flatMap((suggestions) => suggestions.slice(0, SUGGESTIONS_PER_PLUGIN));
}

/** The suggestions that have exactly this title, which may end with their year. */
export function selectExactMatches(suggestions: Suggestion[], title: string): Suggestion[] {
  return suggestions.filter((suggestion) =>
    [suggestion.title, `${suggestion.title} ${suggestion.year}`]
      .map(normalizeSearchText)
      .includes(normalizeSearchText(title)),
  );
}
