import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { themes, type Theme, type ThemeName } from "./palettes";

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  name: ThemeName | "system";
  children: ReactNode;
}

/** Sets the theme of a subtree. Nest it to keep a hero or a player dark, or to apply a reader theme. */
export function ThemeProvider({ name, children }: ThemeProviderProps): ReactNode {
  const systemName = useColorScheme() === "light" ? "light" : "dark";
  return <ThemeContext value={themes[name === "system" ? systemName : name]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
