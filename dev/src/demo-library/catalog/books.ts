export interface Book {
  /** Also names the book's text, `prose/ID.md`. */
  artworkId: string;
  title: string;
  author: string;
  year: number;
  genre: string;
  overview: string;
  /** Absent when the title exists only as an audiobook. */
  format?: "epub" | "pdf";
  narration?: { narrator: string; layout: "m4b" | "mp3Files"; chapterMinutes: number[] };
}

/** Most recently added first. */
export const BOOKS: Book[] = [
  {
    artworkId: "orchard",
    title: "The Night Orchard",
    author: "Imogen Sayle",
    year: 2024,
    genre: "Fantasy",
    format: "epub",
    narration: { narrator: "Tamsin Roake", layout: "mp3Files", chapterMinutes: [11, 12, 10, 11] },
    overview:
      "The trees that Wren inherits flower only after dark, and each fruit holds an evening that somebody chose to forget.",
  },
  {
    artworkId: "high-pass",
    title: "Letters from the High Pass",
    author: "Anton Weyl",
    year: 2016,
    genre: "Travel",
    format: "epub",
    overview:
      "Snowed into a customs post for one winter, a clerk writes home about the only three travellers who came through.",
  },
  {
    artworkId: "herbal",
    title: "A Winter Herbal",
    author: "Edith Thorne",
    year: 1987,
    genre: "Nature",
    format: "epub",
    overview:
      "What is still growing between November and March, where to find it, and what to do with it in a cold kitchen.",
  },
  {
    artworkId: "signal",
    title: "The Quiet Signal",
    author: "Ravi Osei",
    year: 2023,
    genre: "Science fiction",
    format: "epub",
    overview:
      "A radio astronomer finds a patch of sky that is more silent than physics allows, and it is keeping time.",
  },
  {
    artworkId: "year-of-tides",
    title: "A Year of Tides",
    author: "Elin Marsh",
    year: 2022,
    genre: "Fiction",
    format: "epub",
    narration: {
      narrator: "Moira Kell",
      layout: "m4b",
      chapterMinutes: [12, 17, 15, 14, 20, 12, 18, 15, 14],
    },
    overview:
      "After her father’s death, a cartographer returns to the estuary he spent his life measuring, and finds that his last notebook charts an island no one else has seen.",
  },
  {
    artworkId: "ferry",
    title: "The Ferryman’s Almanac",
    author: "Clara Benoit",
    year: 2019,
    genre: "Fiction",
    format: "epub",
    overview:
      "Forty years of crossings, six minutes each, as recorded by the man who heard the middle of every conversation in town.",
  },
  {
    artworkId: "atlas",
    title: "An Atlas of Ferns",
    author: "Hugh Ardent",
    year: 2011,
    genre: "Nature",
    format: "pdf",
    overview:
      "A walker’s guide to the ferns of wood, wall and mountain, with plates of the places where they grow.",
  },
  {
    artworkId: "small-circles",
    title: "Small Circles",
    author: "Nell Abara",
    year: 2021,
    genre: "Essays",
    format: "epub",
    overview: "Essays on walking the same mile every day, and on how much of the world turns up there.",
  },
  {
    artworkId: "late-guest",
    title: "The Late Guest",
    author: "Piers Lanyon",
    year: 2020,
    genre: "Mystery",
    narration: { narrator: "Owen Tarrant", layout: "m4b", chapterMinutes: [16, 19] },
    overview:
      "Dinner was for eight. The ninth arrives at midnight, apologises for the delay, and asks who has been killed.",
  },
];
