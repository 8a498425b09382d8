import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWeekdays, type Weekday } from '../../../domain/dates';
import { useFormat } from '../../../i18n/I18nProvider';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../ui/theme/metrics';

/** Hidden from screen readers, because each day's name includes its weekday. */
export function WeekdayHeader({ weekStart }: { weekStart: Weekday }): ReactElement {
  const format = useFormat();
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(weekStart).map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          tone="secondary"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {format.weekday(weekday, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});
