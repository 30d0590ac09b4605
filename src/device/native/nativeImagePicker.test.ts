const jpegAsset = {
  uri: 'file:///tmp/1.jpg',
  fileName: '1.jpg',
  type: 'image/jpeg',
  fileSize: 1234,
};

/** Loads the adapter and both libraries' JavaScript over fake native modules. */
function createFixture({
  platform = 'ios',
  cameraStatus = 'granted',
  response = { assets: [jpegAsset] } as object,
} = {}) {
  const pickerModule = {
    launchCamera: jest.fn((_options, callback) => callback(response)),
    launchImageLibrary: jest.fn((_options, callback) => callback(response)),
  };
  const permissionsModule = { request: jest.fn(async () => cameraStatus) };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    NativeModules: { ImagePicker: pickerModule },
    Platform: { OS: platform },
    TurboModuleRegistry: { getEnforcing: () => permissionsModule },
  }));
  const { nativeImagePicker } = jest.requireActual('./nativeImagePicker');
  return { picker: nativeImagePicker, pickerModule, permissionsModule };
}

describe.each(['ios', 'android'])('on %s', platform => {
  it.each(['camera', 'gallery'])(
    'returns the file from the %s',
    async source => {
      const { picker } = createFixture({ platform });

      expect(await picker.pickImage({ source })).toEqual({
        outcome: 'picked',
        image: {
          uri: 'file:///tmp/1.jpg',
          byteCount: 1234,
          formValue: {
            uri: 'file:///tmp/1.jpg',
            name: '1.jpg',
            type: 'image/jpeg',
          },
        },
      });
    },
  );
});

it('requests JPEG instead of HEIC, at full resolution', async () => {
  const { picker, pickerModule } = createFixture();

  await picker.pickImage({ source: 'gallery' });

  expect(pickerModule.launchImageLibrary.mock.calls[0][0]).toMatchObject({
    assetRepresentationMode: 'compatible',
    maxWidth: 0,
    quality: 1,
  });
});

it('scales a photo to maxSidePx', async () => {
  const { picker, pickerModule } = createFixture();

  await picker.pickImage({ source: 'camera', maxSidePx: 2560 });

  expect(pickerModule.launchCamera.mock.calls[0][0]).toMatchObject({
    maxWidth: 2560,
    maxHeight: 2560,
    quality: 0.8,
  });
});

it.each([
  ['blocked', 'camera_denied'],
  ['unavailable', 'camera_unavailable'],
])('does not open a %s camera on iOS', async (cameraStatus, outcome) => {
  const { picker, pickerModule } = createFixture({ cameraStatus });

  expect(await picker.pickImage({ source: 'camera' })).toEqual({ outcome });
  expect(pickerModule.launchCamera).not.toHaveBeenCalled();
});

it.each([
  ['ios', 'camera', [['ios.permission.CAMERA']]],
  ['ios', 'gallery', []],
  ['android', 'camera', []],
])(
  'requests only what %s needs for the %s',
  async (platform, source, expected) => {
    const { picker, permissionsModule } = createFixture({ platform });

    await picker.pickImage({ source });

    expect(permissionsModule.request.mock.calls).toEqual(expected);
  },
);

it.each([
  ['gallery', { didCancel: true }, 'cancelled'],
  ['gallery', { errorCode: 'others' }, 'unreadable'],
  ['gallery', { assets: [{ uri: 'file:///tmp/1.jpg' }] }, 'unreadable'],
  ['camera', { errorCode: 'permission' }, 'camera_denied'],
  ['camera', { errorCode: 'camera_unavailable' }, 'camera_unavailable'],
])('maps the %s response %j to %s', async (source, response, outcome) => {
  const { picker } = createFixture({ response });

  expect(await picker.pickImage({ source })).toEqual({ outcome });
});
