import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, useState, type RefCallback } from "react";

type ScrollHandle = Pick<FlashListRef<unknown>, "scrollToOffset" | "scrollToTop">;

interface ScrollMemory extends Pick<FlashListProps<unknown>, "onScroll" | "onLoad"> {
  ref: RefCallback<ScrollHandle>;
}

/** List props that return a list, remounted for each `listKey`, to where that key was last scrolled. */
export function useScrollMemory(listKey: string): ScrollMemory {
  const [offsets] = useState(() => new Map<string, number>());
  const list = useRef<ScrollHandle>(null);
  useScrollToTop(list);
  return {
    ref(handle) {
      list.current = handle;
    },
    onScroll: ({ nativeEvent }) => void offsets.set(listKey, nativeEvent.contentOffset.y),
    onLoad: () => list.current?.scrollToOffset({ offset: offsets.get(listKey) ?? 0, animated: false }),
  };
}
