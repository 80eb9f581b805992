import { createHash } from "node:crypto";
import { constants, createReadStream, createWriteStream } from "node:fs";
import { copyFile, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

const MAXIMUM_FILE_BYTES = 4 * 1024 ** 3;
/** Leaves room for a number and an extension within the usual limit of 255 bytes. */
const MAXIMUM_STEM_BYTES = 200;

/** Removes what a path separator, Windows or an SMB share would misread, and a leading dot, which hides a file. */
export function createFileStem(name: string): string {
  const safeName = name
    .replace(/[\p{Cc}/\\:*?"<>|]+/gu, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  const truncatedName = new TextDecoder().decode(Buffer.from(safeName).subarray(0, MAXIMUM_STEM_BYTES), {
    stream: true,
  });
  return truncatedName.replace(/[. ]+$/, "") || "Untitled";
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(filePath), hash);
  return hash.digest("hex");
}

async function writeBody(
  response: Response,
  filePath: string,
  reportPercent: (percent: number) => void,
): Promise<void> {
  const expectedBytes = Number(response.headers.get("content-length"));
  async function* readChunks(): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
      byteCount += chunk.length;
      if (Math.max(byteCount, expectedBytes) > MAXIMUM_FILE_BYTES)
        throw new Error("The file is larger than 4 GB");
      if (expectedBytes > 0) reportPercent((byteCount / expectedBytes) * 100);
      yield chunk;
    }
    if (byteCount === 0) throw new Error("The file is empty");
  }
  await pipeline(readChunks, createWriteStream(filePath));
}

/** Never replaces a file: a taken name gets a number, unless that file is this very download. Returns the name. */
export async function importFile(
  response: Response,
  target: { directory: string; stem: string; extension: string },
  reportPercent: (percent: number) => void,
): Promise<string> {
  const { directory, stem, extension } = target;
  // Scans ignore a hidden file, and a retry after a crash reuses the name.
  const temporaryPath = path.join(directory, `.${stem}.mantel-download`);
  try {
    await writeBody(response, temporaryPath, reportPercent);
    for (let copyNumber = 1; ; copyNumber += 1) {
      const fileName = `${stem}${copyNumber > 1 ? ` (${copyNumber})` : ""}.${extension}`;
      const filePath = path.join(directory, fileName);
      try {
        await copyFile(temporaryPath, filePath, constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE);
        return fileName;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== "EEXIST") throw error;
        if ((await hashFile(filePath)) === (await hashFile(temporaryPath))) return fileName;
      }
    }
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
