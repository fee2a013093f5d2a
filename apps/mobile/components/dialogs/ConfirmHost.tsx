import { foldText } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { TextBox } from '@/components/form/TextBox';
import { AppText } from '@/components/ui/AppText';
import { useOverlays, type Question } from '@/stores/overlays';
import { Sheet } from './Sheet';

/** Shows the question of `askToConfirm`. */
export function ConfirmHost(): ReactElement | null {
  const question = useOverlays((state) => state.question);
  return question && <QuestionSheet key={question.title} {...question} />;
}

function QuestionSheet({
  answer,
  typeToConfirm,
  ...question
}: Question & { answer: (confirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Sheet title={question.title} onClose={() => answer(false)}>
      {question.text ? <AppText color="soft">{question.text}</AppText> : null}
      {typeToConfirm && (
        <TextBox label={typeToConfirm.label} value={typed} onChangeText={setTyped} autoCorrect={false} />
      )}
      <AppButton
        label={question.confirmLabel}
        variant={question.danger ? 'danger' : 'filled'}
        disabled={typeToConfirm && foldText(typed) !== foldText(typeToConfirm.expected)}
        onPress={() => answer(true)}
      />
      <AppButton label={question.cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => answer(false)} />
    </Sheet>
  );
}
