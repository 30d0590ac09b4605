import { createTestStore, restartStore } from '../../../test/createTestStore';
import { flushPromises } from '../../../test/flushPromises';
import { signOut } from '../session/thunks';
import { loadImage, prefetchImages, readImageDataUrl } from './thunks';

const photo = { url: '/media/1', rendition: 'display' } as const;

function buildImages(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...photo,
    url: `/media/other-${index}`,
  }));
}

it('downloads an image once for concurrent callers', async () => {
  const { apiClient, store } = await createTestStore();

  await Promise.all([
    store.dispatch(loadImage(photo)),
    store.dispatch(loadImage(photo)),
  ]);

  expect(apiClient.getRequests('downloadMedia')).toEqual([
    { url: '/media/1', params: { rendition: 'display' } },
  ]);
});

it.each(['display', 'thumbnail'])(
  'loads a prefetched image as a %s after an offline restart',
  async rendition => {
    const fixture = await createTestStore();
    await fixture.store.dispatch(prefetchImages([photo]));

    const { store } = await restartStore(fixture, { isOnline: false });

    expect(await store.dispatch(loadImage({ ...photo, rendition }))).toEqual({
      data: 'file:///1.display.jpg',
    });
  },
);

it('reports a prefetch as incomplete when the disk is full', async () => {
  const { imageStore, store } = await createTestStore();
  imageStore.isWriteFailing = true;

  expect(await store.dispatch(prefetchImages([photo]))).toBe(false);
});

it('downloads three images at a time', async () => {
  const { apiClient, store } = await createTestStore();
  apiClient.leavePending('downloadMedia');

  buildImages(10).forEach(image => store.dispatch(loadImage(image)));
  await flushPromises();

  expect(apiClient.getRequests('downloadMedia')).toHaveLength(3);
});

it('requests an image on screen without waiting for a prefetch', async () => {
  const { apiClient, store } = await createTestStore();
  apiClient.leavePending('downloadMedia');
  store.dispatch(prefetchImages(buildImages(10)));
  await flushPromises();

  store.dispatch(loadImage(photo));
  await flushPromises();

  expect(apiClient.getRequests('downloadMedia').at(-1).url).toBe('/media/1');
});

it('reads an image as a data URL', async () => {
  const { apiClient, store } = await createTestStore();
  apiClient.respondWith('downloadMedia', 'AAAA');

  expect(await store.dispatch(readImageDataUrl('/media/1'))).toEqual({
    data: 'data:image/jpeg;base64,AAAA',
  });
});

it('removes cached and arriving images on sign-out', async () => {
  const { apiClient, imageStore, store } = await createTestStore();
  await store.dispatch(prefetchImages(buildImages(1)));
  const respond = apiClient.leavePending('downloadMedia');
  store.dispatch(loadImage(photo));
  await flushPromises();

  await store.dispatch(signOut());
  respond('AAAA');
  await flushPromises();

  expect(imageStore.files.size).toBe(0);
});
