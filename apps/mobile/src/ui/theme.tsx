import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { themes, type Theme, type ThemeName } from "./palettes";

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  name: ThemeName | "system" | "inherit";
  children: ReactNode;
}

/** Sets the theme of a subtree. Nest it to keep a hero or a player dark, or to apply a reader theme. */
export function ThemeProvider({ name, children }: ThemeProviderProps): ReactNode {
  const systemName = useColorScheme() === "light" ? "light" : "dark";
  const parentTheme = useTheme();
  const theme = name === "inherit" ? parentTheme : themes[name === "system" ? systemName : name];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
