/** `startsByTitle` has each track's INDEX 01. From a `firstTrackNumber` above 1, it continues another sheet. */
export function createCueSheet(
  fileName: string,
  startsByTitle: Record<string, string>,
  firstTrackNumber = 1,
) {
  const header = firstTrackNumber === 1 ? 'PERFORMER "Ann Reed"\nTITLE "Night Set"\n' : "";
  const tracks = Object.entries(startsByTitle).map(
    ([title, start], index) =>
      `  TRACK ${firstTrackNumber + index} AUDIO\n    TITLE "${title}"\n    INDEX 01 ${start}\n`,
  );
  return `${header}FILE "${fileName}" WAVE\n${tracks.join("")}`;
}
