import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../servicePlatform';

export const documentFiles: FileStorage = {
  async copyFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((file) => `${path}/${file.name}`) : [];
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
