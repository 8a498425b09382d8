import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { useOpenFile } from './IncomingFileProvider';

/** The returned function opens the system's file picker, then the import preview. */
export function useImportCalendarFile(): () => void {
  const { t } = useTranslation();
  const { files, toast } = useServices();
  const openFile = useOpenFile();

  return function importCalendarFile(): void {
    files.pickFile().then(
      (file) => file && openFile(file),
      () => toast.showError(t('calendarImport.refusal.unreadableFile')),
    );
  };
}
