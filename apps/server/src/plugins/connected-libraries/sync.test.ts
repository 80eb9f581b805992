import { randomUUID } from "node:crypto";
import path from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createScannedLibrary } from "../../../test/libraries";
import { createAudio, createJpeg, createVideo, writeFiles } from "../../../test/media-fixtures";
import { API_KEY, Reply, startFakeServarr, startFakeService } from "../../../test/plugins/fake-service";
import { enablePlugin, POLL_OPTIONS } from "../../../test/plugins/plugin-actions";
import { startSuiteServer } from "../../../test/suite-server";
import { mapRemotePath } from "./path-mapping";

const server = await startSuiteServer();
const { admin } = server;
const [VIDEO, AUDIO, POSTER] = await Promise.all([createVideo(), createAudio(), createJpeg("red", 40, 60)]);

async function createFiles(files) {
  const directory = path.join(server.temporaryDirectory, randomUUID());
  await writeFiles(directory, files);
  return directory;
}

function requestConnection(pluginId, localPath, remoteLibraryId = "/remote/media") {
  return admin.post("/api/admin/connected-libraries", {
    pluginId,
    remoteLibraryId,
    name: "Connected",
    remotePath: "/remote/media",
    localPath,
  });
}

async function connectLibrary(...parameters) {
  const { libraryId } = (await requestConnection(...parameters)).body;
  const getConnection = async () =>
    (await admin.get("/api/admin/connected-libraries")).body.find((entry) => entry.libraryId === libraryId);
  await expect.poll(getConnection, POLL_OPTIONS).toMatchObject({ syncedAt: expect.any(String) });
  return {
    libraryId,
    listItems: async (kind = "") =>
      (await admin.get(`/api/items?libraryId=${libraryId}${kind && `&kind=${kind}`}`)).body.items,
    async syncAgain() {
      const previous = await getConnection();
      await admin.post(`/api/admin/connected-libraries/${libraryId}/sync`);
      await expect.poll(getConnection, POLL_OPTIONS).not.toEqual(previous);
      return getConnection();
    },
  };
}

const MOVIE = {
  id: 7,
  title: "Far Tethys",
  year: 2025,
  overview: "A voice on the relay.",
  genres: ["Science fiction"],
  images: [{ coverType: "poster", url: "/MediaCover/7/poster.jpg?lastWrite=1" }],
  movieFile: { path: "/remote/media/ft/ft.mkv" },
};
const MOVIE_METADATA = {
  title: "Far Tethys",
  year: 2025,
  overview: "A voice on the relay.",
  genres: ["Science fiction"],
};

async function startRadarr() {
  const radarr = await startFakeServarr("Radarr", {
    "GET /movie": [MOVIE, { id: 8, title: "Not downloaded" }],
    "GET /mediacover/7/poster.jpg": POSTER,
  });
  await enablePlugin(server, "radarr", radarr.settings);
  return { radarr, directory: await createFiles({ "ft/ft.mkv": VIDEO }) };
}

async function measureArtwork({ artworkUrl }) {
  const { width, height } = await sharp((await server.anonymous.get(artworkUrl)).body).metadata();
  return [width, height];
}

test("Radarr supplies a movie's metadata and poster", async () => {
  const { directory } = await startRadarr();

  const [movie] = await (await connectLibrary("radarr", directory)).listItems();

  expect(movie).toMatchObject(MOVIE_METADATA);
  expect(await measureArtwork(movie)).toEqual([40, 60]);
});

test("a second sync doesn't download the poster again", async () => {
  const { radarr, directory } = await startRadarr();

  await (await connectLibrary("radarr", directory)).syncAgain();

  expect(radarr.listBodies("GET /mediacover/7/poster.jpg")).toHaveLength(1);
});

test.each([
  ["an empty reply", [], null],
  ["blank fields", [{ ...MOVIE, title: "", overview: null, genres: [], year: 0, images: [] }], null],
  ["an outage", new Reply(503), "Radarr: It answered with status 503"],
])("%s changes nothing", async (_description, reply, expectedError) => {
  const { radarr, directory } = await startRadarr();
  const library = await connectLibrary("radarr", directory);
  radarr.setRoute("GET /movie", reply);

  const { error } = await library.syncAgain();

  expect(error).toBe(expectedError);
  expect(await library.listItems()).toMatchObject([{ ...MOVIE_METADATA, artworkUrl: expect.any(String) }]);
});

test("a wrong path mapping is explained with an example", async () => {
  const { directory } = await startRadarr();

  const { body } = await requestConnection("radarr", `${directory}/ft`);

  expect(body.error.message).toBe(
    `Radarr has /remote/media/ft/ft.mkv, so Mantel looked for ${directory}/ft/ft/ft.mkv and found nothing. Check the folder on this server.`,
  );
});

