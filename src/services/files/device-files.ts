import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, ReadableFile } from './files';

async function openFile(uri: string): Promise<ReadableFile> {
  const file = new File(uri);
  return { sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const deviceFiles: Files = {
  async shareJsonFile(fileName, json) {
    // The receiving app may read the file after the sheet closes, so it stays in the cache for the system to purge.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // Mail clients and cloud drives relabel JSON files, so any type is allowed. A large file is not copied.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets?.[0] ? openFile(assets[0].uri) : null;
  },

  openFile,
};
