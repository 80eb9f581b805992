declare module "*.woff2" {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare module "core-js/actual/*";

declare module "foliate-js/epub.js" {
  export interface Section {
    /** The document's path in the archive. */
    id: string;
    cfi: string;
    linear?: string | null;
    /** Resolves to a blob: URL of the document, whose resources are blob: URLs too. */
    load: () => Promise<string | null>;
    unload: () => void;
    resolveHref: (href: string) => string;
  }

  export class EPUB {
    constructor(loader: {
      loadText: (path: string) => string | null;
      loadBlob: (path: string) => Blob | null;
      getSize: (path: string) => number;
    });
    init(): Promise<EPUB>;
    sections: Section[];
    dir: string | null;
    metadata: { language?: string | string[] };
    rendition: { layout?: string };
    resources: {
      spine: { idref: string; properties?: string[] }[];
      manifest: { id: string; href: string; mediaType: string }[];
    };
    transformTarget: EventTarget;
    resolveCFI(cfi: string): { index: number; anchor: (document: Document) => Range };
  }
}

declare module "foliate-js/epubcfi.js" {
  export function fromRange(range: Range): string;
  export function joinIndir(...cfis: string[]): string;
}
