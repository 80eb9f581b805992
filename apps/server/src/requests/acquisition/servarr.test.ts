import path from "node:path";
import { expect, test } from "vitest";
import { createScannedLibrary } from "../../../test/libraries";
import { createVideo, writeFiles } from "../../../test/media-fixtures";
import { Reply, startFakeServarr } from "../../../test/plugins/fake-service";
import { approveNewRequest, enablePlugin, POLL_OPTIONS } from "../../../test/plugins/plugin-actions";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const MOVIE = { tmdbId: 603, title: "Night Ferry", year: 2026, digitalRelease: "2027-03-12T00:00:00Z" };
const STORED_MOVIE = { ...MOVIE, id: 7, monitored: true, hasFile: false };
const REQUEST = {
  title: "Night Ferry (2026)",
  kind: "movie",
  suggestion: { pluginId: "radarr", candidateId: "603" },
};
const WAITING = { releaseDate: "2027-03-12", acquisition: { state: "waiting" } };

async function startRadarr(routes = {}) {
  const radarr = await startFakeServarr("Radarr", {
    "GET /movie": [],
    "GET /movie/lookup": [MOVIE],
    "POST /movie": new Reply(201, STORED_MOVIE),
    "GET /movie/7": STORED_MOVIE,
    "POST /command": new Reply(201, {}),
    ...routes,
  });
  await enablePlugin(server, "radarr", radarr.settings);
  return radarr;
}

const createQueue = (record) => ({ records: [{ movieId: 7, ...record }], totalRecords: 1 });

test("a member gets matching titles from the plugin", async () => {
  await startRadarr();

  const { body } = await (await server.createMember()).get("/api/request-suggestions?kind=movie&q=night");

  expect(body).toEqual([
    { pluginId: "radarr", candidateId: "603", title: "Night Ferry", year: 2026, creator: null },
  ]);
});

test("a failing plugin gives no suggestions instead of an error", async () => {
  await startRadarr({ "GET /movie/lookup": new Reply(503) });

  expect((await server.admin.get("/api/request-suggestions?kind=movie&q=night")).body).toEqual([]);
});

test("approval adds the movie with a profile, a root folder and a search", async () => {
  const radarr = await startRadarr();

  await (await approveNewRequest(server, REQUEST)).waitForRequest(WAITING);

  expect(radarr.listBodies("POST /movie")).toMatchObject([
    {
      tmdbId: 603,
      monitored: true,
      qualityProfileId: 4,
      rootFolderPath: "/remote/media",
      addOptions: { searchForMovie: true },
    },
  ]);
});

test("a movie that Radarr already has isn't added again", async () => {
  const radarr = await startRadarr({ "GET /movie": [STORED_MOVIE] });

  await (await approveNewRequest(server, REQUEST)).waitForRequest(WAITING);

  expect([radarr.listBodies("POST /movie"), radarr.listBodies("POST /command")]).toEqual([
    [],
    [{ name: "MoviesSearch", movieIds: [7] }],
  ]);
});

test("a refusal as a duplicate counts as added", async () => {
  const radarr = await startRadarr();
  radarr.setRoute("POST /movie", () => {
    radarr.setRoute("GET /movie", [STORED_MOVIE]);
    return new Reply(400, [{ propertyName: "TmdbId", errorMessage: "This movie has already been added" }]);
  });

  await (await approveNewRequest(server, REQUEST)).waitForRequest(WAITING);
});

test("a failure shows its cause, and approving again retries", async () => {
  const radarr = await startRadarr({
    "POST /movie": new Reply(400, [{ errorMessage: "Folder is not writable" }]),
  });
  const request = await approveNewRequest(server, REQUEST);
  await request.waitForRequest({ acquisition: { state: "failed", error: "Radarr: Folder is not writable" } });
  radarr.setRoute("POST /movie", new Reply(201, STORED_MOVIE));

  await request.updateRequest({ status: "approved" });

  await request.waitForRequest(WAITING);
});

