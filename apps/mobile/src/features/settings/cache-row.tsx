import { Image } from "expo-image";
import { useFocusEffect } from "expo-router";
import { atom, useSetAtom } from "jotai";
import HardDrive from "lucide-react-native/icons/hard-drive";
import { useCallback, useState, type ReactNode } from "react";
import { platformAtom, savedServersAtom } from "../../data/saved-servers";
import { openAccountAtom } from "../../data/session";
import { useAction } from "../../data/use-action";
import { formatSize } from "../../items/downloads/download-text";
import { UNDECODABLE_FORMATS } from "../../media/undecodable-formats";
import { ListRow } from "../../ui/list";
import { useToast } from "../../ui/toast";

const openAllAccountsAtom = atom(null, (get, set) =>
  get(savedServersAtom).flatMap(({ id: serverId, accounts }) =>
    accounts.map(({ id: accountId }) => set(openAccountAtom, { serverId, accountId })),
  ),
);

const measureCacheAtom = atom(null, (get, set) => {
  let sizeBytes = get(platformAtom).getImageCacheSizeBytes();
  for (const { responses, downloads } of set(openAllAccountsAtom)) {
    sizeBytes += responses.index.getSize() + (downloads?.books.getCacheSizeBytes() ?? 0);
  }
  return sizeBytes;
});

/** Removes what the server can send again, and the codecs that failed. Downloads, pending writes and settings stay. */
const clearCacheAtom = atom(null, async (_get, set) => {
  for (const { responses, preferences, downloads } of set(openAllAccountsAtom)) {
    responses.index.clear();
    preferences.set(UNDECODABLE_FORMATS, []);
    await downloads?.books.clearCache();
  }
  await Image.clearDiskCache();
});

export function CacheRow(): ReactNode {
  const measureCache = useSetAtom(measureCacheAtom);
  const clearCache = useSetAtom(clearCacheAtom);
  const showToast = useToast();
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);
  useFocusEffect(useCallback(() => setSizeBytes(measureCache()), [measureCache]));

  const clearing = useAction(async () => {
    await clearCache();
    setSizeBytes(measureCache());
    showToast({ message: "Cache cleared" });
  });

  return (
    <ListRow
      title="Clear cache"
      subtitle={clearing.errorMessage ?? undefined}
      icon={HardDrive}
      value={sizeBytes === null ? undefined : formatSize(sizeBytes)}
      trailing={null}
      disabled={clearing.isRunning}
      onPress={clearing.run}
    />
  );
}
