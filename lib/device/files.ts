import { File, Paths } from 'expo-file-system';

import type { FileService } from '@/lib/services';

export const files: FileService = {
  async writeFile(fileName, base64) {
    new File(Paths.document, fileName).write(base64, { encoding: 'base64' });
  },

  async readFile(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.base64() : null;
  },

  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
