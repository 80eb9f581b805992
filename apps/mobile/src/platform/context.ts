import { createContext, use } from "react";
import type { Remote } from "./remote-types";
import type { PlatformAdapters } from "./types";

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platform = use(PlatformContext);
  if (!platform) throw new Error("usePlatform requires a PlatformContext provider");
  return platform;
}

/** For components that render only on a television. */
export function useRemote(): Remote {
  const { remote } = usePlatform();
  if (!remote) throw new Error("useRemote requires platform.remote, which only a television has");
  return remote;
}
