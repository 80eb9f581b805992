import { sql } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { compareProviderIds, type ProviderIds } from "../../formats/provider-ids";
import { groupBy } from "../../utilities/group-by";
import type { KnownFile } from "../store/files";
import type { ItemDraft, Work } from "../works";

// Namesakes are movies or series with one natural key and different provider IDs. The IDs can't be part of the key, as
// one copy may state none or another provider's. So the first work keeps the key, and each namesake's gets a suffix.

/** What some files say about the movie or series whose natural key is `baseKey` and `suffix`. */
interface Namesake {
  baseKey: string;
  suffix: string;
  providerIds: ProviderIds;
  /** Set for a file of the current batch. */
  fileId: string | null;
}

function getBaseKey({ item, ancestors }: Work): string {
  return (ancestors.at(-1) ?? item).naturalKey;
}

/** Includes missing files, whose item a namesake must not take as a replacement. */
async function loadNamesakes(
  database: Database,
  libraryId: string,
  works: Work[],
  batchFileIds: string[],
): Promise<Namesake[]> {
  // Every suffix starts with ":", which ";" follows. `offset 0` keeps each step an index lookup.
  const { rows } = await database.execute<Pick<Namesake, keyof Namesake>>(sql`
    select distinct given.key as "baseKey", substr(root.natural_key, length(given.key) + 1) as suffix,
      coalesce(file.provider_ids, '{}') as "providerIds",
      case when file.id = any(${sql.param(batchFileIds)}::uuid[]) then file.id end as "fileId"
    from unnest(${sql.param([...new Set(works.map(getBaseKey))])}::text[]) as given(key),
      lateral (
        select id, library_id, natural_key from items
        where natural_key >= given.key and natural_key < given.key || ';' offset 0
      ) as root,
      lateral (select root.id union all select id from items where series_id = root.id offset 0) as item,
      lateral (select id, provider_ids from media_files where item_id = item.id offset 0) as file
    where root.library_id = ${libraryId}
    order by suffix`);
  return rows;
}

/**
 * The suffix of the one of `namesakes` that a work is, or else an unused suffix. `providerIds` replace those that the
 * work's own files, with `fileIds`, had.
 */
function chooseSuffix(
  providerIds: ProviderIds,
  fileIds: (string | undefined)[],
  namesakes: Namesake[],
): string {
  const isOwnFile = ({ fileId }: Namesake): boolean => fileId !== null && fileIds.includes(fileId);
  const candidates = [...groupBy(namesakes, ({ suffix }) => suffix)].map(([suffix, rows]) => {
    const compareRow = (row: Namesake): string => compareProviderIds(providerIds, row.providerIds);
    return {
      suffix,
      isDifferent: rows.some((row) => !isOwnFile(row) && compareRow(row) === "different"),
      isSame: rows.some((row) => compareRow(row) === "same"),
      isPrevious: rows.some(isOwnFile),
      hasIds: rows.some((row) => Object.keys(row.providerIds).length > 0),
    };
  });
  const possibleCandidates = candidates.filter(({ isDifferent }) => !isDifferent);
  const match =
    possibleCandidates.find(({ isSame }) => isSame) ??
    possibleCandidates.find(({ isPrevious }) => isPrevious) ??
    // Among several namesakes, a copy that no ID assigns to one of them stays separate.
    possibleCandidates.find(({ hasIds }) => !hasIds || candidates.length === 1);
  if (match) return match.suffix;
  const suffixes = ["", ...candidates.map((_, index) => `:${index + 2}`)];
  return suffixes.find((suffix) => candidates.every((candidate) => candidate.suffix !== suffix)) ?? "";
}

/** Gives the `works` that have a namesake in the library, or among each other, natural keys of their own. */
export async function separateNamesakes(
  transaction: Database,
  libraryId: string,
  works: Work[],
  knownFiles: Map<string, KnownFile>,
): Promise<Work[]> {
  if (!works.some(({ providerIds }) => providerIds)) return works;
  const batchFileIds = [...knownFiles.values()].map(({ id }) => id);
  const namesakes = await loadNamesakes(transaction, libraryId, works, batchFileIds);
  return works.map((work) => {
    const { providerIds = {} } = work;
    const baseKey = getBaseKey(work);
    const suffix = chooseSuffix(
      providerIds,
      work.files.map(({ entry }) => knownFiles.get(entry.path)?.id),
      namesakes.filter((namesake) => namesake.baseKey === baseKey),
    );
    namesakes.push({ baseKey, suffix, providerIds, fileId: null });
    const addSuffix = (draft: ItemDraft): ItemDraft => ({ ...draft, naturalKey: draft.naturalKey + suffix });
    return { ...work, item: addSuffix(work.item), ancestors: work.ancestors.map(addSuffix) };
  });
}
