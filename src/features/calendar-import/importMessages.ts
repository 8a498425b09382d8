import { MAX_OCCURRENCE_COUNT, type RefusalCause } from '../../domain/calendar-file/types';
import type { ImportTexts } from '../../domain/calendar-import/types';
import { MAX_FILE_MEGABYTES } from '../../domain/limits';
import type { Translate } from '../../i18n/catalog';

export type FailureCause = RefusalCause | 'unreadableFile';

export function describeFailure(t: Translate, cause: FailureCause): string {
  return t(`calendarImport.refusal.${cause}`, {
    megabytes: MAX_FILE_MEGABYTES,
    maximum: MAX_OCCURRENCE_COUNT.toLocaleString('en'),
  });
}

export function getImportTexts(t: Translate): ImportTexts {
  return {
    untitled: t('calendarImport.untitled'),
    breakName: t('calendarImport.breakName'),
    otherRooms: t('calendarImport.otherRooms'),
  };
}
