import { isUtf8 } from "node:buffer";
import iconv from "iconv-lite";

// A "byte string" has one character per byte, as after decoding as Latin-1. chardet needs far more text than a tag or
// a cue sheet has: for a few titles it gives every CJK encoding one confidence, and takes Shift JIS for Greek.

const WESTERN_ENCODING = "windows-1252";
const MINIMUM_HIGH_BYTE_COUNT = 4;
const MINIMUM_MATCH_SHARE = 0.7;
const BYTE_STRING_PATTERN = /^[\0-\xff]*$/;
const LETTER = String.raw`[A-Za-z\x80-\xff]`;

/** Up to three of the bytes in `letters`, beside an ASCII letter. */
function createAccentPattern(letters: string): string {
  return `(?<=[A-Za-z])[${letters}]{1,3}(?![\x80-\xff])|(?<![\x80-\xff])[${letters}]{1,3}(?=[A-Za-z])`;
}

function createWordPattern(word: string): RegExp {
  return new RegExp(`(?<!${LETTER})(${word})(?!${LETTER})`, "g");
}

/** The second alternative consumes a rare character, so that the next match starts at a lead byte. */
function createDoubleBytePattern(character: string): RegExp {
  return new RegExp(`(${character})|[\x81-\xfe].`, "gs");
}

const WESTERN_ACCENTS = createAccentPattern("\xc0-\xff\x8a\x8c\x8e\x9a\x9c\x9e");
const WESTERN_SIGNS =
  "(?<![\x80-\xff])[\x85\x91-\x97\xa1\xa9-\xae\xb0\xb4\xb7\xba\xbb\xbf-\xff](?![\x80-\xff])";

/** The first group of each pattern matches the bytes that are frequent in the encoding. The first of equals wins. */
const FREQUENT_BYTES: [encoding: string, pattern: RegExp][] = [
  [WESTERN_ENCODING, new RegExp(`(${WESTERN_ACCENTS}|${WESTERN_SIGNS})`, "g")],
  [
    "windows-1250",
    new RegExp(`(${createAccentPattern("\xbe-\xfe\x8a-\x8f\x9a-\x9f\xa3\xa5\xaf\xb3\xb9")})`, "g"),
  ],
  ["windows-1255", createWordPattern("[\xe0-\xfa]+")],
  ["windows-1251", createWordPattern("[\xc0-\xdf\xa8\xaa\xaf\xb2]?[\xe0-\xff\xb3\xb8\xba\xbf]*")],
  ["windows-1253", createWordPattern("[\xa2\xb8-\xd9]?[\xdc-\xfe]*")],
  // Kana and the kanji of JIS level 1; Hangul; the hanzi of GB 2312 level 1; the frequent ones of Big5.
  ["shift_jis", createDoubleBytePattern("[\x81-\x83\x88-\x98][\x40-\xfc]")],
  ["euc-kr", createDoubleBytePattern("[\xa1\xa3\xb0-\xc8][\xa1-\xfe]")],
  ["gb18030", createDoubleBytePattern("[\xa1\xa3\xb0-\xd7][\xa1-\xfe]")],
  ["big5", createDoubleBytePattern("[\xa1\xa4-\xc6][\x40-\x7e\xa1-\xfe]")],
  ["koi8-r", createWordPattern("[\xe0-\xff]?[\xc0-\xdf\xa3]*")],
  ["windows-1256", createWordPattern("[\xc1-\xdf\xe1\xe3-\xe6\xec\xed]+")],
  ["windows-874", createWordPattern("[\xa1-\xda\xe0-\xec]+")],
];
/** The last ones share their letters' bytes with `WESTERN_ENCODING`, so only a file name can tell them apart. */
const ENCODINGS = [...FREQUENT_BYTES.map(([encoding]) => encoding), "windows-1254", "windows-1257"];
const LATIN_ENCODINGS = [WESTERN_ENCODING, "windows-1250", "windows-1254", "windows-1257"];
const FREQUENT_HANGUL =
  "가간갈감강같개거건걸것게겨결경계고곡공과관광교구국그금기길김꽃꿈나난날남내너널네녀년녕노누눈는늘니님다단달당대더데도동되된두드든들등때라람랑래러런로르른를리린마만말머면명모무문물미민바박밤방백버별보복봄부분불비빛사산상새생서선성세소속수순스승시식신실심싶아악안않야어언없었에여연영오온와요용우운울원위유윤으은을음의이인일임입있자장재저적전정제조종좋주준중지진집차처천첫최추치크타태터트파편프하한할함해행현호화환후희히";
