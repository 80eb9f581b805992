import { isUtf8 } from "node:buffer";
import { analyse } from "chardet";
import iconv from "iconv-lite";
import { readWholeFile } from "./file-bytes";
import { LIMITS } from "./limits";

/** Bytes that reach this aren't UTF-8, whatever they declare. */
const DECLARED_ENCODING_PATTERN = /^<\?xml[^>]+encoding=["'](?!utf)([\w-]+)/i;

/**
 * Decodes text of any common encoding, without its byte-order mark. `legacyEncodings` narrows the guess for
 * text that isn't Unicode; its first entry applies when none is recognized.
 */
export function decodeText(bytes: Buffer, legacyEncodings?: string[]): string {
  if (isUtf8(bytes)) return new TextDecoder().decode(bytes);
  const declaredEncoding = DECLARED_ENCODING_PATTERN.exec(bytes.toString("latin1", 0, 100))?.[1];
  const match = analyse(bytes).find(
    ({ name }, rank) =>
      !legacyEncodings || legacyEncodings.includes(name) || (rank === 0 && /^UTF-(16|32)/.test(name)),
  );
  const encoding = declaredEncoding ?? match?.name ?? legacyEncodings?.[0] ?? "";
  return iconv.decode(bytes, iconv.encodingExists(encoding) ? encoding : "windows-1252");
}

export async function readTextFile(path: string): Promise<string> {
  return decodeText(await readWholeFile(path, "The document", LIMITS.documentBytes));
}
