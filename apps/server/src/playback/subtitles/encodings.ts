import { parseLocale } from "../decision/languages";

/** chardet's names. The first of each list applies when it recognizes none of them. */
const ENCODINGS_BY_SCRIPT: Record<string, string[]> = {
  Arab: ["windows-1256", "ISO-8859-6"],
  Cyrl: ["windows-1251", "KOI8-R", "ISO-8859-5"],
  Grek: ["windows-1253", "ISO-8859-7"],
  Hebr: ["windows-1255"],
  Jpan: ["Shift_JIS", "EUC-JP"],
  Kore: ["EUC-KR"],
  Thai: ["windows-874"],
};

/** Languages that their script doesn't settle. */
const ENCODINGS_BY_LANGUAGES: [languages: string, encodings: string[]][] = [
  ["af ca da de en es eu fi fo fr ga gl id is it ms nb nl nn no pt sq sv", ["windows-1252"]],
  ["bs cs hr hu pl ro sk sl", ["windows-1250", "ISO-8859-2"]],
  ["et lt lv", ["windows-1257"]],
  ["sr", ["windows-1250", "windows-1251"]],
  ["tr", ["windows-1254"]],
  ["vi", ["windows-1258"]],
  ["zh", ["GB18030", "Big5"]],
];

/** The encodings that text in `language` had before Unicode. Undefined when the language doesn't tell. */
export function listLegacyEncodings(language: string | null): string[] | undefined {
  const locale = parseLocale(language)?.maximize();
  if (!locale || language === "und") return undefined;
  const entry = ENCODINGS_BY_LANGUAGES.find(([languages]) => languages.split(" ").includes(locale.language));
  return entry?.[1] ?? ENCODINGS_BY_SCRIPT[locale.script ?? ""];
}
