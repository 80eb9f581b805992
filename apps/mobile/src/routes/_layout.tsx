import type { ReactNode } from "react";
import { usePlatform } from "../platform/context";
import { RootStack } from "../shell/root-stack";
import { TelevisionCanvas } from "../shell/television-canvas";

export default function RootLayout(): ReactNode {
  if (!usePlatform().isTelevision) return <RootStack />;
  return (
    <TelevisionCanvas>
      <RootStack />
    </TelevisionCanvas>
  );
}
