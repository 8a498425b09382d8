import CalendarX from 'lucide-react-native/icons/calendar-x';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import type { IncomingFile } from '../../services/files';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useModalHeader } from '../../ui/form/useModalHeader';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { describeFailure } from './importMessages';
import { ImportPreview } from './ImportPreview';
import { useFileSelection } from './IncomingFileProvider';
import { useCalendarFile } from './useCalendarFile';
import { useImportCalendarFile } from './useImportCalendarFile';

export function CalendarImportScreen(): ReactElement | null {
  const { t } = useTranslation();
  const selection = useFileSelection();
  useModalHeader({ title: t('calendarImport.title') });
  return selection && <FileImport key={selection.sequenceNumber} file={selection.file} />;
}

function FileImport({ file }: { file: IncomingFile }): ReactElement {
  const { t } = useTranslation();
  const state = useCalendarFile(file);
  const importCalendarFile = useImportCalendarFile();
  const fileName = file.name ?? t('calendarImport.unnamedFile');

  if (state.kind === 'analyzed') return <ImportPreview fileName={fileName} initialAnalysis={state.analysis} />;
  if (state.kind === 'reading') {
    return (
      <Screen>
        <EmptyState icon={CalendarDays} title={t('calendarImport.reading')} message={fileName}>
          <ProgressBar label={t('calendarImport.reading')} progress={state.progress} />
        </EmptyState>
      </Screen>
    );
  }
  const message = `${describeFailure(t, state.cause)}\n${t('calendarImport.nothingChanged')}`;
  return (
    <Screen>
      <EmptyState icon={CalendarX} tint="danger" title={t('calendarImport.refusedTitle')} message={message}>
        <Button label={t('calendarImport.chooseAnother')} onPress={importCalendarFile} />
      </EmptyState>
    </Screen>
  );
}
