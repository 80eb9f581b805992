import { randomUUID } from "node:crypto";
import { DOWNLOAD_PROFILE, requestDownload } from "../downloads";
import { createEpub, createJpeg, createVideo, createZip } from "../media-fixtures";
import { HLS_PROFILE } from "../playback/videos";
import { scanFiles } from "../scanned-library";
import type { TestAccount, TestServer } from "../test-server";

export const SRT = "1\n00:00:00,100 --> 00:00:00,900\nHello\n";

/** Scans a movie, one in parts, a book, a comic and a gallery, each with `name` in its path. */
export async function scanEveryMedium(server: TestServer, name: string) {
  const image = await createJpeg();
  const video = await createVideo("mp4");
  const scanItem = async (kind, files) => (await (await scanFiles(server, kind, files)).listItems())[0];
  const [movie, movieInParts, book, comic, gallery] = await Promise.all([
    scanItem("movies", {
      [`${name}.mp4`]: video,
      [`${name}.en.srt`]: SRT,
      [`${name}-poster.jpg`]: image,
    }),
    scanItem("movies", { [`${name}-cd1.mp4`]: video, [`${name}-cd2.mp4`]: video, [`${name}-cd2.srt`]: SRT }),
    scanItem("books", { [`${name}.epub`]: await createEpub() }),
    scanItem("comics", { [`${name}.cbz`]: await createZip({ "1.jpg": image }) }),
    scanItem("images", { [`${name}/${name}.jpg`]: image }),
  ]);
  return { movie, movieInParts, book, comic, gallery };
}

/** Opens every medium as `account`, and returns each kind of signed URL that the server gave it. */
export async function collectSignedUrls(account: TestAccount, { movie, movieInParts, book, comic, gallery }) {
  const getBody = async (itemId, suffix = "") => (await account.get(`/api/items/${itemId}${suffix}`)).body;
  const startPlayback = async (containers, { id } = movie) =>
    (await account.post(`/api/playback/${id}`, { profile: { ...HLS_PROFILE, containers } })).body;
  const direct = await startPlayback(["mp4"]);
  const { streamUrl } = await startPlayback(["hls"]);
  const timeline = await startPlayback(["hls"], movieInParts);
  const comicManifest = await getBody(comic.id, "/reading");
  const { urlTemplate, photos } = await getBody(gallery.id, "/photos");
  return [
    (await getBody(movie.id)).artworkUrl,
    direct.streamUrl,
    direct.subtitleTracks[0].url,
    `${direct.seekPreviews.url}&sheet=0`,
    timeline.subtitleTracks[0].url,
    `${timeline.seekPreviews.url}&sheet=0`,
    ...["master.m3u8", "media.m3u8", "init.mp4", "0.m4s"].map((name) =>
      streamUrl.replace("master.m3u8", name),
    ),
    (await getBody(book.id, "/reading")).downloadUrl,
    comicManifest.downloadUrl,
    comicManifest.pages.urlTemplate.replace("{index}", "0"),
    urlTemplate.replace("{artworkId}", photos[0].artworkId),
    (await requestDownload(account, book.id)).files[0].url,
  ];
}

/** Gives `account` a collection, a request and a playback session. */
export async function createPersonalData(account: TestAccount, movieId: string) {
  const createEntity = async (path, body) => (await account.post(path, body)).body.id;
  return {
    collectionId: await createEntity("/api/collections", { name: randomUUID(), itemIds: [movieId] }),
    requestId: await createEntity("/api/requests", { title: "Tides", kind: "movie" }),
    sessionId: await createEntity(`/api/playback/${movieId}`, { profile: HLS_PROFILE }),
    downloadId: await createEntity("/api/downloads", { itemId: movieId, profile: DOWNLOAD_PROFILE }),
  };
}
