import { expect, onTestFinished } from "vitest";
import type { TestServer } from "../test-server";

export const POLL_OPTIONS = { timeout: 30_000, interval: 100 };

/** Turns a plugin on until the test ends. */
export async function enablePlugin({ admin }: TestServer, pluginId: string, settings: object) {
  onTestFinished(async () => void (await admin.delete(`/api/admin/plugins/${pluginId}`)));
  return admin.put(`/api/admin/plugins/${pluginId}`, { settings });
}

/** Files and approves a request, which is deleted when the test ends. */
export async function approveNewRequest({ admin }: TestServer, request: object) {
  const path = `/api/requests/${(await admin.post("/api/requests", request)).body.id}`;
  onTestFinished(async () => void (await admin.delete(path)));
  const updateRequest = (change: object) => admin.patch(path, change);
  await updateRequest({ status: "approved" });
  const waitForRequest = (expected: object) =>
    expect.poll(async () => (await admin.get(path)).body, POLL_OPTIONS).toMatchObject(expected);
  return { updateRequest, waitForRequest };
}
