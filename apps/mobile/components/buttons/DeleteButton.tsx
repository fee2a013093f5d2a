import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Write } from '@/hooks/core/useWrite';
import { askToConfirm, type Question } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';
import { AppButton } from './AppButton';

interface Props {
  label: string;
  question: Pick<Question, 'title' | 'text'>;
  remove: Write<void, unknown>;
  /** Its unsaved changes are dropped, so that leaving does not ask about them. */
  form: { reset: () => void };
}

/** At the foot of an edit form: asks, deletes the record, and leaves. */
export function DeleteButton({ label, question, remove, form }: Props): ReactElement {
  const { t } = useTranslation();
  async function ask(): Promise<void> {
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    form.reset();
    if (await remove.attempt()) goBack();
  }
  return <AppButton label={label} icon="trash-outline" variant="danger" onPress={ask} busy={remove.busy} writes />;
}
