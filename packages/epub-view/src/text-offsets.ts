// A text offset counts characters without white space, as the server's alignment of linked editions does.

export function countCharacters(text: string): number {
  return text.replace(/\s/g, "").length;
}

/** An SVG document has no body. */
export function getContentRoot(document: Document): Element {
  return document.querySelector("body") ?? document.documentElement;
}

export function isText(node: Node): node is Text {
  return node.nodeType === Node.TEXT_NODE || node.nodeType === Node.CDATA_SECTION_NODE;
}

/** The elements and text nodes of the content in document order, each with the text offset at its start. */
export function* walkContent(document: Document): Generator<[node: Element | Text, offset: number]> {
  const root = getContentRoot(document);
  const nodeTypes = NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT | NodeFilter.SHOW_CDATA_SECTION;
  const walker = document.createTreeWalker(root, nodeTypes, (node) =>
    /^(script|style)$/i.test(node.nodeName) ? NodeFilter.FILTER_REJECT : NodeFilter.FILTER_ACCEPT,
  );
  let offset = 0;
  for (let node: Node | null = root; node; node = walker.nextNode()) {
    yield [node as Element | Text, offset];
    if (isText(node)) offset += countCharacters(node.data);
  }
}

export function createCollapsedRange(node: Node, offset = 0): Range {
  const range = new Range();
  range.setStart(node, offset);
  range.collapse(true);
  return range;
}

export function getTextOffset(document: Document, range: Range): number {
  let endOffset = 0;
  for (const [node, offset] of walkContent(document)) {
    if (!isText(node)) continue;
    if (node === range.startContainer) return offset + countCharacters(node.data.slice(0, range.startOffset));
    if (range.comparePoint(node, 0) >= 0) return offset;
    endOffset = offset + countCharacters(node.data);
  }
  return endOffset;
}

/** A range before the character at `textOffset`, or before the last character when the text is shorter. */
export function findTextOffset(document: Document, textOffset: number): Range {
  let lastCharacter: [Node, number] = [getContentRoot(document), 0];
  for (const [node, offset] of walkContent(document)) {
    if (!isText(node)) continue;
    const characters = [...node.data.matchAll(/\S/g)];
    const character = characters[textOffset - offset];
    if (character) return createCollapsedRange(node, character.index);
    const finalCharacter = characters.at(-1);
    if (finalCharacter) lastCharacter = [node, finalCharacter.index];
  }
  return createCollapsedRange(...lastCharacter);
}
