import { buffer, text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { Spawner } from "./spawner";

const spawner = new Spawner();
const startScript = (script, options = {}) =>
  spawner.startProgram({ program: "sh", programArguments: ["-c", script], ...options });

test("a program gets its input, and each of its outputs arrives", async () => {
  const { outputs } = startScript("cat; printf error >&2; printf extra >&3", {
    input: "input",
    extraOutputCount: 1,
  });

  expect(await Promise.all(outputs.map((output) => text(output)))).toEqual(["input", "error", "extra"]);
});

test("a large output arrives whole", async () => {
  const { outputs } = startScript("head -c 20000000 /dev/zero");

  expect((await buffer(outputs[0])).length).toBe(20_000_000);
});

test("an output that isn't read throttles the program", async () => {
  const { exit, kill } = startScript("exec head -c 20000000 /dev/zero");
  await sleep(500);

  kill();

  expect(await exit).toEqual({ code: null, signal: "SIGKILL" });
});

test("the exit code is reported", async () => {
  expect(await startScript("exit 3").exit).toEqual({ code: 3, signal: null });
});

test("a program that doesn't exist is reported", async () => {
  const { exit } = spawner.startProgram({ program: "mantel-absent-program", programArguments: [] });

  expect((await exit).startError).toContain("ENOENT");
});
