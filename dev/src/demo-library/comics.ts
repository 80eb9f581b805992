import path from "node:path";
import type { Sharp } from "sharp";
import { formatXml, loadArtworkAsJpeg, padNumber, writeZip } from "./files";
import type { DemoTitle } from "./types";

const PAGE_COUNT = 12;
const PAGE_WIDTH = 1000;
const PAGE_HEIGHT = 1500;

interface ComicSeries {
  artworkId: string;
  title: string;
  year: number;
  writer: string;
  penciller: string;
  genre: string;
  /** The summary of each issue. */
  issues: string[];
}

const COMIC_SERIES: ComicSeries[] = [
  {
    artworkId: "inspector-moth",
    title: "Inspector Moth",
    year: 2024,
    writer: "Okafor",
    penciller: "Lund",
    genre: "Crime",
    issues: [
      "Someone is stealing the city’s streetlamps, one bulb a night.",
      "The only witness is a lamplighter who retired forty years ago.",
      "Three nights of rain, and across the river every lamp goes out.",
    ],
  },
  {
    artworkId: "ring-patrol",
    title: "Ring Patrol",
    year: 2023,
    writer: "Mirai",
    penciller: "Dunne",
    genre: "Science fiction",
    issues: [
      "A relay at the edge of the rings has stopped answering.",
      "The patrol finds the relay in perfect order, and facing the other way.",
    ],
  },
];

/** The artwork has one page per series, so each page gets its own hue and a printed page number. */
function drawPage(artworkId: string, pageNumber: number): Sharp {
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64">
    <circle cx="32" cy="32" r="29" fill="#F6EED8" stroke="#111" stroke-width="4"/>
    <text x="32" y="42" font-family="sans-serif" font-size="28" font-weight="bold" text-anchor="middle">${pageNumber}</text>
  </svg>`;
  return loadArtworkAsJpeg(`comic/${artworkId}-page`)
    .modulate({ hue: ((pageNumber % 5) - 2) * 14 })
    .composite([{ input: Buffer.from(label), left: PAGE_WIDTH - 120, top: PAGE_HEIGHT - 120 }]);
}

async function writeComicSeries(series: ComicSeries, directory: string): Promise<void> {
  const pageEntries: Record<string, Buffer> = {};
  for (let pageNumber = 2; pageNumber <= PAGE_COUNT; pageNumber++) {
    pageEntries[`${padNumber(pageNumber, 3)}.jpg`] = await drawPage(series.artworkId, pageNumber).toBuffer();
  }
  for (const [index, summary] of series.issues.entries()) {
    const cover = loadArtworkAsJpeg(`comic/${series.artworkId}`).modulate({
      hue: (series.issues.length - 1 - index) * 40,
    });
    await writeZip(path.join(directory, `${series.title} ${padNumber(index + 1, 3)} (${series.year}).cbz`), {
      "001.jpg": await cover.resize(PAGE_WIDTH, PAGE_HEIGHT).toBuffer(),
      ...pageEntries,
      "ComicInfo.xml": formatXml({
        ComicInfo: {
          Series: series.title,
          Number: index + 1,
          Summary: summary,
          Year: series.year,
          Writer: series.writer,
          Penciller: series.penciller,
          Genre: series.genre,
          PageCount: PAGE_COUNT,
        },
      }),
    });
  }
}

export const comicTitles: DemoTitle[] = COMIC_SERIES.map((series) => ({
  directoryName: series.title,
  write: (directory) => writeComicSeries(series, directory),
}));
