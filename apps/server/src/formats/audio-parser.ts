import { getCover, parseFromTokenizer } from "music-metadata";
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  type ITokenizer,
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

/** For `parseFromTokenizer`. music-metadata's `parseFile` would make a system call for every field of an MP4. */
export function withAudioTokenizer<Result>(
  path: string,
  sizeBytes: number,
  read: (tokenizer: ITokenizer) => Promise<Result>,
): Promise<Result> {
  return withMediaFile(path, (file) =>
    read(new ReadAheadTokenizer(new RangeTokenizer({ path, size: sizeBytes }, file), READ_AHEAD)),
  );
}

/** The front cover, or else the first picture. */
export function readAudioCover(path: string, sizeBytes: number): Promise<Uint8Array | undefined> {
  return withAudioTokenizer(
    path,
    sizeBytes,
    async (tokenizer) => getCover(await parseFromTokenizer(tokenizer, { skipPostHeaders: true }))?.data,
  );
}
