export interface Album {
  artworkId: string;
  title: string;
  artist: string;
  year: number;
  genre: string;
  extension: "flac" | "mp3";
  /** The track titles of each disc. */
  discs: string[][];
}

/** Most recently added first. */
export const ALBUMS: Album[] = [
  {
    artworkId: "warm-static",
    title: "Warm Static",
    artist: "Juno Vale",
    year: 2025,
    genre: "Electronic",
    extension: "flac",
    discs: [["Dial Tone Heart", "Test Card", "Rabbit Ears", "Sign-Off"]],
  },
  {
    artworkId: "greenhouse-songs",
    title: "Greenhouse Songs",
    artist: "Ada Wren",
    year: 2024,
    genre: "Folk",
    extension: "mp3",
    discs: [["Seedlings", "Under Glass", "Late Frost"]],
  },
  {
    artworkId: "long-wave",
    title: "Long Wave",
    artist: "Halcyon Array",
    year: 2022,
    genre: "Electronic",
    extension: "mp3",
    discs: [
      ["Night Frequencies", "Carrier"],
      ["Skywave", "Morning Forecast"],
    ],
  },
  {
    artworkId: "last-set",
    title: "After the Last Set",
    artist: "The Odell Grant Trio",
    year: 1961,
    genre: "Jazz",
    extension: "flac",
    discs: [
      [
        "Chairs on Tables",
        "Closing Time Waltz",
        "Night Bus Home",
        "Two Sugars",
        "Coat Check",
        "Keys in the Door",
      ],
    ],
  },
  {
    artworkId: "slow-tide",
    title: "Slow Tide",
    artist: "Marlowe Finch",
    year: 2025,
    genre: "Folk",
    extension: "flac",
    discs: [["Low Light, High Water", "Mooring", "The Far Bank"]],
  },
  {
    artworkId: "small-rooms",
    title: "Small Rooms",
    artist: "Paper Quartet",
    year: 2020,
    genre: "Classical",
    extension: "mp3",
    discs: [["Kitchen, Morning", "Stairwell", "Attic, Rain"]],
  },
  {
    artworkId: "dry-season",
    title: "Dry Season",
    artist: "Sefa Duru",
    year: 2021,
    genre: "Jazz",
    extension: "mp3",
    discs: [["Red Road", "Shade at Noon", "First Rain"]],
  },
  {
    artworkId: "timberline",
    title: "Timberline",
    artist: "Marlowe Finch",
    year: 2023,
    genre: "Folk",
    extension: "mp3",
    discs: [["Above the Pines", "Switchback", "Cairn"]],
  },
  {
    artworkId: "field-notes",
    title: "Field Notes",
    artist: "Marlowe Finch",
    year: 2020,
    genre: "Folk",
    extension: "mp3",
    discs: [["Hedgerow", "Pencil Sketch", "Gate Left Open"]],
  },
  {
    artworkId: "open-water",
    title: "Open Water",
    artist: "Marlowe Finch",
    year: 2018,
    genre: "Folk",
    extension: "mp3",
    discs: [["Cast Off", "No Land in Sight", "Landfall"]],
  },
];
