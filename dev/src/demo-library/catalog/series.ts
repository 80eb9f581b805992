export interface Episode {
  title: string;
  overview: string;
  durationMinutes: number;
  /** The episode's still, as `getArtworkPath` names it. */
  stillName: string;
}

export interface Series {
  artworkId: string;
  title: string;
  year: number;
  genres: string[];
  overview: string;
  seasons: Episode[][];
}

function createEpisode(title: string, durationMinutes: number, stillName: string, overview: string): Episode {
  return { title, durationMinutes, stillName, overview };
}

/** Most recently added first. */
export const SERIES: Series[] = [
  {
    artworkId: "polar-station",
    title: "Polar Station",
    year: 2023,
    genres: ["Mystery", "Drama"],
    overview: "Six researchers settle in for the long dark. By midwinter the roll call counts seven.",
    seasons: [
      [
        createEpisode(
          "Last Flight In",
          9,
          "photo/photo-14",
          "The plane leaves a day early, with one seat empty.",
        ),
        createEpisode(
          "Core Sample",
          8,
          "photo/photo-1",
          "The drill brings up something with a serial number.",
        ),
      ],
      [
        createEpisode("Sundown", 11, "photo/photo-10", "The crew toasts the last daylight for four months."),
        createEpisode(
          "The Relief Ship",
          21,
          "episode/still-1",
          "A light on the headland answers in the wrong code.",
        ),
        createEpisode("Midwinter", 52, "photo/photo-8", "Ingrid crosses the lake to count the footprints."),
        createEpisode(
          "Tree Line",
          19,
          "episode/still-2",
          "The search party finds a camp that is on no chart.",
        ),
        createEpisode(
          "First Sun",
          14,
          "episode/still-3",
          "Daylight returns, and the roll is called once more.",
        ),
      ],
      [createEpisode("Thaw", 10, "photo/photo-5", "A new crew arrives to find the table laid for them.")],
    ],
  },
  {
    artworkId: "harbour-division",
    title: "Harbour Division",
    year: 2021,
    genres: ["Crime"],
    overview:
      "The smallest police station on the coast has two boats, five officers and everything that the tide brings in.",
    seasons: [
      [
        createEpisode(
          "Adrift",
          9,
          "episode/still-4",
          "A yacht sails into port with the kettle on and nobody aboard.",
        ),
        createEpisode(
          "Bill of Lading",
          8,
          "photo/photo-7",
          "A container of pianos weighs one piano too much.",
        ),
      ],
    ],
  },
  {
    artworkId: "red-acre",
    title: "Red Acre",
    year: 2025,
    genres: ["Science fiction", "Drama"],
    overview: "The first farm on Mars has one harvest to prove that the second is worth sending.",
    seasons: [
      [
        createEpisode(
          "Topsoil",
          10,
          "episode/still-6",
          "Forty tonnes of earth land nine kilometres from the door.",
        ),
        createEpisode(
          "Dust Season",
          7,
          "photo/photo-4",
          "With the panels buried, the family votes on what to switch off.",
        ),
      ],
    ],
  },
  {
    artworkId: "branch-line",
    title: "The Branch Line",
    year: 2019,
    genres: ["Comedy", "Family"],
    overview: "A village buys its own railway for one pound, and then reads the small print.",
    seasons: [
      [
        createEpisode(
          "One Careful Owner",
          6,
          "episode/still-5",
          "The committee takes delivery of a viaduct.",
        ),
        createEpisode(
          "Leaves on the Line",
          6,
          "photo/photo-16",
          "The inspector is due at noon. So, for once, is the train.",
        ),
      ],
    ],
  },
];
