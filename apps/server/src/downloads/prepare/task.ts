import { randomUUID } from "node:crypto";
import { stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { DownloadRequest } from "@mantel/contract/downloads";
import type { ItemRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import { createDigest } from "../../utilities/digest";
import type { PreparedFile } from "../schema";

export interface PreparationTask {
  context: ServerContext;
  item: ItemRow;
  request: DownloadRequest;
  /** Exists, and is empty at the start. */
  outputDirectory: string;
  abortSignal: AbortSignal;
  /** From 0 to 1. */
  reportFraction: (fraction: number) => void;
}

type OutputFile = Pick<PreparedFile, "name" | "sizeBytes">;

/** Named after its content, so that a device fetches a cover once for a whole album. */
export async function writeOutputBytes(
  { outputDirectory }: PreparationTask,
  bytes: Buffer,
  extension: string,
): Promise<OutputFile> {
  const name = `${createDigest(bytes)}.${extension}`;
  await writeFile(join(outputDirectory, name), bytes);
  return { name, sizeBytes: bytes.length };
}

/** Named at random, because another run of an encoder may give other bytes. */
export async function writeOutputFile(
  { outputDirectory }: PreparationTask,
  extension: string,
  write: (outputPath: string) => Promise<void>,
): Promise<OutputFile> {
  const name = `${randomUUID()}.${extension}`;
  const outputPath = join(outputDirectory, name);
  await write(outputPath);
  return { name, sizeBytes: (await stat(outputPath)).size };
}
