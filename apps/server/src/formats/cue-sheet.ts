import { isUtf8 } from "node:buffer";
import { createLegacyDecoder } from "./legacy-encodings";
import { enforceLimit, LIMITS, UnreadableFileError } from "./limits";
import { parseInteger, parseYear, splitGenres } from "./metadata";
import { decodeText } from "./text";

export const CUE_FRAMES_PER_SECOND = 75;

const COMMAND_PATTERN = /^(?:REM\s+(?=DATE|GENRE|DISCNUMBER))?([A-Z]+)\s+(.*)$/is;
const INDEX_PATTERN = /^(\d+)\s+(\d+):(\d\d?)[:.](\d\d?)$/;
const FILE_TYPE_PATTERN = /\s+(WAVE?|MP3|MP4|M4[AB]|AAC|AIFF|FLAC|APE|OGG|BINARY|MOTOROLA)$/i;

export interface CueTrack {
  /** As the sheet spells it. */
  fileName: string;
  trackNumber: number;
  /** Of INDEX 01, from the start of the file. A pregap thus ends the track before, as on a CD. */
  startFrame: number;
  title?: string;
  artist?: string;
}

export interface CueAlbum {
  albumTitle?: string;
  albumArtist?: string;
  year?: number;
  genres: string[];
  discNumber?: number;
}

export interface CueSheet {
  album: CueAlbum;
  tracks: CueTrack[];
}

interface Command {
  name: string;
  value: string;
  lineNumber: number;
}

/** Rippers don't escape a quote inside a value. */
function removeQuotes(value: string): string {
  return /^"(.*)"[^"]*$/s.exec(value)?.[1] ?? value.replace(/^"/, "");
}

function listCommands(text: string): Command[] {
  return text.split(/\r\n?|\n/).flatMap((line, index) => {
    // `trim` would also remove the byte 0xA0, which can end a character of a legacy encoding.
    const [, name, value = ""] =
      COMMAND_PATTERN.exec(line.trimStart().replace(/(?<=[^\0- ])[\0- ]+$/, "")) ?? [];
    if (!name) return [];
    const unquotedValue = removeQuotes(/^file$/i.test(name) ? value.replace(FILE_TYPE_PATTERN, "") : value);
    return { name: name.toUpperCase(), value: unquotedValue, lineNumber: index + 1 };
  });
}

function decodeCommands(bytes: Buffer, paths: string[]): Command[] {
  // UTF-16 has a zero byte in every ASCII character.
  if (isUtf8(bytes) || bytes.subarray(0, 16).includes(0)) return listCommands(decodeText(bytes));
  const commands = listCommands(bytes.toString("latin1"));
  const decodeValue = createLegacyDecoder(
    commands.map(({ name, value }) => (name === "FILE" ? value.replace(/\.\w+$/, "") : value)),
    paths,
  );
  return commands.map((command) => ({ ...command, value: decodeValue(command.value) }));
}

function findValue(commands: Command[], name: string): string | undefined {
  return commands.find((command) => command.name === name)?.value.trim() || undefined;
}

function parseIndex({ value, lineNumber }: Command): { indexNumber: number; frame: number } {
  const [, indexNumber, minutes, seconds, frames] = INDEX_PATTERN.exec(value) ?? [];
  if (!indexNumber)
    throw new UnreadableFileError(`Line ${lineNumber} has "INDEX ${value}", not "INDEX 01 mm:ss:ff"`);
  const frame = (Number(minutes) * 60 + Number(seconds)) * CUE_FRAMES_PER_SECOND + Number(frames);
  return { indexNumber: Number(indexNumber), frame };
}

/** `commands` run from a TRACK to the next. A FILE among them can lie between the track's pregap and its start. */
function parseTrack(commands: Command[], firstFileName: string): CueTrack {
  const indexCommands = commands.filter(({ name }) => name === "INDEX");
  const start = indexCommands.find((command) => parseIndex(command).indexNumber === 1) ?? indexCommands[0];
  if (!start) throw new UnreadableFileError(`The TRACK in line ${commands[0]?.lineNumber} has no INDEX`);
  return {
    fileName: findValue(commands.slice(0, commands.indexOf(start)), "FILE") ?? firstFileName,
    trackNumber: parseInteger(commands[0]?.value) ?? 0,
    startFrame: parseIndex(start).frame,
    title: findValue(commands, "TITLE"),
    artist: findValue(commands, "PERFORMER"),
  };
}

function assertTracksInOrder(tracks: CueTrack[]): void {
  for (const [index, { fileName, startFrame, trackNumber }] of tracks.entries()) {
    const previous = tracks[index - 1];
    if (previous?.fileName === fileName && previous.startFrame >= startFrame)
      throw new UnreadableFileError(`Track ${trackNumber} doesn't start after track ${previous.trackNumber}`);
  }
}

/** Leaves out data tracks. `paths` are those of the files beside the sheet, which help to detect its encoding. */
export function parseCueSheet(bytes: Buffer, paths: string[] = []): CueSheet {
  const sections: [Command[], ...Command[][]] = [[]];
  for (const command of decodeCommands(bytes, paths)) {
    if (command.name === "TRACK") sections.push([]);
    sections.at(-1)?.push(command);
  }
  enforceLimit("The cue sheet's track count", sections.length - 1, LIMITS.chapterCount);

  const tracks: CueTrack[] = [];
  let fileName = "";
  for (const commands of sections) {
    const isAudioTrack = commands[0]?.name === "TRACK" && !/MODE|CDI/i.test(commands[0].value);
    if (isAudioTrack) tracks.push(parseTrack(commands, fileName));
    fileName = commands.findLast(({ name }) => name === "FILE")?.value ?? fileName;
  }
  if (tracks.length === 0) throw new UnreadableFileError("The cue sheet has no audio track");
  assertTracksInOrder(tracks);

  const [header] = sections;
  const album = {
    albumTitle: findValue(header, "TITLE"),
    albumArtist: findValue(header, "PERFORMER"),
    year: parseYear(findValue(header, "DATE")),
    genres: splitGenres([findValue(header, "GENRE") ?? ""]),
    discNumber: parseInteger(findValue(header, "DISCNUMBER")) || undefined,
  };
  return { album, tracks };
}
