import { parseDecimal, parseYear, splitGenres, type Metadata } from "./metadata";
import { convertToParagraphs, getDescendants, getText, parseXml, type XmlElement } from "./xml";

/** Of one property of one element, such as a person's roles. */
const MAXIMUM_REFINEMENT_COUNT = 20;

/** calibre writes "Unknown" for a missing title or author. */
function isKnown(text: string): boolean {
  return !/^(unknown|untitled|)$/i.test(text);
}

/** EPUB 2's `<meta name content>`. */
export function getNamedMeta(opf: XmlElement, name: string): string | undefined {
  const meta = getDescendants(opf, "meta").find(
    ({ attributes }) => attributes.get("name")?.trim().toLowerCase() === name,
  );
  return meta?.attributes.get("content")?.trim();
}

export function getOpfMetadata(opf: XmlElement): Metadata {
  const [metadata] = getDescendants(opf, "metadata");
  const metas = getDescendants(metadata, "meta");

  const refinements = new Map<string, string[]>();
  for (const meta of metas) {
    const key = `${meta.attributes.get("refines")} ${meta.attributes.get("property")}`;
    const group = refinements.get(key) ?? [];
    if (group.length < MAXIMUM_REFINEMENT_COUNT) refinements.set(key, [...group, getText(meta)]);
  }

  function getRefinements(element: XmlElement | undefined, property: string): string[] {
    return refinements.get(`#${element?.attributes.get("id")} ${property}`) ?? [];
  }

  function getNames(elementNames: string[], role: string): string | undefined {
    const people = elementNames.flatMap((name) => getDescendants(metadata, name));
    const peopleInRole = people.filter((person) => {
      const roles = [person.attributes.get("role") ?? "", ...getRefinements(person, "role")].filter(Boolean);
      return roles.length === 0 ? role === "aut" : roles.some((value) => value.trim().toLowerCase() === role);
    });
    return peopleInRole.map(getText).filter(isKnown).join(", ") || undefined;
  }

  const series = metas.find(
    (meta) =>
      meta.attributes.get("property") === "belongs-to-collection" &&
      !getRefinements(meta, "collection-type").includes("set"),
  );
  const seriesTitle = getNamedMeta(opf, "calibre:series") || getText(series) || undefined;
  const volume = getNamedMeta(opf, "calibre:series_index") ?? getRefinements(series, "group-position")[0];
  const date = getDescendants(metadata, "date").find(
    ({ attributes }) => !/modification|conversion/.test(attributes.get("event") ?? ""),
  );
  // A library subject heading reads "Whaling -- Fiction".
  const subjects = getDescendants(metadata, "subject").map(
    (subject) => getText(subject).split(" -- ")[0] ?? "",
  );
  const direction = getDescendants(opf, "spine")[0]?.attributes.get("page-progression-direction");
  return {
    title: getDescendants(metadata, "title").map(getText).find(isKnown),
    author: getNames(["creator"], "aut"),
    narrator: getNames(["creator", "contributor"], "nrt"),
    year: parseYear(getText(date)),
    overview: convertToParagraphs(getDescendants(metadata, "description")[0]),
    genres: splitGenres(subjects),
    seriesTitle,
    volumeNumber: seriesTitle ? parseDecimal(volume) : undefined,
    readingDirection: direction === "rtl" ? "rtl" : undefined,
  };
}

export function parseOpf(text: string): Metadata {
  return getOpfMetadata(parseXml(text));
}
