import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { createMediaItem, encodeFile, HLS_PROFILE, insertMediaItem } from "../../../test/playback/videos";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const VIDEO_INPUT = ["-f", "lavfi", "-i", "color=size=32x32:duration=5"];
const videoPath = await encodeFile(server, "movie.mp4", VIDEO_INPUT);

const FRENCH_LINE = "Le phare s'est éteint à minuit, et personne n'a répondu près de la jetée.";
const RUSSIAN_LINE = "Маяк погас в полночь, и никто не ответил нам на старом причале у моря.";
const createSrt = (line) => `1\n00:00:01,500 --> 00:00:03,000\n${line}\n`;
const createExpectedVtt = (line) => `WEBVTT\n\n00:01.500 --> 00:03.000\n${line}\n`;
const ASS = `[Script Info]\nScriptType: v4.00+\n\n[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
Dialogue: 0,0:00:01.50,0:00:03.00,Default,,0,0,0,,{\\pos(10,10)}${FRENCH_LINE}\n`;

async function listTracks(itemId) {
  return (
    await server.admin.post(`/api/playback/${itemId}`, {
      profile: { ...HLS_PROFILE, containers: ["mp4", "mkv"] },
    })
  ).body.subtitleTracks;
}

async function fetchSidecar(fileName, content, language = null) {
  await writeFile(path.join(server.temporaryDirectory, fileName), content);
  const [track] = await listTracks(
    await insertMediaItem(server, videoPath, [{ codec: "subrip", sidecarPath: fileName, language }]),
  );
  return server.anonymous.get(track.url);
}

test.each([
  ["UTF-8 SRT", createSrt(FRENCH_LINE), FRENCH_LINE],
  [
    "SRT with a byte-order mark and CRLF",
    `\uFEFF${createSrt(FRENCH_LINE).replaceAll("\n", " \r\n")}`,
    FRENCH_LINE,
  ],
  ["SRT with a NUL", createSrt(FRENCH_LINE.replace(" ", " \0")), FRENCH_LINE],
  ["UTF-16 SRT", iconv.encode(createSrt(FRENCH_LINE), "utf-16"), FRENCH_LINE],
  ["Windows-1252 SRT", iconv.encode(createSrt(FRENCH_LINE), "windows-1252"), FRENCH_LINE],
  ["Windows-1251 SRT", iconv.encode(createSrt(RUSSIAN_LINE), "windows-1251"), RUSSIAN_LINE],
  ["ASS", ASS, FRENCH_LINE],
  ["WebVTT", createExpectedVtt(FRENCH_LINE), FRENCH_LINE],
])("a sidecar in %s is served as WebVTT", async (name, content, expectedLine) => {
  expect(String((await fetchSidecar(`${name}.srt`, content)).body)).toBe(createExpectedVtt(expectedLine));
});

test.each([
  ["fr", "windows-1252", "Où ça ? Très près."],
  ["es", "windows-1252", "¿Mañana, señor?"],
  ["sv", "windows-1252", "Nej då, på ön."],
  ["cze", "windows-1250", "Přijď večer."],
  ["ru", "windows-1251", "Да."],
  ["tr", "windows-1254", "Işık değil."],
  ["fr", "utf-16", "Où ça ?"],
])("a short %s sidecar in %s is decoded by its language", async (language, encoding, line) => {
  const response = await fetchSidecar(
    `${language}-${encoding}.srt`,
    iconv.encode(createSrt(line), encoding),
    language,
  );

  expect(String(response.body)).toBe(createExpectedVtt(line));
});

test("a long track keeps its Content-Length", async () => {
  const { headers, body } = await fetchSidecar("long.srt", createSrt("word ".repeat(100_000)));

  expect(Number(headers.get("content-length"))).toBe(Buffer.byteLength(body));
});

test("a sidecar without cues gets 422 with the cause", async () => {
  const response = await fetchSidecar("prose.srt", "Nothing but prose");

  expect(response).toMatchObject({
    status: 422,
    body: { error: { message: "The file holds no SRT, ASS or WebVTT cues" } },
  });
});

