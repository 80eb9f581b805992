import type { ComponentProps, ReactNode } from "react";
import { Sheet } from "../../ui/sheet";
import { SheetTheme } from "../../ui/sheet-theme";

/** A sheet over the audio player, which is dark in both themes. */
export function PlayerSheet(props: ComponentProps<typeof Sheet>): ReactNode {
  return (
    <SheetTheme name="dark">
      <Sheet {...props} />
    </SheetTheme>
  );
}
