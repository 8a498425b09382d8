import { useState, type ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { ListRow } from '../../ui/ListRow';
import { NoteRow } from './NoteRow';

type CollapsibleRowsProps<Item> = {
  items: readonly Item[];
  collapsedCount: number;
  emptyText: string;
  /** The returned element needs a key. */
  renderRow: (item: Item) => ReactElement;
};

export function CollapsibleRows<Item>({
  items,
  collapsedCount,
  emptyText,
  renderRow,
}: CollapsibleRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return <NoteRow text={emptyText} />;
  return (
    <>
      {(isExpanded ? items : items.slice(0, collapsedCount)).map(renderRow)}
      {items.length > collapsedCount && (
        <ListRow
          tone="accent"
          title={isExpanded ? t('courseDetail.showFewer') : t('courseDetail.showAll', { total: items.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
