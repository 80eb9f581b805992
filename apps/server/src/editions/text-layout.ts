import { unescape } from "node:querystring";
import type { Alignment } from "@mantel/contract/editions";
import { findEntry, readTextEntry, withArchive } from "../formats/archive";
import { readEpubPackage } from "../formats/epub";
import { getDescendants, parseXml, type XmlElement } from "../formats/xml";

export type TextLayout = Pick<Alignment, "textUnit" | "textLength" | "chapterOffsets">;

function createLocatorKey(locator: string): string {
  return unescape(locator).normalize().toLowerCase();
}

/** Counts characters without white space, and finds the offset of each locator (`path` or `path#id`). */
export function measureEpubText(filePath: string, locators: string[]): Promise<TextLayout> {
  return withArchive(filePath, async (archive) => {
    const offsets = new Map<string, number>();
    let textLength = 0;

    function visitNode(node: XmlElement | string, documentPath: string): void {
      if (typeof node === "string") {
        textLength += node.replace(/\s/g, "").length;
      } else if (node.name !== "script" && node.name !== "style") {
        const id = node.attributes.get("id") ?? node.attributes.get("name");
        if (id !== undefined) offsets.set(createLocatorKey(`${documentPath}#${id}`), textLength);
        for (const child of node.children) visitNode(child, documentPath);
      }
    }

    for (const { path, mediaType } of (await readEpubPackage(archive)).spine) {
      offsets.set(createLocatorKey(path), textLength);
      const entry = findEntry(archive, path);
      if (!entry || mediaType.startsWith("image/")) continue;
      const [body] = getDescendants(parseXml(await readTextEntry(archive, entry), "html"), "body");
      if (body) visitNode(body, path);
    }

    // An entry whose document isn't in the spine gets the book's end, where it has no length.
    const findOffset = (locator: string): number =>
      offsets.get(createLocatorKey(locator)) ??
      offsets.get(createLocatorKey(locator.replace(/#.*/s, ""))) ??
      textLength;
    return { textUnit: "character", textLength, chapterOffsets: locators.map(findOffset) };
  });
}
