import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import type { ComponentType, ReactNode } from "react";
import { SheetTheme } from "../../ui/sheet-theme";
import { activeReaderAtom, type ActiveReader } from "./active-reader";

export interface ReaderSheetProps {
  reader: ActiveReader;
}

/** Draws a sheet in the open reader's theme. A link can open the route with no reader below it. */
export function ReaderSheetFrame({
  component: Content,
}: {
  component: ComponentType<ReaderSheetProps>;
}): ReactNode {
  const reader = useAtomValue(activeReaderAtom);
  if (!reader) return <Redirect href="/" />;
  return (
    <SheetTheme name={reader.themeName}>
      <Content reader={reader} />
    </SheetTheme>
  );
}
