import { getCover, parseFromTokenizer, type IAudioMetadata, type IOptions } from "music-metadata";
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from "strtok3";
import { withMediaFile, type OpenFile } from "../storage/open-file";
import { LIMITS } from "./limits";

const READ_AHEAD = { windowSize: 32 * 1024, maxBufferSize: LIMITS.audioTagBytes };

class RangeTokenizer extends AbstractRandomAccessTokenizer {
  constructor(
    readonly fileInfo: IRandomAccessFileInfo,
    private readonly file: OpenFile,
  ) {
    super({ maxBufferSize: LIMITS.audioTagBytes });
  }

  protected async readAt(
    target: Uint8Array,
    { length, position, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const byteCount = await this.file.readInto(target.subarray(0, length), position);
    if (byteCount < length && !mayBeLess) throw new EndOfStreamError();
    return byteCount;
  }
}

/** As music-metadata's `parseFile`, which makes a system call for every field of an MP4, but with read-ahead. */
export function parseAudioFile(path: string, sizeBytes: number, options: IOptions): Promise<IAudioMetadata> {
  return withMediaFile(path, (file) => {
    const tokenizer = new RangeTokenizer({ path, size: sizeBytes }, file);
    return parseFromTokenizer(new ReadAheadTokenizer(tokenizer, READ_AHEAD), options);
  });
}

/** The front cover, or else the first picture. */
export async function readAudioCover(path: string, sizeBytes: number): Promise<Uint8Array | undefined> {
  return getCover(await parseAudioFile(path, sizeBytes, { skipPostHeaders: true }))?.data;
}
