import { File } from 'expo-file-system';
import type { UploadFile } from './client';

/** Throws where the system handed over a file that the app cannot read. */
export async function checkReadable({ uri }: UploadFile): Promise<void> {
  new File(uri).open().close();
}

/** Removes the copy that the picker made in the app's cache. */
export function releaseFile({ uri }: UploadFile): void {
  try {
    new File(uri).delete();
  } catch {
    // The system may have cleared the cache first.
  }
}
