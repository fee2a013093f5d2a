import { toCentavos, toMoney, type ImportPreview, type TableChoice, type TableReading } from '@ffm/models';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ScrollBody } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/hooks/core/useFormat';
import { useCommit } from '@/hooks/imports/useImports';
import { showToast } from '@/stores/overlays';
import { codeOf, describeError, isRefusal } from '@/utils/errors';
import { goBack } from '@/utils/navigation';
import { Tally } from './BatchFacts';
import { PreviewedEvents, PreviewedInvoices } from './PreviewedInvoices';
import { ProblemList } from './ProblemList';
import { OpenQuestions, Understanding } from './Understanding';

interface Props {
  preview: ImportPreview;
  companyId: string | undefined;
  onChoose: (choice: TableChoice) => void;
  onAdjust: (table: TableReading) => void;
  onReadAgain: () => void;
}

export function PreviewBody({ preview, companyId, onChoose, onAdjust, onReadAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [keeping, setKeeping] = useState(false);
  const { errors, warnings, tables = [], invoices = [], events = [], keepable, cancels } = preview;
  const tally = keeping ? withKeptDuplicates(preview) : preview;
  const onlyFile = preview.fileCount === 1 ? preview.fileName : undefined;
  const isAsking = tables.some(({ questions }) => questions.length > 0);
  const changesNothing = tally.rowsOk === 0 && !cancels?.sales && !cancels?.early;

  return (
    <>
      <ScrollBody width="form">
        <OpenQuestions tables={tables} onChoose={onChoose} />
        <Tally batch={tally} />
        {changesNothing && !isAsking && (
          <Notice
            tone="warning"
            text={t(preview.rowsDuplicate > 0 ? 'imports.preview.nothingNew' : 'imports.preview.nothingValid')}
          />
        )}
        {cancels && cancels.sales > 0 && (
          <Notice tone="warning" text={t('imports.preview.cancels', { count: cancels.sales, total: cancels.total })} />
        )}
        {cancels && cancels.early > 0 && tally.rowsOk === 0 && (
          <Notice text={t('imports.preview.cancelsEarly', { count: cancels.early })} />
        )}
        {keepable && keepable.rows > 0 && (
          <Card>
            <SwitchRow
              label={t('imports.preview.keep', { count: keepable.rows, number: format.number(keepable.rows) })}
              detail={t(keepable.heldBack > 0 ? 'imports.preview.keepHeldBack' : 'imports.preview.keepEqual', {
                total: keepable.total,
              })}
              value={keeping}
              onChange={setKeeping}
            />
          </Card>
        )}
        <ProblemList kind="errors" problems={errors} count={preview.rowsFailed} onlyFile={onlyFile} />
        <ProblemList kind="warnings" problems={warnings} onlyFile={onlyFile} />
        <PreviewedEvents events={events} />
        <PreviewedInvoices invoices={invoices} />
        <Understanding tables={tables} companyId={companyId} onAdjust={onAdjust} />
      </ScrollBody>
      {changesNothing && !isAsking ? (
        <ActionFooter>
          <AppButton variant="outline" label={t('imports.preview.pickAnother')} onPress={goBack} />
        </ActionFooter>
      ) : (
        <Confirmation preview={preview} keeping={keeping} disabled={isAsking} onReadAgain={onReadAgain} />
      )}
    </>
  );
}

function withKeptDuplicates(preview: ImportPreview): ImportPreview {
  const { rows = 0, total = '0.00' } = preview.keepable ?? {};
  return {
    ...preview,
    rowsOk: preview.rowsOk + rows,
    rowsDuplicate: preview.rowsDuplicate - rows,
    total: toMoney(toCentavos(preview.total) + toCentavos(total)),
  };
}

interface ConfirmationProps extends Pick<Props, 'preview' | 'onReadAgain'> {
  keeping: boolean;
  disabled: boolean;
}

function Confirmation({ preview, keeping, disabled, onReadAgain }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const commit = useCommit(preview);
  const [failure, setFailure] = useState<unknown>();
  const isInFront = useNavigation().isFocused;

  async function confirm(): Promise<void> {
    setFailure(undefined);
    try {
      const { id } = await commit.run(keeping);
      showToast(t('imports.preview.done'));
      if (isInFront()) router.replace(`/imports/${id}`);
    } catch (error) {
      setFailure(error);
      if (!isInFront()) showToast(describeError(error), { tone: 'danger' });
    }
  }

  // The server no longer takes this preview, so sending it again cannot help.
  const isStale = isRefusal(failure) && [404, 409].includes(failure.status);
  return (
    <ActionFooter>
      {failure !== undefined && (
        <Notice
          tone="danger"
          text={codeOf(failure) === 'not_found' ? t('imports.preview.expired') : describeError(failure)}
        />
      )}
      {isStale ? (
        <AppButton label={t('imports.preview.readAgain')} icon="refresh" onPress={onReadAgain} writes />
      ) : (
        <AppButton
          label={t(commit.busy ? 'imports.preview.saving' : 'imports.preview.confirm')}
          onPress={confirm}
          busy={commit.busy}
          disabled={disabled}
          writes
        />
      )}
    </ActionFooter>
  );
}
