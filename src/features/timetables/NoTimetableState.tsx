import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/I18nProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useImportCalendarFile } from '../calendar-import/useImportCalendarFile';

/** `isCompact` leaves room for other sections below it. */
export function NoTimetableState({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const importCalendarFile = useImportCalendarFile();
  const title = t('home.noTimetable.title');
  const buttons = (
    <>
      <Button
        label={t('home.noTimetable.setUp')}
        onPress={() => navigation.navigate('TimetableEdit', { kind: 'create' })}
      />
      <Button label={t('home.noTimetable.import')} variant="secondary" onPress={importCalendarFile} />
    </>
  );

  if (isCompact) {
    return (
      <Card>
        <EmptyState icon={LayoutGrid} title={title}>
          {buttons}
        </EmptyState>
      </Card>
    );
  }
  return (
    <EmptyState title={title} message={t('home.noTimetable.message')}>
      {buttons}
      <View style={styles.privacy}>
        <Lock size={14} color={colors.textSecondary} />
        <Text variant="footnote" tone="secondary" style={styles.privacyText}>
          {t('home.noTimetable.privacy')}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
