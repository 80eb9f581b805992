import fc from "fast-check";
import { expect, test } from "vitest";
import { parseAudiobookName } from "./audiobooks";
import { parseBookName, parseComicName, parseRunYear } from "./books";
import { parseEpisodeName } from "./episodes";
import { isExtraFile, isSystemName } from "./ignored";
import { parseMovieName } from "./movies";
import { parseSubtitleName } from "./subtitles";
import { parseAlbumName, parseTrackName } from "./tracks";

function splitPath(path) {
  const directories = path.split("/");
  return [directories.pop(), directories];
}

test.each([
  ["2001.A.River.Journey.1968.1080p.BluRay.x264-GRP.mkv", 1, "2001 A River Journey", 1968],
  ["Night Runner 2149.mkv", 1, "Night Runner 2149", undefined],
  ["1917.mkv", 1, "1917", undefined],
  ["Summer 1984 (2020)/Summer 1984.mkv", 1, "Summer 1984", 2020],
  ["S.W.A.N.2003.720p.mkv", 1, "S.W.A.N.", 2003],
  ["The.Web.1947.DVDRip.avi", 1, "The Web", 1947],
  ["[Group] Paper Moon [1973] [1080p].mkv", 1, "Paper Moon", 1973],
  ["Ferry Trilogy (1979)/Ferry II (1983).mkv", 3, "Ferry II", 1983],
  ["Ferry (1979)/Ferry - Extended.mkv", 2, "Ferry", 1979],
  ["Best of 2019/Harbour.mkv", 1, "Harbour", undefined],
  ["Harbour.2019.1080p.WEB-DL-GRP/a8f3k2.mkv", 1, "Harbour", 2019],
  ["Dr. Voss.mkv", 1, "Dr. Voss", undefined],
  ["Unrated (2009).mkv", 1, "Unrated", 2009],
  ["300.mkv", 1, "300", undefined],
])("movie %s", (path, videoCount, title, year) => {
  const [fileName, directories] = splitPath(path);

  expect(parseMovieName(fileName, directories.at(-1), videoCount)).toMatchObject({ title, year });
});

test.each([
  [
    "Show/S01E01 1-23-45 [Bluray-1080p].mkv",
    { episodeNumber: 1, lastEpisodeNumber: undefined, title: "1-23-45" },
  ],
  ["Show/Show S01E01-1080p.mkv", { episodeNumber: 1, lastEpisodeNumber: undefined }],
  ["Show/Show S01E01-720p.mkv", { episodeNumber: 1, lastEpisodeNumber: undefined }],
  ["Show/Show S01E01 x264.mkv", { episodeNumber: 1, lastEpisodeNumber: undefined }],
  ["Show/Show S01E01-02.mkv", { episodeNumber: 1, lastEpisodeNumber: 2 }],
  ["Show/Show 2x03x04.mkv", { seasonNumber: 2, episodeNumber: 3, lastEpisodeNumber: 4 }],
  ["Show/Show - S01E05 - 10 Years On.mkv", { lastEpisodeNumber: undefined, title: "10 Years On" }],
  ["Show/Season 3/305.mkv", { seasonNumber: 3, episodeNumber: 5 }],
  ["Show/Season 2/03 - Part 2.mkv", { episodeNumber: 3, title: "Part 2" }],
  ["Show/Season 2/03 - Room - 101.mkv", { episodeNumber: 3 }],
  ["Show/Season 1/Show.S01E02.The.Pier.1080p.WEB.h264-GRP.mkv", { title: "The Pier" }],
  ["24/Season 1/24 S01E02.mkv", { seriesTitle: "24", episodeNumber: 2 }],
  ["Base 1999/Base 1999 S01E02.mkv", { seriesTitle: "Base 1999" }],
  ["Anime/Show (2020)/Season 02/E03.mkv", { seriesTitle: "Show", seriesYear: 2020, seasonNumber: 2 }],
  ["Show.S02.1080p.BluRay-GRP/Show.S02E03.1080p.mkv", { seriesTitle: "Show", seasonNumber: 2 }],
  ["Show/Show.S02E03.720p-GRP/a8f3k.mkv", { seriesTitle: "Show", seasonNumber: 2, episodeNumber: 3 }],
  ["The.Show.S01E04.720p.mkv", { seriesTitle: "The Show", episodeNumber: 4 }],
  ["Season 2/E04.mkv", { seriesTitle: "Root", seasonNumber: 2 }],
  ["Show/[Subs] Show - 1071v2 (1080p).mkv", { episodeNumber: 1071 }],
  ["Show/[Subs] Show S2 - 05 [1920x1080].mkv", { seasonNumber: 2, episodeNumber: 5 }],
  ["Show/Show 2021-03-15.mkv", { seasonNumber: 2021, episodeNumber: undefined, airDate: "2021-03-15" }],
  ["Show/第2季/第03集.mp4", { seasonNumber: 2, episodeNumber: 3 }],
  ["Show/The Reunion.mkv", { seasonNumber: 1, episodeNumber: undefined, title: "The Reunion" }],
])("episode %s", (path, expected) => {
  expect(parseEpisodeName(...splitPath(path), "Root")).toMatchObject(expected);
});

