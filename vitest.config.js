import { defineConfig } from "vitest/config";
import { THREAD_POOL_SIZE } from "./apps/server/src/storage/thread-pool.ts";

// The test processes inherit it, and then have the thread pool of the built server.
process.env.UV_THREADPOOL_SIZE = String(THREAD_POOL_SIZE);

export default defineConfig({
  test: {
    include: ["{apps/server,apps/admin,packages,dev,benchmarks}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
