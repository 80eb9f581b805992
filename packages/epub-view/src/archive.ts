import { strFromU8, strToU8, unzipSync } from "fflate";

export interface Archive {
  loadText: (path: string) => string | null;
  loadBlob: (path: string) => Blob | null;
  getSize: (path: string) => number;
}

/** Equal for paths that differ only in percent-encoding, Unicode form or letter case. */
export function createPathKey(path: string): string {
  const decodeEscapes = (escapes: string): string =>
    strFromU8(Uint8Array.from(escapes.slice(1).split("%"), (digits) => parseInt(digits, 16)));
  return path
    .replace(/(%[\da-f]{2})+/gi, decodeEscapes)
    .normalize()
    .toLowerCase();
}

/** XML names its encoding in a byte-order mark or in its declaration. */
function decodeText(bytes: Uint8Array): string {
  const header = strFromU8(bytes.subarray(0, 100), true);
  if (header.startsWith("\xff\xfe")) return new TextDecoder("utf-16le").decode(bytes);
  if (header.startsWith("\xfe\xff")) return new TextDecoder("utf-16be").decode(bytes);
  const encoding = /^<\?xml[^>]*encoding=["']((?:iso-8859|windows)-\d+|shift_jis|gb\w+|big5)/i.exec(
    header,
  )?.[1];
  return new TextDecoder(encoding).decode(bytes).trimStart();
}

/** Inflates an entry only when it is read. */
export function openArchive(bytes: Uint8Array): Archive {
  const entries = new Map<string, { name: string; originalSize: number }>();
  unzipSync(bytes, {
    filter(entry) {
      // macOS writes UTF-8 names without the flag for them, and fflate reads those as Latin-1.
      entries.set(createPathKey(strFromU8(strToU8(entry.name, true))), entry);
      entries.set(createPathKey(entry.name), entry);
      return false;
    },
  });

  function readEntry(path: string): Uint8Array<ArrayBuffer> | undefined {
    const entry = entries.get(createPathKey(path));
    if (!entry) return undefined;
    return unzipSync(bytes, { filter: ({ name }) => name === entry.name })[entry.name];
  }

  return {
    loadText(path) {
      const entryBytes = readEntry(path);
      return entryBytes ? decodeText(entryBytes) : null;
    },
    loadBlob(path) {
      const entryBytes = readEntry(path);
      return entryBytes ? new Blob([entryBytes]) : null;
    },
    getSize: (path) => entries.get(createPathKey(path))?.originalSize ?? 0,
  };
}
