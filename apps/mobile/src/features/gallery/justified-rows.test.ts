import { justifyRows } from "./justified-rows";

const OPTIONS = { width: 390, targetHeight: 160, gap: 2 };
const photos = Array.from({ length: 500 }, (_, index) => ({
  aspectRatio: [1.5, 0.67, 1, 8, 0.1, 1.78, 1.33][index % 7],
}));

test("every row but the last fills the width", () => {
  for (const { tiles } of justifyRows(photos, OPTIONS).slice(0, -1)) {
    expect(tiles.reduce((sum, { width }) => sum + width + OPTIONS.gap, -OPTIONS.gap)).toBeCloseTo(
      OPTIONS.width,
    );
  }
});

test("photos keep their order", () => {
  expect(justifyRows(photos, OPTIONS).flatMap(({ tiles }) => tiles.map(({ photo }) => photo))).toEqual(
    photos,
  );
});

test("a single portrait isn't stretched across the width", () => {
  expect(justifyRows([{ aspectRatio: 0.67 }], OPTIONS)[0].height).toBe(OPTIONS.targetHeight);
});
