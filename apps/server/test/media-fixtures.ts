import { execFile } from "node:child_process";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import sharp from "sharp";
import { ZipFile } from "yazl";

export type FileContents = Record<string, string | Buffer>;

/** Keys are paths relative to `directory`. */
export async function writeFiles(directory: string, files: FileContents): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

async function encodeMedia(extension: string, ffmpegArguments: string[], inputFiles: FileContents = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), "mantel-fixture-"));
  try {
    await writeFiles(directory, inputFiles);
    await promisify(execFile)("ffmpeg", ["-v", "error", ...ffmpegArguments, `output.${extension}`], {
      cwd: directory,
    });
    return await readFile(path.join(directory, `output.${extension}`));
  } finally {
    await rm(directory, { recursive: true });
  }
}

let distinctCopyCount = 0;

/** Pads `content` to a size of its own, so that the scanner takes it for other content than any earlier copy. */
export function createDistinctCopy(content: Buffer) {
  return Buffer.concat([content, Buffer.alloc(++distinctCopyCount)]);
}

/** One second of a test pattern. */
export function createVideo(extension = "mkv", size = "64x36") {
  return encodeMedia(extension, ["-f", "lavfi", "-i", `testsrc=d=1:r=5:s=${size}`, "-pix_fmt", "yuv420p"]);
}

/** A tone, with ffmpeg's names for `tags`. */
export function createAudio(
  extension = "mp3",
  tags: Record<string, string> = {},
  options: { seconds?: number; cover?: Buffer } = {},
) {
  const { seconds = 1, cover } = options;
  const coverArguments = "-i cover.jpg -map 0 -map 1 -c:v copy -disposition:v attached_pic".split(" ");
  const tagArguments = Object.entries(tags).flatMap(([name, value]) => ["-metadata", `${name}=${value}`]);
  const inputArguments = ["-f", "lavfi", "-i", `sine=d=${seconds}`, ...(cover ? coverArguments : [])];
  return encodeMedia(extension, [...inputArguments, ...tagArguments], cover && { "cover.jpg": cover });
}

export function createImage(background = "teal", width = 60, height = 90) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg(...parameters: Parameters<typeof createImage>) {
  return createImage(...parameters)
    .jpeg()
    .toBuffer();
}

export function createZip(files: FileContents) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

/** A book of one content document, `text/one.xhtml`. `files` are relative to the package document. */
export function createEpub({ metadata = "", manifest = "", files = {} as FileContents } = {}) {
  return createZip({
    mimetype: "application/epub+zip",
    "META-INF/container.xml": `<container><rootfiles><rootfile full-path="book/content.opf"/></rootfiles></container>`,
    "book/content.opf": `<package xmlns:dc="http://purl.org/dc/elements/1.1/"><metadata>${metadata}</metadata>
      <manifest><item id="one" href="text/one.xhtml" media-type="application/xhtml+xml"/>${manifest}</manifest>
      <spine><itemref idref="one"/></spine></package>`,
    "book/text/one.xhtml": "<html><body><p>Once.</p></body></html>",
    ...Object.fromEntries(
      Object.entries(files).map(([name, content]) => [path.posix.join("book", name), content]),
    ),
  });
}

/** One page of 200 by 100 points, which by default reads "Hello". PDFium rebuilds the omitted cross-reference table. */
export function createPdf({
  text = "(Hello) Tj",
  font = "/Subtype/Type1/BaseFont/Helvetica",
  annotation = "",
} = {}) {
  const content = `BT /F1 24 Tf 20 40 Td ${text} ET`;
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    "<</Type/Pages/Kids[3 0 R]/Count 1>>",
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>/Annots[${annotation}]>>`,
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    `<</Type/Font${font}>>`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join("");
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R/Size 6>>\n%%EOF\n`);
}
