import { z } from "zod";
import type { DownloadStatus } from "../../plugin";
import type { ServiceClient } from "../service-client";

const PAGE_SIZE = 100;
const MAXIMUM_PAGE_COUNT = 100;

const recordSchema = z.looseObject({
  size: z.number().default(0),
  sizeleft: z.number().default(0),
  trackedDownloadState: z.string().nullish(),
  errorMessage: z.string().nullish(),
  statusMessages: z.array(z.object({ messages: z.array(z.string()).nullish() })).nullish(),
});
type QueueRecord = z.infer<typeof recordSchema>;
const pageSchema = z.object({ records: z.array(recordSchema), totalRecords: z.number() });

async function listQueue(client: ServiceClient): Promise<QueueRecord[]> {
  const records: QueueRecord[] = [];
  for (let page = 1; page <= MAXIMUM_PAGE_COUNT; page += 1) {
    const reply = await client.getJson(`/queue?page=${page}&pageSize=${PAGE_SIZE}`, pageSchema);
    records.push(...reply.records);
    if (reply.records.length === 0 || records.length >= reply.totalRecords) break;
  }
  return records;
}

/** The status of the downloads whose `key` is `id`, or undefined when there are none. */
export async function findQueueStatus(
  client: ServiceClient,
  key: string,
  id: number,
): Promise<DownloadStatus | undefined> {
  const records = (await listQueue(client)).filter((record) => record[key] === id);
  if (records.length === 0) return undefined;

  const stuck = records.find(({ trackedDownloadState }) =>
    /failed|blocked/i.test(trackedDownloadState ?? ""),
  );
  if (stuck) {
    const messages = stuck.statusMessages?.flatMap((entry) => entry.messages ?? []) ?? [];
    return {
      state: "failed",
      error: stuck.errorMessage || messages.join("; ") || "The download needs attention",
    };
  }
  const size = records.reduce((total, record) => total + record.size, 0);
  const remainingSize = records.reduce((total, record) => total + record.sizeleft, 0);
  return { state: "downloading", percent: size > 0 ? (1 - remainingSize / size) * 100 : 0 };
}
