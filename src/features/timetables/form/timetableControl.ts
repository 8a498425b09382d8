import type { Control } from 'react-hook-form';

import type { TimetableDraft, TimetableInput } from '../../../domain/timetables/timetableSchemas';

export type TimetableControlProps = { control: Control<TimetableInput, unknown, TimetableDraft> };
