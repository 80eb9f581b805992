import { spawnSync } from "node:child_process";
import { text } from "node:stream/consumers";
import { startProgram } from "../storage/programs/programs";

// Both functions ask fontconfig on each call, so a newly installed font needs no restart. A system without
// fontconfig counts as one without fonts.

/** fontconfig's language tags. */
const CJK_LANGUAGES = ["ja", "ko", "zh-cn", "zh-tw"] as const;
export type CjkLanguage = (typeof CJK_LANGUAGES)[number];

export interface FontFile {
  path: string;
  /** The face's index in a font collection; 0 in a file with one face. */
  faceIndex: number;
}

/** The languages that at least one installed font covers. */
export async function listInstalledCjkLanguages(): Promise<CjkLanguage[]> {
  const [stdout, stderr] = startProgram({
    program: "fc-list",
    programArguments: ["--format=%{lang}|", ":", "lang"],
  }).outputs;
  stderr.resume();
  const installedLanguages = new Set((await text(stdout).catch(() => "")).split("|"));
  return CJK_LANGUAGES.filter((language) => installedLanguages.has(language));
}

/** Synchronous, because PDFium asks for a font in the middle of a call. Only for a decode thread. */
export function findCjkFont(language: CjkLanguage): FontFile | undefined {
  const { status, stdout } = spawnSync(
    "fc-match",
    ["--format=%{lang}\n%{index}\n%{file}", `sans-serif:lang=${language}`],
    { encoding: "utf8" },
  );
  if (status !== 0) return undefined;
  const [languages = "", index, path] = stdout.split("\n");
  // fc-match returns its closest font even if that doesn't cover `language`.
  if (!path || !languages.split("|").includes(language)) return undefined;
  // The upper 16 bits of `index` select a variable font's named instance.
  return { path, faceIndex: Number(index) & 0xffff };
}
