import type { ReactElement } from 'react';

import { countBackupRecords, type Backup, type RecordCounts } from '../../domain/backup/backup';
import { useLocalization } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Button } from '../../ui/Button';
import { FormSection } from '../../ui/FormSection';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { RecordCountRows } from './RecordCountRows';

type RestoreSummaryProps = { backup: Backup; storedCounts: RecordCounts; onRestore(): void; onCancel(): void };

export function RestoreSummary({ backup, storedCounts, onRestore, onCancel }: RestoreSummaryProps): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  return (
    <Screen>
      <Section title={t('backup.summary.title', { dateTime: format.dateTime(backup.createdAt, today) })}>
        <FormSection footnote={t('backup.summary.footnote')}>
          <RecordCountRows counts={countBackupRecords(backup)} storedCounts={storedCounts} />
        </FormSection>
      </Section>
      <Button label={t('backup.summary.restore')} onPress={onRestore} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Screen>
  );
}
