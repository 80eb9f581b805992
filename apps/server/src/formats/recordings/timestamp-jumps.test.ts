import fc from "fast-check";
import { expect, test } from "vitest";
import { CLOCK_PERIOD_SECONDS } from "./mpeg-timestamps";
import { findTimestampJumps } from "./timestamp-jumps";

const FRAME_SECONDS = 0.04;
const AUDIO_LAG_SECONDS = 0.4;

/** A recording whose bitrate varies fourfold between scenes. Each stretch is its first timestamp and its length. */
function createRecording(stretches, frameBytes = 20_000) {
  const packets = [];
  const startOffsets = [];
  let offset = 0;
  for (const [startSeconds, durationSeconds] of stretches) {
    startOffsets.push(offset);
    for (let frame = 0; frame < durationSeconds / FRAME_SECONDS; frame += 1) {
      const seconds = (startSeconds + frame * FRAME_SECONDS) % CLOCK_PERIOD_SECONDS;
      packets.push({ offset, seconds, isReference: true });
      packets.push({ offset: offset + 188, seconds: seconds - AUDIO_LAG_SECONDS, isReference: false });
      offset += Math.round(frameBytes * (1 + 0.6 * Math.sin(frame / 170)));
    }
  }
  return { packets, startOffsets, sizeBytes: offset };
}

async function searchRecording({ packets, sizeBytes }) {
  let readBytes = 0;
  const findIndex = (offset, low = 0, high = packets.length) => {
    const middle = (low + high) >> 1;
    if (low === high) return low;
    return packets[middle].offset < offset
      ? findIndex(offset, middle + 1, high)
      : findIndex(offset, low, middle);
  };
  const file = { readBytes: async (_offset, length) => ({ length }) };
  const jumps = await findTimestampJumps(file, sizeBytes, ({ length }, offset) => {
    readBytes += length;
    return packets.slice(findIndex(offset), findIndex(offset + length));
  });
  return { jumps, readShare: readBytes / sizeBytes };
}

test("a continuous hour has no jump, and less than 1% of it is read", async () => {
  const { jumps, readShare } = await searchRecording(createRecording([[1000, 3600]]));

  expect(jumps).toEqual([]);
  expect(readShare).toBeLessThan(0.01);
});

test("a wrap of the clock is no jump", async () => {
  const { jumps } = await searchRecording(createRecording([[CLOCK_PERIOD_SECONDS - 100, 300]]));

  expect(jumps).toEqual([]);
});

test("each jump of a minute or more is found at its byte", async () => {
  const step = fc.tuple(
    fc.integer({ min: 60, max: 5000 }),
    fc.constantFrom(1, -1),
    fc.integer({ min: 120, max: 600 }),
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 5 }), async (steps) => {
    const stretches = [[40_000, 300]];
    for (const [jumpSeconds, direction, durationSeconds] of steps)
      stretches.push([stretches.at(-1)[0] + stretches.at(-1)[1] + direction * jumpSeconds, durationSeconds]);
    const recording = createRecording(stretches);

    const { jumps } = await searchRecording(recording);

    expect(jumps).toEqual(
      recording.startOffsets.slice(1).map((offset) => ({ endOffset: offset, resumeOffset: offset })),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test("a forward jump is found in a file of few samples that also jumps back", async () => {
  const stretches = [500, 100, 500].map((startSeconds) => [startSeconds, 10]);

  const { jumps } = await searchRecording(createRecording(stretches, 400));

  expect(jumps).toHaveLength(2);
});

test("audio from before a jump that is muxed after it belongs to no stretch", async () => {
  const recording = createRecording([
    [1000, 60],
    [5000, 60],
  ]);
  const jumpIndex = recording.packets.findIndex(({ offset }) => offset === recording.startOffsets[1]);
  recording.packets[jumpIndex + 3].seconds = 1059.7;

  const { jumps } = await searchRecording(recording);

  expect(jumps).toEqual([
    { endOffset: recording.startOffsets[1], resumeOffset: recording.packets[jumpIndex + 4].offset },
  ]);
});
