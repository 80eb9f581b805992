import { UnreadableFileError } from "./limits";

/** The language of each track of a VobSub `.idx`, in ffmpeg's stream order, which omits tracks without cues. */
export function parseVobSubLanguages(indexText: string): (string | null)[] {
  const tracks = indexText
    .split(/^id:/m)
    .slice(1)
    .filter((track) => /^timestamp:/m.test(track));
  if (tracks.length === 0) throw new UnreadableFileError("The file isn't a VobSub index with cues");
  return tracks.map((track) => /^\s*([a-z]{2}),/.exec(track)?.[1] ?? null);
}
