import { randomUUID } from "node:crypto";
import { NO_RECORD_TIMESTAMP } from "@mantel/contract/progress";
import { describe, expect, test } from "vitest";
import { insertItem, insertItems, insertLibrary } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const { admin, database } = server;
const { id: libraryId } = await insertLibrary(database);
const MINUTE_MS = 60_000;

/** Returns the progress path of a new 100-minute movie. */
async function createMovie(values = {}) {
  const item = await insertItem(database, {
    libraryId,
    title: "Movie",
    durationMs: 100 * MINUTE_MS,
    ...values,
  });
  return `/api/progress/${item.id}`;
}

function writeMinutes(path, minutes, fields = {}, account = admin) {
  return account.put(path, {
    positionMs: minutes * MINUTE_MS,
    percent: minutes,
    clientSessionStartedAt: NO_RECORD_TIMESTAMP,
    sessionId: "a",
    ...fields,
  });
}

/** Session `a` stops at 10 minutes, and session `b` continues from there to 30. */
async function createTakenOverMovie() {
  const path = await createMovie();
  const { body } = await writeMinutes(path, 10, { sequenceNumber: 1 });
  await writeMinutes(path, 30, { sessionId: "b", clientSessionStartedAt: body.updatedAt });
  return path;
}

async function isInContinue(path) {
  const { body } = await admin.get("/api/home");
  return body.continueItems.some(({ id }) => path.endsWith(id));
}

