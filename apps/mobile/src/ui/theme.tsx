import { createContext, use, type ReactNode } from "react";
import { themes, type Theme, type ThemeName } from "./palettes";

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  name: ThemeName | "inherit";
  children: ReactNode;
}

/** Sets the theme of a subtree. Nest it to keep a hero or a player dark, or to apply a reader theme. */
export function ThemeProvider({ name, children }: ThemeProviderProps): ReactNode {
  const parentTheme = useTheme();
  const theme = name === "inherit" ? parentTheme : themes[name];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
