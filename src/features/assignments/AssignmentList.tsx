import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { AssignmentStatusFilter } from '../../domain/assignments/assignmentGroups';
import { useTranslation } from '../../i18n/I18nProvider';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RecyclingList } from '../../ui/RecyclingList';
import { SectionHeader } from '../../ui/Section';
import { useContentStyle } from '../../ui/useContentStyle';
import type { AssignmentListItem } from './listItems';
import { SwipeableAssignmentRow } from './SwipeableAssignmentRow';
import { useAssignmentList } from './useAssignmentList';

type AssignmentListProps = { status: AssignmentStatusFilter; courseId: string | null; emptyState: ReactElement };

export function AssignmentList({ status, courseId, emptyState }: AssignmentListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ hasFab: true });
  const { items, loadMoreOverdue, loadMoreEarlier } = useAssignmentList(status, courseId);
  const listRef = useRef<FlashListRef<AssignmentListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: AssignmentListItem }): ReactElement {
    switch (item.kind) {
      case 'header':
        return (
          <SectionHeader
            title={t(`assignments.groups.${item.group}`)}
            detail={item.assignmentCount}
            tone={item.group === 'overdue' ? 'danger' : 'primary'}
          />
        );
      case 'showOlder':
        return (
          <CardSegment isFirst isLast={false}>
            <ListRow
              title={t('assignments.showOlder', { count: item.omittedCount })}
              icon={History}
              tone="accent"
              onPress={loadMoreOverdue}
            />
          </CardSegment>
        );
      case 'assignment':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SwipeableAssignmentRow assignment={item.assignment} showsTimeOnly={item.group === 'today'} />
          </CardSegment>
        );
    }
  }

  if (items.length === 0) {
    return <ScrollView contentContainerStyle={[styles.emptyContent, contentStyle]}>{emptyState}</ScrollView>;
  }
  return (
    <RecyclingList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      // Position keeping would leave a row that is inserted at the top off screen.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMoreEarlier}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
