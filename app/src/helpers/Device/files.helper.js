import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Resolves to `{ name, size, readBytes }`, or to null if the golfer backs out. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, size, uri }] = assets;
  return { name, size, readBytes: () => new File(uri).bytes() };
}

/** Opens the share sheet, from which the file can be sent, saved or printed. Its `content` is text or bytes. */
export async function shareFile({ name, content, mimeType }) {
  const file = new File(Paths.cache, name.replace(/[\\/]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
