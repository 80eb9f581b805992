const SAMPLE_RATE = 2_822_400;
/** The bit pattern that DSD uses for silence. */
const SILENCE = 0x69;

function createChunk(name: string, ...contents: (Buffer | string)[]) {
  const body = Buffer.concat(contents.map((content) => Buffer.from(content)));
  const size = Buffer.alloc(8);
  size.writeBigUInt64BE(BigInt(body.length));
  return Buffer.concat([Buffer.from(name), size, body]);
}

/** A DFF file of stereo silence. ffmpeg can't write one. */
export function createDsdiff(seconds: number) {
  const sampleRate = Buffer.alloc(4);
  sampleRate.writeUInt32BE(SAMPLE_RATE);
  const properties = [
    createChunk("FS  ", sampleRate),
    createChunk("CHNL", "\0\x02SLFTSRGT"),
    createChunk("CMPR", "DSD \x0enot compressed\0"),
  ];
  return createChunk(
    "FRM8",
    "DSD ",
    createChunk("FVER", "\x01\x05\0\0"),
    createChunk("PROP", "SND ", ...properties),
    createChunk("DSD ", Buffer.alloc((2 * seconds * SAMPLE_RATE) / 8, SILENCE)),
  );
}
