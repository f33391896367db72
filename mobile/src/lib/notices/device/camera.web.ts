/** expo-image-picker always answers "granted" in a browser, so the Permissions API is asked instead. */
import { launchCameraAsync } from 'expo-image-picker';
import type { Camera } from './types';

/** Null where the browser does not know this permission. */
async function permission(): Promise<PermissionStatus | null> {
  try {
    // On plain HTTP it always reads "denied", while a file input can still open the camera.
    return isSecureContext ? await navigator.permissions.query({ name: 'camera' }) : null;
  } catch {
    return null;
  }
}

export const camera: Camera = {
  isDenied: async () => (await permission())?.state === 'denied',
  watch(listener) {
    const watched = permission();
    void watched.then((status) => status?.addEventListener('change', listener));
    return () => void watched.then((status) => status?.removeEventListener('change', listener));
  },
  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
    return (assets ?? []).map(({ uri, mimeType }) => ({ uri, name: 'Photo.jpg', type: mimeType ?? '' }));
  },
  recoverPhoto: async () => [],
  openSettings: null,
};
