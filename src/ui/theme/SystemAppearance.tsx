import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesProvider';
import type { ColorSchemePreference } from '../../services/system';
import { useTheme } from './ThemeProvider';

/** Applies the theme to what React does not draw: native controls, the root view and the status bar. */
export function SystemAppearance({ appearance }: { appearance: ColorSchemePreference }): ReactElement {
  const { system } = useServices();
  const { scheme, colors } = useTheme();

  useEffect(() => system.setColorScheme(appearance), [system, appearance]);
  useEffect(() => system.setRootBackgroundColor(colors.background), [system, colors.background]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
