import type { ReactNode } from "react";
import { RootStack } from "../features/shell/root-stack";
import { TelevisionCanvas } from "../features/television/television-canvas";
import { usePlatform } from "../platform/context";

export default function RootLayout(): ReactNode {
  if (!usePlatform().isTelevision) return <RootStack />;
  return (
    <TelevisionCanvas>
      <RootStack />
    </TelevisionCanvas>
  );
}
