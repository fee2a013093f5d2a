import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { Pile } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useDiscardQuestion } from '@/hooks/core/useDiscardQuestion';
import { useSubmit, type Submission } from '@/hooks/core/useSchemaForm';
import { ActionFooter } from './ActionFooter';
import { Screen, ScrollBody, type ScreenProps } from './Screen';

interface Props<Values extends FieldValues, Output> extends ScreenProps, Submission<Values, Output> {
  submitLabel?: string;
  children: ReactNode;
}

/** Fields over a save button that stays above the keyboard. Leave the screen from inside `onSubmit`. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  fieldErrors,
  submitLabel,
  children,
  ...screen
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { submit, busy, failure } = useSubmit({ form, onSubmit, fieldErrors });
  const { isDirty, isSubmitSuccessful } = form.formState;
  useDiscardQuestion(isDirty && !busy && !isSubmitSuccessful);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen width="form" {...screen}>
        <ScrollBody width="form">
          <Pile gap="lg">{children}</Pile>
        </ScrollBody>
        <ActionFooter>
          {failure ? <Notice tone="danger" text={failure} /> : null}
          <AppButton label={submitLabel ?? t('common.save')} onPress={submit} busy={busy} writes />
        </ActionFooter>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
