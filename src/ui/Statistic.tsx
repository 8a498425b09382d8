import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextTone } from './Text';
import { MAX_COMPACT_FONT_SCALE } from './theme/metrics';

type StatisticProps = { label: string; value: number | string; tone?: TextTone };

/** A large number above its label. Give the parent row `flexWrap: 'wrap'`, so that no label is cut. */
export function Statistic({ label, value, tone }: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
      <Text variant="title" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </Text>
      <Text
        variant="footnote"
        tone="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1, flexShrink: 1 } });
