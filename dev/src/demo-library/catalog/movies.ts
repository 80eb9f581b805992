import type { SubtitleLanguage } from "../subtitles";
import type { ClipOptions } from "../video";

export interface Movie {
  artworkId: string;
  title: string;
  year: number;
  director: string;
  genres: string[];
  overview: string;
  durationMinutes: number;
  /** One version for each height. Default: 720. */
  heights?: number[];
  /** Default: mp4. */
  extension?: string;
  codec?: ClipOptions["codec"];
  audioLanguages?: string[];
  embeddedSubtitles?: SubtitleLanguage[];
  sidecarSubtitles?: SubtitleLanguage[];
}

/** Most recently added first. */
export const MOVIES: Movie[] = [
  {
    artworkId: "lampkeeper",
    title: "The Last Lampkeeper",
    year: 2024,
    director: "Ines Halloran",
    genres: ["Drama"],
    durationMinutes: 118,
    sidecarSubtitles: ["eng", "spa"],
    overview:
      "The light is to be automated in spring. Its keeper has one winter left to learn why a boat that sank in 1961 still signals for the harbour.",
  },
  {
    artworkId: "far-tethys",
    title: "Far Tethys",
    year: 2025,
    director: "Noor Adeyemi",
    genres: ["Science fiction", "Mystery"],
    durationMinutes: 74,
    heights: [1080, 720],
    overview:
      "The last engineer on a frozen moon hears her own voice on the relay, nine years older, asking her not to leave.",
  },
  {
    artworkId: "salt-meridian",
    title: "Salt Meridian",
    year: 2023,
    director: "Tomas Reyl",
    genres: ["Adventure", "Drama"],
    durationMinutes: 80,
    sidecarSubtitles: ["eng"],
    overview:
      "A surveyor walks a border that exists only on paper, with six days of water and a guide who insists that the dunes have moved it.",
  },
  // Two audio tracks and embedded subtitles in a container that AVPlayer can't open: a remux on iOS.
  {
    artworkId: "rain-on-calder",
    title: "Rain on Calder St.",
    year: 2019,
    director: "Vera Lindqvist",
    genres: ["Crime", "Mystery"],
    durationMinutes: 34,
    extension: "mkv",
    audioLanguages: ["eng", "fra"],
    embeddedSubtitles: ["eng", "fra"],
    overview:
      "Eleven neighbours saw the same man under the same lamp. A night-shift detective wants to know why they all describe him in the same words.",
  },
  {
    artworkId: "august-underwater",
    title: "August, Underwater",
    year: 2022,
    director: "Lucia Ferrand",
    genres: ["Comedy", "Drama"],
    durationMinutes: 24,
    sidecarSubtitles: ["eng", "fra"],
    overview:
      "Left in charge of a shuttered hotel, two sisters fill the pool, and the guests start turning up anyway.",
  },
  // A video codec that no device plays: a transcode everywhere.
  {
    artworkId: "ninth-landing",
    title: "The Ninth Landing",
    year: 1962,
    director: "Otto Brandvold",
    genres: ["Mystery"],
    durationMinutes: 12,
    heights: [480],
    extension: "mkv",
    codec: "mpeg4",
    overview: "The building has eight floors. On the evening of his retirement, the postman counts nine.",
  },
  // Playable codecs in a container that no device profile lists: a remux everywhere, the preview included.
  {
    artworkId: "mount-ansa",
    title: "Mount Ansa",
    year: 2021,
    director: "Kaito Maren",
    genres: ["Documentary", "Adventure"],
    durationMinutes: 18,
    extension: "ts",
    overview: "Four seasons with the porters of a mountain that no one is permitted to finish climbing.",
  },
  {
    artworkId: "wickwood",
    title: "Wickwood",
    year: 2020,
    director: "Maeve Orrin",
    genres: ["Family", "Adventure"],
    durationMinutes: 22,
    overview:
      "A girl follows her runaway kite into the old forest, where every lost thing in the village has been carefully put away.",
  },
  {
    artworkId: "slow-train",
    title: "Slow Train to Varda",
    year: 2018,
    director: "Emil Sarkany",
    genres: ["Drama"],
    durationMinutes: 26,
    overview:
      "Two strangers share a compartment on the last run of a country line. Each is going to the same funeral, and neither was invited.",
  },
  {
    artworkId: "room-eleven",
    title: "Room Eleven",
    year: 2017,
    director: "Hana Voss",
    genres: ["Mystery", "Crime"],
    durationMinutes: 16,
    overview:
      "A night porter finds that one room has been paid for every month for thirty years, and that tonight someone has asked for the key.",
  },
  {
    artworkId: "four-dark-minutes",
    title: "Four Dark Minutes",
    year: 2025,
    director: "Ruth Okonjo",
    genres: ["Documentary"],
    durationMinutes: 4,
    overview: "A total eclipse in real time, among the people who crossed the world to stand in one field.",
  },
  {
    artworkId: "people-upstairs",
    title: "The People Upstairs",
    year: 1971,
    director: "Jules Marchetti",
    genres: ["Comedy"],
    durationMinutes: 14,
    overview:
      "A composer goes up to complain about the noise and is mistaken for the guest of honour. He stays for the weekend.",
  },
];
