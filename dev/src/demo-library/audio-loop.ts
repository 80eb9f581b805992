import { randomUUID } from "node:crypto";
import path from "node:path";
import { runFfmpeg } from "./files";
import { writeMelody } from "./melody";

// A low sample rate means few packets, and copying packets is what a long file costs.
const SAMPLE_RATE = 12_000;
const LOOP_SECONDS = 16;

/** Encodes a short melody, and returns the ffmpeg arguments that read it in an endless loop. */
export async function encodeAudioLoop(temporaryDirectory: string, seed: string): Promise<string[]> {
  const basePath = path.join(temporaryDirectory, randomUUID());
  const melodyInput = await writeMelody(`${basePath}.raw`, {
    seed,
    sampleRate: SAMPLE_RATE,
    barCount: 4,
    sampleCount: SAMPLE_RATE * LOOP_SECONDS,
  });
  await runFfmpeg(melodyInput, ["-c:a", "aac", "-b:a", "12k", `${basePath}.aac`]);
  return ["-stream_loop", "-1", "-i", `${basePath}.aac`];
}
