import { Parser } from "htmlparser2";
import { enforceLimit, LIMITS } from "./limits";
import { collapseWhitespace } from "./metadata";

export interface XmlElement {
  /** In lower case and without a namespace prefix, as are the keys of `attributes`. */
  name: string;
  attributes: Map<string, string>;
  children: (XmlElement | string)[];
}

function normalizeName(name: string): string {
  return name.slice(name.indexOf(":") + 1).toLowerCase();
}

/**
 * Parses leniently, as sidecars are often edited by hand. The parser ignores a DTD, so it never
 * expands a declared entity or loads an external one. The "html" dialect knows HTML's named entities.
 */
export function parseXml(text: string, dialect: "xml" | "html" = "xml"): XmlElement {
  const document: XmlElement = { name: "", attributes: new Map(), children: [] };
  const openElements = [document];
  let elementCount = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        enforceLimit("The XML depth", openElements.length, LIMITS.xmlDepth);
        enforceLimit("The XML element count", ++elementCount, LIMITS.xmlElementCount);
        const element: XmlElement = {
          name: normalizeName(name),
          attributes: new Map(Object.entries(attributes).map(([key, value]) => [normalizeName(key), value])),
          children: [],
        };
        openElements.at(-1)?.children.push(element);
        openElements.push(element);
      },
      ontext: (content) => openElements.at(-1)?.children.push(content),
      onclosetag: () => openElements.pop(),
    },
    { xmlMode: dialect === "xml", lowerCaseTags: true, recognizeSelfClosing: true, recognizeCDATA: true },
  );
  parser.end(text);
  return document;
}

export function getChildren(parent: XmlElement | undefined, name?: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== "string" && (name === undefined || child.name === name),
  );
}

/** In document order. */
export function getDescendants(parent: XmlElement | undefined, name: string): XmlElement[] {
  const matches: XmlElement[] = [];
  function visitChildren(element: XmlElement | undefined): void {
    for (const child of getChildren(element)) {
      if (child.name === name) matches.push(child);
      visitChildren(child);
    }
  }
  visitChildren(parent);
  return matches;
}

const LINE_BREAKING_ELEMENTS = new Set(["p", "br", "div", "li"]);
/** `rt` and `rp` hold the pronunciation of ruby text. */
const HIDDEN_ELEMENTS = new Set(["script", "style", "rt", "rp"]);

function joinText(node: XmlElement | string): string {
  if (typeof node === "string") return node;
  if (HIDDEN_ELEMENTS.has(node.name)) return "";
  return node.children.map(joinText).join("") + (LINE_BREAKING_ELEMENTS.has(node.name) ? "\n" : "");
}

/** The element's text on one line. */
export function getText(element: XmlElement | undefined): string {
  return element ? collapseWhitespace(joinText(element)) : "";
}

export function getChildTexts(parent: XmlElement | undefined, name: string): string[] {
  return getChildren(parent, name).map(getText).filter(Boolean);
}

export function getChildText(parent: XmlElement | undefined, name: string): string | undefined {
  return getChildTexts(parent, name)[0];
}

/** Turns a description, which may hold HTML, into plain paragraphs. */
export function convertToParagraphs(source: XmlElement | string | undefined): string | undefined {
  const markup = joinText(source ?? "");
  const text = /[<&]/.test(markup) ? joinText(parseXml(markup, "html")) : markup;
  const paragraphs = text.split(/[\r\n]+/).map(collapseWhitespace);
  return paragraphs.filter(Boolean).join("\n\n") || undefined;
}
