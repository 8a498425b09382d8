import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import type { Failure } from './failure';

const MAX_DETAIL_LINE_COUNT = 4;

type RecoveryScreenProps = { failure: Failure; hasRetried: boolean; onRetry(): Promise<boolean> };

/** It uses neither the database nor navigation. */
export function RecoveryScreen({
  failure: { cause, message },
  hasRetried,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs, files, system, toast } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRunning = useRef(false);
  // Going back solves most render errors, so the actions on the file appear only when one recurs.
  const hasFileActions = cause !== 'renderFailed' || hasRetried;

  useEffect(() => system.hideSplashScreen(), [system]);

  /** Ignores a press while an action runs, because a second connection would keep the file open. */
  async function runAction(action: () => Promise<void>, errorMessage: string): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    await action().catch(() => toast.showError(errorMessage));
    isRunning.current = false;
  }

  async function retryStartup(): Promise<void> {
    if (!(await onRetry())) toast.showError(t('recovery.retryFailed'));
  }

  async function confirmStartAgain(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('recovery.startAgain.title'),
      message: t('recovery.startAgain.message'),
      confirmLabel: t('recovery.startAgain.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await files.archiveDatabaseFile();
    await retryStartup();
  }

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <EmptyState
        icon={cause === 'newerSchema' ? CircleArrowUp : TriangleAlert}
        tint={cause === 'newerSchema' ? 'accent' : 'warning'}
        title={t(`recovery.causes.${cause}.title`)}
        message={t(`recovery.causes.${cause}.message`)}
      >
        <Button
          label={t(cause === 'renderFailed' ? 'recovery.backToHome' : 'common.retry')}
          onPress={() => void runAction(retryStartup, t('recovery.retryFailed'))}
        />
        {hasFileActions && (
          <>
            <Button
              label={t('recovery.shareFile')}
              variant="secondary"
              onPress={() => void runAction(() => files.shareDatabaseFile(), t('recovery.shareFailed'))}
            />
            <Button
              label={t('recovery.startAgain.action')}
              variant="destructive"
              onPress={() => void runAction(confirmStartAgain, t('recovery.startAgain.failed'))}
            />
          </>
        )}
        <Text variant="footnote" tone="secondary" isCentered selectable numberOfLines={MAX_DETAIL_LINE_COUNT}>
          {t('recovery.details', { message })}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
