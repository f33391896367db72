import { Directory, File, Paths } from 'expo-file-system';
import { files } from './files';

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

test('a page is copied out of the cache folder, whole, and outlasts it', async () => {
  const picked = cached('picked.jpg', 'pixels');
  expect(await files.keep('family/scans/1/page.jpg', picked.uri)).toBe(6);
  picked.delete();
  const uri = await files.uriOf('family/scans/1/page.jpg');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).text()).toBe('pixels');
  expect(new Directory(Paths.document, 'v1/family/scans/1').list()).toHaveLength(1);
});

test('an upload names the file by its address, and tells when it is gone', async () => {
  const form = { append: jest.fn() };
  const page = { name: 'Photo.jpg', type: 'image/jpeg' };
  await files.write('family/page.jpg', new Uint8Array([1, 2]).buffer);
  expect(await files.attach(form, 'pages', 'family/page.jpg', page)).toBe(true);
  expect(form.append.mock.calls).toEqual([['pages', { ...page, uri: await files.uriOf('family/page.jpg') }]]);
  await files.remove('family/page.jpg');
  expect(await files.attach(form, 'pages', 'family/page.jpg', page)).toBe(false);
});

test('a copy outlasts its original', async () => {
  await files.write('readings/upload-1', new Uint8Array([1, 2]).buffer);
  await files.copy('readings/upload-1', 'scans/page.jpg');
  await files.removeFolder('readings/');
  expect(new File(await files.uriOf('scans/page.jpg')).size).toBe(2);
});

test('wiping one family’s folder leaves another’s, and may be done twice', async () => {
  for (const key of ['ours/a/1.jpg', 'theirs/1.jpg']) await files.write(key, new ArrayBuffer(1));
  await files.removeFolder('ours/');
  await files.removeFolder('ours/');
  expect(await files.uriOf('ours/a/1.jpg')).toBeNull();
  expect(await files.uriOf('theirs/1.jpg')).not.toBeNull();
});
