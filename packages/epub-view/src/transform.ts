const PIXELS_PER_REM = 16;
const POINTS_PER_REM = 12;
const REM_BY_KEYWORD: Record<string, number> = {
  "xx-small": 0.6,
  "x-small": 0.75,
  small: 0.89,
  medium: 1,
  large: 1.2,
  "x-large": 1.5,
  "xx-large": 2,
};
/** Also matches the `font` shorthand, where keywords and a weight may precede the size. */
const ABSOLUTE_FONT_SIZE_PATTERN = /(font(?:-size)?\s*:\s*(?:[\w-]+\s+){0,4}?)([\d.]+)(px|pt)/gi;
const DOCUMENT_TYPES = ["application/xhtml+xml", "text/html", "image/svg+xml"];

/** Falls back to the HTML parser for malformed XHTML, as foliate-js does for the documents that it loads. */
export function parseDocument(source: string, mediaType: string): Document {
  const parser = new DOMParser();
  const type = DOCUMENT_TYPES.includes(mediaType) ? (mediaType as DOMParserSupportedType) : "text/html";
  const document = parser.parseFromString(source, type);
  const isMalformed = document.querySelector("parsererror") || !document.documentElement.namespaceURI;
  return isMalformed ? parser.parseFromString(source, "text/html") : document;
}

/** Makes font sizes follow the reader's, and page breaks apply to columns. */
function adaptStyles(css: string): string {
  return css
    .replace(/(?<=^|[{\s;])-epub-/gi, "")
    .replace(ABSOLUTE_FONT_SIZE_PATTERN, (_, prefix: string, size: string, unit: string) => {
      return `${prefix}${Number(size) / (unit === "pt" ? POINTS_PER_REM : PIXELS_PER_REM)}rem`;
    })
    .replace(/font-size\s*:\s*((?:x+-)?(?:small|large)|medium)\b/g, (_, keyword: string) => {
      return `font-size: ${REM_BY_KEYWORD[keyword] ?? 1}rem`;
    })
    .replace(/page-break-(after|before|inside)\s*:/gi, "-webkit-column-break-$1:");
}

/** Removes attributes, never elements, so that CFIs stay valid for the original document. */
function adaptDocument(source: string, mediaType: string, isReflowable: boolean): string {
  const document = parseDocument(source, mediaType);
  // The content security policy doesn't govern preconnect and dns-prefetch hints, which a nested frame could also hold.
  for (const link of document.querySelectorAll("link")) {
    if (link.getAttribute("rel")?.trim().toLowerCase() !== "stylesheet") link.removeAttribute("href");
  }
  for (const element of document.querySelectorAll("meta, iframe, frame")) {
    for (const name of ["http-equiv", "src", "srcdoc"]) element.removeAttribute(name);
  }
  if (isReflowable) {
    for (const style of document.querySelectorAll("style"))
      style.textContent = adaptStyles(style.textContent);
    for (const element of document.querySelectorAll("[style]")) {
      element.setAttribute("style", adaptStyles(element.getAttribute("style") ?? ""));
    }
  }
  return document.contentType === "text/html"
    ? `\uFEFF<!doctype html>${document.documentElement.outerHTML}`
    : `\uFEFF${new XMLSerializer().serializeToString(document)}`;
}

/** Handles foliate-js's `data` event, which precedes the creation of each resource's blob: URL. */
export function transformResource(resource: { data: unknown; type: string }, isReflowable: boolean): void {
  const { data, type } = resource;
  if (typeof data !== "string") return;
  if (DOCUMENT_TYPES.includes(type)) resource.data = adaptDocument(data, type, isReflowable);
  else if (type === "text/css" && isReflowable) resource.data = adaptStyles(data);
}
