import { defineConfig } from "vitest/config";

// These checks need system packages that `npm test` doesn't, so its pattern, *.test.ts, leaves them out.
export default defineConfig({
  test: { dir: import.meta.dirname, include: ["*.check.ts"], testTimeout: 120_000, hookTimeout: 180_000 },
});
