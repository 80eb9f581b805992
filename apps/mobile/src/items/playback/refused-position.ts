import type { Item, ItemDetail } from "@mantel/contract/items";
import type { Position } from "@mantel/contract/progress";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useAccount } from "../../data/account-provider";
import { isFinished } from "../../data/progress/completion";
import { formatPosition } from "../format-position";
import { KINDS } from "../kinds";

type DescribedItem = Item & Partial<Pick<ItemDetail, "chapters">>;

/** This device's position that the server refused, until the user continues from it or from the record. */
export function useRefusedPosition(item: Item): Position | null {
  const stateAtom = useAccount().progress.getStateAtom(item);
  return useAtomValue(useMemo(() => atom((get) => get(stateAtom)?.refusedPosition ?? null), [stateAtom]));
}

/** Of an audiobook; otherwise 0. */
function findChapterNumber({ kind, chapters = [] }: DescribedItem, { positionMs }: Position): number {
  if (kind !== "audiobook") return 0;
  return chapters.filter(({ startMs }) => startMs !== null && startMs <= (positionMs ?? 0)).length;
}

/** With a no-break space before each number, so that no line starts with one. */
function bindNumbers(text: string): string {
  return text.replace(/ (?=\d)/g, "\u00a0");
}

/** `deviceNoun` is "phone", "tablet" or "TV". An audiobook's positions go by chapter where that tells them apart. */
export function describeRefusal(
  item: DescribedItem,
  refused: Position,
  deviceNoun: string,
): { title: string; message: string; actionLabel: string } {
  const record = item.progress;
  const hasChapters = record !== null && findChapterNumber(item, refused) !== findChapterNumber(item, record);
  function describePosition(position: Position): string {
    if (position.percent === 0) return "the beginning";
    if (hasChapters) return `chapter ${findChapterNumber(item, position)}`;
    return formatPosition(position, KINDS[item.kind].activity === "read").toLowerCase();
  }
  const change =
    !record || isFinished(item, record) ? "finished it" : `moved on to ${describePosition(record)}`;
  const message = bindNumbers(`While it was offline, ${record?.deviceName ?? "another device"} ${change}`);
  if (isFinished(item, refused))
    return { title: `This ${deviceNoun} finished it`, message, actionLabel: "Mark done" };
  const description = describePosition(refused);
  return {
    title: bindNumbers(`This ${deviceNoun} stopped at ${description}`),
    message,
    actionLabel: `Go to ${description}`,
  };
}
