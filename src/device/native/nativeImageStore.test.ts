import { mockMoveFile } from '../../../test/device/mockNativeFileSystem';
import { nativeImageStore } from './nativeImageStore';

it('finds a written image at a file URI', async () => {
  await nativeImageStore.write('1.jpg', '/9j/');

  expect(await nativeImageStore.findUri('1.jpg')).toBe(
    'file:///documents/images/1.jpg',
  );
});

it('reads an image in base64', async () => {
  await nativeImageStore.write('1.jpg', '/9j/');

  expect(await nativeImageStore.read('1.jpg')).toBe('/9j/');
});

it('does not find an image whose write was interrupted', async () => {
  mockMoveFile.mockRejectedValueOnce(new Error('EIO'));

  await expect(nativeImageStore.write('1.jpg', '/9j/')).rejects.toThrow('EIO');

  expect(await nativeImageStore.findUri('1.jpg')).toBeUndefined();
});
