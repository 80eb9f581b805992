import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

/** A route's component, which passes its path and query parameters to `render`. */
export function createRoute<Params = { id: string }>(render: (params: Params) => ReactNode): () => ReactNode {
  return function Route() {
    return render(useLocalSearchParams() as Params);
  };
}
