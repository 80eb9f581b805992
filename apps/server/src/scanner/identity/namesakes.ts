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

function hasIds({ providerIds = {} }: { providerIds?: ProviderIds }): boolean {
  return Object.keys(providerIds).length > 0;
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
  const compareRow = (row: Namesake): string => compareProviderIds(providerIds, row.providerIds);
  const rowsBySuffix = groupBy(namesakes, ({ suffix }) => suffix);
  const candidates = [...rowsBySuffix.values()].filter((rows) =>
    rows.every((row) => isOwnFile(row) || compareRow(row) !== "different"),
  );
  // Among several namesakes, a copy that no ID assigns to one of them stays separate.
  const unopposedCandidates = candidates.filter(
    (rows) => rowsBySuffix.size === 1 || rows.every((row) => isOwnFile(row) || !hasIds(row)),
  );
  const match =
    candidates.find((rows) => rows.some((row) => compareRow(row) === "same")) ??
    unopposedCandidates.find((rows) => rows.some(isOwnFile)) ??
    (rowsBySuffix.size === 1 || !hasIds({ providerIds }) ? unopposedCandidates[0] : undefined);
  const suffixes = ["", ...[...rowsBySuffix.keys()].map((_, index) => `:${index + 2}`)];
  return match?.[0].suffix ?? suffixes.find((suffix) => !rowsBySuffix.has(suffix)) ?? "";
}

/** A copy without an ID may have joined the work with `baseKey` while that had no namesake, so it is read again. */
async function outdateFilesWithoutIds(
  transaction: Database,
  libraryId: string,
  baseKey: string,
): Promise<void> {
  await transaction.execute(sql`
    with root as (select id from items where natural_key = ${baseKey} and library_id = ${libraryId})
    update media_files set scanner_version = 0
    where provider_ids = '{}' and item_id in (
      select id from root union all select id from items where series_id in (select id from root))`);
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
  const suffixes = new Map<Work, string>();
  // The works with IDs come first, since they show whether there are namesakes.
  for (const work of works.toSorted((first, second) => Number(hasIds(second)) - Number(hasIds(first)))) {
    const { providerIds = {} } = work;
    const baseKey = getBaseKey(work);
    const rows = namesakes.filter((namesake) => namesake.baseKey === baseKey);
    const fileIds = work.files.map(({ entry }) => knownFiles.get(entry.path)?.id);
    const suffix = chooseSuffix(providerIds, fileIds, rows);
    const isNewNamesake = suffix !== "" && rows.every((row) => row.suffix !== suffix);
    if (isNewNamesake) await outdateFilesWithoutIds(transaction, libraryId, baseKey);
    namesakes.push({ baseKey, suffix, providerIds, fileId: null });
    suffixes.set(work, suffix);
  }
  return works.map((work) => {
    const addSuffix = (draft: ItemDraft): ItemDraft => ({
      ...draft,
      naturalKey: draft.naturalKey + suffixes.get(work),
    });
    return { ...work, item: addSuffix(work.item), ancestors: work.ancestors.map(addSuffix) };
  });
}
