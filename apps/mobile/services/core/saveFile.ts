import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Opens the share sheet, from which the user saves or sends the file. */
export async function saveFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[^\w.-]/g, '_'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
