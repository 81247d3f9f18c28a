const CACHE_URI = 'file:///cache';
const PICKED_DIRECTORY_URI = 'content://documents';

/** Emulates expo-file-system on Android: a cache, and a directory of the Storage Access Framework. */
export function createFakeFileSystem() {
  const chunksByUri = new Map<string, Uint8Array[]>();
  let freeByteCount = Infinity;

  function appendBytes(uri: string, bytes: Uint8Array) {
    // Writes are not atomic: the bytes that fit are written before the error.
    chunksByUri.get(uri).push(bytes.slice(0, Math.max(freeByteCount, 0)));
    freeByteCount -= bytes.length;
    if (freeByteCount < 0) throw new Error('write failed: ENOSPC (No space left on device)');
  }

  const listUris = () => [...chunksByUri.keys()];
  const readFile = (uri: string) => Buffer.concat(chunksByUri.get(uri));

  class Entry {
    readonly uri: string;

    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
      if (/[[\]|]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
    }

    delete() {
      const uris = listUris().filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
      if (uris.length === 0) throw new Error(`uri ${this.uri} does not exist`);
      for (const uri of uris) chunksByUri.delete(uri);
    }
  }

  class File extends Entry {
    create() {
      if (!this.uri.startsWith(CACHE_URI) || chunksByUri.has(this.uri))
        throw new Error(`Unable to create ${this.uri}`);
      chunksByUri.set(this.uri, []);
    }

    open() {
      return { writeBytes: (bytes: Uint8Array) => appendBytes(this.uri, bytes), close() {} };
    }

    write(bytes: Uint8Array) {
      chunksByUri.set(this.uri, []);
      appendBytes(this.uri, bytes);
    }

    async bytes() {
      return new Uint8Array(readFile(this.uri));
    }
  }

  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn(async () => new Directory(PICKED_DIRECTORY_URI));

    /** Like a document provider, treats a missing `mimeType` as text and renames a duplicate. */
    createFile(name: string, mimeType: string | null) {
      const file = new File(this, mimeType ? name : `${name}.txt`);
      if (chunksByUri.has(file.uri))
        return this.createFile(name.replace(/\.\w+$/, ' (1)$&'), mimeType);
      chunksByUri.set(file.uri, []);
      return file;
    }
  }

  return {
    File,
    Directory,
    Paths: { cache: new Directory(CACHE_URI) },
    listUris,
    readFile,
    /** Makes writes fail after `byteCount` more bytes. */
    limitStorage(byteCount: number) {
      freeByteCount = byteCount;
    },
    cancelNextPick() {
      const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
      Directory.pickDirectoryAsync.mockRejectedValueOnce(error);
    },
  };
}
