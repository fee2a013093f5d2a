import type { UploadFile } from './client';

export async function checkReadable({ file }: UploadFile): Promise<void> {
  await file?.slice(0, 1).arrayBuffer();
}

export function releaseFile({ uri }: UploadFile): void {
  URL.revokeObjectURL(uri);
}
