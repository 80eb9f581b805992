import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/server,apps/admin,packages,dev,benchmarks}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
