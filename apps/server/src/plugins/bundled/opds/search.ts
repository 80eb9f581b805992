import { createHash } from "node:crypto";
import type { ItemKind } from "@mantel/contract/items";
import { ServiceError, type ServiceClient } from "../service-client";
import { createSearchUrl, fetchFeed, type Entry, type Feed, type Link } from "./feed";

const MAXIMUM_FEED_COUNT = 12;
/** The relations of a file that is free to download, unlike one to buy, borrow or sample. */
const DOWNLOAD_RELATIONS = [
  "http://opds-spec.org/acquisition",
  "http://opds-spec.org/acquisition/open-access",
  "acquisition",
  "download",
];

/** Best first. */
const FORMATS: Partial<Record<ItemKind, { extension: string; typePattern: RegExp }[]>> = {
  ebook: [
    { extension: "epub", typePattern: /^application\/epub\+zip/ },
    { extension: "pdf", typePattern: /^application\/pdf/ },
  ],
  comic: [
    { extension: "cbz", typePattern: /^application\/(x-cbz|vnd\.comicbook\+zip|zip)/ },
    { extension: "cbr", typePattern: /^application\/(x-cbr|vnd\.comicbook-rar|vnd\.rar|x-rar)/ },
    { extension: "pdf", typePattern: /^application\/pdf/ },
  ],
};

export interface Publication {
  /** A digest, because an entry's ID can be a URL with a key in it. */
  id: string;
  title: string;
  author: string | undefined;
  downloadUrl: string;
  extension: string;
}

function describePublication(feed: Feed, entry: Entry, kind: ItemKind): Publication | undefined {
  const downloads = entry.links.filter(({ relations }) =>
    relations.some((relation) => DOWNLOAD_RELATIONS.includes(relation)),
  );
  for (const { extension, typePattern } of FORMATS[kind] ?? []) {
    const link = downloads.find(({ type }) => typePattern.test(type));
    if (!link) continue;
    const id = createHash("sha256").update(`${entry.id}\n${entry.title}`).digest("base64url");
    return {
      id,
      title: entry.title,
      author: entry.author,
      downloadUrl: new URL(link.href, feed.url).href,
      extension,
    };
  }
  return undefined;
}

/** The next page, then the feeds of entries that aren't publications, as Komga and Kavita answer with series. */
function listFurtherLinks(feed: Feed): Link[] {
  const isFeedLink = ({ type }: Link): boolean => /atom\+xml(?!.*type=entry)|opds\+json/.test(type);
  const navigationEntries = feed.entries.filter(
    ({ links }) => !links.some(({ relations }) => /acquisition|download/.test(relations.join())),
  );
  return [
    ...feed.links.filter(({ relations }) => relations.includes("next")),
    ...navigationEntries.flatMap(({ links }) => links.find(isFeedLink) ?? []),
  ];
}

export async function searchCatalog(
  client: ServiceClient,
  catalogUrl: string,
  kind: ItemKind,
  query: string,
): Promise<Publication[]> {
  const publications = new Map<string, Publication>();
  // Iteration over a Set also visits the URLs that are added during it, each once.
  const feedUrls = new Set([await createSearchUrl(client, await fetchFeed(client, catalogUrl), query)]);
  for (const feedUrl of feedUrls) {
    const feed = await fetchFeed(client, feedUrl).catch((error: unknown) => {
      // calibre answers a search without results with 404.
      if (error instanceof ServiceError && error.status === 404) return undefined;
      throw error;
    });
    if (!feed) continue;
    for (const publication of feed.entries.flatMap((entry) => describePublication(feed, entry, kind) ?? [])) {
      publications.set(publication.id, publication);
    }
    for (const { href } of listFurtherLinks(feed)) {
      if (feedUrls.size < MAXIMUM_FEED_COUNT) feedUrls.add(new URL(href, feed.url).href);
    }
  }
  return [...publications.values()];
}
