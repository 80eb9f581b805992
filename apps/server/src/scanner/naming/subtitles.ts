import type { SubtitleStream } from "../../formats/media-streams";
import { getExtension, getStem } from "./names";

export const SUBTITLE_CODECS: Record<string, string> = {
  srt: "subrip",
  vtt: "webvtt",
  ass: "ass",
  ssa: "ass",
  // Beside an .idx, it holds the pictures of a VobSub instead.
  sub: "microdvd",
  idx: "dvd_subtitle",
  sup: "hdmv_pgs_subtitle",
};
export const FIRST_SIDECAR_INDEX = 1000;
const FLAG_PATTERN = /^(forced|foreign|default|sdh|cc)$/;

export type SidecarTrack = Omit<SubtitleStream, "index">;

let languageCodes: Map<string, string> | undefined;

/** Maps each language's English name and two-letter code to that code. */
function createLanguageCodes(): Map<string, string> {
  const names = new Intl.DisplayNames("en", { type: "language", fallback: "none" });
  const letters = [..."abcdefghijklmnopqrstuvwxyz"];
  const codes = new Map<string, string>();
  for (const code of letters.flatMap((first) => letters.map((second) => first + second))) {
    const name = names.of(code);
    const canonicalCode = new Intl.Locale(code).language;
    if (name) codes.set(name.toLowerCase(), canonicalCode).set(code, canonicalCode);
  }
  return codes;
}

/** Turns "en", "ger", "English" or "pt-br" into a BCP 47 tag. */
function parseLanguage(token: string): string | undefined {
  languageCodes ??= createLanguageCodes();
  if (!/^[a-z]{2,3}(-([a-z]{2}|[a-z]{4}|\d{3}))?$/.test(token)) return languageCodes.get(token);
  const locale = new Intl.Locale(token);
  return languageCodes.has(locale.language) ? locale.baseName : undefined;
}

/** Reads the tokens that follow the video's name, as in "Movie.en.forced.srt" or "Subs/2_English.srt". */
export function parseSubtitleName(sidecarPath: string, videoStem: string): SidecarTrack {
  const stem = getStem(sidecarPath).normalize();
  const hasVideoName = stem.toLowerCase().startsWith(videoStem.normalize().toLowerCase());
  const words = stem
    .slice(hasVideoName ? videoStem.normalize().length : 0)
    .split(/[._\s()[\]]+/)
    .filter((word) => /\p{L}/u.test(word));
  const tokens = words.map((word) => word.toLowerCase().replace(/^-/, ""));
  // "hi" is Hindi when it stands alone, and "hearing impaired" beside another language.
  const languageToken =
    tokens.find((token) => token !== "hi" && parseLanguage(token)) ?? tokens.find((token) => token === "hi");
  const flags = tokens.filter(
    (token) => token !== languageToken && (token === "hi" || FLAG_PATTERN.test(token)),
  );
  const titleWords = words.filter((_word, index) => ![languageToken, ...flags].includes(tokens[index]));
  return {
    codec: SUBTITLE_CODECS[getExtension(sidecarPath)] ?? "unknown",
    sidecarPath,
    language: (languageToken && parseLanguage(languageToken)) ?? null,
    title: titleWords.join(" ") || null,
    isDefault: flags.includes("default"),
    isForced: flags.includes("forced") || flags.includes("foreign"),
    isHearingImpaired: ["sdh", "cc", "hi"].some((flag) => flags.includes(flag)),
    width: null,
    height: null,
  };
}
