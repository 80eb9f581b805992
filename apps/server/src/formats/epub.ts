import { posix } from "node:path";
import { unescape } from "node:querystring";
import { findEntry, readTextEntry, withArchive, type Archive } from "./archive";
import { LIMITS, UnreadableFileError } from "./limits";
import type { ChapterEntry, Metadata } from "./metadata";
import { getNamedMeta, getOpfMetadata } from "./opf";
import { getChildren, getDescendants, getText, parseXml, type XmlElement } from "./xml";

export interface ManifestItem {
  id: string;
  /** Relative to the archive root, and percent-decoded. */
  path: string;
  mediaType: string;
  properties: string[];
}

export interface EpubPackage {
  opf: XmlElement;
  manifest: ManifestItem[];
  /** The content documents in reading order. */
  spine: ManifestItem[];
}

export interface EpubDescription {
  metadata: Metadata;
  chapters: ChapterEntry[];
  coverEntryName: string | undefined;
}

/** Resolves `href` against the document at `basePath`, keeping its fragment. */
function resolveHref(basePath: string, href: string): string {
  const [, path = "", fragment = ""] = /^([^#]*)(#.*)?$/s.exec(href.trim()) ?? [];
  if (path === "") return basePath + fragment;
  return posix.resolve("/", posix.dirname(basePath), unescape(path)).slice(1) + fragment;
}

async function readDocument(archive: Archive, path = "", dialect?: "html"): Promise<XmlElement | undefined> {
  const entry = findEntry(archive, path);
  return entry && parseXml(await readTextEntry(archive, entry), dialect);
}

export async function readEpubPackage(archive: Archive): Promise<EpubPackage> {
  const container = await readDocument(archive, "META-INF/container.xml");
  const opfPath = resolveHref(
    "",
    getDescendants(container, "rootfile")[0]?.attributes.get("full-path") ?? "",
  );
  const opf = await readDocument(archive, opfPath);
  if (!opf) throw new UnreadableFileError("The EPUB has no package document");

  const manifest = getDescendants(opf, "item").map(({ attributes }) => ({
    id: attributes.get("id") ?? "",
    path: resolveHref(opfPath, attributes.get("href") ?? ""),
    mediaType: attributes.get("media-type") ?? "",
    properties: attributes.get("properties")?.split(/\s+/) ?? [],
  }));
  const itemsById = new Map(manifest.map((item) => [item.id, item]));
  const spine = getDescendants(opf, "itemref").flatMap(
    ({ attributes }) => itemsById.get(attributes.get("idref") ?? "") ?? [],
  );
  if (spine.length === 0) throw new UnreadableFileError("The EPUB's spine lists no content");
  return { opf, manifest, spine };
}

/** encryption.xml also lists obfuscated fonts, which aren't DRM; encrypted content documents are. */
async function refuseDrm(archive: Archive, { spine }: EpubPackage): Promise<void> {
  const references = getDescendants(
    await readDocument(archive, "META-INF/encryption.xml"),
    "cipherreference",
  );
  const encryptedPaths = new Set(
    references.map(({ attributes }) => resolveHref("", attributes.get("uri") ?? "")),
  );
  if (spine.some(({ path }) => encryptedPaths.has(path))) {
    throw new UnreadableFileError("The EPUB is protected by DRM");
  }
}

function listNavEntries(parent: XmlElement | undefined, basePath: string, depth: number): ChapterEntry[] {
  const listItems = getChildren(parent, "ol").flatMap((list) => getChildren(list, "li"));
  return listItems.flatMap((listItem) => {
    const label = getChildren(listItem).find(({ name }) => name !== "ol");
    // A heading without a link of its own leads to its first child.
    const href = getDescendants(listItem, "a")[0]?.attributes.get("href");
    const entry = { title: getText(label), depth, textLocator: href && resolveHref(basePath, href) };
    return [entry, ...listNavEntries(listItem, basePath, depth + 1)];
  });
}

function listNcxEntries(parent: XmlElement | undefined, basePath: string, depth: number): ChapterEntry[] {
  return getChildren(parent, "navpoint").flatMap((point) => {
    const href = getChildren(point, "content")[0]?.attributes.get("src");
    const title = getText(getChildren(point, "navlabel")[0]);
    const entry = { title, depth, textLocator: href && resolveHref(basePath, href) };
    return [entry, ...listNcxEntries(point, basePath, depth + 1)];
  });
}

async function readTableOfContents(archive: Archive, { manifest }: EpubPackage): Promise<ChapterEntry[]> {
  const navPath = manifest.find(({ properties }) => properties.includes("nav"))?.path ?? "";
  const navs = getDescendants(await readDocument(archive, navPath, "html"), "nav");
  const nav = navs.find(({ attributes }) => /\btoc\b/.test(attributes.get("type") ?? "")) ?? navs[0];
  const navEntries = listNavEntries(nav, navPath, 0);
  if (navEntries.length > 0) return navEntries;

  const ncxPath =
    manifest.find(({ path, mediaType }) => /ncx/.test(mediaType) || /\.ncx$/i.test(path))?.path ?? "";
  return listNcxEntries(getDescendants(await readDocument(archive, ncxPath), "navmap")[0], ncxPath, 0);
}

/** Leaves out the entries whose link doesn't resolve. */
async function readChapters(archive: Archive, epub: EpubPackage): Promise<ChapterEntry[]> {
  const entryNames = new Set(archive.entries.map(({ name }) => name.normalize().toLowerCase()));
  const entries = await readTableOfContents(archive, epub);
  return entries
    .filter(({ textLocator = "" }) =>
      entryNames.has(textLocator.replace(/#.*/s, "").normalize().toLowerCase()),
    )
    .slice(0, LIMITS.chapterCount);
}

async function findCoverEntryName(archive: Archive, epub: EpubPackage): Promise<string | undefined> {
  const images = epub.manifest.filter(({ mediaType }) => mediaType.startsWith("image/"));
  const coverId = getNamedMeta(epub.opf, "cover");
  const cover =
    images.find(({ properties }) => properties.includes("cover-image")) ??
    images.find(({ id }) => id === coverId) ??
    images.find(({ id, path }) => /cover/i.test(id + posix.basename(path)));
  if (cover) return findEntry(archive, cover.path)?.name;

  const firstPagePath = epub.spine[0]?.path ?? "";
  if (images.some(({ path }) => path === firstPagePath)) return findEntry(archive, firstPagePath)?.name;
  const firstPage = await readDocument(archive, firstPagePath);
  const href =
    getDescendants(firstPage, "img")[0]?.attributes.get("src") ??
    getDescendants(firstPage, "image")[0]?.attributes.get("href");
  return href && findEntry(archive, resolveHref(firstPagePath, href))?.name;
}

/** A broken table of contents or cover goes to `onWarning`, since the book is still readable. */
export function readEpub(path: string, onWarning: (error: unknown) => void): Promise<EpubDescription> {
  return withArchive(path, async (archive) => {
    const epub = await readEpubPackage(archive);
    await refuseDrm(archive, epub);
    return {
      metadata: getOpfMetadata(epub.opf),
      chapters: (await readChapters(archive, epub).catch(onWarning)) ?? [],
      coverEntryName: (await findCoverEntryName(archive, epub).catch(onWarning)) ?? undefined,
    };
  });
}
