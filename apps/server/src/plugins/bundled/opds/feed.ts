import { z } from "zod";
import { decodeText } from "../../../formats/text";
import { getChildren, getChildText, getDescendants, parseXml, type XmlElement } from "../../../formats/xml";
import { parseJsonBody, readBody, type ServiceClient } from "../service-client";

export interface Link {
  relations: string[];
  type: string;
  /** As written; it may be relative, or a template. */
  href: string;
}

export interface Entry {
  id: string;
  title: string;
  author: string | undefined;
  links: Link[];
}

/** An OPDS 1.2 or 2.0 feed. An entry is a publication, or leads to another feed. */
export interface Feed {
  url: string;
  title: string;
  links: Link[];
  entries: Entry[];
}

const jsonLinkSchema = z
  .object({
    href: z.string(),
    type: z.string().default(""),
    title: z.string().optional(),
    rel: z.union([z.string(), z.array(z.string())]).default([]),
  })
  .transform(({ rel, ...link }) => ({ ...link, relations: [rel].flat() }));

/** A text may come in several languages, and a contributor as an object. */
const textSchema = z.union([
  z.string(),
  z.record(z.string(), z.string()).transform((translations) => Object.values(translations)[0] ?? ""),
]);
const contributorSchema = z.union([z.string(), z.object({ name: textSchema }).transform(({ name }) => name)]);

const jsonCollectionSchema = z.object({
  navigation: z.array(jsonLinkSchema).default([]),
  publications: z
    .array(
      z.object({
        metadata: z.object({
          identifier: z.string().optional(),
          title: textSchema,
          author: z.union([contributorSchema, z.array(contributorSchema)]).optional(),
        }),
        links: z.array(jsonLinkSchema),
      }),
    )
    .default([]),
});
const jsonFeedSchema = jsonCollectionSchema.extend({
  metadata: z.object({ title: textSchema }),
  links: z.array(jsonLinkSchema).default([]),
  groups: z.array(jsonCollectionSchema).default([]),
});

function convertJsonFeed(url: string, feed: z.infer<typeof jsonFeedSchema>): Feed {
  const entries = [feed, ...feed.groups].flatMap(({ publications, navigation }): Entry[] => [
    ...publications.map(({ metadata, links }) => {
      const author = [metadata.author].flat()[0];
      return {
        id: metadata.identifier ?? `${metadata.title}\n${author}`,
        title: metadata.title,
        author,
        links,
      };
    }),
    ...navigation.map((link) => ({
      id: link.href,
      title: link.title ?? "",
      author: undefined,
      links: [link],
    })),
  ]);
  return { url, title: feed.metadata.title, links: feed.links, entries };
}

function listAtomLinks(parent: XmlElement): Link[] {
  return getChildren(parent, "link").map(({ attributes }) => ({
    relations: [attributes.get("rel") ?? ""],
    type: attributes.get("type") ?? "",
    href: attributes.get("href") ?? "",
  }));
}

function convertAtomFeed(url: string, document: XmlElement): Feed {
  const [feed] = getChildren(document, "feed");
  if (!feed) throw new Error("The address isn’t an OPDS catalog");
  const entries = getChildren(feed, "entry").map((entry) => ({
    id: getChildText(entry, "id") ?? "",
    title: getChildText(entry, "title") ?? "",
    author: getChildText(getChildren(entry, "author")[0], "name"),
    links: listAtomLinks(entry),
  }));
  return { url, title: getChildText(feed, "title") ?? "", links: listAtomLinks(feed), entries };
}

async function parseXmlBody(response: Response): Promise<XmlElement> {
  return parseXml(decodeText(await readBody(response)));
}

export async function fetchFeed(client: ServiceClient, url: string): Promise<Feed> {
  const response = await client.sendRequest(url);
  return response.headers.get("content-type")?.includes("json")
    ? convertJsonFeed(response.url, await parseJsonBody(response, jsonFeedSchema))
    : convertAtomFeed(response.url, await parseXmlBody(response));
}

/** Fills in an OpenSearch template (1.2) or a URI template (2.0), leaving optional parameters empty. */
function expandTemplate(template: string, baseUrl: string, query: string): string {
  const encodedQuery = encodeURIComponent(query);
  const href = template
    .replace(/\{([?&])[^}]*\}/, (_match, separator: string) => `${separator}query=${encodedQuery}`)
    .replace(/\{(searchTerms|query)\}/, () => encodedQuery)
    .replace(/\{[^}]*\}/g, "");
  return new URL(href, baseUrl).href;
}

export async function createSearchUrl(client: ServiceClient, catalog: Feed, query: string): Promise<string> {
  const searchLinks = catalog.links.filter(({ relations }) => relations.includes("search"));
  const template = searchLinks.find(({ href }) => href.includes("{"))?.href;
  if (template) return expandTemplate(template, catalog.url, query);
  if (!searchLinks[0]) throw new Error("The catalog has no search");

  const description = await client.sendRequest(new URL(searchLinks[0].href, catalog.url).href);
  const urls = getDescendants(await parseXmlBody(description), "url");
  const atomTemplate = urls
    .find(({ attributes }) => attributes.get("type")?.includes("atom"))
    ?.attributes.get("template");
  if (!atomTemplate) throw new Error("The catalog’s search gives no feed");
  return expandTemplate(atomTemplate, description.url, query);
}
