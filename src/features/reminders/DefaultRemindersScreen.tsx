import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCommand } from '../../commands/useCommand';
import { updatePreferences } from '../../database/preferences';
import {
  ASSIGNMENT_OFFSET_OPTIONS_MINUTES,
  COURSE_OFFSET_OPTIONS_MINUTES,
  PLAN_OFFSET_OPTIONS_MINUTES,
} from '../../domain/limits';
import type { Preferences } from '../../domain/model';
import { listDefaultOffsets } from '../../domain/reminders/defaultOffsets';
import { ALL_DAY_PLAN_REFERENCE_TIME } from '../../domain/reminders/triggers';
import { useLocalization } from '../../i18n/I18nProvider';
import { CardContent } from '../../ui/Card';
import { ChipGroup, MultiChipGroup } from '../../ui/Chip';
import { FormSection } from '../../ui/FormSection';
import type { Option } from '../../ui/options';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CARD_PADDING, spacing } from '../../ui/theme/metrics';
import { usePreferences } from '../preferences/usePreferences';
import { PermissionBanner } from './PermissionBanner';
import { useRequestReminderPermission } from './useRequestReminderPermission';

export function DefaultRemindersScreen(): ReactElement {
  const { t, format } = useLocalization();
  const preferences = usePreferences();
  const runCommand = useCommand();
  const requestReminderPermission = useRequestReminderPermission();
  const offsetCount = listDefaultOffsets(preferences).length;
  const offOption = { value: null, label: t('common.off') };

  function buildOptions(offsetsMinutes: readonly number[]): Option<number>[] {
    return offsetsMinutes.map((value) => ({ value, label: format.offset(value) }));
  }

  function saveDefaults(changes: Partial<Preferences>, isEnabling: boolean): void {
    const result = runCommand((database) => updatePreferences(database, changes));
    if (result.kind === 'committed' && isEnabling) void requestReminderPermission();
  }

  return (
    <Screen>
      <Text variant="footnote" tone="secondary" style={styles.description}>
        {t('reminders.defaults.description')}
      </Text>
      <PermissionBanner isReminderEnabled={offsetCount > 0} />
      <FormSection label={t('reminders.defaults.course')}>
        <CardContent>
          <ChipGroup<number | null>
            label={t('reminders.defaults.course')}
            options={[offOption, ...buildOptions(COURSE_OFFSET_OPTIONS_MINUTES)]}
            value={preferences.defaultCourseOffsetMinutes}
            onChange={(offset) => saveDefaults({ defaultCourseOffsetMinutes: offset }, offset !== null)}
          />
        </CardContent>
      </FormSection>
      <FormSection label={t('reminders.defaults.assignment')} footnote={t('reminders.defaults.assignmentFooter')}>
        <CardContent>
          <MultiChipGroup
            label={t('reminders.defaults.assignment')}
            options={buildOptions(ASSIGNMENT_OFFSET_OPTIONS_MINUTES)}
            values={preferences.defaultAssignmentOffsetsMinutes}
            onChange={(offsets) =>
              saveDefaults(
                { defaultAssignmentOffsetsMinutes: offsets },
                offsets.length > preferences.defaultAssignmentOffsetsMinutes.length,
              )
            }
          />
        </CardContent>
      </FormSection>
      <FormSection
        label={t('reminders.defaults.plan')}
        footnote={t('reminders.defaults.planFooter', { time: format.time(ALL_DAY_PLAN_REFERENCE_TIME) })}
      >
        <CardContent>
          <ChipGroup<number | null>
            label={t('reminders.defaults.plan')}
            options={[offOption, ...buildOptions(PLAN_OFFSET_OPTIONS_MINUTES)]}
            value={preferences.defaultPlanOffsetMinutes}
            onChange={(offset) => saveDefaults({ defaultPlanOffsetMinutes: offset }, offset !== null)}
          />
        </CardContent>
      </FormSection>
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: CARD_PADDING, paddingTop: spacing.sm } });
