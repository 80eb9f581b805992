import type { IAudioMetadata, IOptions } from "music-metadata";
import { LIMITS } from "./limits";

const READ_AHEAD_BYTES = 32 * 1024;

let librariesPromise: Promise<[typeof import("music-metadata"), typeof import("strtok3")]> | undefined;

function loadLibraries(): NonNullable<typeof librariesPromise> {
  return (librariesPromise ??= Promise.all([import("music-metadata"), import("strtok3")]));
}

/** As music-metadata's `parseFile`, which makes a system call for every field of an MP4, but with read-ahead. */
export async function parseAudioFile(path: string, options: IOptions): Promise<IAudioMetadata> {
  const [{ parseFromTokenizer }, { fromFile, ReadAheadTokenizer }] = await loadLibraries();
  const maxBufferSize = LIMITS.audioTagBytes;
  const file = await fromFile(path, { regularFileOnly: true, maxBufferSize });
  try {
    return await parseFromTokenizer(
      new ReadAheadTokenizer(file, { windowSize: READ_AHEAD_BYTES, maxBufferSize }),
      options,
    );
  } finally {
    await file.close();
  }
}

/** The front cover, or else the first picture. */
export async function readAudioCover(path: string): Promise<Uint8Array | undefined> {
  const [{ getCover }] = await loadLibraries();
  return getCover(await parseAudioFile(path, { skipPostHeaders: true }))?.data;
}
