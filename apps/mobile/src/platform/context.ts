import { createContext, use } from "react";
import type { PlatformAdapters } from "./types";

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platform = use(PlatformContext);
  if (!platform) throw new Error("usePlatform requires a PlatformContext provider");
  return platform;
}
