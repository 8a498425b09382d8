import type { Control } from 'react-hook-form';

import type { TimetableInput, TimetableFormValues } from '../../../domain/timetables/timetableSchemas';

export type TimetableControlProps = { control: Control<TimetableFormValues, unknown, TimetableInput> };
