import { DARK_COLORS, LIGHT_COLORS, PALETTE, type Colors, type PaletteColor } from './colors';

export type ColorScheme = 'light' | 'dark';

/** `text` is readable on `fill`, `surface` and `background`. */
export type Tint = { fill: string; text: string };

/** `solid` is a background for `colors.onSolid`. `marker` is for bars and dots on `surface`. */
export type PaletteEntry = Tint & { solid: string; marker: string };

/** A semantic tone or a palette colour. */
export type TintName = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | PaletteColor;

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  palette: Record<PaletteColor, PaletteEntry>;
  tints: Record<TintName, Tint>;
};

function buildTheme(scheme: ColorScheme, colors: Colors): Theme {
  const palette = Object.fromEntries(
    Object.entries(PALETTE).map(([name, { solid, [scheme]: tint }]) => [
      name,
      { ...tint, solid, marker: scheme === 'dark' ? tint.text : solid },
    ]),
  ) as Theme['palette'];
  const tints = {
    ...palette,
    neutral: { fill: colors.surfaceMuted, text: colors.textSecondary },
    accent: { fill: colors.accentMuted, text: colors.accent },
    success: { fill: colors.successMuted, text: colors.success },
    warning: { fill: colors.warningMuted, text: colors.warning },
    danger: { fill: colors.dangerMuted, text: colors.danger },
  };
  return { scheme, colors, palette, tints };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: buildTheme('light', LIGHT_COLORS),
  dark: buildTheme('dark', DARK_COLORS),
};
