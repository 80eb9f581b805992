import { expect, test } from "vitest";
import { groupEpisodeParts, parseEpisodeName } from "./episodes";
import { groupMovieParts } from "./movies";

// prettier-ignore
test.each([
  ["Show/[G] Show - 02 [1080p][E7C1D2F0].mkv", { episodeNumber: 2 }],
  ["Show/[G]_Show_-_02_(E12AB34F).mkv", { episodeNumber: 2 }],
  ["Show/Season 1/[G] Show - 101 [720p].mkv", { seasonNumber: 1, episodeNumber: 101 }],
  ["Show/Show - 0999.mkv", { episodeNumber: 999 }],
  ["Show/[G] Show - 12 END [720p].mkv", { episodeNumber: 12, title: undefined }],
  ["Show/Show [S01E01-E02].mkv", { episodeNumber: 1, lastEpisodeNumber: 2 }],
  ["Show/Show - S01E10.5 - Recap.mkv", { episodeNumber: 10.5, title: "Recap" }],
  ["Show/Show.S01E10.5.1080p.WEB-DL.mkv", { episodeNumber: 10.5 }],
  ["Show/Show.1x10.5.mkv", { episodeNumber: 10.5 }],
  ["Show/10.5.mkv", { episodeNumber: 10.5 }],
  ["Show/[G]_Show_-_10.5_[720p].mkv", { episodeNumber: 10.5 }],
  ["Show/[G] Show - 10.5 [1080p].mkv", { episodeNumber: 10.5 }],
  ["Show/Show.S01E10.5.Days.Later.mkv", { episodeNumber: 10, title: "5 Days Later" }],
  ["Show/Show S01E10.720p.mkv", { episodeNumber: 10 }],
  ["Show/Show S01E10.5.1.AAC.mkv", { episodeNumber: 10 }],
  ["Show/Show.S01E10.4K.mkv", { episodeNumber: 10 }],
  ["Show/20210402-Workshop Part 2 [tUvWxYzAbCd].mkv", { seasonNumber: 2021, airDate: "2021-04-02", episodeNumber: undefined, title: "Workshop Part 2" }],
  ["Show/Show_20210402_Zinc_[a-E3_dE5fG7].mkv", { airDate: "2021-04-02", episodeNumber: undefined, title: "Zinc" }],
  ["Show/Show - 05 [20210402].mkv", { episodeNumber: 5, airDate: undefined }],
  ["Bluey.2018.S01.1080p.WEB-DL-GRP/Bluey.2018.S01E01.1080p.mkv", { seriesTitle: "Bluey", seriesYear: 2018 }],
  ["Kids/Bluey 2018 S01 1080p/Bluey 2018 S01E01.mkv", { seriesTitle: "Bluey", seriesYear: 2018 }],
  ["Bluey.2018.S01E01.mkv", { seriesTitle: "Bluey", seriesYear: 2018 }],
  ["1983.2018.S01E01.mkv", { seriesTitle: "1983", seriesYear: 2018 }],
  ["1983.S01E01.1080p.mkv", { seriesTitle: "1983", seriesYear: undefined }],
  ["Patrol.2149.S01E01.1080p.mkv", { seriesTitle: "Patrol 2149", seriesYear: undefined }],
  ["Base 1999/Base.1999.S01E01.1080p.mkv", { seriesTitle: "Base 1999", seriesYear: undefined }],
])("episode %s", (path, expected) => {
  const directories = path.split("/");

  expect(parseEpisodeName(directories.pop(), directories, "Root")).toMatchObject(expected);
});

function describeVersions(versions) {
  return versions.map(({ fileName, files }) => `${fileName}: ${files.length}`);
}

test.each([
  [["Film-cd1.avi", "Film-CD2.avi"], ["Film.avi: 2"]],
  [
    ["Film.2001.DVDRip.CD1.XviD-G.avi", "Film.2001.DVDRip.CD2.XviD-G.avi"],
    ["Film.2001.DVDRip.XviD-G.avi: 2"],
  ],
  [["Film (2001) - Part 1.mkv", "Film (2001) - Part 2.mp4"], ["Film (2001).mkv: 2"]],
  [["Film (Disc 1 of 2).mkv", "Film (Disc 2 of 2).mkv"], ["Film.mkv: 2"]],
  [["Film (2001) 1of2.mkv", "Film (2001) 2of2.mkv"], ["Film (2001).mkv: 2"]],
  [["Film-part1.mkv", "Film-part2.mkv"], ["Film.mkv: 2"]],
  [
    ["Film cd1.avi", "Film cd1.mkv", "Film cd2.avi", "Film cd2.mkv"],
    ["Film.avi: 2", "Film.mkv: 2"],
  ],
  [
    ["Film Part 1.mkv", "Film Part 2.mkv"],
    ["Film Part 1.mkv: 1", "Film Part 2.mkv: 1"],
  ],
  [
    ["Film (2001) DVD5.mkv", "Film (2001) DVD9.mkv"],
    ["Film (2001) DVD5.mkv: 1", "Film (2001) DVD9.mkv: 1"],
  ],
  [
    ["Rampart 1.mkv", "Rampart 2.mkv"],
    ["Rampart 1.mkv: 1", "Rampart 2.mkv: 1"],
  ],
])("movie files %j", (names, expected) => {
  expect(describeVersions(groupMovieParts(names, undefined))).toEqual(expected);
});

test.each([
  [["S01E04 Part 1.mkv", "S01E04 Part 2.mkv"], ["S01E04.mkv: 2"]],
  [
    ["S01E04 Storm Part 1.mkv", "S01E05 Storm Part 2.mkv"],
    ["S01E04 Storm Part 1.mkv: 1", "S01E05 Storm Part 2.mkv: 1"],
  ],
  [
    ["Show Disc 1 - E01.mkv", "Show Disc 2 - E01.mkv"],
    ["Show Disc 1 - E01.mkv: 1", "Show Disc 2 - E01.mkv: 1"],
  ],
])("episode files %j", (names, expected) => {
  expect(describeVersions(groupEpisodeParts(names))).toEqual(expected);
});

test("part 10 follows part 9", () => {
  const [{ files }] = groupMovieParts(["Film cd10.avi", "Film cd9.avi"], undefined);

  expect(files.map(({ partNumber }) => partNumber)).toEqual([9, 10]);
});
