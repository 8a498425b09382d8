import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Course } from '../../domain/model';
import { useLocalization } from '../../i18n/I18nProvider';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../ui/theme/metrics';

type UnlistedCoursesProps = { courses: readonly Course[]; onOpen: (courseId: string) => void };

/** Keeps the courses reachable that have no block in the shown week. */
export function UnlistedCourses({ courses, onOpen }: UnlistedCoursesProps): ReactElement {
  const { t, format } = useLocalization();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      <Text variant="footnote" tone="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('grid.notThisWeek')}
      </Text>
      {courses.map(({ id, name, color }) => (
        <Badge
          key={id}
          label={name}
          tint={color}
          accessibilityLabel={format.compactList([name, t('grid.notThisWeek')])}
          onPress={() => onOpen(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
});
