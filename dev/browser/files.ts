import type { FileStorage } from '@waypurse/app/src/platform/servicePlatform';
import { del, get, keys, set } from 'idb-keyval';

export const indexedDbFiles: FileStorage = {
  copyFile: async (sourceUri, path) => set(path, await (await fetch(sourceUri)).blob()),
  async getUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  listFiles: async (directory) => (await keys<string>()).filter((path) => path.startsWith(`${directory}/`)),
  deleteFile: (path) => del(path),
};
