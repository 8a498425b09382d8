import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/I18nProvider';
import { Separator } from './Card';
import { PressableOpacity } from './PressableOpacity';
import { PALETTE, type PaletteColor } from './theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

const PALETTE_COLORS = Object.keys(PALETTE) as PaletteColor[];

type ColorPickerProps = { value: PaletteColor; onChange: (color: PaletteColor) => void };

/** A row of a card. It has two lines, because ten swatches in one would be narrower than the touch size. */
export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, palette } = useTheme();
  return (
    <View>
      <Separator />
      <View role="radiogroup" aria-label={t('common.color')} style={styles.grid}>
        {PALETTE_COLORS.map((color) => (
          <PressableOpacity
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={t(`common.colors.${color}`)}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: palette[color].solid }]}>
              {color === value && <Check size={18} strokeWidth={3} color={colors.onSolid} />}
            </View>
          </PressableOpacity>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm },
  target: { width: '19.99%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
