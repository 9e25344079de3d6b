import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { z } from 'zod';

import { runSystemPrompt } from './systemPrompt';

export type ImageSource = 'library' | 'camera';

type PickResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

const permissionErrorSchema = z.object({ code: z.string().includes('PERMISSION') });

function launchPicker(source: ImageSource, maxCount: number): Promise<ImagePickerResult> {
  if (source === 'camera') return launchCameraAsync({ mediaTypes: 'images' });
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

/**
 * Only the camera asks for permission: the system's photo picker runs outside the app. `uris` is
 * empty when the user cancels, and can exceed `maxCount` on Android pickers that have no limit.
 */
export async function pickImages(source: ImageSource, maxCount: number): Promise<PickResult> {
  if (source === 'camera' && !(await runSystemPrompt(requestCameraPermissionsAsync)).granted) {
    return { status: 'denied' };
  }
  try {
    const { assets } = await runSystemPrompt(() => launchPicker(source, maxCount));
    return { status: 'picked', uris: (assets ?? []).map(({ uri }) => uri) };
  } catch (error) {
    if (permissionErrorSchema.safeParse(error).success) return { status: 'denied' };
    throw error;
  }
}
