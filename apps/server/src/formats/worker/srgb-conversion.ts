import type { Bitmap } from "./bitmap";
import type { ColorDescription } from "./heif-color";

/** Rows of RGBA samples. */
export interface SourcePixels {
  width: number;
  height: number;
  data: Uint8Array | Uint16Array;
  bitDepth: number;
}

type Matrix = [number, number, number, number, number, number, number, number, number];

const PQ_TRANSFER = 16;
const HLG_TRANSFER = 18;
const SRGB: ColorDescription = { primaries: 1, transfer: 13 };
const IDENTITY: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];
/** From linear light to BT.709's primaries, by the code point of the primaries: BT.2020 and Display P3. */
const PRIMARIES_MATRICES: Record<number, Matrix> = {
  9: [1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187],
  12: [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983],
};
/** The luminance of diffuse white in HDR (ITU-R BT.2408), which becomes 1. */
const REFERENCE_WHITE_NITS = 203;
const HLG_PEAK_NITS = 1000;
const HLG_SYSTEM_GAMMA = 1.2;
/** Light up to this is kept. Everything above it is compressed into the rest of the range. */
const KNEE = 0.6;
/** The gamma that BT.2408 assumes for SDR, as tone-mapped video does. */
const DISPLAY_GAMMA = 2.4;
const ENCODING_STEP_COUNT = 65_535;

/** SMPTE ST 2084. */
function decodePq(signal: number): number {
  const power = signal ** (1 / 78.84375);
  const nits =
    10_000 * (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578125);
  return nits / REFERENCE_WHITE_NITS;
}

/** ITU-R BT.2100. The result is scene light, of at most 1. */
function decodeHlg(signal: number): number {
  return signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
}

/** The factor from HLG's scene light to display light. */
function calculateHlgGain(red: number, green: number, blue: number): number {
  const luminance = Math.max(0, 0.2126 * red + 0.7152 * green + 0.0722 * blue);
  return (HLG_PEAK_NITS * luminance ** (HLG_SYSTEM_GAMMA - 1)) / REFERENCE_WHITE_NITS;
}

function decodeSrgb(signal: number): number {
  return signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;
}

function encodeSrgb(light: number): number {
  return light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;
}

function encodeGamma(light: number): number {
  return light ** (1 / DISPLAY_GAMMA);
}

/** One factor for all channels, which keeps the hue. */
function calculateToneMapGain(peak: number): number {
  if (peak <= KNEE) return 1;
  const excess = peak - KNEE;
  return (KNEE + ((1 - KNEE) * excess) / (excess + 1 - KNEE)) / peak;
}

export function isHdr({ transfer }: ColorDescription): boolean {
  return transfer === PQ_TRANSFER || transfer === HLG_TRANSFER;
}

/** Converts wide-gamut and HDR pixels. Those without a `description` are sRGB already. */
export function convertToSrgb({ width, height, data, bitDepth }: SourcePixels, description = SRGB): Bitmap {
  const matrix = PRIMARIES_MATRICES[description.primaries];
  const needsToneMap = isHdr(description);
  if (!matrix && !needsToneMap && data instanceof Uint8Array) return { width, height, data };
  const maximumSignal = 2 ** bitDepth - 1;
  const decodeHdr = description.transfer === PQ_TRANSFER ? decodePq : decodeHlg;
  const [decodeSignal, encodeLight] = needsToneMap ? [decodeHdr, encodeGamma] : [decodeSrgb, encodeSrgb];
  const lights = Float64Array.from({ length: maximumSignal + 1 }, (_, signal) =>
    decodeSignal(signal / maximumSignal),
  );
  const signals = Uint8ClampedArray.from(
    { length: ENCODING_STEP_COUNT + 1 },
    (_, step) => 255 * encodeLight(step / ENCODING_STEP_COUNT),
  );
  const readLight = (offset: number): number => lights[data[offset] ?? 0] ?? 0;
  const getSignal = (light: number): number =>
    signals[Math.round(Math.min(1, Math.max(0, light)) * ENCODING_STEP_COUNT)] ?? 0;

  const output = new Uint8Array(data.length);
  const weights = matrix ?? IDENTITY;
  for (let offset = 0; offset < data.length; offset += 4) {
    const sourceRed = readLight(offset);
    const sourceGreen = readLight(offset + 1);
    const sourceBlue = readLight(offset + 2);
    const red = weights[0] * sourceRed + weights[1] * sourceGreen + weights[2] * sourceBlue;
    const green = weights[3] * sourceRed + weights[4] * sourceGreen + weights[5] * sourceBlue;
    const blue = weights[6] * sourceRed + weights[7] * sourceGreen + weights[8] * sourceBlue;
    const displayGain = description.transfer === HLG_TRANSFER ? calculateHlgGain(red, green, blue) : 1;
    const gain = needsToneMap
      ? displayGain * calculateToneMapGain(displayGain * Math.max(red, green, blue))
      : 1;
    output[offset] = getSignal(gain * red);
    output[offset + 1] = getSignal(gain * green);
    output[offset + 2] = getSignal(gain * blue);
    output[offset + 3] = (255 * (data[offset + 3] ?? 0)) / maximumSignal;
  }
  return { width, height, data: output };
}
