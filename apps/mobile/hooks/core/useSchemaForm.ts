import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { codeOf, describeError } from '@/utils/errors';

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/**
 * A form checked by the same schema as the server's. An edit form may open on a cached record,
 * so the fields that the user has not changed follow `defaultValues` when the fresh one comes.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // Reading `dirtyFields` is what makes the form track them.
  void form.formState.dirtyFields;
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const applied = useRef(JSON.stringify(defaultValues));
  useEffect(() => {
    const latest = JSON.stringify(defaultValues);
    if (latest === applied.current || isSubmitting || isSubmitSuccessful) return;
    applied.current = latest;
    form.reset(defaultValues, { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true });
  }, [form, defaultValues, isSubmitting, isSubmitSuccessful]);
  return form;
}

export interface Submission<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** The field under which each refusal of the server belongs. */
  fieldErrors?: Record<string, FieldPath<Values>>;
}

/** `failure` words a refusal that belongs to no field. */
export function useSubmit<Values extends FieldValues, Output>({
  form,
  onSubmit,
  fieldErrors = {},
}: Submission<Values, Output>): {
  submit: () => void;
  busy: boolean;
  failure: string | undefined;
} {
  const { isSubmitting, errors } = form.formState;
  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = codeOf(error) ?? '';
      const field = fieldErrors[code];
      if (field) form.setError(field, { message: code }, { shouldFocus: true });
      else form.setError('root', { message: describeError(error) });
    }
  });
  return { submit: () => void (isSubmitting || submit()), busy: isSubmitting, failure: errors.root?.message };
}
