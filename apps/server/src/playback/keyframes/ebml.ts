/** The longest ID has 4 bytes, and the longest size 8. */
export const MAXIMUM_HEADER_BYTES = 12;

export interface EbmlHeader {
  id: number;
  headerSize: number;
  dataSize: number;
}

export function readUnsigned(bytes: Buffer): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** A variable-length integer has one byte more than its first byte has leading zero bits. */
function getIntegerLength(firstByte: number): number {
  return Math.clz32(firstByte) - 23;
}

/** Throws a RangeError when `bytes` ends inside the header. */
export function readHeader(bytes: Buffer): EbmlHeader {
  const idLength = getIntegerLength(bytes.readUInt8(0));
  const sizeLength = getIntegerLength(bytes.readUInt8(idLength));
  const sizeBytes = Buffer.from(bytes.subarray(idLength, idLength + sizeLength));
  sizeBytes[0] = sizeBytes.readUInt8(0) & (0xff >> sizeLength);
  return {
    id: readUnsigned(bytes.subarray(0, idLength)),
    headerSize: idLength + sizeLength,
    dataSize: readUnsigned(sizeBytes),
  };
}

/** The data of each child element that has the given ID. */
export function findChildren(parentData: Buffer, childId: number): Buffer[] {
  const children: Buffer[] = [];
  for (let offset = 0; offset < parentData.length;) {
    const { id, headerSize, dataSize } = readHeader(
      parentData.subarray(offset, offset + MAXIMUM_HEADER_BYTES),
    );
    if (id === childId)
      children.push(parentData.subarray(offset + headerSize, offset + headerSize + dataSize));
    offset += headerSize + dataSize;
  }
  return children;
}

export function findUnsigned(parentData: Buffer, childId: number): number | undefined {
  const [child] = findChildren(parentData, childId);
  return child && readUnsigned(child);
}
