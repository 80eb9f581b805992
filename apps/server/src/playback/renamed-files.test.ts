import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { createSignalInputs, encodeFile, HLS_PROFILE } from "../../test/playback/videos";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();

/** Each `durationSeconds` gives other content, so that no two libraries hold the same movie. */
async function startPlayback(containers, durationSeconds) {
  const moviePath = await encodeFile(server, `${durationSeconds}.mkv`, [
    ...createSignalInputs(durationSeconds),
    "-g",
    "48",
    "-c:a",
    "aac",
  ]);
  const library = await scanFiles(server, "movies", {
    "Tides.mkv": await readFile(moviePath),
    "notes.txt": "",
  });
  const [movie] = await library.listItems();
  const { body } = await server.admin.post(`/api/playback/${movie.id}`, {
    profile: { ...HLS_PROFILE, containers },
  });
  const getSegment = (index) => server.anonymous.get(body.streamUrl.replace("master.m3u8", `${index}.m4s`));
  await getSegment(3);
  return { library, getSegment };
}

test("a seek in a remux works after a scan has found the renamed file", async () => {
  const { library, getSegment } = await startPlayback(["hls"], 30);
  await library.move("Tides.mkv", "Tides (2020)/Tides.mkv");
  await library.rescan();

  expect((await getSegment(0)).status).toBe(200);
});

test.each([
  ["a remux", ["hls"], 31],
  ["direct play", ["mkv"], 32],
])("a seek in %s works directly after a rename", async (_name, containers, durationSeconds) => {
  const { library, getSegment } = await startPlayback(containers, durationSeconds);

  await library.move("Tides.mkv", "Tides (2020).mkv");

  expect((await getSegment(0)).status).toBe(200);
});

test("a seek in a deleted file gets file_unavailable", async () => {
  const { library, getSegment } = await startPlayback(["hls"], 33);

  await library.remove("Tides.mkv");

  expect((await getSegment(0)).body.error.code).toBe("file_unavailable");
});
