import type { ReactElement } from 'react';

import { listWeekdays, type Weekday } from '../../domain/dates';
import { useFormat } from '../../i18n/I18nProvider';
import { CardContent } from '../../ui/Card';
import { toggleOption } from '../../ui/options';
import { ToggleGrid } from '../../ui/ToggleGrid';
import { useWeekStart } from './usePreferences';

type WeekdayTogglesProps = {
  label: string;
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
};

/** A row of a card with the seven weekdays, beginning with the preferred week start. */
export function WeekdayToggles({ label, value, onChange }: WeekdayTogglesProps): ReactElement {
  const format = useFormat();
  const options = listWeekdays(useWeekStart()).map((weekday) => ({
    value: weekday,
    label: format.weekday(weekday, 'short'),
    accessibilityLabel: format.weekday(weekday, 'long'),
  }));

  return (
    <CardContent>
      <ToggleGrid
        label={label}
        options={options}
        values={value}
        onToggle={(weekday) => onChange(toggleOption(options, value, weekday))}
      />
    </CardContent>
  );
}
