import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { ImagePickerService } from '@/lib/services';

function getImageUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export const imagePicker: ImagePickerService = {
  // The system's photo picker needs no media library permission on either platform.
  async pickImage() {
    return getImageUri(await launchImageLibraryAsync({ mediaTypes: 'images' }));
  },

  async getPendingImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getImageUri(result) : null;
  },
};
