import { expect, test } from "vitest";
import { createSingleFlight } from "./single-flight";

test("concurrent calls share one result per key", async () => {
  const share = createSingleFlight();

  const results = [share("a", async () => 1), share("a", async () => 2), share("b", async () => 3)];

  expect(await Promise.all(results)).toEqual([1, 1, 3]);
});

test("a call after a failure starts again", async () => {
  const share = createSingleFlight();
  await expect(share("a", () => Promise.reject(new Error("First attempt")))).rejects.toThrow();

  expect(await share("a", async () => 2)).toBe(2);
});
