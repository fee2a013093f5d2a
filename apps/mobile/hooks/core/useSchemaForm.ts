import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { codeOf, describeError } from '@/utils/errors';

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** A form checked by the same schema as the server's. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Output> {
  return useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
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
