const HEADER_BYTES = 8;
/** The version and the flags of a full box. */
const FULL_BOX_BYTES = 4;

interface Box {
  type: string;
  payload: Buffer;
}

/** Code points of ITU-T H.273. */
export interface ColorDescription {
  primaries: number;
  transfer: number;
}

function listBoxes(bytes: Buffer | undefined): Box[] {
  const boxes: Box[] = [];
  for (let offset = 0; bytes && offset + HEADER_BYTES <= bytes.length;) {
    const statedSize = bytes.readUInt32BE(offset);
    const hasLargeSize = statedSize === 1 && offset + 2 * HEADER_BYTES <= bytes.length;
    const size = hasLargeSize ? Number(bytes.readBigUInt64BE(offset + HEADER_BYTES)) : statedSize;
    if (size < HEADER_BYTES) break;
    const type = bytes.toString("latin1", offset + 4, offset + HEADER_BYTES);
    boxes.push({
      type,
      payload: bytes.subarray(offset + (hasLargeSize ? 2 : 1) * HEADER_BYTES, offset + size),
    });
    offset += size;
  }
  return boxes;
}

function findPayload(boxes: Box[], type: string): Buffer | undefined {
  return boxes.find((box) => box.type === type)?.payload;
}

/** The 1-based indexes of each item's properties, from an `ipma` box (ISO/IEC 23008-12, 9.3). */
function readAssociations(payload: Buffer): Map<number, number[]> {
  const idBytes = payload.readUInt8(0) === 0 ? 2 : 4;
  const indexBytes = payload.readUInt8(3) & 1 ? 2 : 1;
  const indexMask = indexBytes === 2 ? 0x7fff : 0x7f;
  const indexesByItem = new Map<number, number[]>();
  for (let offset = FULL_BOX_BYTES + 4; offset + idBytes < payload.length;) {
    const indexesOffset = offset + idBytes + 1;
    const indexes = Array.from(
      { length: payload.readUInt8(offset + idBytes) },
      (_, position) => payload.readUIntBE(indexesOffset + position * indexBytes, indexBytes) & indexMask,
    );
    indexesByItem.set(payload.readUIntBE(offset, idBytes), indexes);
    offset = indexesOffset + indexes.length * indexBytes;
  }
  return indexesByItem;
}

/** The primary item, and if it is a grid, its first tile, which may hold the colour properties instead. */
function listPictureItemIds(metaBoxes: Box[]): number[] {
  const primary = findPayload(metaBoxes, "pitm");
  if (!primary) return [];
  const primaryId = primary.readUIntBE(FULL_BOX_BYTES, primary.readUInt8(0) === 0 ? 2 : 4);
  const references = findPayload(metaBoxes, "iref");
  const idBytes = references?.[0] === 0 ? 2 : 4;
  const tileReference = listBoxes(references?.subarray(FULL_BOX_BYTES)).find(
    ({ type, payload }) => type === "dimg" && payload.readUIntBE(0, idBytes) === primaryId,
  );
  return tileReference ? [primaryId, tileReference.payload.readUIntBE(idBytes + 2, idBytes)] : [primaryId];
}

/** The colour properties of a HEIF file's picture, and not those of its thumbnail or gain map. */
export function readHeifColor(file: Buffer): { iccProfile?: Buffer; description?: ColorDescription } {
  const metaBoxes = listBoxes(findPayload(listBoxes(file), "meta")?.subarray(FULL_BOX_BYTES));
  const propertyBoxes = listBoxes(findPayload(metaBoxes, "iprp"));
  const properties = listBoxes(findPayload(propertyBoxes, "ipco"));
  const associations = findPayload(propertyBoxes, "ipma");
  const indexesByItem = associations && readAssociations(associations);
  const colorPayloads = listPictureItemIds(metaBoxes)
    .flatMap((itemId) => indexesByItem?.get(itemId) ?? [])
    .flatMap((index) =>
      properties[index - 1]?.type === "colr" ? (properties[index - 1]?.payload ?? []) : [],
    );
  const findColor = (...types: string[]): Buffer | undefined =>
    colorPayloads.find((payload) => types.includes(payload.toString("latin1", 0, 4)))?.subarray(4);
  const codePoints = findColor("nclx");
  return {
    iccProfile: findColor("prof", "rICC"),
    description: codePoints && {
      primaries: codePoints.readUInt16BE(0),
      transfer: codePoints.readUInt16BE(2),
    },
  };
}
