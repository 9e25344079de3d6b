import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { runSystemPrompt } from './systemPrompt';

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await runSystemPrompt(() => Share.share({ message }));
  },
  shareFile: (uri, mimeType) => runSystemPrompt(() => shareAsync(uri, { mimeType })),
};
