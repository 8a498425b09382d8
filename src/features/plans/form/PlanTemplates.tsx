import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDatabaseQuery } from '../../../commands/useDatabaseQuery';
import { listRecentPlans } from '../../../database/plans';
import type { Plan } from '../../../domain/model';
import { toSchedule } from '../../../domain/plans/planSchedule';
import { selectTemplates } from '../../../domain/plans/planTemplates';
import { useLocalization } from '../../../i18n/I18nProvider';
import { joinDetails } from '../../../i18n/joinDetails';
import { Separator } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { CARD_PADDING, spacing } from '../../../ui/theme/metrics';

const RECENT_PLAN_COUNT = 40;
const MAX_CHIP_WIDTH = 280;

export function PlanTemplates({ onSelect }: { onSelect: (template: Plan) => void }): ReactElement | null {
  const { t, format } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const recentPlans = useDatabaseQuery(['recentPlans'], (database) => listRecentPlans(database, RECENT_PLAN_COUNT));
  // Saving must not add a chip while the form closes.
  const [templates] = useState(() => selectTemplates(recentPlans));

  function describeTemplate({ title, timing }: Plan): string {
    const schedule = toSchedule(timing);
    return joinDetails([title, schedule.isAllDay ? t('common.allDay') : format.timeRange(schedule)]);
  }

  if (templates.length === 0) return null;
  return (
    <View>
      <Separator />
      <Text role="heading" variant="footnote" tone="secondary" style={styles.heading}>
        {t('plans.form.templates')}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {templates.map((template) => (
          <View key={template.id} style={{ maxWidth: MAX_CHIP_WIDTH * fontScale }}>
            <Chip icon={History} label={describeTemplate(template)} onPress={() => onSelect(template)} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: CARD_PADDING, paddingTop: spacing.sm },
  chips: { gap: 6, paddingHorizontal: CARD_PADDING, paddingBottom: spacing.sm },
});
