import { Redirect } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ImportFlow } from '@/components/imports/ImportFlow';
import { replaceDraft, useImportDraft } from '@/stores/importDraft';

export default function NewImportRoute(): ReactElement {
  const { draft } = useImportDraft();
  const files = draft?.files;
  useEffect(
    () => () => {
      if (useImportDraft.getState().draft?.files === files) replaceDraft(null);
    },
    [files],
  );
  // A reload or a link arrives with no files.
  return draft ? <ImportFlow draft={draft} onChange={replaceDraft} /> : <Redirect href="/imports" />;
}
