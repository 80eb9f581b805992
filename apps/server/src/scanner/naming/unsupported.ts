import type { LibraryKind } from "@mantel/contract/libraries";
import { groupBy } from "../../utilities/group-by";
import { isExtraFile } from "./ignored";
import { getExtension, getStem } from "./names";

// Why a library doesn't read a media file. The reasons are shown to the administrator.

const DISC_DIRECTORY_PATTERN = /^(bdmv|video_ts)$/i;

const VIDEO = "mkv mp4 m4v mov avi webm ts m2ts mts mpg mpeg wmv flv ogv ogm 3gp divx vob rmvb";
const OTHER_VIDEO = "asf rm mxf wtv dvr-ms m2v m2t m1v mpv tp trp tod f4v 3g2 mk3d dv nsv qt xvid evo insv";
const AUDIO = "mp3 flac m4a m4b aac ogg oga opus wav aiff aif aifc wma ape wv mka mpc dsf dff caf";
const OTHER_AUDIO =
  "ac3 eac3 ec3 dts dtshd thd mlp mp2 mpa tta tak shn ofr alac amr au ra spx w64 weba mid midi";
const BOOKS = "epub pdf cbz cbr";

const VIDEO_KINDS: LibraryKind[] = ["movies", "series"];
const AUDIO_KINDS: LibraryKind[] = ["music", "audiobooks"];
const BOOK_KINDS: LibraryKind[] = ["books", "comics"];

interface Rule {
  extensions: string;
  /** Default: every kind. */
  kinds?: LibraryKind[];
  /** `format` is the file's extension in upper case. */
  describe: (format: string) => string;
}

/** The first that matches applies. A library's own formats never get here. */
// prettier-ignore
const RULES: Rule[] = [
  { extensions: "iso img nrg mdf", describe: () => "Mantel doesn't open disc images. Extract what is on the disc to ordinary files." },
  { extensions: "strm", describe: () => "This is a link, and Mantel plays only files in its folders. Put the file itself here." },
  { extensions: "cb7 cbt cba", describe: (format) => `Mantel doesn't open ${format} comics. Repack it as CBZ.` },
  { extensions: "7z tar", kinds: BOOK_KINDS, describe: (format) => `Mantel doesn't open ${format} archives. Repack a comic as CBZ, or unpack the archive.` },
  { extensions: "7z zip rar tar", describe: (format) => `Mantel doesn't look inside ${format} archives in this library. Unpack it.` },
  { extensions: "mobi azw azw3 azw4 kfx prc pdb lit lrf fb2 chm kepub ibooks", describe: (format) => `Mantel doesn't read ${format} books. Convert it to EPUB.` },
  { extensions: "doc docx odt rtf", kinds: BOOK_KINDS, describe: (format) => `Mantel doesn't read ${format} documents. Convert it to EPUB or PDF.` },
  { extensions: "djvu djv xps", describe: (format) => `Mantel doesn't read ${format} documents. Convert it to PDF.` },
  { extensions: "aa aax aaxc m4p", describe: (format) => `${format} files are copy-protected, so Mantel can't play them.` },
  { extensions: "dng cr2 cr3 crw nef nrw arw srf sr2 raf orf rw2 rwl pef srw x3f 3fr iiq erf kdc dcr mrw gpr raw", describe: (format) => `Mantel doesn't develop RAW photos (${format}). Export it as JPEG.` },
  { extensions: "bmp jxl jp2 psd xcf tga exr svg hif mpo insp", kinds: ["images"], describe: (format) => `Mantel doesn't read ${format} images. Export it as JPEG or PNG.` },
  { extensions: `${AUDIO} ${OTHER_AUDIO}`, kinds: VIDEO_KINDS, describe: () => "Mantel doesn't play a separate audio file with a video. Add it to the video file as a track." },
  { extensions: OTHER_AUDIO, describe: (format) => `Mantel doesn't read ${format} audio files. Convert it to FLAC or M4A.` },
  { extensions: OTHER_VIDEO, describe: (format) => `Mantel doesn't read ${format} videos. Convert it to MKV or MP4.` },
  { extensions: "mp4 webm", kinds: AUDIO_KINDS, describe: (format) => `This library doesn't read ${format} files. Save its sound as M4A or Opus, or add the folder to a movie library.` },
  { extensions: VIDEO, describe: () => "This library doesn't show videos. Add the folder to a movie or series library too." },
  { extensions: AUDIO, describe: () => "This library doesn't play audio files. Add the folder to a music or audiobook library too." },
  { extensions: BOOKS, describe: () => "This library doesn't show books. Add the folder to a book or comic library too." },
];

const rulesByExtension = groupBy(
  RULES.flatMap((rule) => rule.extensions.split(" ").map((extension) => ({ ...rule, extension }))),
  ({ extension }) => extension,
);

/** For a file whose extension a library of `kind` doesn't read. Undefined if it isn't media, or is an extra such as "theme.mp3". */
export function describeUnsupportedFile(kind: LibraryKind, name: string): string | undefined {
  const extension = getExtension(name);
  const rule = rulesByExtension.get(extension)?.find(({ kinds }) => kinds?.includes(kind) ?? true);
  return rule && !isExtraFile(getStem(name)) ? rule.describe(extension.toUpperCase()) : undefined;
}

/** For a directory that the walk leaves out. Undefined unless it is a disc structure. */
export function describeUnsupportedDirectory(name: string): string | undefined {
  return DISC_DIRECTORY_PATTERN.test(name)
    ? "Mantel doesn't play Blu-ray or DVD folders. Copy the main title into one MKV file."
    : undefined;
}
