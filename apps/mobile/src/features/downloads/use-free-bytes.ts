import { useEffect, useState } from "react";
import { useDownloadEntries, useDownloadStore } from "../../data/downloads/use-downloads";

/** Undefined until it is known. It is read again whenever a download changes. */
export function useFreeBytes(): number | undefined {
  const { files } = useDownloadStore().directory;
  const entries = useDownloadEntries();
  const [freeBytes, setFreeBytes] = useState<number>();
  useEffect(() => void files.getFreeBytes().then(setFreeBytes), [files, entries]);
  return freeBytes;
}
