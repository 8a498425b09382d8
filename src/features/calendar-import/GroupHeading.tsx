import type { ReactElement } from 'react';

import { getGroupChoice, type GroupPreview } from '../../domain/calendar-import/preview';
import type { GroupKind } from '../../domain/calendar-import/types';
import { useTranslation } from '../../i18n/I18nProvider';
import { SectionHeader } from '../../ui/Section';
import { useActionMenu } from '../../ui/useActionMenu';
import type { ImportDraft } from './useImportDraft';

type GroupHeadingProps = Pick<ImportDraft, 'choices' | 'changeChoices'> & {
  groupKind: GroupKind;
  previews: GroupPreview[];
};

/** The heading of a section of groups, with the action that changes all of them. */
export function GroupHeading({ groupKind, previews, choices, changeChoices }: GroupHeadingProps): ReactElement {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const groupIds = previews.map(({ group }) => group.id);
  const allDayGroupIds = previews
    .filter(({ group }) => group.items.every(({ occurrence }) => occurrence.timing.kind === 'allDay'))
    .map(({ group }) => group.id);
  const areAllSelected = previews.every((preview) => getGroupChoice(preview, choices).isSelected);
  const selectionAction = {
    label: t(areAllSelected ? 'calendarImport.selectNone' : 'calendarImport.selectAll'),
    onPress: () => changeChoices(groupIds, { isSelected: !areAllSelected }),
  };

  function showMenu(): void {
    showActionMenu(undefined, [
      {
        label: t('calendarImport.allAsHolidays'),
        onSelect: () => changeChoices(allDayGroupIds, { kind: 'holiday', isSelected: true }),
      },
      {
        label: t('calendarImport.allAsPlans'),
        onSelect: () => changeChoices(groupIds, { kind: 'plan', isSelected: true }),
      },
      { label: selectionAction.label, onSelect: selectionAction.onPress },
    ]);
  }

  const offersHolidays = groupKind === 'plan' && allDayGroupIds.length > 0;
  const action = offersHolidays ? { label: t('calendarImport.changeAll'), onPress: showMenu } : selectionAction;
  return (
    <SectionHeader
      title={t(`calendarImport.sections.${groupKind}`)}
      action={previews.length > 1 ? action : undefined}
    />
  );
}
