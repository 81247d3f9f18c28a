import { createFakeExportServices } from '@/test/fakes/fakeExportServices';

const CONTENTS = 'frame,timecode';
const SAVED_URI = 'content://documents/The leap.csv';
const FILE = {
  name: 'The leap.csv',
  mimeType: 'text/csv',
  async writeContents(writeBytes) {
    writeBytes(Buffer.from(CONTENTS.slice(0, 5)));
    writeBytes(Buffer.from(CONTENTS.slice(5)));
  },
};

describe('sharing', () => {
  it('shares a cache file with its real name and type, which the receiver can read later', async () => {
    const { fileExporter, fileSystem, sharing } = createFakeExportServices();

    await fileExporter.shareFile(FILE);

    const [uri] = fileSystem.listUris();
    expect(uri).toMatch(/^file:.*\/The leap\.csv$/);
    expect(sharing.shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
    expect(fileSystem.readFile(uri).toString()).toBe(CONTENTS);
  });

  it('does not overwrite an earlier shared file of the same name', async () => {
    const { fileExporter, fileSystem } = createFakeExportServices();

    await fileExporter.shareFile(FILE);
    await fileExporter.shareFile(FILE);

    expect(fileSystem.listUris()).toHaveLength(2);
  });

  it('deletes shared files at the next launch', async () => {
    const { fileExporter, fileSystem } = createFakeExportServices();
    await fileExporter.shareFile(FILE);

    createFakeExportServices({ fileSystem });

    expect(fileSystem.listUris()).toEqual([]);
  });

  it('leaves no partial file and opens no share sheet when storage fills', async () => {
    const { fileExporter, fileSystem, sharing } = createFakeExportServices();
    fileSystem.limitStorage(CONTENTS.length - 1);

    await expect(fileExporter.shareFile(FILE)).rejects.toThrow('ENOSPC');

    expect(fileSystem.listUris()).toEqual([]);
    expect(sharing.shareAsync).not.toHaveBeenCalled();
  });
});

describe('saving on Android', () => {
  it('writes the file to the picked directory and removes the cache file', async () => {
    const { fileExporter, fileSystem } = createFakeExportServices();

    expect(await fileExporter.saveFile(FILE)).toBe(true);

    expect(fileSystem.listUris()).toEqual([SAVED_URI]);
    expect(fileSystem.readFile(SAVED_URI).toString()).toBe(CONTENTS);
  });

  it('changes nothing when the user cancels the picker', async () => {
    const { fileExporter, fileSystem } = createFakeExportServices();
    fileSystem.cancelNextPick();

    expect(await fileExporter.saveFile(FILE)).toBe(false);

    expect(fileSystem.listUris()).toEqual([]);
  });

  it('deletes a partial document, but not an earlier one of the same name', async () => {
    const { fileExporter, fileSystem } = createFakeExportServices();
    await fileExporter.saveFile(FILE);
    fileSystem.limitStorage(CONTENTS.length + 1);

    await expect(fileExporter.saveFile(FILE)).rejects.toThrow('ENOSPC');

    expect(fileSystem.listUris()).toEqual([SAVED_URI]);
    expect(fileSystem.readFile(SAVED_URI).toString()).toBe(CONTENTS);
  });
});

it('saves through the share sheet on iOS, without claiming that the file was saved', async () => {
  const { fileExporter, sharing } = createFakeExportServices({ hasDirectoryPicker: false });

  expect(await fileExporter.saveFile(FILE)).toBe(false);

  expect(sharing.shareAsync).toHaveBeenCalledTimes(1);
});
