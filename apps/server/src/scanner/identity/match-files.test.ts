import { expect, test } from "vitest";
import { matchFiles } from "./match-files";

/** "path=content", then "!" (missing), "?" (damaged) or "#" (inaccessible). A row's natural key is its path. */
function parseFiles(text) {
  return text
    .split(" ")
    .filter(Boolean)
    .map((id) => {
      const [, relativePath, contentHash, mark] = /^(.+)=(\w*)([!?#]?)$/.exec(id);
      const status = { "!": "missing", "?": "unreadable", "#": "unreadable" }[mark] ?? "indexed";
      const location = { libraryId: "library", rootPath: "/root", relativePath };
      return {
        ...location,
        id,
        itemId: id,
        naturalKey: relativePath,
        contentHash: contentHash || null,
        status,
        isDamaged: mark === "?",
      };
    });
}

test.each([
  ["a rename", "b=1", "a=1", "", ["a=1"]],
  ["a swap", "a=2 b=1", "a=1 b=2", "", ["b=2", "a=1"]],
  ["a renumbering", "e2=1 e3=2", "e1=1 e2=2", "", ["e1=1", "e2=2"]],
  ["a renumbering with a new first file", "e1=9 e2=1", "e1=1", "", [undefined, "e1=1"]],
  ["a rename over another file", "b=1", "a=1 b=2", "", ["a=1"]],
  ["an upgrade at the same path", "a=9", "a=1", "", ["a=1"]],
  ["an upgrade at the path of a missing file", "a=9", "a=1!", "", ["a=1!"]],
  ["a copy of another work over a file", "a=2", "a=1", "b=2", [undefined]],
  ["a copy over a damaged file", "a=2", "a=1?", "b=2", ["a=1?"]],
  ["a copy of another work over an inaccessible file", "a=2", "a=1#", "b=2", [undefined]],
  ["a copy beside its original", "b=1 a=1", "a=1", "", [undefined, "a=1"]],
  ["a file that can't be read", "a=", "a=1", "", ["a=1"]],
  ["a rename that leaves an unreadable file behind", "a= b=1", "a=1", "", [undefined, "a=1"]],
  ["two files that can't be read", "b=", "a=", "", [undefined]],
  ["a move of identical files", "new/b=1 new/a=1", "old/a=1 old/b=1", "", ["old/b=1", "old/a=1"]],
  ["a rename while an identical file is missing", "c=1", "a=1! b=1", "", ["b=1"]],
  ["the return of a missing file under another name", "b=1", "a=1!", "", ["a=1!"]],
])("%s", (_name, found, candidates, otherRows, expectedIds) => {
  const foundFiles = parseFiles(found);

  const matches = matchFiles(foundFiles, parseFiles(candidates), parseFiles(otherRows));

  expect(foundFiles.map((file) => matches.get(file)?.id)).toEqual(expectedIds);
});

test("new content at the path of a replaced file doesn't match while that file's item moves", () => {
  const foundFiles = parseFiles("a.avi=9 b.mkv=2");
  const candidates = parseFiles("a.avi=1! a.mkv=2").map((row) => ({ ...row, itemId: "a" }));

  expect([...matchFiles(foundFiles, candidates, [])]).toEqual([[foundFiles[1], candidates[1]]]);
});
