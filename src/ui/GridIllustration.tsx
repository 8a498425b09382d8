import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PaletteColor } from './theme/colors';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, spacing } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

const CELL_ROWS: (PaletteColor | 'empty' | 'current')[][] = [
  ['teal', 'empty', 'blue', 'empty', 'indigo'],
  ['current', 'pink', 'yellow', 'teal', 'empty'],
  ['empty', 'green', 'empty', 'purple', 'blue'],
  ['orange', 'green', 'empty', 'empty', 'red'],
];

export function GridIllustration(): ReactElement {
  const styles = useStyles();
  const { colors, palette } = useTheme();
  const cellTints = { ...palette, empty: { fill: colors.background }, current: { fill: palette.indigo.solid } };
  return (
    <View aria-hidden style={styles.grid}>
      {CELL_ROWS.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, { backgroundColor: cellTints[cell].fill }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 14px 32px -8px ${colors.shadow}`,
    transform: [{ rotate: '-4deg' }],
  },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { width: 34, height: 38, borderRadius: 8 },
}));
