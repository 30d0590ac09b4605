import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { buildMedia, buildPickedImage } from '../../../test/builders/media';
import { flushPromises } from '../../../test/flushPromises';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../Button';
import { PhotoField } from './PhotoField';

const MEGABYTE = 1024 * 1024;
const newPhoto = buildMedia({ url: '/media/new' });

async function renderField({ kind = 'photo', photoUrl = '' } = {}) {
  let form;
  function PhotoForm() {
    form = useForm({ defaultValues: { photoUrl } });
    const [isPending, setIsPending] = useState(false);
    return (
      <>
        <PhotoField
          control={form.control}
          name="photoUrl"
          label="Photo"
          kind={kind}
          onPendingChange={setIsPending}
        />
        <Button label="Save" isDisabled={isPending} onPress={jest.fn()} />
      </>
    );
  }
  const { apiClient, imagePicker } = await renderScreen(PhotoForm);
  apiClient.respondWith('uploadMedia', newPhoto);

  async function chooseImage(byteCount = MEGABYTE) {
    imagePicker.setResult({
      outcome: 'picked',
      image: buildPickedImage({ byteCount }),
    });
    await pressButton('Choose from gallery');
  }
  return {
    apiClient,
    imagePicker,
    chooseImage,
    getValue: () => form.getValues('photoUrl'),
    findUpload: () => apiClient.requests.find(({ url }) => url === '/media'),
  };
}

it('stores and shows the uploaded image', async () => {
  const { chooseImage, getValue } = await renderField();

  await chooseImage();

  expect(getValue()).toBe('/media/new');
  expect(await screen.findByRole('img', { name: 'Photo' })).toBeVisible();
});

it.each([
  ['photo', 10 * MEGABYTE + 1, 'This image is 10.1 MB. The limit is 10 MB.'],
  ['panorama', 42 * MEGABYTE, 'This image is 42 MB. The limit is 30 MB.'],
])(
  'refuses an oversized %s without sending it',
  async (kind, byteCount, expected) => {
    const { chooseImage, findUpload } = await renderField({ kind });

    await chooseImage(byteCount);

    expect(screen.getByText(expected)).toBeVisible();
    expect(findUpload()).toBeUndefined();
  },
);

it('allows a 30 MB upload more than 20 minutes', async () => {
  const { chooseImage, findUpload } = await renderField({ kind: 'panorama' });

  await chooseImage(30 * MEGABYTE);

  expect(findUpload().timeoutMs).toBeGreaterThan(20 * 60_000);
});

it('shows progress and disables Save during an upload', async () => {
  const { apiClient, chooseImage, findUpload } = await renderField();
  apiClient.leavePending('uploadMedia');
  await chooseImage();

  act(() => findUpload().onUploadProgress(0.4));

  expect(
    screen.getByRole('progressbar', { name: 'Uploading… 40%' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('ignores the response to a cancelled upload', async () => {
  const { apiClient, chooseImage, getValue } = await renderField();
  const respond = apiClient.leavePending('uploadMedia');
  await chooseImage();

  await pressButton('Cancel upload');
  respond(newPhoto);
  await act(flushPromises);

  expect(getValue()).toBe('');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('retries a failed upload without picking again', async () => {
  const { apiClient, imagePicker, chooseImage, getValue } = await renderField();
  apiClient.failWith('uploadMedia', { code: 'timeout' });
  await chooseImage();
  apiClient.respondWith('uploadMedia', newPhoto);

  await pressButton('Retry upload');

  expect(getValue()).toBe('/media/new');
  expect(imagePicker.pickImage).toHaveBeenCalledTimes(1);
});

it('keeps the current image when its replacement is refused', async () => {
  const { apiClient, chooseImage, getValue } = await renderField({
    photoUrl: '/media/old',
  });
  apiClient.failWith('uploadMedia', {
    status: 422,
    code: 'invalid_request',
    reason: 'This image is damaged.',
  });

  await pressButton('Replace');
  await chooseImage();

  expect(screen.getByText('This image is damaged.')).toBeVisible();
  expect(getValue()).toBe('/media/old');
});

it('removes the image', async () => {
  const { getValue } = await renderField({ photoUrl: '/media/old' });

  await pressButton('Remove');

  expect(getValue()).toBe('');
});

it('offers the gallery when the camera is denied', async () => {
  const { imagePicker } = await renderField();
  imagePicker.setResult({ outcome: 'camera_denied' });

  await pressButton('Take photo');

  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Choose from gallery' }),
  ).toBeEnabled();
});
