/** The phone's adapters, against stand-ins shaped like the libraries' own results. */
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { camera } from './camera';
import { pickFiles } from './documents';
import { pickPhotos } from './photos';
import { shrink } from './shrink';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const SHOT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/1.jpg', fileName: null, mimeType: 'image/jpeg' }],
};
const PHOTO = { uri: 'file:///cache/1.jpg', name: 'Photo.jpg', type: 'image/jpeg' };

beforeEach(jest.resetAllMocks);

describe('the camera', () => {
  test.each([
    [{ status: 'undetermined', canAskAgain: true }, false],
    [{ status: 'denied', canAskAgain: true }, false],
    [{ status: 'denied', canAskAgain: false }, true],
  ])('with %j is denied: %s', async (permission, denied) => {
    picker.getCameraPermissionsAsync.mockResolvedValue(permission);
    expect(await camera.isDenied()).toBe(denied);
  });

  test('tells a refusal from a cancelled photo', async () => {
    picker.requestCameraPermissionsAsync
      .mockResolvedValueOnce({ granted: false })
      .mockResolvedValue({ granted: true });
    expect(await camera.takePhoto()).toBe('denied');
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null }).mockResolvedValue(SHOT);
    expect(await camera.takePhoto()).toEqual([]);
    expect(await camera.takePhoto()).toEqual([PHOTO]);
  });

  test.each([
    [SHOT, [PHOTO]],
    [null, []],
    [{ code: 'E', message: 'lost' }, []],
  ])('recovers what Android kept: %j', async (pending, photos) => {
    picker.getPendingResultAsync.mockResolvedValue(pending);
    expect(await camera.recoverPhoto()).toEqual(photos);
  });
});

test('photos are chosen in order, up to the room that is left', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(SHOT);
  expect(await pickPhotos(3)).toEqual([PHOTO]);
  expect(picker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    selectionLimit: 3,
    orderedSelection: true,
  });
});

test('a document may come without a type, and a cancelled choice is empty', async () => {
  getDocumentAsync
    .mockResolvedValueOnce({ assets: [{ uri: 'file:///a', name: 'a.pdf' }] })
    .mockResolvedValue({ assets: null });
  expect(await pickFiles()).toEqual([{ uri: 'file:///a', name: 'a.pdf', type: '' }]);
  expect(await pickFiles()).toEqual([]);
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s, a document is copied by the picker: %s', async (system, copyToCacheDirectory) => {
  const replaced = jest.replaceProperty(Platform, 'OS', system);
  getDocumentAsync.mockResolvedValue({ assets: null });
  await pickFiles();
  replaced.restore();
  expect(getDocumentAsync.mock.lastCall).toMatchObject([{ copyToCacheDirectory }]);
});

test.each([
  [[3024, 4032], 'image/heic', 'file:///1500x2000.jpeg'],
  [[4032, 3024], 'image/jpeg', 'file:///2000x1500.jpeg'],
  [[800, 600], 'image/png', 'file:///800x600.png'],
])('a picture of %j (%s) is saved as %s', async ([width, height], type, uri) => {
  let size = { width, height };
  const context = {
    resize: (next) => ((size = next), context),
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `file:///${size.width}x${size.height}.${format}` }),
    }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  expect(await shrink({ ...PHOTO, type })).toMatchObject({ uri, type: `image/${uri.split('.').pop()}` });
  expect(context.release).toHaveBeenCalled();
});
