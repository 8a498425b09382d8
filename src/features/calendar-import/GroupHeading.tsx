import type { ReactElement } from 'react';

import { getGroupChoice, type GroupPreview } from '../../domain/calendar-import/preview';
import type { GroupKind } from '../../domain/calendar-import/types';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { SectionHeader } from '../../ui/Section';
import type { ImportDraft } from './useImportDraft';

type GroupHeadingProps = Pick<ImportDraft, 'choices' | 'changeChoices'> & {
  groupKind: GroupKind;
  previews: GroupPreview[];
};

/** The heading of a section of groups, with the action that changes all of them. */
export function GroupHeading({ groupKind, previews, choices, changeChoices }: GroupHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const groupIds = previews.map(({ group }) => group.id);
  const allDayGroupIds = previews
    .filter(({ group }) => group.items.every(({ occurrence }) => occurrence.timing.kind === 'allDay'))
    .map(({ group }) => group.id);
  const areAllSelected = previews.every((preview) => getGroupChoice(preview, choices).isSelected);
  const selectionAction = {
    label: t(areAllSelected ? 'calendarImport.selectNone' : 'calendarImport.selectAll'),
    onPress: () => changeChoices(groupIds, { isSelected: !areAllSelected }),
  };

  async function openMenu(): Promise<void> {
    const applyChange = await dialogs.showMenu({
      items: [
        {
          label: t('calendarImport.allAsHolidays'),
          value: () => changeChoices(allDayGroupIds, { kind: 'holiday', isSelected: true }),
        },
        {
          label: t('calendarImport.allAsPlans'),
          value: () => changeChoices(groupIds, { kind: 'plan', isSelected: true }),
        },
        { label: selectionAction.label, value: selectionAction.onPress },
      ],
      cancelLabel: t('common.cancel'),
    });
    applyChange?.();
  }

  const offersHolidays = groupKind === 'plan' && allDayGroupIds.length > 0;
  const action = offersHolidays
    ? { label: t('calendarImport.changeAll'), onPress: () => void openMenu() }
    : selectionAction;
  return (
    <SectionHeader
      title={t(`calendarImport.sections.${groupKind}`)}
      action={previews.length > 1 ? action : undefined}
    />
  );
}
