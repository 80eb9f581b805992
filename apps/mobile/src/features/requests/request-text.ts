import type { ItemKind } from "@mantel/contract/items";
import { REQUEST_STATUSES, type RequestStatus } from "@mantel/contract/requests";
import { getKindLabel } from "../../items/item-text";
import { formatDate, formatDayAndMonth, getToday } from "./calendar-dates";

export const REQUEST_KINDS: ItemKind[] = ["movie", "series", "album", "audiobook", "ebook", "comic"];

export const STATUS_LABELS: Record<RequestStatus, string> = {
  pending: "Pending",
  approved: "Approved",
  available: "Available",
  declined: "Declined",
};

export const STATUS_OPTIONS = REQUEST_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

export function getRequestKindLabel(kind: ItemKind): string {
  return kind === "album" ? "Music" : getKindLabel(kind);
}

/** "Due 12 March", with the year when it isn't this one. */
export function formatRelease(releaseDate: string): string {
  const today = getToday();
  const isThisYear = releaseDate.startsWith(today.slice(0, 4));
  const dateText = isThisYear ? formatDayAndMonth(releaseDate) : formatDate(releaseDate);
  return `${releaseDate < today ? "Released" : "Due"} ${dateText}`;
}
