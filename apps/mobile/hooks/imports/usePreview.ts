import type { ImportPreview } from '@ffm/models';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDataKey } from '@/hooks/core/useServerData';
import { importService } from '@/services/entities/imports';
import type { ImportDraft } from '@/stores/importDraft';

export interface Previewing {
  /** Neither is set while the files are being sent and read. */
  preview?: ImportPreview;
  error?: unknown;
  /** The part of the upload that was sent, from 0 to 1. */
  sent: number;
  readAgain: () => void;
}

/** Uploads the draft once for each way of reading it. Leaving the screen stops the upload. */
export function usePreview(draft: ImportDraft): Previewing {
  const [sent, setSent] = useState(0);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: useDataKey({
      name: 'importPreview',
      topics: [],
      params: { ...draft, files: draft.files.map(({ uri }) => uri) },
    }),
    queryFn: ({ signal }) => {
      setSent(0);
      return importService.preview(draft, { signal, onProgress: setSent });
    },
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    meta: { offline: false },
  });
  const outcome = error ? { error } : { preview: data };
  return { ...(isFetching ? {} : outcome), sent, readAgain: () => void refetch() };
}
