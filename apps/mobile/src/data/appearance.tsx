import { atom, useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";
import { usePlatform } from "../platform/context";
import { ThemeProvider } from "../ui/theme";
import { platformAtom } from "./saved-servers";
import { readJson, writeJson } from "./storage";

const STORAGE_KEY = "appearance";

const appearanceSchema = z.enum(["system", "light", "dark"]);
export type Appearance = z.infer<typeof appearanceSchema>;

const chosenAppearanceAtom = atom<Appearance | null>(null);

/** One setting for the device, as it also applies before anyone signs in. */
export const appearanceAtom = atom(
  (get) =>
    get(chosenAppearanceAtom) ??
    readJson(get(platformAtom).durableStorage, STORAGE_KEY, appearanceSchema) ??
    "system",
  (get, set, appearance: Appearance) => {
    writeJson(get(platformAtom).durableStorage, STORAGE_KEY, appearance);
    set(chosenAppearanceAtom, appearance);
  },
);

/** Applies the setting to the app's theme and to the system's own views. A television is always dark. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { isTelevision, setColorScheme } = usePlatform();
  const appearance = useAtomValue(appearanceAtom);
  useEffect(() => {
    setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance, setColorScheme]);
  const systemTheme = useColorScheme() === "light" ? "light" : "dark";
  const chosenTheme = appearance === "system" ? systemTheme : appearance;
  return <ThemeProvider name={isTelevision ? "dark" : chosenTheme}>{children}</ThemeProvider>;
}
