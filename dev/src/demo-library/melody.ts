import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";

const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9, 12, 14, 16];
const BASS_SEMITONES = [0, -3, -7, -5];
const BEATS_PER_BAR = 8;
const NOTE_SECONDS = 2.5;

interface MelodyOptions {
  /** The same seed always gives the same melody. */
  seed: string;
  sampleRate: number;
  barCount: number;
  sampleCount: number;
}

/** Adds a decaying, bell-like note. Its tail wraps to the start, so `samples` loops without a click. */
function addNote(samples: Float32Array, sampleRate: number, startIndex: number, semitone: number): void {
  const phaseStep = (2 * Math.PI * 261.63 * 2 ** (semitone / 12)) / sampleRate;
  const decayPerSample = Math.exp(-2.6 / sampleRate);
  let envelope = 1;
  for (let offset = 0; offset < NOTE_SECONDS * sampleRate; offset++) {
    const attack = Math.min(1, offset / (0.008 * sampleRate));
    const tone = Math.sin(offset * phaseStep) + 0.3 * envelope * Math.sin(2 * offset * phaseStep);
    const index = (startIndex + offset) % samples.length;
    samples[index] = (samples[index] ?? 0) + 0.14 * attack * envelope * tone;
    envelope *= decayPerSample;
  }
}

function synthesizeMelody({ seed, sampleRate, barCount, sampleCount }: MelodyOptions): Float32Array {
  const beatCount = barCount * BEATS_PER_BAR;
  const randomBytes = createHash("shake256", { outputLength: beatCount + 1 })
    .update(seed)
    .digest();
  const keySemitone = (randomBytes.readUInt8(beatCount) % 7) - 2;
  const samples = new Float32Array(sampleCount);
  let degree = 3;
  for (let beat = 0; beat < beatCount; beat++) {
    const startIndex = Math.round((beat * sampleCount) / beatCount);
    const randomByte = randomBytes.readUInt8(beat);
    if (beat % 4 === 0) {
      const bassSemitone = BASS_SEMITONES[Math.floor(beat / BEATS_PER_BAR) % BASS_SEMITONES.length] ?? 0;
      addNote(samples, sampleRate, startIndex, keySemitone + bassSemitone - 12);
    }
    const isRest = beat % 2 === 1 && randomByte > 150;
    if (isRest) continue;
    degree = Math.abs(degree + (randomByte % 5) - 2) % PENTATONIC_SEMITONES.length;
    addNote(samples, sampleRate, startIndex, keySemitone + (PENTATONIC_SEMITONES[degree] ?? 0));
  }
  return samples;
}

/** Writes raw mono samples to `outputPath`, and returns the ffmpeg arguments that read them. */
export async function writeMelody(outputPath: string, options: MelodyOptions): Promise<string[]> {
  await writeFile(outputPath, synthesizeMelody(options));
  return ["-f", "f32le", "-ar", String(options.sampleRate), "-ac", "1", "-i", outputPath];
}
