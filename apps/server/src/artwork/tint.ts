const HUE_BUCKET_COUNT = 12;
/** Lets a grey image resolve to its average grey. */
const BASE_WEIGHT = 0.0001;

function getHueBucket(red: number, green: number, blue: number): number {
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return (Math.round((angle / (2 * Math.PI)) * HUE_BUCKET_COUNT) + HUE_BUCKET_COUNT) % HUE_BUCKET_COUNT;
}

/** The mean colour of the hue with the most chroma in `rgbaPixels`, as `#rrggbb`. */
export function calculateTint(rgbaPixels: Buffer): string {
  const buckets = Array.from({ length: HUE_BUCKET_COUNT }, () => ({ weight: 0, red: 0, green: 0, blue: 0 }));
  for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
    const red = rgbaPixels.readUInt8(offset);
    const green = rgbaPixels.readUInt8(offset + 1);
    const blue = rgbaPixels.readUInt8(offset + 2);
    const chroma = (Math.max(red, green, blue) - Math.min(red, green, blue)) / 255;
    const weight = chroma ** 2 + BASE_WEIGHT;
    const bucket = buckets[getHueBucket(red, green, blue)];
    if (!bucket) continue;
    bucket.weight += weight;
    bucket.red += red * weight;
    bucket.green += green * weight;
    bucket.blue += blue * weight;
  }
  const { weight, red, green, blue } = buckets.reduce((best, bucket) =>
    bucket.weight > best.weight ? bucket : best,
  );
  return `#${Buffer.from([red, green, blue].map((sum) => Math.round(sum / weight))).toString("hex")}`;
}
