import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/services/sharing';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
