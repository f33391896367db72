import { getDocumentAsync } from 'expo-document-picker';
import type { Picked } from './types';

export async function pickDocuments(types: string[]): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, type: mimeType ?? '' }));
}

/** Pictures too, since a notice saved from an e-mail is in Files, not in the photo library. */
export const pickFiles = (): Promise<Picked[]> => pickDocuments(['application/pdf', 'image/*']);
