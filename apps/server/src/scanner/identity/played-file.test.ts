import { expect, test } from "vitest";
import { findPlayedFile } from "./played-file";

const FILES = [
  { id: "default", partGroup: null, startMs: 0, durationMs: 100_000 },
  { id: "equal", partGroup: null, startMs: 0, durationMs: 100_000 },
  { id: "part 1", partGroup: "long", startMs: 0, durationMs: 120_000 },
  { id: "part 2", partGroup: "long", startMs: 120_000, durationMs: 80_000 },
];

// prettier-ignore
test.each([
  ["versionId outranks the session", { positionMs: 50_000, percent: 50, versionId: "equal", sessionFileId: "default" }, "equal"],
  ["the session decides between equal durations", { positionMs: 50_000, percent: 50, sessionFileId: "equal" }, "equal"],
  ["the duration outranks the session", { positionMs: 50_000, percent: 25, sessionFileId: "equal" }, "part 1"],
  ["the position decides between parts", { positionMs: 150_000, percent: 75 }, "part 2"],
  ["a percent that fits no version leaves one that is long enough", { positionMs: 150_000, percent: 10 }, "part 2"],
  ["a record without a position belongs to the default", { positionMs: null, percent: 0 }, "default"],
])("%s", (_name, evidence, expected) => {
  expect(findPlayedFile(evidence, FILES).file.id).toBe(expected);
});