test.each([
  ["Band - 04 - Song.mp3", { title: "Song", trackNumber: 4 }],
  ["1979.mp3", { title: "1979", trackNumber: undefined }],
  ["Disc 2 - Live/01_Long_Song.flac", { title: "Long Song", discNumber: 2, trackNumber: 1 }],
])("track %s", (path, expected) => {
  expect(parseTrackName(path)).toMatchObject(expected);
});

test.each([
  ["Band/2012 - Lines", { artist: "Band", title: "Lines", year: 2012 }],
  ["Band - Lines (2012) [FLAC]", { artist: "Band", title: "Lines", year: 2012 }],
  ["Band/Lines (Disc 2)", { title: "Lines", discNumber: 2 }],
  ["Band/1989", { title: "1989" }],
])("album %s", (path, expected) => {
  expect(parseAlbumName(path.split("/"))).toMatchObject(expected);
});

test.each([
  [
    "Ann Lee/Fens/1994 - Book 1 - Reeds {Sam Roe}",
    { title: "Reeds", year: 1994, volumeNumber: 1, narrator: "Sam Roe" },
  ],
  ["Ann Lee/Fens/2. Embers [B002V0QK4C]", { title: "Embers", volumeNumber: 2, seriesTitle: "Fens" }],
  [
    "Ann Lee/Long War/20 - Collected/01 Oars",
    { title: "01 Oars", author: "Ann Lee", seriesTitle: "Long War", volumeNumber: 20 },
  ],
  ["Homer/Long War/Book 2/Oars", { author: "Homer", seriesTitle: "Long War", volumeNumber: 2 }],
  ["Ann Lee/Fens/Early Years/1 - Reeds", { author: "Ann Lee", seriesTitle: "Early Years", volumeNumber: 1 }],
  ["Science Fiction/Ann Lee/Fens/Reeds", { author: "Ann Lee", seriesTitle: "Fens" }],
  ["Classics/Homer/Fens/Reeds", { author: "Homer", seriesTitle: "Fens" }],
  ["Ann Lee/1984", { title: "1984", author: "Ann Lee" }],
  ["Ann Lee/101 Boats", { title: "101 Boats", volumeNumber: undefined }],
  ["Ann Lee - Reeds (Unabridged)", { title: "Reeds", author: "Ann Lee" }],
])("audiobook %s", (path, expected) => {
  expect(parseAudiobookName(path.split("/"))).toMatchObject(expected);
});

test.each([
  ["Signal 2019 - Volume 1.pdf", { seriesTitle: "Signal 2019", volumeNumber: 1, year: undefined }],
  ["Ann Lee/Reeds (12)/Reeds - Ann Lee.epub", { title: "Reeds", author: "Ann Lee" }],
  ["Ann Lee/Ann Lee - Reeds.epub", { title: "Reeds", author: "Ann Lee" }],
  ["Science Fiction/Reeds.epub", { title: "Reeds", author: undefined }],
])("book %s", (path, expected) => {
  expect(parseBookName(...splitPath(path))).toMatchObject(expected);
});

