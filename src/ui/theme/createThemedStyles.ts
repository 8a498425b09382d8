import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { THEMES, type Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per colour scheme at module load, and returns the hook that selects the current one. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
