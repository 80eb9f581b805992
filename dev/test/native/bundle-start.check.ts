import { expect, onTestFinished, test, vi } from "vitest";
import { startBundle } from "./bundle-runtime";
import { listExpoModules, listTurboModules } from "./linked-modules";

test.each([
  ["an iPhone", { platform: "ios", isTelevision: false }],
  ["an Android phone", { platform: "android", isTelevision: false }],
  ["an Apple TV", { platform: "ios", isTelevision: true }],
  ["an Android TV", { platform: "android", isTelevision: true }],
])("the release bundle reaches its first screen on %s", async (_name, device) => {
  const app = startBundle(device);
  onTestFinished(app.stop);

  await vi.waitUntil(() => app.getTexts().length > 0 || app.errors.length > 0, { timeout: 60_000 });

  expect(app.errors).toEqual([]);
  await expect.poll(app.getTexts, { timeout: 30_000 }).toContain("Server address");
});

test.each([
  ["ExpoHaptics", listExpoModules],
  ["RNCWebViewModule", listTurboModules],
])("%s has a stub on an iPhone, and none on an Apple TV", (moduleName, listModules) => {
  const isLinked = (isTelevision) => listModules({ platform: "ios", isTelevision }).has(moduleName);

  expect([isLinked(false), isLinked(true)]).toEqual([true, false]);
});
