import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { useCommand } from '../../commands/useCommand';
import { updatePreferences } from '../../database/preferences';
import { listWeekdays, MONDAY } from '../../domain/dates';
import { APPEARANCES, type Preferences } from '../../domain/model';
import { toLocalDate } from '../../domain/times';
import { useLocalization } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { FormSection } from '../../ui/FormSection';
import { ListRow } from '../../ui/ListRow';
import { MenuRow } from '../../ui/MenuRow';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { useExportCalendar } from '../calendar-import/useExportCalendar';
import { useImportCalendarFile } from '../calendar-import/useImportCalendarFile';
import { usePreferences, useWeekStart } from '../preferences/usePreferences';
import { NotificationSettingsSection } from '../reminders/NotificationSettingsSection';
import { useDeleteAllData } from './useDeleteAllData';

export function SettingsScreen(): ReactElement {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const runCommand = useCommand();
  const { showWeekend, appearance, lastBackupAt } = usePreferences();
  const weekStart = useWeekStart();
  const importCalendarFile = useImportCalendarFile();
  const exportCalendar = useExportCalendar();
  const deleteAllData = useDeleteAllData();

  function savePreferences(changes: Partial<Preferences>): void {
    runCommand((database) => updatePreferences(database, changes));
  }

  return (
    <Screen title={t('navigation.settings')}>
      <NotificationSettingsSection />
      <FormSection label={t('settings.calendar')}>
        <MenuRow
          icon={Calendar}
          iconTint="blue"
          label={t('settings.weekStart')}
          options={listWeekdays(MONDAY).map((weekday) => ({ value: weekday, label: format.weekday(weekday, 'long') }))}
          value={weekStart}
          onChange={(value) => savePreferences({ weekStart: value })}
        />
        <SwitchRow
          icon={Sun}
          iconTint="teal"
          label={t('settings.showWeekend')}
          value={showWeekend}
          onChange={(value) => savePreferences({ showWeekend: value })}
        />
        <MenuRow
          icon={SunMoon}
          iconTint="purple"
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={appearance}
          onChange={(value) => savePreferences({ appearance: value })}
        />
      </FormSection>
      <FormSection label={t('settings.data')} footnote={t('settings.dataFootnote')}>
        <ListRow
          icon={Download}
          iconTint="indigo"
          title={t('settings.importCalendar')}
          hasChevron
          onPress={importCalendarFile}
        />
        <ListRow
          icon={Share}
          iconTint="pink"
          title={t('settings.exportCalendar')}
          hasChevron
          onPress={exportCalendar}
        />
        <ListRow
          icon={Archive}
          iconTint="green"
          title={t('settings.backup')}
          value={
            lastBackupAt === null ? t('settings.neverBackedUp') : format.shortDate(toLocalDate(lastBackupAt), today)
          }
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
      </FormSection>
      <FormSection>
        <ListRow title={t('settings.deleteAll.action')} tone="danger" onPress={() => void deleteAllData()} />
      </FormSection>
    </Screen>
  );
}
