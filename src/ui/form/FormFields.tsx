/** Bindings between react-hook-form and the controls. Each one draws its field's error below the control. */
import type { ReactElement, ReactNode } from 'react';
import {
  get,
  useController,
  useFormContext,
  useFormState,
  type Control,
  type FieldError as FormError,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from '../../i18n/I18nProvider';
import { translateValidationMessage } from '../../i18n/translateValidationMessage';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextField, type TextFieldProps } from '../TextField';
import { FieldError } from './FieldError';

type BindingProps<Values extends FieldValues, Name, Output> = { control: Control<Values, unknown, Output>; name: Name };

/** An error of a field array as a whole is under `root`. */
function useErrorText(error: FormError | undefined): string | undefined {
  const { t } = useTranslation();
  const message = error?.message ?? error?.root?.message;
  return message === undefined ? undefined : translateValidationMessage(t, message);
}

/** The error of `name` alone, for a value that has no single control. */
export function FormFieldError<Values extends FieldValues, Output>({
  control,
  name,
}: BindingProps<Values, FieldPath<Values>, Output>): ReactElement {
  const { errors } = useFormState({ control, name });
  return <FieldError message={useErrorText(get(errors, name))} />;
}

type FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = BindingProps<
  Values,
  Name,
  Output
> & {
  render: (field: {
    value: FieldPathValue<Values, Name>;
    onChange: (value: FieldPathValue<Values, Name>) => void;
  }) => ReactNode;
};

/** Binds any control that takes `value` and `onChange`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const errorText = useErrorText(fieldState.error);
  return (
    <>
      {render({ value: field.value, onChange: field.onChange })}
      <FieldError message={errorText} />
    </>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = BindingProps<
  Values,
  FieldPathByValue<Values, string | null>,
  Output
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> & {
    /** The text field that the return key focuses. */
    nextName?: FieldPath<Values>;
  };

/** It must be inside `FormScreen`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  nextName,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { setFocus } = useFormContext<Values>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorText = useErrorText(fieldState.error);
  return (
    <TextField
      {...(nextName && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) })}
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorText}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: BindingProps<Values, FieldPathByValue<Values, boolean>, Output> &
  Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