const WESTERN_ACCENT_PATTERN = new RegExp(WESTERN_ACCENTS, "g");

function countHighBytes(text: string): number {
  return text.replace(/[^\x80-\xff]/g, "").length;
}

/** ID3v1 cuts a text at 30 bytes, also inside a character. */
function decodeByteString(text: string, encoding: string): string {
  return iconv.decode(Buffer.from(text, "latin1"), encoding).replace(/\ufffd+$/, "");
}

function isLegacyText(text: string): boolean {
  return countHighBytes(text) > 0 && BYTE_STRING_PATTERN.test(text);
}

function isUtf8Text(text: string): boolean {
  return isUtf8(Buffer.from(text, "latin1"));
}

/** Hangul has the bytes of the first hanzi, but Chinese that is read as Hangul gives mostly rare syllables. */
function isKorean(text: string): boolean {
  const syllables = text.match(/\p{Script=Hangul}/gu) ?? [];
  return 2 * syllables.filter((syllable) => FREQUENT_HANGUL.includes(syllable)).length >= syllables.length;
}

function guessEncoding(text: string): string {
  const highByteCount = countHighBytes(text);
  if (highByteCount < MINIMUM_HIGH_BYTE_COUNT) return WESTERN_ENCODING;
  const shares = FREQUENT_BYTES.map(
    ([, pattern]) =>
      countHighBytes([...text.matchAll(pattern)].map((match) => match[1]).join("")) / highByteCount,
  );
  const bestShare = Math.max(...shares);
  const [encoding = WESTERN_ENCODING] = FREQUENT_BYTES[shares.indexOf(bestShare)] ?? [];
  if (bestShare < MINIMUM_MATCH_SHARE) return WESTERN_ENCODING;
  return encoding === "euc-kr" && !isKorean(decodeByteString(text, encoding)) ? "gb18030" : encoding;
}

/** The encoding in which one of `texts` occurs in `paths`, or else the one whose frequent characters they consist of. */
function detectEncoding(texts: string[], paths: string[]): string {
  const pathText = paths.join("\n").normalize().toLowerCase();
  const countOccurrences = (encoding: string): number =>
    texts
      .map((text) => iconv.decode(Buffer.from(text, "latin1"), encoding).toLowerCase())
      .filter((text) => text.length > 1 && pathText.includes(text)).length;
  const counts = ENCODINGS.map(countOccurrences);
  const bestCount = Math.max(...counts);
  return (bestCount > 0 && ENCODINGS[counts.indexOf(bestCount)]) || guessEncoding(texts.join("\n"));
}

/**
 * Returns a function that decodes each of `texts`, which one program wrote and which were read as Latin-1. `paths` are
 * names that may repeat one of them. A text with a character above U+00FF is returned as it is.
 */
export function createLegacyDecoder(texts: string[], paths: string[]): (text: string) => string {
  const legacyTexts = [...new Set(texts)].filter((text) => isLegacyText(text) && !isUtf8Text(text));
  const encoding = legacyTexts.length > 0 ? detectEncoding(legacyTexts, paths) : WESTERN_ENCODING;
  return (text) => {
    if (!isLegacyText(text)) return text;
    if (isUtf8Text(text)) return decodeByteString(text, "utf-8");
    // A compilation can have "Beyoncé" beside Cyrillic names.
    const isWestern =
      !LATIN_ENCODINGS.includes(encoding) && countHighBytes(text.replace(WESTERN_ACCENT_PATTERN, "")) === 0;
    return decodeByteString(text, isWestern ? WESTERN_ENCODING : encoding);
  };
}
