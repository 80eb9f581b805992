import { createReadStream } from "node:fs";
import { readTimescale } from "../hls/init-segment";
import { getDescendant, getPayload, listChildren, readBoxes, type Box } from "../hls/mp4-boxes";

async function readFileBoxes(filePath: string): Promise<Box[]> {
  const boxes: Box[] = [];
  for await (const box of readBoxes(createReadStream(filePath))) boxes.push(box);
  return boxes;
}

function listChildrenOfType(boxes: Box[], parentType: string, childType: string): Box[] {
  return boxes
    .filter(({ type }) => type === parentType)
    .flatMap(listChildren)
    .filter(({ type }) => type === childType);
}

/**
 * The segment at `segmentPath` with its timestamps `offsetMs` later, so that a part continues those before it also
 * for a player that ignores EXT-X-DISCONTINUITY.
 */
export async function shiftSegment(segmentPath: string, initPath: string, offsetMs: number): Promise<Buffer> {
  const [boxes, initBoxes] = await Promise.all([readFileBoxes(segmentPath), readFileBoxes(initPath)]);
  const timescales = listChildrenOfType(initBoxes, "moov", "trak").map(readTimescale);
  for (const trackFragment of listChildrenOfType(boxes, "moof", "traf")) {
    // ffmpeg numbers the tracks from 1, and always writes the 64-bit version of `tfdt`.
    const trackId = getPayload(getDescendant(trackFragment, "tfhd")).readUInt32BE(4);
    const decodeTime = getPayload(getDescendant(trackFragment, "tfdt"));
    const offsetTicks = BigInt(Math.round((offsetMs * (timescales[trackId - 1] ?? 0)) / 1000));
    decodeTime.writeBigInt64BE(decodeTime.readBigInt64BE(4) + offsetTicks, 4);
  }
  return Buffer.concat(boxes.map(({ bytes }) => bytes));
}
