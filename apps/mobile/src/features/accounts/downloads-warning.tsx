import type { ReactNode } from "react";
import type { AccountStores } from "../../data/account-stores";
import { sumFileBytes } from "../../data/downloads/download-run";
import { formatSize } from "../../items/downloads/download-text";
import { FieldError } from "../../ui/text-field";

/** For an account that is about to leave the device. Renders nothing unless it has downloads that the user chose. */
export function DownloadsWarning({ stores: { store, downloads } }: { stores: AccountStores }): ReactNode {
  const sizeBytes = downloads ? sumFileBytes(store.get(downloads.index.chosenEntriesAtom)) : 0;
  if (sizeBytes === 0) return null;
  return (
    <FieldError message={`Its downloads (${formatSize(sizeBytes)}) will be removed from this device.`} />
  );
}
