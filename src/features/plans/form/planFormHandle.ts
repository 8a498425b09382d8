import type { UseFormReturn } from 'react-hook-form';

import type { PlanFormValues, PlanInput } from '../../../domain/plans/planForm';

export type PlanFormHandle = UseFormReturn<PlanFormValues, unknown, PlanInput>;