const frenchPath = path.join(server.temporaryDirectory, "french.srt");
const russianPath = path.join(server.temporaryDirectory, "russian.srt");
await writeFile(frenchPath, createSrt(FRENCH_LINE));
await writeFile(russianPath, createSrt(RUSSIAN_LINE));
const embeddedItemId = await createMediaItem(server, "embedded.mkv", [
  ...[
    ...VIDEO_INPUT,
    "-i",
    frenchPath,
    "-i",
    russianPath,
    ..."-map 0 -map 1 -map 2 -c:s:0 srt -c:s:1 ass".split(" "),
  ],
  ...[
    ..."-metadata:s:s:0 language=fre -disposition:s:0 default -metadata:s:s:1 language=rus".split(" "),
    ..."-disposition:s:1 forced".split(" "),
  ],
]);

test("each embedded track is served as WebVTT", async () => {
  const responses = await Promise.all(
    (await listTracks(embeddedItemId)).map(({ url }) => server.anonymous.get(url)),
  );

  expect(responses.map(({ body }) => String(body))).toEqual([
    createExpectedVtt(FRENCH_LINE),
    createExpectedVtt(RUSSIAN_LINE),
  ]);
});

test("forced and default flags are told apart", async () => {
  expect(await listTracks(embeddedItemId)).toMatchObject([
    { languageName: "French", isDefault: true, isForced: false },
    { languageName: "Russian", isDefault: false, isForced: true },
  ]);
});

async function createEmbeddedItem(fileName, content, codec = "copy") {
  const subtitlePath = path.join(server.temporaryDirectory, `${fileName}.txt`);
  await writeFile(subtitlePath, content);
  return createMediaItem(server, fileName, [...VIDEO_INPUT, "-i", subtitlePath, "-c:s", codec]);
}

test.each([
  ["drawings.mkv", ASS.replace(FRENCH_LINE, "{\\p1}m 0 0 l 9 9{\\p0}\\NIt's{note}\\N\\Nhere"), "copy"],
  ["references.mkv", createSrt("It&#39;s\nhere"), "copy"],
  ["webvtt.mkv", createExpectedVtt("<v Ann>It&#39;s\nhere"), "copy"],
  ["timed-text.mp4", createSrt("It's\nhere"), "mov_text"],
])("the embedded track of %s gives only its text", async (fileName, content, codec) => {
  const [track] = await listTracks(await createEmbeddedItem(fileName, content, codec));

  expect(String((await server.anonymous.get(track.url)).body)).toBe(createExpectedVtt("It's\nhere"));
});

test("an embedded track above the size limit is refused, also from the cache", async () => {
  const dialogue = `Dialogue: 0,0:00:01.50,0:00:03.00,Default,,0,0,0,,${"x".repeat(1024 * 1024)}\n`;
  const [track] = await listTracks(await createEmbeddedItem("oversized.mkv", ASS + dialogue.repeat(34)));

  const responses = [await server.anonymous.get(track.url), await server.anonymous.get(track.url)];

  const refusal = { status: 422, body: { error: { message: expect.stringContaining("above the limit") } } };
  expect(responses).toMatchObject([refusal, refusal]);
});

test("a scan finds a MicroDVD sidecar, and not a VobSub that has lost its index", async () => {
  const library = await scanFiles(server, "movies", {
    "Film (2001).mp4": await readFile(videoPath),
    "Film (2001).fr.sub": "{1}{1}10\n{15}{30}Bonjour\n",
    "Film (2001).de.sub": Buffer.from([0, 0, 1, 0xba, 0x44, 0, 4, 0]),
  });
  const tracks = await listTracks((await library.listItems())[0].id);

  expect(tracks).toMatchObject([{ languageName: "French" }]);
  expect(String((await server.anonymous.get(tracks[0].url)).body)).toBe(createExpectedVtt("Bonjour"));
});
