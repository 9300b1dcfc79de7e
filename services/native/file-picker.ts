import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/file-picker';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android reports most GPX files as application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
