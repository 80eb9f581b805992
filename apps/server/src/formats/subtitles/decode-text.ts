import { isUtf8 } from "node:buffer";
import iconv from "iconv-lite";
import { decodeText } from "../text";

/**
 * The Greek encodings differ in one letter, which a detector's statistics miss: Ά is 0xB6 in ISO-8859-7, and 0xA2 in
 * Windows-1253. ISO-8859-7 has an apostrophe at 0xA2, and no characters from 0x80 to 0x9F.
 */
function chooseGreekEncoding(byteString: string): string {
  if (/[\x80-\x9f]/.test(byteString)) return "windows-1253";
  const hasIsoBytes = /\xb6[\xc1-\xfe]|[\xdc-\xfe]\xa2/.test(byteString);
  return hasIsoBytes ? "ISO-8859-7" : "windows-1253";
}

export function decodeSubtitleText(bytes: Buffer, legacyEncodings: string[] | undefined): string {
  const text = decodeText(bytes, legacyEncodings);
  const isLegacyGreek = text.length === bytes.length && !isUtf8(bytes) && /\p{Script=Greek}/u.test(text);
  return isLegacyGreek ? iconv.decode(bytes, chooseGreekEncoding(bytes.toString("latin1"))) : text;
}