test("progress is found on a later page of the queue", async () => {
  const pages = { 1: [{ movieId: 1, size: 1, sizeleft: 1 }], 2: [{ movieId: 7, size: 200, sizeleft: 50 }] };
  await startRadarr({ "GET /queue": (query) => ({ records: pages[query.get("page")], totalRecords: 2 }) });

  await (
    await approveNewRequest(server, REQUEST)
  ).waitForRequest({ acquisition: { state: "downloading", percent: 75 } });
});

test("a blocked import shows Radarr's reason", async () => {
  await startRadarr({
    "GET /queue": createQueue({
      trackedDownloadState: "importBlocked",
      statusMessages: [{ messages: ["No files found"] }],
    }),
  });

  await (
    await approveNewRequest(server, REQUEST)
  ).waitForRequest({ acquisition: { state: "failed", error: "Radarr: No files found" } });
});

test("an administrator's release date wins over the plugin's", async () => {
  await startRadarr({ "GET /queue": createQueue({ size: 0, sizeleft: 0 }) });
  const request = await approveNewRequest(server, REQUEST);

  await request.updateRequest({ releaseDate: "2027-06-01" });

  await request.waitForRequest({
    releaseDate: "2027-06-01",
    acquisition: { state: "downloading", percent: 0 },
  });
});

test("free text that names one title is downloaded", async () => {
  await startRadarr();

  await (await approveNewRequest(server, { title: "night ferry", kind: "movie" })).waitForRequest(WAITING);
});

test("free text that names several titles isn't guessed at", async () => {
  await startRadarr({ "GET /movie/lookup": [MOVIE, { ...MOVIE, tmdbId: 604, year: 1976 }] });

  const request = await approveNewRequest(server, { title: "Night Ferry", kind: "movie" });

  await request.waitForRequest({
    acquisition: { state: "failed", error: "Radarr finds 2 titles called “Night Ferry”" },
  });
});

test("Sonarr adds a series with all its episodes", async () => {
  const series = { tvdbId: 81, title: "Red Acre" };
  const sonarr = await startFakeServarr("Sonarr", {
    "GET /series": [],
    "GET /series/lookup": [series],
    "POST /series": new Reply(201, { ...series, id: 3 }),
    "GET /series/3": series,
  });
  await enablePlugin(server, "sonarr", sonarr.settings);

  await approveNewRequest(server, { title: "Red Acre", kind: "series" });

  await expect
    .poll(() => sonarr.listBodies("POST /series"), POLL_OPTIONS)
    .toMatchObject([
      { ...series, qualityProfileId: 4, addOptions: { monitor: "all", searchForMissingEpisodes: true } },
    ]);
});

test("Lidarr adds one album of its artist", async () => {
  const album = {
    foreignAlbumId: "1b022e01-4da6-387b-8658-8678046e4cef",
    title: "Slow Tide",
    artist: { artistName: "Marlowe Finch", foreignArtistId: "a" },
  };
  const lidarr = await startFakeServarr("Lidarr", {
    "GET /metadataprofile": [{ id: 2, name: "Standard" }],
    "GET /album": [],
    "GET /album/lookup": [album],
    "POST /album": new Reply(201, { ...album, id: 3 }),
    "GET /album/3": album,
  });
  await enablePlugin(server, "lidarr", lidarr.settings);

  await approveNewRequest(server, { title: "Slow Tide", kind: "album" });

  await expect
    .poll(() => lidarr.listBodies("POST /album"), POLL_OPTIONS)
    .toMatchObject([
      {
        artist: {
          foreignArtistId: "a",
          metadataProfileId: 2,
          addOptions: { albumsToMonitor: [album.foreignAlbumId] },
        },
      },
    ]);
});

test("an imported movie is scanned, and its request becomes available", async () => {
  const directory = path.join(server.temporaryDirectory, "movies");
  await writeFiles(directory, { "Other.mkv": await createVideo() });
  await createScannedLibrary(server.admin, "movies", directory);
  await startRadarr({
    async "GET /movie/7"() {
      await writeFiles(directory, { "Tide Table (2026).mkv": await createVideo() });
      return { ...STORED_MOVIE, hasFile: true };
    },
  });

  const request = await approveNewRequest(server, { ...REQUEST, title: "Tide Table (2026)" });

  await request.waitForRequest({ status: "available", item: { title: "Tide Table" }, acquisition: null });
});
