import type { ItemMergeStep } from "../catalog/item-merge";
import type { LibraryRow } from "../catalog/library-schema";
import type { ServerContext } from "../context";

export type ScanCompletionStep = (context: ServerContext, library: LibraryRow) => Promise<void>;

/** What the entry point hands to the scanner. */
export interface ScannerContext extends ServerContext {
  /**
   * These run in order after a scan that changed the catalog has indexed its files, and before its status is
   * `completed`. A crash repeats them, so each must be idempotent.
   */
  scanCompletionSteps: ScanCompletionStep[];
  /** These run in order when two items become one. */
  itemMergeSteps: ItemMergeStep[];
}
