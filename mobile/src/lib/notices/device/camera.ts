import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { onForeground } from '../../device/network';
import { photosIn } from './photos';
import type { Camera } from './types';

export const camera: Camera = {
  // Android says "denied" for an expired "only this time" too, and will then simply ask again.
  async isDenied() {
    const { status, canAskAgain } = await getCameraPermissionsAsync();
    return status === PermissionStatus.DENIED && !canAskAgain;
  },
  watch: onForeground,
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    const photos = photosIn(await launchCameraAsync({ mediaTypes: ['images'] }));
    return photos.map((photo) => ({ ...photo, name: 'Photo.jpg' }));
  },
  async recoverPhoto() {
    const pending = await getPendingResultAsync();
    return pending && 'assets' in pending ? photosIn(pending) : [];
  },
  openSettings: () => void Linking.openSettings(),
};
