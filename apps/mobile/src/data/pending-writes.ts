import { atom, type Atom } from "jotai";
import { z } from "zod";
import type { ApiClient } from "../api/client";
import { ANY_BODY, type Endpoint } from "../api/endpoint";
import { ApiError } from "../api/errors";
import type { KeyValueStorage } from "../platform/types";
import { readJson, writeJson, type Store } from "./storage";
import { areWritesDependent, getResourcePath } from "./write-dependencies";

const STORAGE_KEY = "pending-writes";
/** These say nothing about one write, so the others would fare no better. */
const BUSY_STATUSES = [408, 425, 429, 503];

const pendingWriteSchema = z.object({
  id: z.string(),
  /** Names the store that owns the write, such as `progress` or `collection`. */
  type: z.string(),
  /** The request. It must be idempotent: one whose response is lost is sent again. */
  payload: z.object({
    method: z.enum(["POST", "PUT", "PATCH", "DELETE"]),
    path: z.string(),
    body: z.unknown().optional(),
  }),
  /** The owner's own data, such as what it shows until the write is sent. It isn't sent. */
  context: z.unknown().optional(),
  /** Shown to the user if the server refuses the write, such as `Rename “Weekend”`. */
  description: z.string(),
  /** A new write replaces the queued one that has the same key. */
  coalescingKey: z.string().optional(),
  /** Writes that share a key keep their order, as do those of one resource. */
  dependencyKeys: z.array(z.string()).optional(),
  /** 4xx statuses that the owner expects, such as 404 for a repeated DELETE. They aren't refusals. */
  expectedStatuses: z.array(z.number()).optional(),
  /** Set on frequent writes, after which screens needn't refetch. */
  skipRevalidation: z.boolean().optional(),
  createdAt: z.string(),
});
export type PendingWrite = z.infer<typeof pendingWriteSchema>;

/** The number that the user sees. A history entry is part of the change that caused it, unless it waits alone. */
export function countChanges(writes: PendingWrite[]): number {
  return writes.filter(({ type }) => type !== "progress-history").length || Math.min(1, writes.length);
}

/** Leaves out only the entries that can't be read, so that one of them doesn't cost the whole queue. */
function createLenientListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

const queueStateSchema = z.object({
  writes: createLenientListSchema(pendingWriteSchema),
  /** Kept until the user dismisses them. */
  refusals: createLenientListSchema(
    z.object({ id: z.string(), description: z.string(), reason: z.string() }),
  ),
});
type QueueState = z.infer<typeof queueStateSchema>;

export interface WriteResult {
  write: PendingWrite;
  /** Null when the server accepted the write. */
  error: ApiError | null;
  body: unknown;
}

export interface PendingWriteQueue {
  /** Stores the write, then starts a flush. */
  enqueue: (
    write: Omit<PendingWrite, "id" | "createdAt" | "payload"> & { payload: Omit<Endpoint, "schema"> },
  ) => void;
  remove: (predicate: (write: PendingWrite) => boolean) => void;
  /** For a migration. */
  replaceAll: (replaceWrite: (write: PendingWrite) => PendingWrite) => void;
  /** Sends the writes in order. Resolves when each is done or must be retried later. */
  flush: () => Promise<void>;
  dismissRefusal: (id: string) => void;
  getState: () => QueueState;
  stateAtom: Atom<QueueState>;
  /** The writes that the server answered with a failure, such as 500, and those that wait behind them. */
  stalledWritesAtom: Atom<PendingWrite[]>;
  /** The write that the server accepted or refused last. It is set before the write leaves the queue. */
  resultAtom: Atom<WriteResult | null>;
}

interface QueueDependencies {
  store: Store;
  storage: KeyValueStorage;
  client: ApiClient;
  createId: () => string;
}

/** The write stays queued after a `failed` or `busy` server, and when it is `unanswered`, which includes a 401. */
async function sendWrite(
  client: ApiClient,
  write: PendingWrite,
): Promise<WriteResult | "failed" | "busy" | "unanswered"> {
  try {
    const body = await client.send({ ...write.payload, schema: ANY_BODY, isRepeatable: true });
    return { write, error: null, body };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (BUSY_STATUSES.includes(error.status ?? 0)) return "busy";
    if (error.kind === "refused") return { write, error, body: error.body };
    return error.kind === "server" ? "failed" : "unanswered";
  }
}

