import { readdir } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { z } from "zod";
import { createNotFoundError } from "../http/errors";
import { raceWithSignal } from "../utilities/abort";
import { BUNDLED_PLUGINS } from "./bundled/bundled-plugins";
import type { PluginHostContext } from "./host-context";
import type { Plugin } from "./plugin";

const LOAD_TIMEOUT_MS = 10_000;

const pluginShapeSchema = z.object({
  id: z.string().regex(/^[a-z][a-z0-9-]{0,49}$/),
  name: z.string(),
  description: z.string(),
  settingsSchema: z.instanceof(z.ZodObject),
  testConnection: z.function(),
});

export interface PluginRegistry {
  plugins: Plugin[];
  /** Modules in the data directory that didn't load. */
  failures: { fileName: string; error: string }[];
}

async function loadModule(filePath: string, takenIds: string[]): Promise<Plugin> {
  // A module in the data directory can't resolve the server's packages, so it is handed zod.
  const module = (await import(pathToFileURL(filePath).href)) as {
    default: (tools: { z: typeof z }) => Plugin;
  };
  const plugin = module.default({ z });
  const { error } = pluginShapeSchema.safeParse(plugin);
  if (error) throw new Error(z.prettifyError(error));
  if (takenIds.includes(plugin.id)) throw new Error(`Another plugin has the ID ${plugin.id}`);
  return plugin;
}

async function loadRegistry({ settings, extraPlugins }: PluginHostContext): Promise<PluginRegistry> {
  const registry: PluginRegistry = { plugins: [...BUNDLED_PLUGINS, ...extraPlugins], failures: [] };
  const directory = path.join(settings.dataDirectory, "plugins");
  const fileNames = await readdir(directory).catch(() => []);
  for (const fileName of fileNames.filter((name) => name.endsWith(".mjs")).sort()) {
    try {
      const loading = loadModule(
        path.join(directory, fileName),
        registry.plugins.map(({ id }) => id),
      );
      registry.plugins.push(await raceWithSignal(loading, AbortSignal.timeout(LOAD_TIMEOUT_MS)));
    } catch (error) {
      registry.failures.push({ fileName, error: String(error) });
    }
  }
  return registry;
}

const registries = new WeakMap<PluginHostContext, Promise<PluginRegistry>>();

/** Loaded on first use, so that no plugin delays the server's start. */
export function getPluginRegistry(context: PluginHostContext): Promise<PluginRegistry> {
  const registry = registries.get(context) ?? loadRegistry(context);
  registries.set(context, registry);
  return registry;
}

export async function getPlugin(context: PluginHostContext, pluginId: string): Promise<Plugin> {
  const plugin = (await getPluginRegistry(context)).plugins.find(({ id }) => id === pluginId);
  if (!plugin) throw createNotFoundError("plugin");
  return plugin;
}
