import { removeTrackSuffix } from "../../catalog/track-paths";
import { groupBy } from "../../utilities/group-by";
import type { FileEntry } from "../directory-contents";
import { SCANNER_VERSION } from "../fingerprints";
import type { KnownFile } from "../store/files";
import type { ItemNode } from "./identify-items";

interface Split {
  sourceId: string;
  newId: string;
}

function listEntries({ works }: ItemNode): FileEntry[] {
  return works.flatMap(({ files }) => files.map(({ entry }) => entry));
}

function listWithAncestors(node: ItemNode | undefined): ItemNode[] {
  return node ? [node, ...listWithAncestors(node.parent)] : [];
}

/** New items of files that an earlier scanner had merged with others. A rename or a retag is the user's own split. */
function listUpgradeSplits(nodes: ItemNode[], knownFiles: Map<string, KnownFile>): Split[] {
  const isOutdated = ({ path }: FileEntry): boolean =>
    (knownFiles.get(path)?.scannerVersion ?? SCANNER_VERSION) < SCANNER_VERSION;
  const outdatedNodes = nodes.filter((node) => listEntries(node).some(isOutdated)).flatMap(listWithAncestors);
  return [...new Set(outdatedNodes)]
    .filter(({ known }) => !known)
    .flatMap(({ id: newId, previousItems }) => [...previousItems].map(({ id }) => ({ sourceId: id, newId })));
}

/** New tracks of a cue sheet that start within what their file's first track was before. */
function listCueSplits(nodes: ItemNode[]): Split[] {
  const tracks = nodes.flatMap((node) =>
    listEntries(node).flatMap(({ path, excerpt }) => (excerpt ? { node, path, excerpt } : [])),
  );
  const knownItemsByPath = new Map(tracks.map(({ path, node }) => [path, node.known]));
  return tracks.flatMap(({ node, path, excerpt }) => {
    const source = knownItemsByPath.get(removeTrackSuffix(path));
    const isSplit =
      source && !node.known && Math.round(excerpt.startSeconds * 1000) < (source.durationMs ?? 0);
    return isSplit ? { sourceId: source.id, newId: node.id } : [];
  });
}

/** The IDs of the batch's new items that hold a part of an existing item's content, by the ID of that item. */
export function findSplitItems(nodes: ItemNode[], knownFiles: Map<string, KnownFile>): Map<string, string[]> {
  const splits = [...listUpgradeSplits(nodes, knownFiles), ...listCueSplits(nodes)];
  return new Map(
    [...groupBy(splits, ({ sourceId }) => sourceId)].map(([id, group]) => [
      id,
      group.map(({ newId }) => newId),
    ]),
  );
}