test.each([
  ["Signal 2019 - Volume 1.pdf", { seriesTitle: "Signal 2019", volumeNumber: 1, issueNumber: undefined }],
  ["100 Moths/100 Moths 007 (2001).cbz", { seriesTitle: "100 Moths", issueNumber: 7 }],
  ["Patrol 3099/Patrol 3099 005.cbz", { seriesTitle: "Patrol 3099", issueNumber: 5 }],
  ["Moth (2016)/012 - The Lamp.cbz", { seriesTitle: "Moth", issueNumber: 12, title: "The Lamp" }],
  ["Moth v02 c015.5.cbz", { volumeNumber: 2, issueNumber: 15.5 }],
  ["Moth 03 (of 6) (2011).cbz", { seriesTitle: "Moth", issueNumber: 3, year: 2011 }],
  ["The Lamp (2011).cbz", { title: "The Lamp", year: 2011 }],
])("comic %s", (path, expected) => {
  expect(parseComicName(...splitPath(path))).toMatchObject(expected);
});

test.each([
  ["Moth (2016)/Moth 001 (2017).cbz", 2016],
  ["Moth (2016-2020)/Year One/Moth 001.cbz", 2016],
  ["Moth (2011)/Moth (2016) #1 (2017).cbz", 2016],
  ["Moth v2016 001.cbz", 2016],
  ["Moth Vol.2016 #001 (June, 2017).cbz", 2016],
  ["Moth Vol. 3 (2016)/Moth 001.cbz", 2016],
  ["Moth/Volume 3 (2016)/Moth 001.cbz", 2016],
  ["Moth (2016)/001.cbz", 2016],
  ["Moth/Moth 001 (2017).cbz", undefined],
  ["Moth/Moth v02 (2017).cbz", undefined],
  ["Moth Vol. 2 (2017)/Moth v02.cbz", undefined],
  ["Weekly Pack (2017)/Moth 001.cbz", undefined],
])("the run of comic %s began in %s", (path, year) => {
  expect(parseRunYear(parseComicName(...splitPath(path)), ...splitPath(path))).toBe(year);
});

test.each([
  ["Film.ger.forced.srt", { language: "de", isForced: true, title: null }],
  ["Film.pt-BR.default.ass", { language: "pt-BR", isDefault: true, codec: "ass" }],
  ["Film.en.hi.srt", { language: "en", isHearingImpaired: true }],
  ["Film.hi.srt", { language: "hi", isHearingImpaired: false }],
  ["Film.Commentary.French.vtt", { language: "fr", title: "Commentary" }],
  ["Film.sdh.srt", { language: null, isHearingImpaired: true }],
])("subtitle %s", (name, expected) => {
  expect(parseSubtitleName(name, "Film")).toMatchObject(expected);
});

test.each([
  ["Film (2014)-featurette", true],
  ["film.2014.sample", true],
  ["The Interview", false],
  ["Free Sample (2012)", false],
])("%s is an extra: %s", (stem, expected) => {
  expect(isExtraFile(stem)).toBe(expected);
});

test("a title that starts with an ellipsis isn't a hidden file", () => {
  expect(isSystemName("...And Then Rain")).toBe(false);
});

test("any file name gives a movie title, and makes no parser throw", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("S01E02", " - ", "(2019)", "1080p", "#", "v2", ".", "[", "en-"),
  );
  const name = fc.array(fragment, { maxLength: 6 }).map((parts) => parts.join("").replaceAll("/", ""));
  const property = fc.property(name, name, (stem, directory) => {
    const fileName = `a${stem}.ext`;
    parseEpisodeName(fileName, [directory], "Root");
    parseTrackName(fileName);
    parseAlbumName([directory]);
    parseAudiobookName([directory, stem]);
    parseBookName(fileName, [directory]);
    parseComicName(fileName, [directory]);
    parseSubtitleName(fileName, "a");
    expect(parseMovieName(fileName, undefined, 1).title).not.toBe("");
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
