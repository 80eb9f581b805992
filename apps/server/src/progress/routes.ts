import {
  createPosition,
  episodeCompletionRequestSchema,
  episodeCompletionResponseSchema,
  hideFromContinueRequestSchema,
  historyEntrySchema,
  historyWriteSchema,
  progressSchema,
  progressWriteSchema,
  sessionIdSchema,
  type Position,
  type ProgressWrite,
} from "@mantel/contract/progress";
import type { Login } from "../accounts/logins";
import type { ItemRow } from "../catalog/schema";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { idParamsSchema, type App } from "../http/app";
import { setEpisodesCompleted } from "./episode-completion";
import { addHistoryEntry, listHistory } from "./history";
import { addPart, listParts, locateInParts } from "./part-positions";
import { resolveRecordKey } from "./record-key";
import { getRecord, hideFromContinue, showInContinue, writeRecord, type WritingSession } from "./records";
import type { RecordKey } from "./schema";
import { serializeProgress } from "./serialization";
import { assertPositionInItem, assertSessionStartNotInFuture } from "./validation";

const config = { access: "member" } as const;
const params = idParamsSchema;

function getWritingSession(login: Login, write: ProgressWrite, itemId: string): WritingSession {
  const clientSessionStartedAt = new Date(write.clientSessionStartedAt);
  return {
    sessionId: write.sessionId ?? `${login.id}@${clientSessionStartedAt.getTime()}`,
    sequenceNumber: write.sequenceNumber ?? null,
    clientSessionStartedAt,
    lastItemId: itemId,
    deviceName: login.deviceName,
  };
}

/** Puts a written position on its item's current timeline, checks it, and adds the position in a linked edition. */
async function resolvePosition(
  database: Database,
  login: Login,
  itemId: string,
  write: Parameters<typeof createPosition>[0],
): Promise<{ item: ItemRow; key: RecordKey; position: Position }> {
  const { item, key, completePosition } = await resolveRecordKey(database, login.account, itemId);
  const hasParts = item.kind === "audiobook" || key.copyItemId !== undefined;
  const parts = hasParts ? await listParts(database, key.itemId) : [];
  const position = locateInParts(createPosition(write), parts);
  await assertPositionInItem(database, item, position);
  return { item, key, position: addPart(completePosition(position), parts) };
}

export function registerProgressRoutes(app: App, { database }: ServerContext): void {
  app.get(
    "/api/progress/:id",
    { config, schema: { params, response: { 200: progressSchema } } },
    async (request) => {
      const { key } = await resolveRecordKey(database, request.login.account, request.params.id);
      return { ...serializeProgress(await getRecord(database, key)), itemId: request.params.id };
    },
  );

  app.put(
    "/api/progress/:id",
    {
      config,
      schema: { params, body: progressWriteSchema, response: { 200: progressSchema, 409: progressSchema } },
    },
    async (request, reply) => {
      assertSessionStartNotInFuture(request.body);
      const { item, key, position } = await resolvePosition(
        database,
        request.login,
        request.params.id,
        request.body,
      );
      const session = getWritingSession(request.login, request.body, item.id);
      const { record, isConflict } = await writeRecord(database, key, session, position);
      return reply
        .code(isConflict ? 409 : 200)
        .send({ ...serializeProgress(record), itemId: request.params.id });
    },
  );

  app.get(
    "/api/progress/:id/history",
    { config, schema: { params, response: { 200: historyEntrySchema.array() } } },
    async (request) => {
      const { key } = await resolveRecordKey(database, request.login.account, request.params.id);
      return listHistory(database, key);
    },
  );

  app.put(
    "/api/progress/:id/history/:entryId",
    { config, schema: { params: params.extend({ entryId: sessionIdSchema }), body: historyWriteSchema } },
    async (request, reply) => {
      const { key, position } = await resolvePosition(
        database,
        request.login,
        request.params.id,
        request.body,
      );
      await addHistoryEntry(database, key, {
        ...position,
        id: request.params.entryId,
        sequenceNumber: request.body.sequenceNumber,
        reason: request.body.reason,
      });
      return reply.code(204).send();
    },
  );

  app.put(
    "/api/progress/:id/hidden",
    { config, schema: { params, body: hideFromContinueRequestSchema } },
    async (request, reply) => {
      const { key } = await resolveRecordKey(database, request.login.account, request.params.id);
      await hideFromContinue(database, key, request.body);
      return reply.code(204).send();
    },
  );

  app.delete("/api/progress/:id/hidden", { config, schema: { params } }, async (request, reply) => {
    const { key } = await resolveRecordKey(database, request.login.account, request.params.id);
    await showInContinue(database, key);
    return reply.code(204).send();
  });

  app.put(
    "/api/progress/:id/episodes",
    {
      config,
      schema: {
        params,
        body: episodeCompletionRequestSchema,
        response: { 200: episodeCompletionResponseSchema },
      },
    },
    async ({ login, params: { id }, body }) => ({
      changedEpisodeIds: await setEpisodesCompleted(database, login.account, id, body),
    }),
  );
}
