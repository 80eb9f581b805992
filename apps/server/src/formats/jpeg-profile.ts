const START_MARKER_BYTES = 2;
const APP2_MARKER = 0xffe2;
const SIGNATURE = Buffer.from("ICC_PROFILE\0", "latin1");
const MAXIMUM_CHUNK_BYTES = 65_519;
const MAXIMUM_CHUNK_COUNT = 255;

/** Declares that the pixels of `jpeg` are in `iccProfile`. sharp can only convert pixels to a profile. */
export function embedIccProfile(jpeg: Buffer, iccProfile: Uint8Array): Buffer {
  const chunkCount = Math.ceil(iccProfile.length / MAXIMUM_CHUNK_BYTES);
  if (chunkCount > MAXIMUM_CHUNK_COUNT) return jpeg;
  const segments = Array.from({ length: chunkCount }, (_, index) => {
    const chunk = iccProfile.subarray(index * MAXIMUM_CHUNK_BYTES, (index + 1) * MAXIMUM_CHUNK_BYTES);
    const segment = Buffer.concat([Buffer.alloc(4), SIGNATURE, Buffer.from([index + 1, chunkCount]), chunk]);
    segment.writeUInt16BE(APP2_MARKER, 0);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
  return Buffer.concat([
    jpeg.subarray(0, START_MARKER_BYTES),
    ...segments,
    jpeg.subarray(START_MARKER_BYTES),
  ]);
}
