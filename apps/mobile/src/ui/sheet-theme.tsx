import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { usePlatform } from "../platform/context";
import { themes, type ThemeName } from "./palettes";
import { ThemeProvider } from "./theme";

/** Draws a sheet in the theme of the player or the reader below it. */
export function SheetTheme({ name, children }: { name: ThemeName; children: ReactNode }): ReactNode {
  const { hasNativeSheets } = usePlatform();
  // A native sheet's own background shows in the bottom safe area.
  const contentStyle = { backgroundColor: themes[name].colors.surface };
  return (
    <ThemeProvider name={name}>
      {hasNativeSheets && <Stack.Screen options={{ contentStyle }} />}
      {children}
    </ThemeProvider>
  );
}
