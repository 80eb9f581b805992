import { expect, test } from "vitest";
import { parseAudiobookshelfSidecar } from "./audiobookshelf";

test("an invalid chapter start is named", () => {
  const text = JSON.stringify({
    chapters: [
      { title: "One", start: 0 },
      { title: "Two", start: "soon" },
    ],
  });

  expect(() => parseAudiobookshelfSidecar(text)).toThrow("chapters.1.start is invalid");
});

test("a sidecar without chapters gives its metadata", () => {
  const sidecar = parseAudiobookshelfSidecar(JSON.stringify({ title: "Reeds", chapters: null }));

  expect(sidecar).toMatchObject({ metadata: { title: "Reeds" }, chapters: [] });
});
