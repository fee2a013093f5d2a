import {
  importProblemSchema,
  importTallySchema,
  tableLayoutSchema,
  type TableLayout,
  type TableReading,
} from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { LoadingState } from '@/components/ui/States';
import { useFormat } from '@/hooks/core/useFormat';
import { usePreview } from '@/hooks/imports/usePreview';
import { withChoice, type ImportDraft } from '@/stores/importDraft';
import { ApiFailure, describeError, isRefusal } from '@/utils/errors';
import { goBack } from '@/utils/navigation';
import { useUploadName } from './BatchFacts';
import { ColumnPicker } from './ColumnPicker';
import { PreviewBody } from './PreviewBody';
import { describeProblem, ProblemList } from './ProblemList';

interface Props {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

/** From picked files to a commit: the upload, the column picker where it is needed or asked for, and the preview. */
export function ImportFlow({ draft, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { preview, error, sent, readAgain } = usePreview(draft);
  const [adjusting, setAdjusting] = useState<TableReading>();
  const subtitle = useUploadName(draft.files[0]?.name ?? '', draft.files.length);
  const table = adjusting ?? incompleteTableIn(error);

  if (table && draft.kind !== 'invoice') {
    return (
      <Screen title={t('imports.picker.title')} subtitle={table.file} width="form">
        <ColumnPicker
          key={table.signature}
          kind={draft.kind}
          table={table}
          companyId={draft.companyId}
          onCancel={adjusting && (() => setAdjusting(undefined))}
          onApply={(choice, companyId) => {
            setAdjusting(undefined);
            onChange({ ...withChoice(draft, choice), companyId });
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t(`imports.preview.titles.${draft.kind}`)} subtitle={subtitle} width="form">
      {preview ? (
        <PreviewBody
          key={preview.id}
          preview={preview}
          companyId={draft.companyId}
          onChoose={(choice) => onChange(withChoice(draft, choice))}
          onAdjust={setAdjusting}
          onReadAgain={readAgain}
        />
      ) : (
        <ScrollBody width="form">
          {error ? <UploadFailure error={error} draft={draft} onRetry={readAgain} /> : <UploadProgress sent={sent} />}
        </ScrollBody>
      )}
    </Screen>
  );
}

function incompleteTableIn(error: unknown): TableLayout | undefined {
  return isRefusal(error) && error.code === 'columns_missing' ? tableLayoutSchema.parse(error.body) : undefined;
}

function UploadProgress({ sent }: { sent: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text =
    sent < 1 ? t('imports.preview.sending', { percent: format.percent(sent, 0) }) : t('imports.preview.reading');
  return (
    <>
      <LoadingState />
      <AppText align="center">{text}</AppText>
      <ProgressBar fraction={sent} label={text} />
      <AppButton variant="plain" label={t('common.cancel')} onPress={goBack} />
    </>
  );
}

const refusedCountsSchema = importTallySchema.pick({ rowsDuplicate: true, rowsFailed: true });

interface FailureProps extends Pick<Props, 'draft'> {
  error: unknown;
  onRetry: () => void;
}

function UploadFailure({ error, draft: { files }, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = error instanceof ApiFailure ? error.body : undefined;
  const problem = importProblemSchema.safeParse(body?.problem).data;
  const problems = importProblemSchema.array().safeParse(body?.errors).data ?? [];
  const { rowsDuplicate = 0, rowsFailed } = refusedCountsSchema.safeParse(body).data ?? {};
  const onlyFile = files.length === 1 ? files[0]?.name : undefined;
  const mayPass = !isRefusal(error) || error.status === 429;
  return (
    <>
      {rowsDuplicate > 0 || problems.length > 1 ? (
        <>
          <Notice
            tone="warning"
            text={
              rowsDuplicate > 0
                ? t('imports.preview.alreadyImported', { count: rowsDuplicate, number: format.number(rowsDuplicate) })
                : t('imports.preview.nothingUsable')
            }
          />
          <ProblemList kind="errors" problems={problems} count={rowsFailed} onlyFile={onlyFile} />
        </>
      ) : (
        <Notice tone="danger" text={problem ? describeProblem(problem) : describeError(error)} />
      )}
      {mayPass && <AppButton label={t('common.retry')} icon="refresh" onPress={onRetry} writes />}
      <AppButton variant="outline" label={t('imports.preview.pickAnother')} onPress={goBack} />
    </>
  );
}
