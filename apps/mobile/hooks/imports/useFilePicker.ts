import { MAX_UPLOAD_BYTES, MAX_UPLOAD_FILES } from '@ffm/models';
import { getDocumentAsync } from 'expo-document-picker';
import { useRef, useState } from 'react';
import type { UploadFile } from '@/services/core/client';
import { checkReadable, releaseFile } from '@/services/core/pickedFile';

export type PickingFailure = 'unreadable' | 'tooLarge';

interface FilePicker {
  /** Null where the user gave up, or `failure` says why not. */
  pick: () => Promise<UploadFile[] | null>;
  failure: PickingFailure | null;
}

export function useFilePicker(): FilePicker {
  const [failure, setFailure] = useState<PickingFailure | null>(null);
  const isOpen = useRef(false);

  async function pick(): Promise<UploadFile[] | null> {
    if (isOpen.current) return null;
    isOpen.current = true;
    setFailure(null);
    try {
      // Phones give CSV and XML files many different types, so none is filtered out. The server goes by content.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true, base64: false });
      if (!assets?.length) return null;
      const size = assets.reduce((sum, asset) => sum + (asset.size ?? 0), 0);
      if (size <= MAX_UPLOAD_BYTES && assets.length <= MAX_UPLOAD_FILES) {
        await Promise.all(assets.map(checkReadable));
        return assets;
      }
      assets.forEach(releaseFile);
      setFailure('tooLarge');
    } catch {
      setFailure('unreadable');
    } finally {
      isOpen.current = false;
    }
    return null;
  }
  return { pick, failure };
}
