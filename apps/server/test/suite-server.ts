import { afterAll } from "vitest";
import { startTestServer } from "./test-server";

/** Starts one server for a test file: `const server = await startSuiteServer();` at the top level. */
export async function startSuiteServer(...parameters: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...parameters);
  afterAll(() => server.stop());
  return server;
}
