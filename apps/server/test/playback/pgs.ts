const SEGMENT_TYPE = { palette: 0x14, object: 0x15, composition: 0x16, window: 0x17, end: 0x80 };

function encodeUint16(...values: number[]) {
  return values.flatMap((value) => [value >> 8, value & 0xff]);
}

function createSegment(type: number, seconds: number, payload: number[]) {
  const header = Buffer.from("PG".padEnd(13, "\0"));
  header.writeUInt32BE(seconds * 90_000, 2);
  header.writeUInt8(type, 10);
  header.writeUInt16BE(payload.length, 11);
  return Buffer.concat([header, Buffer.from(payload)]);
}

/** A `.sup` file that shows one white rectangle near the bottom of a 1920×1080 canvas. */
export function createPgsSubtitle(startSeconds: number, endSeconds: number) {
  const [x, y, width, height] = [560, 980, 800, 80];
  const createComposition = (number: number, state: number, objectCount: number) => [
    ...encodeUint16(1920, 1080),
    0x10,
    ...encodeUint16(number),
    state,
    0,
    0,
    objectCount,
  ];
  const window = [1, 0, ...encodeUint16(x, y, width, height)];
  const runLengthRow = [0, ...encodeUint16(0xc000 | width), 1, 0, 0];
  const bitmap = [
    ...encodeUint16(width, height),
    ...Array.from({ length: height }, () => runLengthRow).flat(),
  ];
  return Buffer.concat([
    createSegment(SEGMENT_TYPE.composition, startSeconds, [
      ...createComposition(0, 0x80, 1),
      0,
      0,
      0,
      0,
      ...encodeUint16(x, y),
    ]),
    createSegment(SEGMENT_TYPE.window, startSeconds, window),
    createSegment(SEGMENT_TYPE.palette, startSeconds, [0, 0, 1, 235, 128, 128, 255]),
    createSegment(SEGMENT_TYPE.object, startSeconds, [
      0,
      0,
      0,
      0xc0,
      0,
      ...encodeUint16(bitmap.length),
      ...bitmap,
    ]),
    createSegment(SEGMENT_TYPE.end, startSeconds, []),
    createSegment(SEGMENT_TYPE.composition, endSeconds, createComposition(1, 0, 0)),
    createSegment(SEGMENT_TYPE.window, endSeconds, window),
    createSegment(SEGMENT_TYPE.end, endSeconds, []),
  ]);
}