describe("writes", () => {
  test("an item without a record gives 404", async () => {
    expect((await admin.get(await createMovie())).status).toBe(404);
  });

  test("a stale session gets 409 with the current record", async () => {
    const response = await writeMinutes(await createTakenOverMovie(), 11, { sequenceNumber: 2 });

    expect(response).toMatchObject({ status: 409, body: { percent: 30, sessionId: "b" } });
  });

  test.each([2, 1])("sequenceNumber %i after 2 gets 200 and changes nothing", async (sequenceNumber) => {
    const path = await createMovie();
    const { body: expected } = await writeMinutes(path, 20, { sequenceNumber: 2 });

    expect(await writeMinutes(path, 5, { sequenceNumber })).toMatchObject({ status: 200, body: expected });
  });

  test("exactly one of 20 concurrent sessions wins", async () => {
    const path = await createMovie();

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => writeMinutes(path, index, { sessionId: `session-${index}` })),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test("concurrent writes of one session get distinct updatedAt values", async () => {
    const path = await createMovie();

    const responses = await Promise.all(Array.from({ length: 20 }, (_, index) => writeMinutes(path, index)));

    expect(new Set(responses.map(({ body }) => body.updatedAt)).size).toBe(20);
  });

  test("without sessionId, one login's writes with one start are one session", async () => {
    const path = await createMovie();
    await writeMinutes(path, 10, { sessionId: undefined });

    expect((await writeMinutes(path, 20, { sessionId: undefined })).status).toBe(200);
  });

  test("without sessionId, another login is another session", async () => {
    const path = await createMovie();
    await writeMinutes(path, 10, { sessionId: undefined });

    expect(
      (await writeMinutes(path, 20, { sessionId: undefined }, await server.signIn("admin"))).status,
    ).toBe(409);
  });

  test("another account has its own record and history", async () => {
    const path = await createTakenOverMovie();
    const member = await server.createMember();

    expect((await member.get(path)).status).toBe(404);
    expect((await member.get(`${path}/history`)).body).toEqual([]);
  });

  test("95% completes an item and keeps its position", async () => {
    const { body } = await writeMinutes(await createMovie(), 95, { completed: false });

    expect(body).toMatchObject({ completed: true, positionMs: 95 * MINUTE_MS });
  });

  test("the record keeps versionId and markedDone", async () => {
    const fields = { versionId: randomUUID(), markedDone: true };
    const path = await createMovie();

    await writeMinutes(path, 96, fields);

    expect((await admin.get(path)).body).toMatchObject(fields);
  });

  test("the last page's index is accepted", async () => {
    expect((await writeMinutes(await createMovie({ pageCount: 20 }), 50, { locator: "19" })).status).toBe(
      200,
    );
  });

  test.each([
    ["percent of 106", { percent: 106 }],
    ["positionMs at 106% of the duration", { positionMs: 106 * MINUTE_MS }],
    ["negative positionMs", { positionMs: -1 }],
    ["page past the last", { locator: "21" }],
    ["page index equal to pageCount", { locator: "20" }],
    ["versionId that isn't an ID", { versionId: "director's cut" }],
    ["start in the year 0", { clientSessionStartedAt: "0000-01-01T00:00:00Z" }],
    [
      "future start without sessionId",
      { sessionId: undefined, clientSessionStartedAt: "2999-01-01T00:00:00Z" },
    ],
  ])("a %s gets 400", async (_name, fields) => {
    expect((await writeMinutes(await createMovie({ pageCount: 20 }), 50, fields)).status).toBe(400);
  });
});

describe("history", () => {
  test("keeps a replaced position", async () => {
    const { body } = await admin.get(`${await createTakenOverMovie()}/history`);

    expect(body).toMatchObject([{ percent: 10, reason: "replaced" }]);
  });

  test("keeps a stale session's latest refused position", async () => {
    const path = await createTakenOverMovie();
    await writeMinutes(path, 12, { sequenceNumber: 3 });
    await writeMinutes(path, 11, { sequenceNumber: 2 });

    expect((await admin.get(`${path}/history`)).body).toMatchObject([{ percent: 12, reason: "refused" }]);
  });

  test("lists a position that a device took over and then left once, with that device's reason", async () => {
    const path = await createMovie();
    const { body } = await writeMinutes(path, 10);
    const entry = { positionMs: 10 * MINUTE_MS, percent: 10, sequenceNumber: 1, reason: "restart" };
    await admin.put(`${path}/history/entry`, entry);
    await writeMinutes(path, 0, { sessionId: "b", clientSessionStartedAt: body.updatedAt });

    expect((await admin.get(`${path}/history`)).body).toMatchObject([{ percent: 10, reason: "restart" }]);
  });

  test("lists the same time in two versions twice", async () => {
    const path = await createMovie();
    for (const versionId of [randomUUID(), randomUUID()])
      await admin.put(`${path}/history/${versionId}`, {
        versionId,
        positionMs: 1,
        percent: 1,
        sequenceNumber: 1,
      });

    expect((await admin.get(`${path}/history`)).body).toHaveLength(2);
  });

  test("holds at most 20 entries", async () => {
    const path = await createMovie();
    for (let index = 0; index < 25; index++) {
      await admin.put(`${path}/history/entry-${index}`, { positionMs: index, percent: 0, sequenceNumber: 1 });
    }

    expect((await admin.get(`${path}/history`)).body).toHaveLength(20);
  });
});

describe("removal from Continue", () => {
  const session = { sessionId: "a", clientSessionStartedAt: NO_RECORD_TIMESTAMP };

  test("hides the card and leaves the record unchanged", async () => {
    const path = await createMovie();
    const { body: expected } = await writeMinutes(path, 10);

    await admin.put(`${path}/hidden`, session);

    expect(await isInContinue(path)).toBe(false);
    expect((await admin.get(path)).body).toEqual(expected);
  });

  test.each([
    ["the next write", (path) => writeMinutes(path, 11)],
    ["DELETE", (path) => admin.delete(`${path}/hidden`)],
  ])("ends with %s", async (_name, sendRequest) => {
    const path = await createMovie();
    await writeMinutes(path, 10);
    await admin.put(`${path}/hidden`, session);

    await sendRequest(path);

    expect(await isInContinue(path)).toBe(true);
  });

  test("has no effect when another session has written since", async () => {
    const path = await createTakenOverMovie();

    await admin.put(`${path}/hidden`, session);

    expect(await isInContinue(path)).toBe(true);
  });
});

describe("episode completion", () => {
  async function createSeries() {
    const series = await insertItem(database, { libraryId, title: "Series", kind: "series" });
    const child = { libraryId, title: "Child", seriesId: series.id };
    const seasons = await insertItems(
      database,
      [1, 2].map(() => ({ ...child, kind: "season", parentId: series.id })),
    );
    const episodes = await insertItems(
      database,
      seasons.map(({ id }) => ({ ...child, kind: "episode", parentId: id })),
    );
    return { series, seasons, episodes };
  }

  test("a season marks only its own episodes", async () => {
    const { seasons, episodes } = await createSeries();

    const { body } = await admin.put(`/api/progress/${seasons[0].id}/episodes`, { completed: true });

    expect(body.changedEpisodeIds).toEqual([episodes[0].id]);
  });

  test("a series of 10,000 episodes is marked whole", async () => {
    const { series, seasons } = await createSeries();
    const episode = {
      libraryId: series.libraryId,
      title: "Episode",
      kind: "episode",
      seriesId: series.id,
      parentId: seasons[0].id,
    };
    for (let batchIndex = 0; batchIndex < 5; batchIndex++)
      await insertItems(database, Array(2000).fill(episode));

    const { body } = await admin.put(`/api/progress/${series.id}/episodes`, { completed: true });

    expect(body.changedEpisodeIds).toHaveLength(10_002);
  });

  test("an episode that is reset to its start keeps its position in the history", async () => {
    const { series, episodes } = await createSeries();
    const path = `/api/progress/${episodes[0].id}`;
    await writeMinutes(path, 96);

    await admin.put(`/api/progress/${series.id}/episodes`, { completed: false });

    expect((await admin.get(`${path}/history`)).body).toMatchObject([{ percent: 96, reason: "restart" }]);
  });

  test("undoing a series restores each episode's earlier state", async () => {
    const { series, episodes } = await createSeries();
    const [watchedPath, startedPath] = episodes.map(({ id }) => `/api/progress/${id}`);
    await writeMinutes(watchedPath, 100);
    await writeMinutes(startedPath, 40);
    const path = `/api/progress/${series.id}/episodes`;
    const { body } = await admin.put(path, { completed: true });

    await admin.put(path, { completed: false, episodeIds: body.changedEpisodeIds });

    expect((await admin.get(watchedPath)).body.completed).toBe(true);
    expect((await admin.get(startedPath)).body).toMatchObject({ completed: false, percent: 40 });
  });
});
