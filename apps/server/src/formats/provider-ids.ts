/** A work's ID in each public database, by the provider's name in lower case: `{ imdb: "1", tmdb: "2" }`. */
export type ProviderIds = Partial<Record<string, string>>;

export const PROVIDER_NAMES = ["imdb", "tmdb", "tvdb", "tvmaze", "anidb", "anilist"];

/** Keeps the first ID of each known provider, as its digits. Tools write 0, -1 or nothing for an unknown ID. */
export function createProviderIds(entries: [provider?: string, id?: string][]): ProviderIds {
  const providerIds: ProviderIds = {};
  for (const [name = "", id = ""] of entries) {
    const provider = name.toLowerCase();
    const digits = /^(?:tt)?0*([1-9]\d{0,15})$/i.exec(id.trim())?.[1];
    if (digits && PROVIDER_NAMES.includes(provider)) providerIds[provider] ??= digits;
  }
  return providerIds;
}

/** "different" if one provider has two IDs for them, and "unknown" if they have no provider in common. */
export function compareProviderIds(
  first: ProviderIds,
  second: ProviderIds,
): "same" | "different" | "unknown" {
  const commonProviders = Object.keys(first).filter((provider) => second[provider] !== undefined);
  if (commonProviders.length === 0) return "unknown";
  return commonProviders.every((provider) => first[provider] === second[provider]) ? "same" : "different";
}
