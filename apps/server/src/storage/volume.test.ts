import { setImmediate as waitForTick, setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { parseMountTable } from "./mount-table";
import { Semaphore } from "./semaphore";
import { THREAD_LIMITS } from "./thread-pool";
import { Volume, VolumeTimeoutError } from "./volume";
import { getVolume, registerRoots } from "./volumes";

async function createBlockedVolume(discardResult?) {
  const volume = new Volume("/media", undefined, new Semaphore(100));
  let finishCall;
  const result = volume.runCall(() => new Promise((resolve) => (finishCall = resolve)), discardResult);
  result.catch(() => undefined);
  await sleep(5);
  return { volume, result, finishCall };
}

test("a volume starts a bounded number of calls", async () => {
  const { volume } = await createBlockedVolume();
  const call = vi.fn(() => new Promise(() => undefined));

  for (let index = 0; index < 100; index++) void volume.runCall(call);
  await waitForTick();

  expect(call).toHaveBeenCalledTimes(THREAD_LIMITS.volume - 1);
});

test("a call that returns within the timeout succeeds, as on a disk that spins up", async () => {
  const { volume, result, finishCall } = await createBlockedVolume();

  volume.updateState(60_000);
  finishCall("bytes");

  expect(await result).toBe("bytes");
});

test("a call past the timeout is rejected", async () => {
  const { volume, result } = await createBlockedVolume();

  volume.updateState(1);

  await expect(result).rejects.toThrow(VolumeTimeoutError);
});

test("an unresponsive volume refuses a call without starting it", async () => {
  const { volume } = await createBlockedVolume();
  volume.updateState(1);
  const call = vi.fn();

  await expect(volume.runCall(call)).rejects.toThrow(VolumeTimeoutError);

  expect(call).not.toHaveBeenCalled();
});

test("a result that arrives after the timeout is discarded", async () => {
  const discardResult = vi.fn();
  const { volume, finishCall } = await createBlockedVolume(discardResult);
  volume.updateState(1);

  finishCall(17);
  await waitForTick();

  expect(discardResult).toHaveBeenCalledWith(17);
});

test.each([
  ["/mantel-test/media/movies/a.mkv", "/mantel-test/media/movies"],
  ["/mantel-test/media/movies/kids/a.mkv", "/mantel-test/media/movies/kids"],
  ["/mantel-test/media/movies 2/a.mkv", "/mantel-test/media"],
])("the volume of %s is %s", (path, expectedDirectory) => {
  registerRoots(["/mantel-test/media/movies", "/mantel-test/media/movies/kids"]);

  expect(getVolume(path).directory).toBe(expectedDirectory);
});

test("the mount table gives the visible mount of each directory other than /", () => {
  const mounts = parseMountTable(
    [
      "21 1 8:1 / / rw shared:1 - ext4 /dev/sda1 rw",
      "40 21 0:35 / /mnt/my\\040nas rw shared:2 - autofs systemd-1 rw",
      "41 40 0:36 / /mnt/my\\040nas rw - nfs4 nas:/media rw",
    ].join("\n"),
  );

  expect([...mounts]).toEqual([["/mnt/my nas", { id: "41", type: "nfs4" }]]);
});
