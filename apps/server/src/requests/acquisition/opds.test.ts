import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { writeFiles } from "../../../test/media-fixtures";
import { Reply, startFakeService } from "../../../test/plugins/fake-service";
import { approveNewRequest, enablePlugin } from "../../../test/plugins/plugin-actions";
import { startSuiteServer } from "../../../test/suite-server";
import { createFileStem } from "../../plugins/bundled/opds/import-file";

const server = await startSuiteServer();
const FILE_NAME = "Elin Marsh - Tides.epub";
const IMPORTED = { acquisition: { state: "imported" } };

const createFeed = (content) =>
  `<feed xmlns="http://www.w3.org/2005/Atom"><title>Shelf</title>${content}</feed>`;
const createEntry = (
  title,
  href = "../files/book",
) => `<entry><id>urn:${title}</id><title>${title}</title><author><name>Elin Marsh</name></author>
  <link rel="http://opds-spec.org/acquisition" type="application/epub+zip" href="${href}"/></entry>`;

async function startCatalog(routes = {}, existingFiles = {}) {
  const catalog = await startFakeService(
    {
      "GET /opds": createFeed(
        `<link rel="search" type="application/opensearchdescription+xml" href="opds/search.xml"/>`,
      ),
      "GET /opds/search.xml": `<OpenSearchDescription><Url type="application/atom+xml" template="/opds/find?q={searchTerms}&amp;p={startPage?}"/></OpenSearchDescription>`,
      "GET /opds/find": createFeed(createEntry("Tides")),
      "GET /files/book": "the download",
      ...routes,
    },
    { isAuthorized: ({ authorization }) => authorization === `Basic ${btoa("reader:secret")}` },
  );
  const booksDirectory = path.join(server.temporaryDirectory, randomUUID());
  await writeFiles(booksDirectory, { ".keep": "", ...existingFiles });
  await enablePlugin(server, "opds", {
    url: `${catalog.url}/opds`,
    username: "reader",
    password: "secret",
    booksDirectory,
  });
  return {
    async readImportedFiles() {
      const names = (await readdir(booksDirectory)).filter((name) => name !== ".keep");
      return Object.fromEntries(
        await Promise.all(
          names.map(async (name) => [name, await readFile(path.join(booksDirectory, name), "utf8")]),
        ),
      );
    },
  };
}

const listSuggestedTitles = async () =>
  (await server.admin.get("/api/request-suggestions?kind=ebook&q=tides")).body.map(({ title }) => title);
const requestBook = () => approveNewRequest(server, { title: "Tides", kind: "ebook" });

test("a search follows next links and series entries", async () => {
  await startCatalog({
    "GET /opds/find": createFeed(`<link rel="next" href="second"/>${createEntry("First")}`),
    "GET /opds/second": createFeed(
      `<entry><title>Series</title><link rel="subsection" type="application/atom+xml" href="/series"/></entry>`,
    ),
    "GET /series": createFeed(createEntry("In a series")),
  });

  expect(await listSuggestedTitles()).toEqual(["First", "In a series"]);
});

test("an OPDS 2.0 catalog is searched", async () => {
  const metadata = { title: "Shelf" };
  const publication = {
    metadata: { title: "Tides", author: [{ name: "Elin Marsh" }] },
    links: [{ rel: "download", type: "application/epub+zip", href: "/b" }],
  };
  await startCatalog({
    "GET /opds": { metadata, links: [{ rel: "search", href: "/opds/find{?query,title}", templated: true }] },
    "GET /opds/find": (query) => ({
      metadata,
      publications: query.get("query") === "tides" ? [publication] : [],
    }),
  });

  expect(await listSuggestedTitles()).toEqual(["Tides"]);
});

test("a search that answers 404 has no results", async () => {
  await startCatalog({ "GET /opds/find": new Reply(404) });

  await (await requestBook()).waitForRequest({ acquisition: { error: "OPDS finds nothing called “Tides”" } });
});

test.each([
  ["is saved under its author and title", {}, { [FILE_NAME]: "the download" }],
  [
    "never overwrites a file",
    { [FILE_NAME]: "mine" },
    { [FILE_NAME]: "mine", "Elin Marsh - Tides (2).epub": "the download" },
  ],
  ["isn't saved twice", { [FILE_NAME]: "the download" }, { [FILE_NAME]: "the download" }],
])("a download %s", async (_description, existingFiles, expectedFiles) => {
  const catalog = await startCatalog({}, existingFiles);

  await (await requestBook()).waitForRequest(IMPORTED);

  expect(await catalog.readImportedFiles()).toEqual(expectedFiles);
});

test("a file on another origin isn't fetched", async () => {
  const otherService = await startFakeService({}, { isAuthorized: () => true });
  await startCatalog({ "GET /opds/find": createFeed(createEntry("Tides", `${otherService.url}/book`)) });

  await (await requestBook()).waitForRequest({ acquisition: { state: "failed" } });

  expect(otherService.exchanges).toEqual([]);
});

test.each([
  ["../../etc/passwd", "etc passwd"],
  ["What? A: Story.", "What A Story"],
  ["...", "Untitled"],
  ["灯".repeat(100), "灯".repeat(66)],
])("the title %s gives the file name %s", (title, expectedStem) => {
  expect(createFileStem(title)).toBe(expectedStem);
});
