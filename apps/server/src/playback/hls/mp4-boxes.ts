const HEADER_BYTES = 8;

export interface Box {
  type: string;
  /** The whole box, with its header. */
  bytes: Buffer;
}

export function getPayload(box: Box): Buffer {
  return box.bytes.subarray(HEADER_BYTES);
}

function readBoxSize(bytes: Buffer): number {
  const size = bytes.readUInt32BE(0);
  if (size < HEADER_BYTES) throw new Error(`MP4 box size must be at least ${HEADER_BYTES}, received ${size}`);
  return size;
}

function parseBox(bytes: Buffer): Box {
  return { type: bytes.toString("latin1", 4, HEADER_BYTES), bytes: bytes.subarray(0, readBoxSize(bytes)) };
}

export function listChildren(parent: Box): Box[] {
  const children: Box[] = [];
  for (let rest = getPayload(parent); rest.length > 0;) {
    const child = parseBox(rest);
    children.push(child);
    rest = rest.subarray(child.bytes.length);
  }
  return children;
}

/** Follows the first child of each type. */
export function getDescendant(root: Box, ...types: string[]): Box {
  return types.reduce((parent, type) => {
    const child = listChildren(parent).find((box) => box.type === type);
    if (!child) throw new Error(`MP4 box ${parent.type} has no ${type} box`);
    return child;
  }, root);
}

export function createBox(type: string, payloads: Buffer[]): Box {
  const bytes = Buffer.concat([Buffer.alloc(HEADER_BYTES), ...payloads]);
  bytes.writeUInt32BE(bytes.length, 0);
  bytes.write(type, 4, "latin1");
  return { type, bytes };
}

/** Yields each top-level box when its last byte arrives. A box that the stream cuts short is dropped. */
export async function* readBoxes(stream: AsyncIterable<Buffer>): AsyncGenerator<Box> {
  let chunks: Buffer[] = [];
  let bufferedBytes = 0;
  let requiredBytes = HEADER_BYTES;
  for await (const chunk of stream) {
    chunks.push(chunk);
    bufferedBytes += chunk.length;
    if (bufferedBytes < requiredBytes) continue;

    let rest = Buffer.concat(chunks);
    while (rest.length >= HEADER_BYTES && rest.length >= readBoxSize(rest)) {
      const box = parseBox(rest);
      rest = rest.subarray(box.bytes.length);
      yield box;
    }
    chunks = [rest];
    bufferedBytes = rest.length;
    requiredBytes = rest.length >= HEADER_BYTES ? readBoxSize(rest) : HEADER_BYTES;
  }
}
