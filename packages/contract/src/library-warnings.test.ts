import { expect, test } from "vitest";
import { listLibraryWarnings } from "./library-warnings";

const MOVIES = { name: "Movies", kind: "movies", paths: ["/media/movies"] };

test.each([
  ["Films", "/media/movies 2", []],
  [" MOVIES", "/media/films", ["name"]],
  ["Films", "/media/movies", ["paths"]],
  ["Films", "/media/movies/kids", ["paths"]],
  ["Films", "/", ["paths"]],
])("a library %j at %s gets warnings for %j", (name, path, expectedFields) => {
  const warnings = listLibraryWarnings({ name, kind: "movies", paths: [path] }, [MOVIES]);

  expect(warnings.map(({ field }) => field)).toEqual(expectedFields);
});
