import type { PluginSettings } from "@mantel/contract/plugins";
import { and, eq, sql } from "drizzle-orm";
import { HttpError } from "../http/errors";
import { raceWithSignal } from "../utilities/abort";
import type { PluginHostContext } from "./host-context";
import type { Plugin, PluginContext } from "./plugin";
import { getPluginRegistry } from "./registry";
import { pluginConfigurations } from "./schema";
import { listSecretEntries } from "./settings-fields";

const DEFAULT_TIMEOUT_MS = 20_000;
const MAXIMUM_ERROR_LENGTH = 500;

export interface ConfiguredPlugin {
  plugin: Plugin;
  settings: PluginSettings;
}

export interface CallOptions {
  timeoutMs?: number;
  abortSignal?: AbortSignal;
}

type PluginCall<Result> = (pluginContext: PluginContext<unknown>) => Promise<Result>;

export async function listEnabledPlugins(context: PluginHostContext): Promise<ConfiguredPlugin[]> {
  const configurations = await context.database.select().from(pluginConfigurations);
  if (configurations.length === 0) return [];
  return (await getPluginRegistry(context)).plugins.flatMap((plugin) =>
    configurations
      .filter(({ pluginId }) => pluginId === plugin.id)
      .map(({ settings }) => ({ plugin, settings })),
  );
}

export async function getEnabledPlugin(
  context: PluginHostContext,
  pluginId: string,
): Promise<ConfiguredPlugin> {
  const configured = (await listEnabledPlugins(context)).find(({ plugin }) => plugin.id === pluginId);
  if (!configured) throw new HttpError(409, "plugin_off", `The plugin ${pluginId} is turned off`);
  return configured;
}

/** Removes the plugin's secrets and NUL from `message`, and truncates it to `MAXIMUM_ERROR_LENGTH`. */
export function redactMessage({ plugin, settings }: ConfiguredPlugin, message: string): string {
  const secrets = listSecretEntries(plugin, settings).flatMap(([, value]) => [
    String(value),
    encodeURIComponent(value),
  ]);
  const redacted = secrets
    .filter(Boolean)
    .reduce((text, secret) => text.replaceAll(secret, "[secret]"), message);
  return redacted.replaceAll("\0", "").slice(0, MAXIMUM_ERROR_LENGTH);
}

/** The one way into a plugin: bounded in time, and failing only with a 502 whose message holds no secret. */
export async function runPluginCall<Result>(
  configured: ConfiguredPlugin,
  call: PluginCall<Result>,
  options: CallOptions = {},
): Promise<Result> {
  const { plugin, settings } = configured;
  const { timeoutMs = DEFAULT_TIMEOUT_MS, abortSignal } = options;
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`No answer within ${timeoutMs / 1000} s`)),
    timeoutMs,
  );
  const callSignal = AbortSignal.any([controller.signal, ...(abortSignal ? [abortSignal] : [])]);
  try {
    return await raceWithSignal(
      call({ settings: plugin.settingsSchema.parse(settings), abortSignal: callSignal }),
      callSignal,
    );
  } catch (error) {
    abortSignal?.throwIfAborted();
    const message = error instanceof Error ? error.message : String(error);
    throw new HttpError(502, "plugin_failed", `${plugin.name}: ${redactMessage(configured, message)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** `runPluginCall`, with the outcome recorded as the plugin's status. */
export async function callPlugin<Result>(
  { database }: PluginHostContext,
  configured: ConfiguredPlugin,
  call: PluginCall<Result>,
  options?: CallOptions,
): Promise<Result> {
  const recordError = (lastError: string | null): Promise<unknown> =>
    database
      .update(pluginConfigurations)
      .set({ lastError })
      .where(
        and(
          eq(pluginConfigurations.pluginId, configured.plugin.id),
          sql`last_error is distinct from ${lastError}`,
        ),
      );
  try {
    const result = await runPluginCall(configured, call, options);
    await recordError(null);
    return result;
  } catch (error) {
    if (error instanceof HttpError) await recordError(error.message);
    throw error;
  }
}
