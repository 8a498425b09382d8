import Calendar from 'lucide-react-native/icons/calendar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countChosenRecords,
  findGroupSpan,
  hasClassMeetings,
  needsTimetable,
} from '../../domain/calendar-import/preview';
import { getEarlierDate, getLaterDate } from '../../domain/dates';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Banner } from '../../ui/Banner';
import { Card, CardContent } from '../../ui/Card';
import { FieldError } from '../../ui/form/FieldError';
import { ListRow } from '../../ui/ListRow';
import { MenuRow } from '../../ui/MenuRow';
import { DateRangeRow } from '../../ui/PickerRows';
import { Statistic } from '../../ui/Statistic';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme/metrics';
import { useTimetableSummaries } from '../timetables/useTimetables';
import type { ImportDraft } from './useImportDraft';

const MAX_LISTED_ZONE_COUNT = 3;

/** The file, its totals and warnings, and the options that apply to the whole import. */
export function ImportSummary({ fileName, draft }: { fileName: string; draft: ImportDraft }): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const { analysis, range, changeRange } = draft;
  const { calendar, groups, outsideRangeCount } = analysis;
  const [isRangeVisible, setIsRangeVisible] = useState(groups.length === 0);
  const span = findGroupSpan(groups);
  const counts = countChosenRecords(draft.chosenGroups);

  return (
    <View style={styles.summary}>
      <Card>
        <ListRow
          title={fileName}
          subtitle={span ? format.dateRange(span, today) : t('calendarImport.emptyRange')}
          icon={Calendar}
          iconTint="accent"
          hasChevron
          onPress={() => setIsRangeVisible(!isRangeVisible)}
        />
        {isRangeVisible && (
          <DateRangeRow
            label={t('calendarImport.dates')}
            value={range}
            onStartChange={(from) => changeRange({ from, to: getLaterDate(from, range.to) })}
            onEndChange={(to) => changeRange({ from: getEarlierDate(range.from, to), to })}
          />
        )}
        <FieldError message={draft.rangeError} />
        <CardContent style={styles.statistics}>
          <Statistic label={t('calendarImport.statistics.classes')} value={counts.courseCount} />
          <Statistic label={t('calendarImport.statistics.sessions')} value={counts.sessionCount} />
          <Statistic label={t('calendarImport.statistics.deadlines')} value={counts.assignmentCount} />
          <Statistic label={t('calendarImport.statistics.plans')} value={counts.planCount} />
          {counts.holidayCount > 0 && (
            <Statistic label={t('calendarImport.statistics.holidays')} value={counts.holidayCount} />
          )}
        </CardContent>
      </Card>
      {outsideRangeCount > 0 && (
        <Banner
          tint="neutral"
          title={t('calendarImport.outsideRange', { count: outsideRangeCount })}
          action={
            isRangeVisible
              ? undefined
              : { label: t('calendarImport.changeDates'), onPress: () => setIsRangeVisible(true) }
          }
        />
      )}
      {calendar.unknownTimeZoneIds.length > 0 && (
        <Banner
          icon={TriangleAlert}
          title={t('calendarImport.unknownZone')}
          message={t('calendarImport.unknownZoneMessage', {
            zones: format.compactList(calendar.unknownTimeZoneIds.slice(0, MAX_LISTED_ZONE_COUNT)),
          })}
        />
      )}
      {calendar.hasInvalidCharacters && (
        <Banner
          icon={TriangleAlert}
          title={t('calendarImport.invalidCharacters')}
          message={t('calendarImport.invalidCharactersMessage')}
        />
      )}
      {needsTimetable(draft.chosenGroups) && <TargetCard draft={draft} />}
    </View>
  );
}

function TargetCard({ draft }: { draft: ImportDraft }): ReactElement {
  const { t } = useTranslation();
  const timetables = useTimetableSummaries();
  const { timetable } = draft.stored;
  const options = [
    { value: null, label: t('calendarImport.newTimetable') },
    ...timetables.map(({ id, title }) => ({ value: id, label: title })),
  ];
  const endsOpenTerm =
    timetable?.term === null &&
    timetable.courses.some(({ slots }) => slots.length > 0) &&
    hasClassMeetings(draft.chosenGroups);

  return (
    <Card>
      {timetables.length > 0 && (
        <MenuRow<string | null>
          label={t('calendarImport.target')}
          options={options}
          value={timetable?.id ?? null}
          onChange={draft.selectTimetable}
        />
      )}
      {timetable === null && (
        <TextField
          variant="title"
          label={t('calendarImport.timetableTitle')}
          value={draft.newTimetableTitle}
          maxLength={MAX_TEXT_LENGTH.timetableTitle}
          onChangeText={draft.setNewTimetableTitle}
        />
      )}
      <FieldError tone="warning" message={endsOpenTerm ? t('calendarImport.setsTerm') : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  statistics: { flexDirection: 'row', flexWrap: 'wrap' },
});
