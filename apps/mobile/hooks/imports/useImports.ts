import type {
  ImportBatch,
  ImportKind,
  importEndpoints,
  ResponseOf,
  salesEndpoints,
  TableKind,
  Topic,
} from '@ffm/models';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/core/useFormat';
import { usePagedList, type Paged } from '@/hooks/core/usePagedList';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { currentLocale } from '@/locales';
import { importService } from '@/services/entities/imports';
import { askToConfirm, showToast } from '@/stores/overlays';

const topicsOf: Record<ImportKind, Topic[]> = {
  sales: ['imports', 'sales', 'products', 'companies'],
  ledger: ['imports', 'ledger'],
  invoice: ['imports', 'invoices'],
};

export function useBatches(): Paged<ResponseOf<typeof importEndpoints.list>> {
  return usePagedList({
    name: 'imports',
    topics: ['imports'],
    filtered: false,
    load: ({ cursor }) => importService.list({ query: { cursor } }),
  });
}

export function useBatch(id: string): Loaded<ImportBatch> {
  return useServerData({
    name: 'import',
    topics: ['imports'],
    params: id,
    load: () => importService.get({ params: { id } }),
  });
}

export function useMixedSourceDays(): Loaded<ResponseOf<typeof salesEndpoints.mixedSourceDays>> {
  return useServerData({ name: 'mixedSourceDays', topics: ['imports'], load: () => importService.mixedSourceDays() });
}

export function useCommit({ id, kind }: ImportBatch): Write<boolean, ImportBatch> {
  return useWrite(topicsOf[kind], (keepDuplicates: boolean) =>
    importService.commit({ params: { id }, body: { keepDuplicates } }, { slow: true }),
  );
}

/** Asks first, with what the undo would remove, keep and restore. */
export function useUndo({ id, kind }: ImportBatch): { undo: () => Promise<void>; busy: boolean } {
  const { t } = useTranslation();
  const format = useFormat();
  const withdraw = useWrite(topicsOf[kind], () => importService.undo({ params: { id } }, { slow: true }));
  const ask = useWrite([], async () => {
    const { removed, kept, restored } = await importService.undoEffect({ params: { id } }, { slow: true });
    const counting = (count: number): { count: number; number: string } => ({ count, number: format.number(count) });
    const lines = [
      (removed > 0 || kept > 0) && t(`imports.undo.removed.${kind}`, counting(removed)),
      kept > 0 && t('imports.undo.kept', counting(kept)),
      restored?.sales && t('imports.undo.restored', { ...counting(restored.sales), total: restored.total }),
    ].filter(Boolean);
    const text = lines.join(' ') || t('imports.undo.noChange');
    const question = { title: t('imports.undo.title'), text, confirmLabel: t('imports.undo.confirm') };
    if ((await askToConfirm({ ...question, danger: true })) && (await withdraw.attempt())) {
      showToast(t('imports.undo.done'));
    }
  });
  return { undo: async () => void (await ask.attempt()), busy: ask.busy };
}

export function useTemplateDownload(): Write<TableKind, void> {
  const { t } = useTranslation();
  return useWrite([], (kind: TableKind) =>
    importService.saveTemplate(kind, currentLocale(), t(`imports.start.templateNames.${kind}`)),
  );
}
