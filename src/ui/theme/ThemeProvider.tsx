import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ColorSchemePreference } from '../../services/system';
import { THEMES, type Theme } from './theme';

const ThemeContext = createContext<Theme>(THEMES.light);

type ThemeProviderProps = { appearance: ColorSchemePreference; children: ReactNode };

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[appearance === 'system' ? systemScheme : appearance]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
