import { useStore } from '../../commands/StoreProvider';
import { loadExportRecords } from '../../database/calendarImport';
import { exportCalendar } from '../../domain/calendar-export/exportCalendar';
import { toLocalDate } from '../../domain/times';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

/** The returned function offers the active timetable, all assignments and all plans as one .ics in the share sheet. */
export function useExportCalendar(): () => void {
  const { t } = useTranslation();
  const { database } = useStore();
  const { clock, files, toast } = useServices();

  async function shareCalendar(): Promise<void> {
    const now = clock.getNow();
    const text = exportCalendar(loadExportRecords(database), now);
    if (text === null) {
      toast.showError(t('calendarImport.nothingToExport'));
      return;
    }
    const name = `timetable-${toLocalDate(now)}.ics`;
    await files.shareFile({ name, text, mimeType: 'text/calendar', uniformTypeIdentifier: 'com.apple.ical.ics' });
  }

  return () => void shareCalendar().catch(() => toast.showError(t('calendarImport.exportFailed')));
}
