import { randomUUID } from "node:crypto";
import type { ApiClient } from "../api-client";

/** As a new session that has seen every earlier write. */
export function savePercent(client: ApiClient, itemId: string, percent: number) {
  const clientSessionStartedAt = new Date(Date.now() + 1000).toISOString();
  return client.put(`/api/progress/${itemId}`, { percent, clientSessionStartedAt, sessionId: randomUUID() });
}

export async function getPercent(client: ApiClient, itemId: string) {
  return (await client.get(`/api/progress/${itemId}`)).body.percent;
}
