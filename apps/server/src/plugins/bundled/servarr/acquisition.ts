import type { ItemKind } from "@mantel/contract/items";
import { z } from "zod";
import type { AcquisitionCapability, Candidate } from "../../plugin";
import { parseJsonBody, ServiceError, type ServiceClient } from "../service-client";
import { createServarrClient, type ServarrApplication, type ServarrSettings } from "./client";
import { findQueueStatus } from "./queue";

const storedSchema = z.looseObject({ id: z.number(), monitored: z.boolean().nullish() });

/** What differs between a movie, a series and an album. */
export interface ServarrResource<Resource extends object> {
  kind: ItemKind;
  /** Such as `/movie`. */
  path: string;
  /** Loose, as the lookup's result is posted back whole. */
  schema: z.ZodType<Resource>;
  /** The ID in a public database: its query parameter, and its prefix in a lookup. */
  externalId: { parameter: string; lookupPrefix: string; pattern: RegExp };
  queueKey: string;
  describeCandidate: (resource: Resource) => Candidate;
  createAddFields: (client: ServiceClient, settings: ServarrSettings, resource: Resource) => Promise<object>;
  createSearchCommand: (id: number) => object;
  hasFiles: (resource: Resource) => boolean;
  getReleaseTime: (resource: Resource) => string | null | undefined;
}

async function ensureDownload<Resource extends object>(
  client: ServiceClient,
  settings: ServarrSettings,
  resource: ServarrResource<Resource>,
  externalId: string,
): Promise<number> {
  const {
    path,
    externalId: { parameter, lookupPrefix, pattern },
  } = resource;
  if (!pattern.test(externalId)) throw new Error(`“${externalId}” isn’t a valid ${parameter}`);
  const findStored = async (): Promise<z.infer<typeof storedSchema> | undefined> =>
    (await client.getJson(`${path}?${parameter}=${externalId}`, z.array(storedSchema)))[0];

  const stored = await findStored();
  if (stored) {
    if (!stored.monitored)
      await client.sendRequest(`${path}/${stored.id}`, {
        method: "PUT",
        json: { ...stored, monitored: true },
      });
    if (!resource.hasFiles(resource.schema.parse(stored)))
      await client.sendRequest("/command", { method: "POST", json: resource.createSearchCommand(stored.id) });
    return stored.id;
  }

  const [match] = await client.getJson(
    `${path}/lookup?term=${lookupPrefix}:${externalId}`,
    z.array(resource.schema),
  );
  if (!match) throw new Error("It no longer finds this title");
  const json = { ...match, monitored: true, ...(await resource.createAddFields(client, settings, match)) };
  try {
    return (await parseJsonBody(await client.sendRequest(path, { method: "POST", json }), storedSchema)).id;
  } catch (error) {
    // Someone may have added it since the first request.
    const duplicate =
      error instanceof ServiceError && [400, 409].includes(error.status) ? await findStored() : undefined;
    if (duplicate) return duplicate.id;
    throw error;
  }
}

export function createServarrAcquisition<Resource extends object>(
  application: ServarrApplication,
  resource: ServarrResource<Resource>,
): AcquisitionCapability<ServarrSettings> {
  return {
    listKinds: ({ acceptsRequests }) => (acceptsRequests ? [resource.kind] : []),

    async searchTitles(context, _kind, query) {
      const location = `${resource.path}/lookup?term=${encodeURIComponent(query)}`;
      const matches = await createServarrClient(application, context).getJson(
        location,
        z.array(resource.schema),
      );
      return matches.map(resource.describeCandidate);
    },

    async startDownload(context, { candidateId }) {
      const client = createServarrClient(application, context);
      return String(await ensureDownload(client, context.settings, resource, candidateId));
    },

    async getStatus(context, reference) {
      const client = createServarrClient(application, context);
      const queueStatus = await findQueueStatus(client, resource.queueKey, Number(reference));
      const stored = await client.getJson(`${resource.path}/${reference}`, resource.schema);
      const status = queueStatus ?? { state: resource.hasFiles(stored) ? "imported" : "waiting" };
      return { ...status, releaseDate: resource.getReleaseTime(stored)?.slice(0, "YYYY-MM-DD".length) };
    },
  };
}
