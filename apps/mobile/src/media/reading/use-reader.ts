import type { ItemDetail } from "@mantel/contract/items";
import { atom, useAtomValue } from "jotai";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { useAccount } from "../../data/account-provider";
import { EpubController } from "./epub-controller";
import { PageController } from "./page-controller";
import type { ReaderStart } from "./reader-controller";

export type Reader = EpubController | PageController;

/** In the order of their routes. A link can open one book over another. */
const openReadersAtom = atom<Reader[]>([]);

/** Keeps `item` open while the component is mounted. Null on the first render. */
export function useOpenReader(item: ItemDetail, start: ReaderStart): Reader | null {
  const stores = useAccount();
  const [reader, setReader] = useState<Reader | null>(null);
  const createReader = useEffectEvent(
    () => new (item.format === "epub" ? EpubController : PageController)(stores, item, start),
  );
  useLayoutEffect(() => {
    const openedReader = createReader();
    void openedReader.loadSource();
    setReader(openedReader);
    stores.store.set(openReadersAtom, (readers) => [...readers, openedReader]);
    return () => {
      stores.store.set(openReadersAtom, (readers) => readers.filter((other) => other !== openedReader));
      openedReader.close();
    };
  }, [stores, item.id]);
  return reader;
}

/** The reader below a sheet. */
export function useTopReader(): Reader | undefined {
  return useAtomValue(openReadersAtom).at(-1);
}
