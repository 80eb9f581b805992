import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useAccount } from "../../data/account-provider";

/** A television has no downloads, and only a link leads to their routes there. */
export function DownloadsGuard({ children }: { children: ReactNode }): ReactNode {
  return useAccount().downloads ? children : <Redirect href="/" />;
}
