import type { ReactNode } from "react";
import { TabShell } from "../../../features/shell/tab-shell";

export default function TabsLayout(): ReactNode {
  return <TabShell />;
}
