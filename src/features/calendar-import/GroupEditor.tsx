import type { ReactElement } from 'react';

import { listMeetings } from '../../domain/calendar-import/findOverlaps';
import { listAllowedKinds } from '../../domain/calendar-import/preview';
import type { GroupChoice, ImportGroup } from '../../domain/calendar-import/types';
import { listUnique } from '../../domain/collections';
import { useTranslation } from '../../i18n/I18nProvider';
import { CardContent } from '../../ui/Card';
import { ChipGroup, MultiChipGroup } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

type GroupEditorProps = { group: ImportGroup; choice: GroupChoice; onChange: (change: Partial<GroupChoice>) => void };

export function GroupEditor({ group, choice, onChange }: GroupEditorProps): ReactElement {
  const { t } = useTranslation();
  const kinds = listAllowedKinds(group);
  const labels = listUnique(listMeetings(group).map((meeting) => meeting.label));

  return (
    <>
      {choice.kind === 'course' && (
        <TextField
          label={t('calendarImport.name')}
          value={choice.name}
          placeholder={group.name}
          onChangeText={(name) => onChange({ name })}
        />
      )}
      {kinds.length > 1 && (
        <CardContent>
          <Text variant="footnote" tone="secondary">
            {t('calendarImport.importAs')}
          </Text>
          <ChipGroup
            label={t('calendarImport.importAs')}
            options={kinds.map((kind) => ({ value: kind, label: t(`calendarImport.kinds.${kind}`) }))}
            value={choice.kind}
            onChange={(kind) => onChange({ kind, isSelected: true })}
          />
          {choice.kind === 'holiday' && (
            <Text variant="footnote" tone="warning">
              {t('calendarImport.holidayNote')}
            </Text>
          )}
        </CardContent>
      )}
      {labels.length > 1 && (
        <CardContent>
          <Text variant="footnote" tone="secondary">
            {t('calendarImport.components')}
          </Text>
          <MultiChipGroup
            label={t('calendarImport.components')}
            options={labels.map((label) => ({ value: label, label: label || t('calendarImport.unlabelledComponent') }))}
            values={labels.filter((label) => !choice.excludedLabels.includes(label))}
            onChange={(includedLabels) =>
              onChange({ excludedLabels: labels.filter((label) => !includedLabels.includes(label)) })
            }
          />
        </CardContent>
      )}
    </>
  );
}
