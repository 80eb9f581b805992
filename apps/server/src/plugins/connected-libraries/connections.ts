import { isDeepStrictEqual } from "node:util";
import {
  remoteLibrarySchema,
  type ConnectedLibrary,
  type ConnectLibraryRequest,
  type RemoteLibrary,
} from "@mantel/contract/plugins";
import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import { isLibraryActive, listLibraryRows } from "../../catalog/libraries";
import { libraries } from "../../catalog/library-schema";
import type { Database } from "../../database/connection";
import { getOnlyRow } from "../../database/queries";
import { createNotFoundError, HttpError } from "../../http/errors";
import { access } from "../../storage/media-file-system";
import { createLibrary } from "../../scanner/libraries/libraries";
import { callPlugin, getEnabledPlugin, type ConfiguredPlugin } from "../calls";
import type { PluginHostContext } from "../host-context";
import { explainWrongMapping, mapRemotePath, type PathMapping } from "./path-mapping";
import { getCatalog, listRemoteItems } from "./remote-items";
import { connectedLibraries } from "./schema";
import { queueSyncs } from "./sync";

const SAMPLED_ITEM_COUNT = 20;

export async function listConnectedLibraries(
  database: Database,
  condition?: SQL,
): Promise<ConnectedLibrary[]> {
  const rows = await database
    .select({ ...getTableColumns(connectedLibraries), name: libraries.name })
    .from(connectedLibraries)
    .innerJoin(libraries, eq(libraries.id, connectedLibraries.libraryId))
    .where(and(isLibraryActive(libraries.id), condition))
    .orderBy(libraries.createdAt);
  return rows.map((row) => ({ ...row, syncedAt: row.syncedAt?.toISOString() ?? null }));
}

export function listRemoteLibraries(
  context: PluginHostContext,
  configured: ConfiguredPlugin,
): Promise<RemoteLibrary[]> {
  const catalog = getCatalog(configured);
  return callPlugin(context, configured, async (pluginContext) =>
    remoteLibrarySchema.array().parse(await catalog.listLibraries(pluginContext)),
  );
}

/** Maps the library's roots, after checking that each of them, and at least one of some items, exists here. */
async function mapRoots(
  pluginName: string,
  mapping: PathMapping,
  rootPaths: string[],
  samplePaths: string[],
): Promise<string[]> {
  const existsLocally = (remotePath: string): Promise<boolean> =>
    access(mapRemotePath(mapping, remotePath) ?? "").then(
      () => true,
      () => false,
    );
  const [samplesExist, rootsExist] = await Promise.all([
    Promise.all(samplePaths.map(existsLocally)),
    Promise.all(rootPaths.map(existsLocally)),
  ]);
  const examplePath = samplesExist.includes(true) ? undefined : samplePaths[0];
  const wrongPath = examplePath ?? rootPaths[rootsExist.indexOf(false)];
  if (wrongPath !== undefined)
    throw new HttpError(400, "wrong_path_mapping", explainWrongMapping(pluginName, mapping, wrongPath));
  return rootPaths.flatMap((rootPath) => mapRemotePath(mapping, rootPath) ?? []);
}

/** Creates the library, unless one of that kind already has the same directories; that one keeps its progress. */
export async function connectLibrary(
  context: PluginHostContext,
  request: ConnectLibraryRequest,
): Promise<ConnectedLibrary> {
  const { name, ...connection } = request;
  const configured = await getEnabledPlugin(context, request.pluginId);
  const remoteLibrary = (await listRemoteLibraries(context, configured)).find(
    ({ id }) => id === request.remoteLibraryId,
  );
  if (!remoteLibrary) throw createNotFoundError("remote library");
  const samples = await listRemoteItems(context, configured, remoteLibrary.id, {
    maximumCount: SAMPLED_ITEM_COUNT,
  });
  const paths = await mapRoots(
    configured.plugin.name,
    request,
    remoteLibrary.paths,
    samples.map(({ path }) => path),
  );

  return context.database.transaction(async (transaction) => {
    const sameKindLibraries = await listLibraryRows(transaction, eq(libraries.kind, remoteLibrary.kind));
    const existingLibrary = sameKindLibraries.find((library) =>
      isDeepStrictEqual(library.paths.toSorted(), paths.toSorted()),
    );
    const { id: libraryId } =
      existingLibrary ?? (await createLibrary(transaction, { name, kind: remoteLibrary.kind, paths }));
    await transaction
      .insert(connectedLibraries)
      .values({ libraryId, ...connection })
      .onConflictDoUpdate({ target: connectedLibraries.libraryId, set: { ...connection, error: null } });
    // A new library is synced when its first scan completes.
    if (existingLibrary) await queueSyncs(transaction, libraryId);
    return getOnlyRow(await listConnectedLibraries(transaction, eq(connectedLibraries.libraryId, libraryId)));
  });
}
