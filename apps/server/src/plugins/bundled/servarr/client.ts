import { z } from "zod";
import type { Plugin, PluginContext } from "../../plugin";
import { createServiceClient, type ServiceClient } from "../service-client";
import { createServiceSettingsSchema } from "../service-settings";

// Radarr, Sonarr and Lidarr, together called Servarr, share this API but for their resources' names.

const servarrSettingsSchema = createServiceSettingsSchema({
  url: "With its port, and its URL base if it has one.",
  apiKey: "Under Settings, General.",
}).extend({
  acceptsRequests: z.boolean().default(true).meta({ title: "Download approved requests" }),
  qualityProfile: z
    .string()
    .trim()
    .optional()
    .meta({ title: "Quality profile", description: "Its name. Default: the first one." }),
  rootFolder: z
    .string()
    .trim()
    .optional()
    .meta({ title: "Root folder", description: "For new titles. Default: the first one." }),
});
export type ServarrSettings = z.infer<typeof servarrSettingsSchema>;
type ServarrContext = PluginContext<ServarrSettings>;

export interface ServarrApplication {
  name: string;
  apiVersion: "v1" | "v3";
}

export function createServarrClient(
  { apiVersion }: ServarrApplication,
  { settings, abortSignal }: ServarrContext,
): ServiceClient {
  return createServiceClient(
    `${settings.url.replace(/\/+$/, "")}/api/${apiVersion}`,
    { "x-api-key": settings.apiKey },
    abortSignal,
  );
}

function chooseByName<Entry>(
  entries: Entry[],
  description: string,
  name: string | undefined,
  getName: (entry: Entry) => string,
): Entry {
  const entry = entries.find((candidate) => !name || getName(candidate).toLowerCase() === name.toLowerCase());
  if (entry) return entry;
  throw new Error(
    name
      ? `It has no ${description} “${name}”, only: ${entries.map(getName).join(", ")}`
      : `It has no ${description} yet`,
  );
}

export function listRootPaths(client: ServiceClient): Promise<string[]> {
  return client.getJson("/rootfolder", z.array(z.object({ path: z.string() }).transform(({ path }) => path)));
}

export async function getProfileId(
  client: ServiceClient,
  profileType: "quality" | "metadata",
  name?: string,
): Promise<number> {
  const profiles = await client.getJson(
    `/${profileType}profile`,
    z.array(z.object({ id: z.number(), name: z.string() })),
  );
  return chooseByName(profiles, `${profileType} profile`, name, (profile) => profile.name).id;
}

/** The fields that say where, and in which quality, a new title is downloaded. */
export async function getDestination(
  client: ServiceClient,
  settings: ServarrSettings,
): Promise<{ qualityProfileId: number; rootFolderPath: string }> {
  const removeTrailingSlash = (path: string): string => path.replace(/[/\\]+$/, "");
  return {
    qualityProfileId: await getProfileId(client, "quality", settings.qualityProfile),
    rootFolderPath: chooseByName(
      await listRootPaths(client),
      "root folder",
      removeTrailingSlash(settings.rootFolder ?? ""),
      removeTrailingSlash,
    ),
  };
}

async function testConnection(application: ServarrApplication, context: ServarrContext): Promise<string> {
  const client = createServarrClient(application, context);
  const { appName, version } = await client.getJson(
    "/system/status",
    z.object({ appName: z.string().nullish(), version: z.string() }),
  );
  if (appName && appName !== application.name) throw new Error(`This address belongs to ${appName}`);
  if (context.settings.acceptsRequests) await getDestination(client, context.settings);
  return `${application.name} ${version}`;
}

/** The members that the three plugins share. */
export function createServarrBase(
  application: ServarrApplication,
): Pick<Plugin<ServarrSettings>, "id" | "name" | "settingsSchema" | "testConnection"> {
  return {
    id: application.name.toLowerCase(),
    name: application.name,
    settingsSchema: servarrSettingsSchema,
    testConnection: (context) => testConnection(application, context),
  };
}
