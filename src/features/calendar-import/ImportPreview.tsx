import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { needsTimetable, type GroupPreview } from '../../domain/calendar-import/preview';
import type { CalendarAnalysis } from '../../domain/calendar-import/types';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { useTranslation } from '../../i18n/I18nProvider';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/metrics';
import { useContentStyle } from '../../ui/useContentStyle';
import { GroupHeading } from './GroupHeading';
import { GroupRow } from './GroupRow';
import { ImportSummary } from './ImportSummary';
import { listPreviewRows, type PreviewRow } from './previewRows';
import { useBatchedTask } from './useBatchedTask';
import { useCommitImport } from './useCommitImport';
import { useImportDraft } from './useImportDraft';

const INITIAL_ROW_COUNT = 14;

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={spacing.xl} />;
}

export function ImportPreview({
  fileName,
  initialAnalysis,
}: {
  fileName: string;
  initialAnalysis: CalendarAnalysis;
}): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { progress, runTask } = useBatchedTask();
  const draft = useImportDraft(initialAnalysis, runTask);
  const { commitImport, error } = useCommitImport(draft, runTask);
  const [expandedGroupId, setExpandedGroupId] = useState<string | null>(null);
  const { analysis, chosenGroups, choices, changeChoices, stored } = draft;
  const chosenCoursesById = new Map(
    chosenGroups.filter((group) => group.kind === 'course').map((group) => [group.id, group]),
  );

  function getOverlapWarning({ group, overlappingCourseName }: GroupPreview): string | null {
    const overlappingGroups = [...(analysis.overlaps.get(group.id) ?? [])];
    const otherCourse = overlappingGroups.flatMap((other) =>
      other === group ? [] : (chosenCoursesById.get(other.id) ?? []),
    )[0];
    const name = otherCourse?.name ?? overlappingCourseName;
    if (name !== undefined) return t('calendarImport.overlaps', { name });
    const hasAllComponents = chosenCoursesById.get(group.id)?.items.length === group.items.length;
    return hasAllComponents && overlappingGroups.includes(group) ? t('calendarImport.overlapsItself') : null;
  }

  function getActionLabel(): string {
    if (!needsTimetable(chosenGroups)) return t('calendarImport.addToPlanner');
    return stored.timetable
      ? t('calendarImport.addToExisting', { title: stored.timetable.title })
      : t('calendarImport.addToNew');
  }

  function renderRow({ item: row }: { item: PreviewRow }): ReactElement {
    if (row.kind === 'noteHeading') return <SectionHeader title={row.title} detail={row.noteCount} />;
    if (row.kind === 'groupHeading') {
      return (
        <GroupHeading
          groupKind={row.groupKind}
          previews={row.previews}
          choices={choices}
          changeChoices={changeChoices}
        />
      );
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {row.kind === 'note' ? (
          <ListRow title={row.title} subtitle={row.reason} />
        ) : (
          <GroupRow
            preview={row.preview}
            choice={row.choice}
            overlapWarning={row.choice.kind === 'course' ? getOverlapWarning(row.preview) : null}
            isExpanded={row.key === expandedGroupId}
            onToggleExpanded={() => setExpandedGroupId(row.key === expandedGroupId ? null : row.key)}
            onChange={(change) => changeChoices([row.key], change)}
          />
        )}
      </CardSegment>
    );
  }

  const isActionDisabled = chosenGroups.length === 0 || draft.rangeError !== null || progress !== null;
  const footer = (
    <>
      {error !== null && <Banner tint="danger" title={error} />}
      {progress !== null && <ProgressBar label={t('calendarImport.working')} progress={progress} />}
      <Button label={getActionLabel()} onPress={commitImport} isDisabled={isActionDisabled} />
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <FlatList
        data={listPreviewRows(t, draft)}
        renderItem={renderRow}
        renderScrollComponent={renderScrollView}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<ImportSummary fileName={fileName} draft={draft} />}
        ListFooterComponent={
          <Text variant="footnote" tone="secondary" style={styles.footnote}>
            {t('calendarImport.footnote', { length: MAX_TEXT_LENGTH.memo })}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: spacing.lg, paddingHorizontal: spacing.xs } });
