import { expect, test } from "vitest";
import { resolveMetadata } from "../catalog/precedence";
import { isRescanDue } from "./schedule";

const MINUTE_MS = 60_000;

test("a blank value doesn't hide a lower layer", () => {
  const layers = {
    sidecar: { title: " ", genres: [] },
    embedded: { genres: ["Folk"] },
    path: { title: "Path" },
  };

  expect(resolveMetadata(layers)).toEqual({ title: "Path", genres: ["Folk"] });
});

test("an administrator can clear any field but the title", () => {
  const layers = { edits: { title: null, year: null }, sidecar: { title: "Sidecar", year: 2001 } };

  expect(resolveMetadata(layers)).toEqual({ title: "Sidecar" });
});

test.each([
  ["completed", 30, 600, false],
  ["completed", 61, 600, true],
  ["completed", 30, 5, true],
  ["failed", 1, 600, true],
])(
  "after a scan %s %i minutes ago, with %i minutes of uptime, a rescan is due: %s",
  (status, age, uptime, expected) => {
    expect(isRescanDue({ status, finishedAt: new Date(0) }, age * MINUTE_MS, uptime * MINUTE_MS)).toBe(
      expected,
    );
  },
);
