import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { countRecords } from '../../database/backup';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CardContent } from '../../ui/Card';
import { FormSection } from '../../ui/FormSection';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { usePreferences } from '../preferences/usePreferences';
import { describeRestoreFailure } from './backupMessages';
import { RecordCountRows } from './RecordCountRows';
import { RestoreSummary } from './RestoreSummary';
import { useCreateBackup } from './useCreateBackup';
import { useRestoreBackup } from './useRestoreBackup';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const storedCounts = useDatabaseQuery(['recordCounts'], countRecords);
  const { state, chooseFile, confirmRestore, cancelRestore } = useRestoreBackup();

  if (state.kind === 'read') {
    return (
      <RestoreSummary
        backup={state.backup}
        storedCounts={storedCounts}
        onRestore={() => void confirmRestore(state.backup)}
        onCancel={cancelRestore}
      />
    );
  }
  return (
    <Screen>
      <CreateBackupSection />
      <FormSection
        label={t('backup.restore.label')}
        footnote={t('backup.restore.footnote')}
        banner={
          state.kind === 'refused' && (
            <ErrorBanner title={t('backup.refusal.title')} message={describeRestoreFailure(t, state.refusal)} />
          )
        }
      >
        <ListRow
          icon={ArchiveRestore}
          iconTint="teal"
          title={t(state.kind === 'reading' ? 'backup.restore.reading' : 'backup.restore.chooseFile')}
          hasChevron
          isDisabled={state.kind === 'reading'}
          onPress={() => void chooseFile()}
        />
      </FormSection>
      <FormSection label={t('backup.storedData')} footnote={t('backup.storedDataFootnote')}>
        <RecordCountRows counts={storedCounts} />
      </FormSection>
    </Screen>
  );
}

function CreateBackupSection(): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const { lastBackupAt } = usePreferences();
  const { createBackup, isPending, errorMessage } = useCreateBackup();
  return (
    <FormSection
      footnote={t('backup.create.footnote')}
      banner={errorMessage !== null && <ErrorBanner title={t('backup.create.failed')} message={errorMessage} />}
    >
      {lastBackupAt === null ? (
        <ListRow icon={ShieldAlert} iconTint="warning" title={t('backup.noBackup')} />
      ) : (
        <ListRow
          icon={ShieldCheck}
          iconTint="success"
          title={t('backup.lastBackup')}
          subtitle={format.dateTime(lastBackupAt, today)}
        />
      )}
      <CardContent>
        <Button
          label={t('backup.create.action')}
          icon={Share}
          isDisabled={isPending}
          onPress={() => void createBackup()}
        />
      </CardContent>
    </FormSection>
  );
}

function ErrorBanner({ title, message }: { title: string; message: string }): ReactElement {
  return <Banner tint="danger" icon={TriangleAlert} title={title} message={message} />;
}
