/** In the documents folder, because the system empties the cache folder that pickers write to. */
import { Directory, File, Paths } from 'expo-file-system';
import { FORMAT_PREFIX } from '../../storage/types';
import type { FileStore } from './types';

const fileAt = (key: string): File => new File(Paths.document, FORMAT_PREFIX + key);

/** Fills a neighbour first, so that the key never names half a file. */
async function place(key: string, fill: (file: File) => unknown): Promise<File> {
  const file = fileAt(`${key}.part`);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await fill(file);
  await file.move(fileAt(key), { overwrite: true });
  return fileAt(key);
}

export const files: FileStore = {
  async keep(key, fromUri) {
    return (await place(key, (file) => new File(fromUri).copy(file, { overwrite: true }))).size;
  },
  async write(key, bytes) {
    await place(key, (file) => file.write(new Uint8Array(bytes)));
  },
  async copy(fromKey, toKey) {
    await files.keep(toKey, fileAt(fromKey).uri);
  },
  // Worked out afresh each time: iOS moves the documents folder when the app is updated.
  async uriOf(key) {
    const file = fileAt(key);
    return file.exists ? file.uri : null;
  },
  async attach(form, field, key, { name, type }) {
    const uri = await files.uriOf(key);
    // React Native's FormData streams a part from its address.
    if (uri) form.append(field, { uri, name, type } as unknown as Blob);
    return uri !== null;
  },
  async remove(key) {
    const file = fileAt(key);
    if (file.exists) file.delete();
  },
  async removeFolder(prefix) {
    const folder = new Directory(Paths.document, FORMAT_PREFIX + prefix);
    if (folder.exists) folder.delete();
  },
};
