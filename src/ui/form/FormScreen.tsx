import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTranslation } from '../../i18n/I18nProvider';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import { useContentStyle } from '../useContentStyle';
import { useFormExit, type ClosingAction } from './useFormExit';
import { useModalHeader } from './useModalHeader';
import { RegisterErrorViewContext, useScrollToError } from './useScrollToError';

export type DeletionNotice = { title: string; message: string };

type FormScreenProps<Values extends FieldValues, Output> = {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives the validated values. Returning true closes the form; false keeps it open, at its first error. */
  onSubmit: (values: Output) => boolean | Promise<boolean>;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Adds a destructive row at the end of the form. */
  deleteAction?: { label: string; onDelete: ClosingAction };
  /** Set it while the record is deleted. It appears above the fields, and hides `deleteAction`. */
  deletionNotice?: DeletionNotice;
  /** Replaces going back after a successful submit or delete. */
  onClose?: () => void;
  children: ReactNode;
};

export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  submitLabel,
  deleteAction,
  deletionNotice,
  onClose,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const { runClosingAction, isClosing } = useFormExit({ isDirty, onClose });
  // The form's own delete action needs no notice.
  const visibleNotice = isClosing ? undefined : deletionNotice;
  const { scrollViewRef, contentRef, registerErrorView, scrollToFirstError } = useScrollToError();

  async function submitForm(): Promise<boolean> {
    let hasSucceeded = false;
    await form.handleSubmit(async (values) => {
      hasSucceeded = await onSubmit(values);
    })();
    if (!hasSucceeded) {
      scrollToFirstError();
    }
    return hasSucceeded;
  }

  useModalHeader({
    title,
    actionLabel: submitLabel ?? t('common.save'),
    onAction: () => void runClosingAction(submitForm),
  });

  return (
    <FormProvider {...form}>
      <RegisterErrorViewContext value={registerErrorView}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={spacing.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={styles.screen}
        >
          <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
            {visibleNotice && <Banner icon={Trash} {...visibleNotice} />}
            {children}
            {deleteAction && !visibleNotice && (
              <Card>
                <ListRow
                  title={deleteAction.label}
                  tone="danger"
                  onPress={() => void runClosingAction(deleteAction.onDelete)}
                />
              </Card>
            )}
          </View>
        </KeyboardAwareScrollView>
      </RegisterErrorViewContext>
    </FormProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg },
}));
