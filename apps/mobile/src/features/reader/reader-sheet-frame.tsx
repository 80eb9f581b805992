import type { ItemDetail } from "@mantel/contract/items";
import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import type { ComponentType, ReactNode } from "react";
import { ABSENT_ATOM } from "../../data/use-query";
import { useTopReader, type Reader } from "../../media/reading/use-reader";
import { SheetTheme } from "../../ui/sheet-theme";
import { useTextThemeName } from "./use-settings";

export interface ReaderProps<Controller = Reader> {
  reader: Controller;
  item: ItemDetail;
}

/** Draws a sheet in the open reader's theme. A link can open the route with no reader below it. */
export function ReaderSheetFrame({ content: Content }: { content: ComponentType<ReaderProps> }): ReactNode {
  const reader = useTopReader();
  const item = useAtomValue(reader?.itemAtom ?? ABSENT_ATOM);
  const themeName = useTextThemeName();
  if (!reader || !item) return <Redirect href="/" />;
  return (
    <SheetTheme name={reader.type === "epub" ? themeName : "dark"}>
      <Content reader={reader} item={item} />
    </SheetTheme>
  );
}
