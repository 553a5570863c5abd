/** Pickers leave files in a cache that the system may empty, so they are copied to the app's own folder. */
import { Directory, File, Paths } from 'expo-file-system';
import type { FileVault } from '../ports';

const folder = (): Directory => new Directory(Paths.document, 'unsent');
const fileOf = (key: string): File => new File(folder(), key);

export const vault: FileVault = {
  async keep(key, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(key));
  },
  has: async (key) => fileOf(key).exists,
  async open(key) {
    const { exists, uri } = fileOf(key);
    return exists ? { uri, name: key, type: 'application/octet-stream' } : undefined;
  },
  async remove(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
};
