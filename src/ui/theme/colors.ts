export const LIGHT_COLORS = {
  background: '#F4F5F9',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EBF2',
  separator: '#E3E5EC',
  text: '#14161F',
  textSecondary: '#5C6275',
  accent: '#4A45DB',
  accentMuted: '#E8E7FD',
  /** Text on `accent`, `success` and `danger`. */
  onAccent: '#FFFFFF',
  danger: '#C5222F',
  dangerMuted: '#FDE9EA',
  success: '#13753F',
  successMuted: '#DFF5E7',
  warning: '#8F5200',
  warningMuted: '#FFF1D6',
  courseMarker: '#4A45DB',
  assignmentMarker: '#E0483D',
  planMarker: '#0E9488',
  /** The outline of an unchecked control. */
  control: '#858A9C',
  /** The selected segment on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  surfaceInverse: '#232633',
  onInverse: '#F2F3F8',
  accentOnInverse: '#B4B2FF',
  /** Text on a palette colour's `solid`. */
  onSolid: '#FFFFFF',
  shadow: 'rgba(40, 36, 120, 0.2)',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#0D0E13',
  surface: '#1A1C24',
  surfaceMuted: '#272A35',
  separator: '#2B2E3A',
  text: '#F2F3F8',
  textSecondary: '#9FA5B8',
  accent: '#A3A0FF',
  accentMuted: '#28274D',
  onAccent: '#14123F',
  danger: '#FF8A8F',
  dangerMuted: '#3D1B1F',
  success: '#63D796',
  successMuted: '#14331F',
  warning: '#FFC465',
  warningMuted: '#3A2A0E',
  courseMarker: '#A3A0FF',
  assignmentMarker: '#FF8A7A',
  planMarker: '#4FD6C6',
  control: '#767C90',
  surfaceRaised: '#434758',
  surfaceInverse: '#E9EBF2',
  onInverse: '#14161F',
  accentOnInverse: '#4A45DB',
  onSolid: '#FFFFFF',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export const PALETTE = {
  indigo: { solid: '#4F4BDD', light: { fill: '#E4E3FD', text: '#312C9E' }, dark: { fill: '#2A2959', text: '#C9C7FF' } },
  blue: { solid: '#1769CF', light: { fill: '#DBEBFE', text: '#124B96' }, dark: { fill: '#17314F', text: '#AFD3FF' } },
  teal: { solid: '#0B7C77', light: { fill: '#D2F2EE', text: '#085A56' }, dark: { fill: '#113836', text: '#93E5DC' } },
  green: { solid: '#27803A', light: { fill: '#DCF3DB', text: '#1B5C28' }, dark: { fill: '#1B3720', text: '#ABE6AF' } },
  yellow: { solid: '#946800', light: { fill: '#FCF0C4', text: '#684900' }, dark: { fill: '#3B3113', text: '#F5DA86' } },
  orange: { solid: '#BF4E0B', light: { fill: '#FFE4D0', text: '#8A3605' }, dark: { fill: '#452815', text: '#FFC59C' } },
  red: { solid: '#C8373A', light: { fill: '#FEDFDD', text: '#922024' }, dark: { fill: '#48201F', text: '#FFB8B3' } },
  pink: { solid: '#C23278', light: { fill: '#FDDFEC', text: '#8E1F55' }, dark: { fill: '#471E32', text: '#FFB6D6' } },
  purple: { solid: '#8A41CE', light: { fill: '#EFE0FC', text: '#622899' }, dark: { fill: '#37234E', text: '#DFBFFF' } },
  slate: { solid: '#586379', light: { fill: '#E1E5ED', text: '#394256' }, dark: { fill: '#2B303D', text: '#CBD2E2' } },
};

export type PaletteColor = keyof typeof PALETTE;
