import { getDocumentAsync } from 'expo-document-picker';
import { download } from './download.helper';

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ name, size, file }] = assets;
  return { name, size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export async function shareFile({ name, content, mimeType }) {
  download(URL.createObjectURL(new Blob([content], { type: mimeType })), name);
}
