const SYSTEM_NAME_PATTERN =
  /^(\.(?!\.\.)|@(eaDir|Recycle|Recently-Snapshot|__thumb|tmp)$|#(recycle|snapshot)$|__MACOSX$|\$RECYCLE\.BIN$|System Volume Information$|lost\+found$|_UNPACK_|_FAILED_)/i;
const EXTRAS_DIRECTORY_PATTERN =
  /^(extras?|featurettes?|trailers?|samples?|behind[ ._-]?the[ ._-]?scenes|deleted[ ._-]?scenes)$/i;
/** Directly below the root, these are more likely a genre or a title. */
const NESTED_EXTRAS_DIRECTORY_PATTERN =
  /^(interviews|scenes|shorts|clips|others?|bonus|backdrops|extrafanart|theme-music|plex versions|bdmv|video_ts)$|\.trickplay$/i;
const EXTRA_FILE_PATTERN =
  /^(trailer|sample|theme)\d*$|(-|[._]| - )(trailer|sample|featurette|behindthescenes|deletedscene)\d*$|^sample-/i;
const LOWER_CASE_EXTRA_FILE_PATTERN = /\S-(deleted|interview|scene|short|clip|other|extra)\d*$/;

/** Hidden files, and what operating systems and NAS devices leave behind. "...And Justice for All" is a title. */
export function isSystemName(name: string): boolean {
  return SYSTEM_NAME_PATTERN.test(name);
}

/** `depth` is 1 for a directory directly below the root. */
export function isExtrasDirectory(name: string, depth: number): boolean {
  return EXTRAS_DIRECTORY_PATTERN.test(name) || (depth > 1 && NESTED_EXTRAS_DIRECTORY_PATTERN.test(name));
}

export function isExtraFile(stem: string): boolean {
  return EXTRA_FILE_PATTERN.test(stem) || LOWER_CASE_EXTRA_FILE_PATTERN.test(stem);
}

/** Such a file hides its directory, unless that is a root. */
export function isIgnoreMarker(name: string): boolean {
  return name === ".ignore" || name === ".nomedia";
}
