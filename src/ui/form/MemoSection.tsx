import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { useTranslation } from '../../i18n/I18nProvider';
import { FormSection } from '../FormSection';
import { FormTextField } from './FormFields';

/** Edits the `memo` field of the enclosing `FormScreen`. */
export function MemoSection({ placeholder }: { placeholder: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ memo: string }>();

  return (
    <FormSection label={t('common.memo')}>
      <FormTextField
        control={control}
        name="memo"
        variant="multiline"
        label={t('common.memo')}
        placeholder={placeholder}
      />
    </FormSection>
  );
}
