function encodeUint(byteCount: number, ...values: number[]) {
  const bytes = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) => bytes.writeUIntBE(value, index * byteCount, byteCount));
  return bytes;
}

function createBox(type: string, ...parts: (Buffer | string)[]) {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeUint(4, payload.length + 8), Buffer.from(type), payload]);
}

function findBox(mp4: Buffer, type: string) {
  const offset = mp4.indexOf(type) - 4;
  return mp4.subarray(offset, offset + mp4.readUInt32BE(offset));
}

export function createIccProperty(iccProfile: Buffer) {
  return createBox("colr", "prof", iccProfile);
}

/** Code points of ITU-T H.273, for full-range samples. */
export function createNclxProperty(primaries: number, transfer: number, matrix: number) {
  return createBox("colr", "nclx", encodeUint(2, primaries, transfer, matrix), encodeUint(1, 0x80));
}

/** Wraps the one HEVC frame of `mp4`, which is `size` pixels square. `unusedProperty` belongs to no image. */
export function createHeic(
  mp4: Buffer,
  size: number,
  colorProperty: Buffer,
  unusedProperty = createBox("free"),
) {
  const data = findBox(mp4, "mdat").subarray(8);
  const version = Buffer.alloc(4);
  const properties = [
    unusedProperty,
    findBox(mp4, "hvcC"),
    createBox("ispe", version, encodeUint(4, size, size)),
    colorProperty,
  ];
  const createHeader = (dataOffset: number) =>
    Buffer.concat([
      createBox("ftyp", "heic", version, "mif1heic"),
      createBox(
        "meta",
        version,
        createBox("hdlr", Buffer.alloc(8), "pict", Buffer.alloc(13)),
        createBox("pitm", version, encodeUint(2, 1)),
        createBox("iloc", version, encodeUint(2, 0x4400, 1, 1, 0, 1), encodeUint(4, dataOffset, data.length)),
        createBox(
          "iinf",
          version,
          encodeUint(2, 1),
          createBox("infe", encodeUint(2, 0x200, 0, 1, 0), "hvc1\0"),
        ),
        createBox(
          "iprp",
          createBox("ipco", ...properties),
          createBox("ipma", version, encodeUint(2, 0, 1, 1), encodeUint(1, 3, 0x82, 3, 4)),
        ),
      ),
    ]);
  return Buffer.concat([createHeader(createHeader(0).length + 8), createBox("mdat", data)]);
}
