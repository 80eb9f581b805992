import { posix } from "node:path";
import type { LibraryKind } from "@mantel/contract/libraries";
import { z } from "zod";
import type { CatalogCapability, PluginContext } from "../../plugin";
import { apiKeySchema, createServiceClient, serviceUrlSchema, type ServiceClient } from "../service-client";

// Radarr, Sonarr and Lidarr, together called Servarr, share this API but for their resources' names.

export const servarrSettingsSchema = z.object({
  url: serviceUrlSchema.meta({
    title: "Address",
    description: "With its port, and its URL base if it has one.",
  }),
  apiKey: apiKeySchema.meta({ title: "API key", description: "Under Settings, General.", writeOnly: true }),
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
export type ServarrContext = PluginContext<ServarrSettings>;

export interface ServarrApplication {
  name: string;
  apiVersion: "v1" | "v3";
}

const imageSchema = z.object({ coverType: z.string(), url: z.string().nullish() });

export const metadataSchema = z.object({
  id: z.number(),
  title: z.string().nullish(),
  year: z.number().nullish(),
  overview: z.string().nullish(),
  genres: z.array(z.string()).nullish(),
  images: z.array(imageSchema).nullish(),
});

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

function listRootPaths(client: ServiceClient): Promise<string[]> {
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

export async function testServarrConnection(
  application: ServarrApplication,
  context: ServarrContext,
): Promise<string> {
  const client = createServarrClient(application, context);
  const { appName, version } = await client.getJson(
    "/system/status",
    z.object({ appName: z.string().nullish(), version: z.string() }),
  );
  if (appName && appName !== application.name) throw new Error(`This address belongs to ${appName}`);
  if (context.settings.acceptsRequests) await getDestination(client, context.settings);
  return `${application.name} ${version}`;
}

/** The API's copy of the poster. An image's `remoteUrl` is on the internet, and is never used. */
export function findPosterReference({ id, images }: z.infer<typeof metadataSchema>): string | undefined {
  const url = images?.find(({ coverType }) => coverType === "poster")?.url;
  return url?.startsWith("/") ? `/mediacover/${id}/${posix.basename(url)}` : undefined;
}

export function isBelowRoot(path: string, rootPath: string): boolean {
  const normalizePath = (text: string): string => `${text.replaceAll("\\", "/").replace(/\/+$/, "")}/`;
  return normalizePath(path).startsWith(normalizePath(rootPath));
}

/** Each root folder is one library. */
export function createCatalogBase(
  application: ServarrApplication,
  kind: LibraryKind,
): Omit<CatalogCapability<ServarrSettings>, "listItems"> {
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
    // The query only versions the reference.
    fetchArtwork: (context, reference) =>
      createServarrClient(application, context).getBytes(reference.replace(/\?.*/, "")),
  };
}
