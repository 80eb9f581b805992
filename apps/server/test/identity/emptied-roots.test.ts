import { mkdtemp, rename } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { createScannedLibrary, waitForScan } from "../libraries";
import { createDistinctCopy, createJpeg, createVideo } from "../media-fixtures";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";

const server = await startSuiteServer();
const { admin } = server;
const [video, photo] = await Promise.all([createVideo(), createJpeg()]);

test.each([
  ["source", "target"],
  ["target", "source"],
])(
  "a root's last file keeps its item in another library when the %s is scanned before the %s",
  async (...order) => {
    const source = await scanFiles(server, "movies", { "A (2001).mkv": createDistinctCopy(video) });
    const target = await scanFiles(server, "movies", { "B (2002).mkv": createDistinctCopy(video) });
    const { itemId } = await source.getFile("A (2001).mkv");
    await rename(path.join(source.rootPath, "A (2001).mkv"), path.join(target.rootPath, "A (2001).mkv"));

    for (const name of order) await { source, target }[name].rescan();
    await waitForScan(admin, source.id);

    expect(await target.getFile("A (2001).mkv")).toMatchObject({ itemId });
  },
);

test("a root's last file keeps its item in another root of the library", async () => {
  const library = await scanFiles(server, "images", { "Trip/a.jpg": createDistinctCopy(photo) });
  const { itemId } = await library.getFile("Trip/a.jpg");
  const rootPath = await mkdtemp(path.join(server.temporaryDirectory, "root-"));
  await admin.patch(`/api/admin/libraries/${library.id}`, { paths: [library.rootPath, rootPath] });
  await waitForScan(admin, library.id);
  await rename(path.join(library.rootPath, "Trip"), path.join(rootPath, "Trip"));

  await library.rescan();

  expect(await library.getFile("Trip/a.jpg")).toMatchObject({ itemId, rootPath });
});

test("an empty root fails its scan although one of its two files has a copy elsewhere", async () => {
  const content = createDistinctCopy(photo);
  const library = await scanFiles(server, "images", {
    "Trip/a.jpg": content,
    "Trip/b.jpg": createDistinctCopy(photo),
  });
  await scanFiles(server, "images", { "a.jpg": content });
  await library.remove("Trip");

  expect(await library.rescan()).toMatchObject({ status: "failed", missingFileCount: 0 });
});

test("an empty root fails its scan although another library lists the same files", async () => {
  const library = await scanFiles(server, "images", { "Trip/a.jpg": createDistinctCopy(photo) });
  await createScannedLibrary(admin, "images", path.join(library.rootPath, "Trip"));
  await library.remove("Trip");

  expect(await library.rescan()).toMatchObject({ status: "failed", missingFileCount: 0 });
});

test("an empty root fails its scan although its files were copied from another library", async () => {
  const content = createDistinctCopy(photo);
  await scanFiles(server, "images", { "a.jpg": content });
  const library = await scanFiles(server, "images", { "Trip/a.jpg": content });
  await library.remove("Trip");

  expect(await library.rescan()).toMatchObject({ status: "failed", missingFileCount: 0 });
});
