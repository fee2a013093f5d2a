import type { ImportKind, TableChoice } from '@ffm/models';
import { create } from 'zustand';
import type { UploadFile } from '@/services/core/client';
import { releaseFile } from '@/services/core/pickedFile';

/** The picked files on their way to a preview, and how the user said to read them. */
export interface ImportDraft {
  kind: ImportKind;
  files: UploadFile[];
  companyId?: string;
  choices: TableChoice[];
}

export const useImportDraft = create<{ draft: ImportDraft | null }>(() => ({ draft: null }));

/** Lets go of the earlier draft's files, which hold the network's figures. */
export function replaceDraft(draft: ImportDraft | null): void {
  const earlier = useImportDraft.getState().draft;
  useImportDraft.setState({ draft });
  if (earlier?.files !== draft?.files) earlier?.files.forEach(releaseFile);
}

/** The draft with `choice` added to what was already chosen for the same header. */
export function withChoice(draft: ImportDraft, choice: TableChoice): ImportDraft {
  const earlier = draft.choices.find(({ signature }) => signature === choice.signature);
  return { ...draft, choices: [...draft.choices.filter((other) => other !== earlier), { ...earlier, ...choice }] };
}
