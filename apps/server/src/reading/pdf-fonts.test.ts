import { spawnSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { beforeEach, expect, test, vi } from "vitest";
import { createPdf } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";

const PAGE_WIDTH = 400;
const PAGE_HEIGHT = 200;

function createUnembeddedFont(encoding, ordering) {
  return `/Subtype/Type0/BaseFont/Absent/Encoding/${encoding}/DescendantFonts[<</Type/Font/Subtype/CIDFontType0
    /BaseFont/Absent/CIDSystemInfo<</Registry(Adobe)/Ordering(${ordering})/Supplement 2>>
    /FontDescriptor<</Type/FontDescriptor/FontName/Absent/Flags 6/Ascent 880/Descent -120>>>>]`;
}

const JAPANESE_FONT = createUnembeddedFont("UniJIS-UCS2-H", "Japan1");
const KOREAN_FONT = createUnembeddedFont("UniKS-UCS2-H", "Korea1");
const installedFontPath = String(spawnSync("fc-list", ["--format=%{file}\n", ":lang=ja"]).stdout ?? "").split(
  "\n",
)[0];

const server = await startSuiteServer();
const { admin, anonymous } = server;
const fontConfigPath = path.join(server.temporaryDirectory, "fonts.conf");
// Decode threads copy the environment when they start, which is during the scan.
vi.stubEnv("FONTCONFIG_FILE", fontConfigPath);

function setFontDirectory(directory) {
  const cacheDirectory = path.join(server.temporaryDirectory, "font-cache");
  return writeFile(
    fontConfigPath,
    `<fontconfig><dir>${directory}</dir><cachedir>${cacheDirectory}</cachedir></fontconfig>`,
  );
}

const removeFonts = () => setFontDirectory(path.join(server.temporaryDirectory, "no-fonts"));
const installFont = () => setFontDirectory(path.dirname(installedFontPath));

await removeFonts();
beforeEach(removeFonts);

// A decode thread keeps a font that it has loaded, so the tests that need a font to stay missing use Korean.
const library = await scanFiles(server, "books", {
  "Japanese.pdf": createPdf({ text: "<66254FEE7F85> Tj", font: JAPANESE_FONT }),
  "Korean.pdf": createPdf({ text: "<D55CAE00> Tj", font: KOREAN_FONT }),
  "Invisible.pdf": createPdf({ text: "3 Tr <D55CAE00> Tj", font: KOREAN_FONT }),
  "Latin.pdf": createPdf({ text: "<00480069> Tj", font: KOREAN_FONT }),
});

async function getManifest(name) {
  return (await admin.get(`/api/items/${(await library.getFile(name)).itemId}/reading`)).body;
}

async function getFirstPage(name) {
  const { urlTemplate } = (await getManifest(name)).pages;
  const { body, headers } = await anonymous.get(`${urlTemplate.replace("{index}", "0")}&width=${PAGE_WIDTH}`);
  const { data, info } = await sharp(body).greyscale().raw().toBuffer({ resolveWithObject: true });
  return {
    hasNotice: info.height > PAGE_HEIGHT,
    hasText: data.some((value) => value < 128),
    isImmutable: headers.get("cache-control").includes("immutable"),
  };
}

test("a page whose font is missing has a notice, and isn't immutable", async () => {
  expect(await getFirstPage("Korean.pdf")).toEqual({ hasNotice: true, hasText: true, isImmutable: false });
});

test.each(["Invisible.pdf", "Latin.pdf"])("%s names a missing font but needs no notice", async (name) => {
  expect(await getFirstPage(name)).toMatchObject({ hasNotice: false, isImmutable: true });
});

test("a page whose font is missing still gives its text", async () => {
  const { itemId } = await library.getFile("Korean.pdf");

  expect((await admin.get(`/api/items/${itemId}/pages/0/text`)).body).toEqual({ text: "한글" });
});

test("a page whose font is missing is no cover", async () => {
  const { artworkUrl } = await library.getItemOfFile("Korean.pdf");

  expect((await anonymous.get(artworkUrl)).status).toBe(422);
});

test.runIf(installedFontPath)("installing a font changes a PDF's revision", async () => {
  const { revision } = await getManifest("Japanese.pdf");

  await installFont();

  expect((await getManifest("Japanese.pdf")).revision).not.toBe(revision);
});

test.runIf(installedFontPath)("a page that had a notice renders once the font is installed", async () => {
  expect((await getFirstPage("Japanese.pdf")).hasNotice).toBe(true);

  await installFont();

  expect(await getFirstPage("Japanese.pdf")).toEqual({ hasNotice: false, hasText: true, isImmutable: true });
});
