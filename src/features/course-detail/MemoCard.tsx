import { useState, type ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { Card, CardContent } from '../../ui/Card';
import { LinkedText } from '../../ui/LinkedText';
import { ListRow } from '../../ui/ListRow';

const COLLAPSED_LINE_COUNT = 4;
const MAX_SHORT_MEMO_LENGTH = 200;

/** A long memo starts collapsed, so that the attendance summary stays on screen. */
export function MemoCard({ memo }: { memo: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = memo.length > MAX_SHORT_MEMO_LENGTH || memo.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <Card>
      <CardContent>
        <LinkedText text={memo} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined} />
      </CardContent>
      {isCollapsed && (
        <ListRow tone="accent" title={t('courseDetail.showWholeMemo')} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
