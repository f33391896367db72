import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { FORMAT_PREFIX } from '../../storage/types';
import type { FileStore } from './types';

/** As bytes, because Safari's private windows refuse to store a Blob. */
const store = createStore('newsletter-files', 'files');
const shown = new Map<string, string>();

async function blobAt(key: string, type = ''): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(FORMAT_PREFIX + key, store);
  return bytes ? new Blob([bytes], { type }) : null;
}

async function removeAll(doomed: string[]): Promise<void> {
  for (const key of doomed) {
    URL.revokeObjectURL(shown.get(key) ?? '');
    shown.delete(key);
  }
  await delMany(
    doomed.map((key) => FORMAT_PREFIX + key),
    store,
  );
}

export const files: FileStore = {
  async keep(key, fromUri) {
    const bytes = await (await fetch(fromUri)).arrayBuffer();
    URL.revokeObjectURL(fromUri);
    await files.write(key, bytes);
    return bytes.byteLength;
  },
  write: (key, bytes) => set(FORMAT_PREFIX + key, bytes, store),
  copy: async (fromKey, toKey) =>
    set(FORMAT_PREFIX + toKey, await get(FORMAT_PREFIX + fromKey, store), store),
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
    const held = (await keys<string>(store)).filter((key) => key.startsWith(FORMAT_PREFIX + prefix));
    await removeAll(held.map((key) => key.slice(FORMAT_PREFIX.length)));
  },
};
