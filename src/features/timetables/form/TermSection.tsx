import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import type { LocalDate } from '../../../domain/dates';
import { countTermWeeks } from '../../../domain/terms';
import { setRangeStart, suggestTerm, suggestTermEndingOn } from '../../../domain/timetables/timetableDefaults';
import { useTranslation } from '../../../i18n/I18nProvider';
import { FormFieldError } from '../../../ui/form/FormFields';
import { FormSection } from '../../../ui/FormSection';
import { ListRow } from '../../../ui/ListRow';
import { DateRangeRow } from '../../../ui/PickerRows';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { HolidaysSection } from './HolidaysSection';
import { SubstituteDaysSection } from './SubstituteDaysSection';
import type { TimetableControlProps } from './timetableControl';

/** The term dates, and the holidays and substitute days that its last row reveals. */
export function TermSection({
  control,
  hasStoredTerm,
}: TimetableControlProps & { hasStoredTerm: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'term', rules: { deps: 'substituteDays' } });
  const [holidays, substituteDays] = useWatch({ control, name: ['holidays', 'substituteDays'] });
  const { errors } = useFormState({ control });
  const [isEndChosen, setIsEndChosen] = useState(hasStoredTerm);
  const [isListOpen, setIsListOpen] = useState(false);
  const term = field.value;
  const weekCount = term === null || term.to < term.from ? undefined : countTermWeeks(term);

  if (!isListOpen && (errors.holidays || errors.substituteDays)) setIsListOpen(true);

  function changeStart(from: LocalDate): void {
    field.onChange(term !== null && isEndChosen ? setRangeStart(term, from) : suggestTerm(from, weekCount));
  }

  function changeEnd(to: LocalDate): void {
    setIsEndChosen(true);
    field.onChange(term === null ? suggestTermEndingOn(to) : { from: term.from, to });
  }

  return (
    <>
      <FormSection
        label={
          weekCount === undefined
            ? t('timetables.term.label')
            : t('timetables.term.labelWithLength', { count: weekCount })
        }
        footnote={t(term === null ? 'timetables.term.unsetFootnote' : 'timetables.term.footnote')}
      >
        <DateRangeRow
          label={t('timetables.term.dates')}
          value={term}
          onStartChange={changeStart}
          onEndChange={changeEnd}
        />
        <FormFieldError control={control} name="term" />
        {term !== null && (
          <ListRow title={t('timetables.term.remove')} tone="accent" onPress={() => field.onChange(null)} />
        )}
        <ListRow
          title={t('timetables.holidaysAndSubstituteDays')}
          value={String(holidays.length + substituteDays.length)}
          hasChevron={!isListOpen}
          isExpanded={isListOpen}
          trailing={isListOpen && <ChevronDown size={18} color={colors.textSecondary} />}
          onPress={() => setIsListOpen(!isListOpen)}
        />
      </FormSection>
      {isListOpen && (
        <>
          <HolidaysSection control={control} />
          <SubstituteDaysSection control={control} />
        </>
      )}
    </>
  );
}
