import type { Topic } from '@ffm/models';
import { useMutation } from '@tanstack/react-query';
import { refreshTopics } from '@/services/core/queryClient';
import { showToast } from '@/stores/overlays';
import { describeError } from '@/utils/errors';

export interface Write<Input, Result> {
  /** Throws on failure. For a form, which shows the error itself. */
  run: (input: Input) => Promise<Result>;
  /** Shows a failure in a toast, and resolves to whether it worked. For a button or a switch. */
  attempt: (input: Input) => Promise<boolean>;
  busy: boolean;
}

/** A change on the server. Once saved, everything about `topics` is read again. */
export function useWrite<Input = void, Result = unknown>(
  topics: Topic[],
  save: (input: Input) => Promise<Result>,
): Write<Input, Result> {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => save(input),
    onSuccess: () => void refreshTopics(topics),
  });
  return {
    run: (input) => mutateAsync(input),
    attempt: async (input) => {
      try {
        await mutateAsync(input);
        return true;
      } catch (error) {
        showToast(describeError(error), { tone: 'danger' });
        return false;
      }
    },
    busy: isPending,
  };
}
