import { findDocument, getRef } from '../firestore';
import type { MediaStore } from '../services';

/** Stores each JPEG in one document of `media`, which no client can read. */
export const firestoreMediaStore: MediaStore = {
  async put(key, bytes) {
    await getRef('media', key).set({ bytes });
  },

  async getUrl(key) {
    const image = await findDocument(getRef('media', key));
    return image && `data:image/jpeg;base64,${image.bytes.toString('base64')}`;
  },

  async delete(key) {
    await getRef('media', key).delete();
  },
};
