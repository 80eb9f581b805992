import type { ComponentProps, ReactNode } from "react";
import { Text } from "./text";
import { COMPACT_FONT_SCALE } from "./tokens";

/** Text inside a control or a row of fixed size, which grows less with the system's font size. */
export function CompactText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...props} />;
}
