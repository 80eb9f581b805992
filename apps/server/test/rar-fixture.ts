import { crc32 } from "node:zlib";

function createBlock(type: number, flags: number, fields: Buffer) {
  const block = Buffer.concat([Buffer.alloc(7), fields]);
  block.writeUInt8(type, 2);
  block.writeUInt16LE(flags, 3);
  block.writeUInt16LE(block.length, 5);
  block.writeUInt16LE(crc32(block.subarray(2)) & 0xffff, 0);
  return block;
}

/** A RAR 4 archive of uncompressed entries with ASCII names. */
export function createRar(files: Record<string, Buffer>) {
  const entries = Object.entries(files).flatMap(([name, bytes]) => {
    const fields = Buffer.alloc(25);
    fields.writeUInt32LE(bytes.length, 0); // Packed size
    fields.writeUInt32LE(bytes.length, 4); // Unpacked size
    fields.writeUInt32LE(crc32(bytes), 9);
    fields.writeUInt8(20, 17); // Format version 2.0
    fields.writeUInt8(0x30, 18); // Method: store
    fields.writeUInt16LE(name.length, 19);
    return [createBlock(0x74, 0x8000, Buffer.concat([fields, Buffer.from(name)])), bytes];
  });
  return Buffer.concat([Buffer.from("Rar!\x1a\x07\0"), createBlock(0x73, 0, Buffer.alloc(6)), ...entries]);
}
