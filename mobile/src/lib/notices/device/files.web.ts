import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from './types';

/** As bytes, because Safari's private windows refuse to store a Blob. */
const store = createStore('newsletter-files-v1', 'files');
const shown = new Map<string, string>();

async function blobAt(key: string, type = ''): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(key, store);
  return bytes ? new Blob([bytes], { type }) : null;
}

async function removeAll(doomed: string[]): Promise<void> {
  for (const key of doomed) {
    URL.revokeObjectURL(shown.get(key) ?? '');
    shown.delete(key);
  }
  await delMany(doomed, store);
}

export const files: FileStore = {
  async keep(key, fromUri) {
    const bytes = await (await fetch(fromUri)).arrayBuffer();
    URL.revokeObjectURL(fromUri);
    await set(key, bytes, store);
    return bytes.byteLength;
  },
  write: (key, bytes) => set(key, bytes, store),
  async uriOf(key) {
    const blob = shown.has(key) ? null : await blobAt(key);
    if (blob) shown.set(key, URL.createObjectURL(blob));
    return shown.get(key) ?? null;
  },
  async attach(form, field, key, { name, type }) {
    const blob = await blobAt(key, type);
    if (blob) form.append(field, blob, name);
    return blob !== null;
  },
  remove: (key) => removeAll([key]),
  async removeFolder(prefix) {
    await removeAll((await keys<string>(store)).filter((key) => key.startsWith(prefix)));
  },
};
