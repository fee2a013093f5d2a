import { MIN_PASSWORD_LENGTH } from '@ffm/models';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { Notice } from '@/components/ui/Notice';
import type { useSubmit } from '@/hooks/core/useSchemaForm';

type Props<Values extends FieldValues, Output> = Omit<ComponentProps<typeof TextField<Values, Output>>, 'label'> & {
  label?: string;
};

/** For text that the keyboard must leave as it is typed. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      {...verbatim}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...verbatim}
      {...props}
    />
  );
}

/** The end of a form in a card: what went wrong, and the button. */
export function SubmitRow({
  label,
  submit,
  busy,
  failure,
}: ReturnType<typeof useSubmit> & { label: string }): ReactElement {
  return (
    <>
      {failure ? <Notice tone="danger" text={failure} /> : null}
      <AppButton label={label} onPress={submit} busy={busy} />
    </>
  );
}
