import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