test("a disconnected library keeps its metadata and artwork", async () => {
  const { directory } = await startRadarr();
  const library = await connectLibrary("radarr", directory);

  await admin.delete(`/api/admin/connected-libraries/${library.libraryId}`);
  await admin.delete("/api/admin/plugins/radarr");

  const [movie] = await library.listItems();
  expect(movie).toMatchObject(MOVIE_METADATA);
  expect(await measureArtwork(movie)).toEqual([40, 60]);
});

test("an existing library with the same directory is connected instead of duplicated", async () => {
  const { directory } = await startRadarr();
  const existingLibrary = await createScannedLibrary(admin, "movies", directory);

  expect((await connectLibrary("radarr", directory)).libraryId).toBe(existingLibrary.id);
});

test("Sonarr describes a series and its episodes", async () => {
  const sonarr = await startFakeServarr("Sonarr", {
    "GET /series": [{ id: 3, title: "Polar Station", year: 2023, path: "/remote/media/ps" }],
    "GET /episode": [
      { title: "Sundown", episodeFile: { path: "/remote/media/ps/Season 1/S01E01.mkv" } },
      { title: "Not aired" },
    ],
  });
  await enablePlugin(server, "sonarr", sonarr.settings);

  const library = await connectLibrary("sonarr", await createFiles({ "ps/Season 1/S01E01.mkv": VIDEO }));

  expect(await library.listItems()).toMatchObject([{ title: "Polar Station", year: 2023 }]);
  expect(await library.listItems("episode")).toMatchObject([
    { title: "Sundown", seriesTitle: "Polar Station" },
  ]);
});

test("every page of a Jellyfin library is read", async () => {
  const items = ["One", "Two"].map((Name) => ({
    Id: randomUUID(),
    Type: "Movie",
    Name,
    Path: `/remote/media/${Name[0]}.mkv`,
    ImageTags: { Primary: "a" },
  }));
  const jellyfin = await startFakeService(
    {
      "GET /System/Info": { Version: "12.4.0" },
      "GET /Library/VirtualFolders": [
        { ItemId: "films", Name: "Films", CollectionType: "movies", Locations: ["/remote/media"] },
      ],
      "GET /Items": (query) => ({ Items: [items[query.get("startIndex")]], TotalRecordCount: 2 }),
      ...Object.fromEntries(items.map(({ Id }) => [`GET /Items/${Id}/Images/Primary`, POSTER])),
    },
    {
      isAuthorized: ({ authorization }) => authorization.includes(`Token="${API_KEY}"`),
      openApi: { fileName: "jellyfin.openapi.json" },
    },
  );
  await enablePlugin(server, "jellyfin", { url: jellyfin.url, apiKey: API_KEY });

  const library = await connectLibrary(
    "jellyfin",
    await createFiles({ "O.mkv": VIDEO, "T.mkv": VIDEO }),
    "films",
  );

  expect(await library.listItems()).toMatchObject(
    ["One", "Two"].map((title) => ({ title, artworkUrl: expect.any(String) })),
  );
});

test("every page of an Audiobookshelf library is read", async () => {
  const items = ["One", "Two"].map((title) => ({
    id: title,
    path: `/remote/media/${title[0]}`,
    media: { metadata: { title, publishedYear: "2022", description: "<p>Told <b>aloud</b>.</p>" } },
  }));
  const audiobookshelf = await startFakeService(
    {
      "GET /status": { serverVersion: "3.0.1" },
      "GET /api/libraries": {
        libraries: [
          { id: "books", name: "Books", mediaType: "book", folders: [{ fullPath: "/remote/media" }] },
        ],
      },
      "GET /api/libraries/books/items": (query) => ({ results: [items[query.get("page")]], total: 2 }),
    },
    {
      isAuthorized: ({ authorization }) => authorization === `Bearer ${API_KEY}`,
      openApi: { fileName: "audiobookshelf.openapi.json", isPartial: true },
    },
  );
  await enablePlugin(server, "audiobookshelf", { url: audiobookshelf.url, apiKey: API_KEY });

  const library = await connectLibrary(
    "audiobookshelf",
    await createFiles({ "O/1.mp3": AUDIO, "O/2.mp3": AUDIO, "T/1.mp3": AUDIO }),
    "books",
  );

  expect(await library.listItems()).toMatchObject(
    ["One", "Two"].map((title) => ({ title, year: 2022, overview: "Told aloud." })),
  );
});

test.each([
  ["D:\\Films", "D:\\Films\\A\\a.mkv", "/media/A/a.mkv"],
  ["/films/", "/films/a.mkv", "/media/a.mkv"],
  ["/films", "/films-4k/a.mkv", undefined],
  ["/films", "/films/../etc/a.mkv", undefined],
])("with %s as the remote directory, %s maps to %s", (remotePath, itemPath, expectedPath) => {
  expect(mapRemotePath({ remotePath, localPath: "/media" }, itemPath)).toBe(expectedPath);
});
