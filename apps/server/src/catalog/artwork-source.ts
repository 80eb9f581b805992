import type { FrameSelection } from "../formats/video-frame";

/** Where in a file an image lies. */
export type ArtworkLocation =
  | { type: "image" | "animation" | "audio-cover" | "stored" }
  | { type: "pdf-page" | "heic"; rendererVersion?: number }
  | { type: "archive-entry"; entryName: string }
  | ({ type: "video-frame"; rendererVersion?: number } & FrameSelection);

/** An artwork's ID is a digest of this, so it changes when the file does. */
export type ArtworkSource = ArtworkLocation & {
  /** Absolute; for a stored image, relative to the data directory. */
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
};
