import { withMediaFile, type OpenFile } from "../../storage/open-file";
import { findChildren, findUnsigned, MAXIMUM_HEADER_BYTES, readHeader } from "./ebml";

/** Element IDs of RFC 9559. */
const ID = {
  seekHead: 0x114d9b74,
  seek: 0x4dbb,
  seekId: 0x53ab,
  seekPosition: 0x53ac,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  cluster: 0x1f43b675,
  cues: 0x1c53bb6b,
  cuePoint: 0xbb,
  cueTime: 0xb3,
  cueTrackPositions: 0xb7,
  cueTrack: 0xf7,
};
const INDEX_ELEMENT_IDS = [ID.seekHead, ID.info, ID.tracks, ID.cues];
const VIDEO_TRACK_TYPE = 1;
const NANOSECONDS_PER_MILLISECOND = 1_000_000;
const MAXIMUM_ELEMENT_BYTES = 32 * 1024 * 1024;
const MAXIMUM_VISITED_ELEMENT_COUNT = 100;

function listSeekTargets(seekHead: Buffer): number[] {
  return findChildren(seekHead, ID.seek)
    .filter((seek) => INDEX_ELEMENT_IDS.includes(findUnsigned(seek, ID.seekId) ?? 0))
    .map((seek) => findUnsigned(seek, ID.seekPosition) ?? 0);
}

/** Reads the top-level elements before the first cluster, and those that a SeekHead points to. */
async function readIndexElements(file: OpenFile): Promise<Map<number, Buffer>> {
  const fileHeader = readHeader(await file.readBytes(0, MAXIMUM_HEADER_BYTES));
  const segmentOffset = fileHeader.headerSize + fileHeader.dataSize;
  const dataOffset =
    segmentOffset + readHeader(await file.readBytes(segmentOffset, MAXIMUM_HEADER_BYTES)).headerSize;
  const { size: fileSize } = await file.readStats();

  const elements = new Map<number, Buffer>();
  // Iteration over a Set also visits the positions that are added during it, each once.
  const positions = new Set([0]);
  for (const position of positions) {
    if (positions.size > MAXIMUM_VISITED_ELEMENT_COUNT) break;
    if (dataOffset + position >= fileSize) continue;
    const { id, headerSize, dataSize } = readHeader(
      await file.readBytes(dataOffset + position, MAXIMUM_HEADER_BYTES),
    );
    if (id === ID.cluster) continue;
    positions.add(position + headerSize + dataSize);
    if (!INDEX_ELEMENT_IDS.includes(id) || dataSize > MAXIMUM_ELEMENT_BYTES) continue;

    const data = await file.readBytes(dataOffset + position + headerSize, dataSize);
    elements.set(id, data);
    if (id === ID.seekHead) for (const target of listSeekTargets(data)) positions.add(target);
  }
  return elements;
}

/** The first video track's cue times, in milliseconds. Empty when the file has no Cues element. */
export async function readMatroskaKeyframes(filePath: string): Promise<number[]> {
  const elements = await withMediaFile(filePath, readIndexElements);
  const getData = (id: number): Buffer => elements.get(id) ?? Buffer.alloc(0);

  const timestampScale = findUnsigned(getData(ID.info), ID.timestampScale) ?? NANOSECONDS_PER_MILLISECOND;
  const videoTrack = findChildren(getData(ID.tracks), ID.trackEntry).find(
    (track) => findUnsigned(track, ID.trackType) === VIDEO_TRACK_TYPE,
  );
  if (!videoTrack) return [];
  const trackNumber = findUnsigned(videoTrack, ID.trackNumber);

  return findChildren(getData(ID.cues), ID.cuePoint)
    .filter((point) =>
      findChildren(point, ID.cueTrackPositions).some(
        (track) => findUnsigned(track, ID.cueTrack) === trackNumber,
      ),
    )
    .map((point) => ((findUnsigned(point, ID.cueTime) ?? 0) * timestampScale) / NANOSECONDS_PER_MILLISECOND);
}