function listStalledWrites(writes: PendingWrite[], failedPaths: string[]): PendingWrite[] {
  const stalledWrites: PendingWrite[] = [];
  if (failedPaths.length === 0) return stalledWrites;
  for (const write of writes) {
    const isStalled =
      failedPaths.includes(getResourcePath(write)) ||
      stalledWrites.some((earlierWrite) => areWritesDependent(earlierWrite, write));
    if (isStalled) stalledWrites.push(write);
  }
  return stalledWrites;
}

export function createPendingWriteQueue({
  store,
  storage,
  client,
  createId,
}: QueueDependencies): PendingWriteQueue {
  const stateAtom = atom(readJson(storage, STORAGE_KEY, queueStateSchema) ?? { writes: [], refusals: [] });
  const resultAtom = atom<WriteResult | null>(null);
  /** By resource, so that a failure outlasts the replacement of its write by a coalesced one. */
  const failedPathsAtom = atom<string[]>([]);
  const stalledWritesAtom = atom((get) => listStalledWrites(get(stateAtom).writes, get(failedPathsAtom)));
  const getState = (): QueueState => store.get(stateAtom);
  let activeFlush: Promise<void> | null = null;

  function updateState(update: Partial<QueueState>): void {
    const state = { ...getState(), ...update };
    writeJson(storage, STORAGE_KEY, state);
    store.set(stateAtom, state);
  }

  function setFailed(write: PendingWrite, hasFailed: boolean): void {
    const path = getResourcePath(write);
    const paths = store.get(failedPathsAtom);
    if (paths.includes(path) === hasFailed) return;
    store.set(failedPathsAtom, hasFailed ? [...paths, path] : paths.filter((other) => other !== path));
  }

  function completeWrite(result: WriteResult): void {
    const { write, error } = result;
    setFailed(write, false);
    store.set(resultAtom, result);
    const state = getState();
    const isRefusal = error !== null && !write.expectedStatuses?.includes(error.status ?? 0);
    const refusals = isRefusal
      ? [
          ...state.refusals.filter((refusal) => refusal.description !== write.description),
          { id: write.id, description: write.description, reason: error.message },
        ]
      : state.refusals;
    updateState({ writes: state.writes.filter(({ id }) => id !== write.id), refusals });
  }

  async function sendWrites(): Promise<void> {
    const heldWrites: PendingWrite[] = [];
    const findNextWrite = (): PendingWrite | undefined =>
      getState().writes.find((write) => !heldWrites.includes(write));
    try {
      for (let write = findNextWrite(); write; write = findNextWrite()) {
        if (heldWrites.some((heldWrite) => areWritesDependent(heldWrite, write))) {
          heldWrites.push(write);
          continue;
        }
        const result = await sendWrite(client, write);
        if (result === "unanswered") return;
        if (typeof result === "object") completeWrite(result);
        else setFailed(write, true);
        if (result === "busy") return;
        if (result === "failed") heldWrites.push(write);
      }
    } finally {
      activeFlush = null;
    }
  }

  function flushWrites(): Promise<void> {
    client.abortOverdueRequests();
    if (getState().writes.length > 0) activeFlush ??= sendWrites();
    return activeFlush ?? Promise.resolve();
  }

  return {
    flush: flushWrites,
    getState,
    stateAtom,
    stalledWritesAtom,
    resultAtom,
    enqueue(write) {
      const otherWrites = getState().writes.filter(
        ({ coalescingKey }) => coalescingKey === undefined || coalescingKey !== write.coalescingKey,
      );
      const newWrite = pendingWriteSchema.parse({
        ...write,
        id: createId(),
        createdAt: new Date().toISOString(),
      });
      updateState({ writes: [...otherWrites, newWrite] });
      void flushWrites();
    },
    remove: (predicate) => updateState({ writes: getState().writes.filter((write) => !predicate(write)) }),
    replaceAll: (replaceWrite) => updateState({ writes: getState().writes.map(replaceWrite) }),
    dismissRefusal: (id) =>
      updateState({ refusals: getState().refusals.filter((refusal) => refusal.id !== id) }),
  };
}
