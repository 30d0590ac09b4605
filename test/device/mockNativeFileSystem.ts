// Import this module before the adapter, so that the file system library loads the fake.
export const mockFiles = new Map<string, string>();
export const mockMoveFile = jest.fn();
export const mockWriteFile = jest.fn();

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const fileSystemModule = {
    getConstants: () => ({
      DocumentDirectoryPath: '/documents',
      FileTypeRegular: 'file',
      FileTypeDirectory: 'directory',
    }),
    addListener() {},
    removeListeners() {},
    mkdir: async () => {},
    exists: async path =>
      [...mockFiles.keys()].some(
        filePath => filePath === path || filePath.startsWith(`${path}/`),
      ),
    readDir: async directory =>
      [...mockFiles.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => ({
          path,
          name: path.slice(directory.length + 1),
          type: 'file',
        })),
    readFile: async path => mockFiles.get(path),
    unlink: async path => mockFiles.delete(path),
    writeFile: (path, content) => mockWriteFile(path, content),
    moveFile: (source, target) => mockMoveFile(source, target),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'ReactNativeFs' ? fileSystemModule : registry.getEnforcing(name),
  };
});

export async function moveFileLikeIos(source, target) {
  if (mockFiles.has(target)) {
    throw new Error(`EEXIST: ${target}`);
  }
  mockFiles.set(target, mockFiles.get(source));
  mockFiles.delete(source);
}

beforeEach(() => {
  mockFiles.clear();
  mockMoveFile.mockImplementation(moveFileLikeIos);
  mockWriteFile.mockImplementation(async (path, content) => {
    mockFiles.set(path, content);
  });
});
