import { NO_RECORD_TIMESTAMP } from "@mantel/contract/progress";
import { expect, test } from "vitest";
import { createAudio, createDistinctCopy } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const { admin } = server;
const audio = await createAudio("mp3", {}, { seconds: 2 });
const getPath = (number) => `Ann Lee/Tides/${number}.mp3`;
const SESSION = { sessionId: "phone", clientSessionStartedAt: NO_RECORD_TIMESTAMP };

/** A book of the files 1 to 4, paused 500 ms into file 3 by a client that names no file. */
async function createPausedBook() {
  const files = Object.fromEntries(
    [1, 2, 3, 4].map((number) => [getPath(number), createDistinctCopy(audio)]),
  );
  const library = await scanFiles(server, "audiobooks", files);
  const book = await library.getItemOfFile(getPath(1));
  const partMs = book.durationMs / 4;
  const path = `/api/progress/${book.id}`;
  const positionMs = 2 * partMs + 500;
  const percent = (100 * positionMs) / book.durationMs;
  const { body: record } = await admin.put(path, { ...SESSION, sequenceNumber: 1, positionMs, percent });
  async function removeFile(number) {
    await library.remove(getPath(number));
    await library.rescan();
  }
  const getRecord = async () => (await admin.get(path)).body;
  return { library, files, partMs, path, record, removeFile, getRecord };
}

test("the position stays in its file when an earlier file is removed", async () => {
  const { partMs, record, removeFile, getRecord } = await createPausedBook();

  await removeFile(2);

  const positionMs = partMs + 500;
  const percent = expect.closeTo((100 * positionMs) / (3 * partMs));
  expect(await getRecord()).toEqual({ ...record, positionMs, percent });
});

test("the position stays in its file when an earlier file is added", async () => {
  const { library, partMs, getRecord } = await createPausedBook();

  await library.write({ [getPath(0)]: createDistinctCopy(audio) });
  await library.rescan();

  expect((await getRecord()).positionMs).toBe(3 * partMs + 500);
});

test("the percentage follows the removal of a later file", async () => {
  const { partMs, record, removeFile, getRecord } = await createPausedBook();

  await removeFile(4);

  expect((await getRecord()).percent).toBeCloseTo((100 * record.positionMs) / (3 * partMs));
});

test("a history entry stays in its file", async () => {
  const { partMs, path, record, removeFile } = await createPausedBook();
  await admin.put(`${path}/history/entry`, { ...record, reason: "jump" });

  await removeFile(2);

  expect((await admin.get(`${path}/history`)).body).toMatchObject([{ positionMs: partMs + 500 }]);
});

test("a write that was queued before the scan lands in its file", async () => {
  const { partMs, path, record, removeFile } = await createPausedBook();
  await removeFile(2);

  const queuedWrite = {
    ...record,
    positionMs: record.positionMs + 400,
    partOffsetMs: 900,
    sequenceNumber: 2,
  };
  const { status, body } = await admin.put(path, queuedWrite);

  expect([status, body.positionMs]).toEqual([200, partMs + 900]);
});

test("a position whose file is removed moves to the start of the next file", async () => {
  const { library, partMs, removeFile, getRecord } = await createPausedBook();

  await library.remove(getPath(1));
  await removeFile(3);

  expect((await getRecord()).positionMs).toBe(partMs);
});

test("a position returns to its file when the file does", async () => {
  const { library, files, record, removeFile, getRecord } = await createPausedBook();
  await removeFile(3);

  await library.write({ [getPath(3)]: files[getPath(3)] });
  await library.rescan();

  expect(await getRecord()).toEqual({ ...record, percent: expect.closeTo(record.percent) });
});

test("the time stays when one file replaces all parts", async () => {
  const { library, record, removeFile, getRecord } = await createPausedBook();

  for (const number of [1, 2, 3]) await library.remove(getPath(number));
  await library.write({ "Ann Lee/Tides/Tides.mp3": await createAudio("mp3", {}, { seconds: 8 }) });
  await removeFile(4);

  expect((await getRecord()).positionMs).toBe(record.positionMs);
});
