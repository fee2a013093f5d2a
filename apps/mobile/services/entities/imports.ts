import {
  fileEndpoints,
  importEndpoints,
  salesEndpoints,
  type ImportPreview,
  type Locale,
  type TableKind,
} from '@ffm/models';
import type { ImportDraft } from '@/stores/importDraft';
import { download, serviceFor, upload, type Upload } from '../core/client';

export const importService = {
  ...serviceFor({ ...importEndpoints, mixedSourceDays: salesEndpoints.mixedSourceDays }),

  preview(
    { kind, files, companyId, choices }: ImportDraft,
    options: Pick<Upload, 'onProgress' | 'signal'>,
  ): Promise<ImportPreview> {
    const fields = { kind, companyId, choices: choices.length > 0 ? JSON.stringify(choices) : undefined };
    return upload(importEndpoints.preview, { fields, files, ...options });
  },

  saveTemplate(kind: TableKind, locale: Locale, name: string): Promise<void> {
    return download(fileEndpoints.template, { params: { kind }, query: { locale } }, { name, mimeType: 'text/csv' });
  },
};
