import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

const ASSET = { uri: 'content://documents/7', name: 'Clay kitchen.json', size: 2 };
const FILE_BYTES = new TextEncoder().encode('{}');

async function pickAsset(platformName, asset = ASSET) {
  const nativeFile = { bytes: jest.fn(async () => FILE_BYTES), delete: jest.fn() };
  Platform.OS = platformName;
  File.mockImplementation(() => nativeFile);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return { nativeFile, pickedFile: await filePicker.pickFile() };
}

it('resolves with null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

it.each([
  ['android', false],
  ['ios', true],
])(
  'offers every file type on %s, with copyToCacheDirectory %s',
  async (platformName, copyToCacheDirectory) => {
    await pickAsset(platformName);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory });
  },
);

it('reports the name and size without reading the file', async () => {
  const { nativeFile, pickedFile } = await pickAsset('android');

  expect(pickedFile).toMatchObject({ name: 'Clay kitchen.json', byteCount: 2 });
  expect(nativeFile.bytes).not.toHaveBeenCalled();
});

it.each([0, null, undefined])('reports a size of %s as unknown', async (size) => {
  const { pickedFile } = await pickAsset('android', { ...ASSET, size });

  expect(pickedFile.byteCount).toBeNull();
});

it('reads the bytes at the picked URI', async () => {
  const { pickedFile } = await pickAsset('android');

  expect(await pickedFile.readBytes()).toBe(FILE_BYTES);
  expect(File).toHaveBeenLastCalledWith(ASSET.uri);
});

it('never deletes the user’s own file on Android', async () => {
  const { nativeFile, pickedFile } = await pickAsset('android');

  pickedFile.releaseCopy();

  expect(nativeFile.delete).not.toHaveBeenCalled();
});

it('deletes the cached copy on iOS, and ignores a failure to do so', async () => {
  const { nativeFile, pickedFile } = await pickAsset('ios');
  nativeFile.delete.mockImplementation(() => {
    throw new Error('File does not exist');
  });

  pickedFile.releaseCopy();

  expect(nativeFile.delete).toHaveBeenCalledTimes(1);
});
