import type { ReactNode } from "react";
import { MiniPlayer } from "../../../features/audio/mini-player";
import { TabShell } from "../../../features/shell/tab-shell";

export default function TabsLayout(): ReactNode {
  return <TabShell accessory={<MiniPlayer />} />;
}
