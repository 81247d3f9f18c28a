import { createSettingsStore, DEFAULT_SETTINGS } from './settingsStore';
import { createToastStore } from './toastStore';

function createStorage(storedText = null) {
  return {
    getItem: jest.fn(async () => storedText),
    setItem: jest.fn(async (_key, text) => {
      storedText = text;
    }),
  };
}

async function loadStore(storage, toastStore = createToastStore()) {
  const store = createSettingsStore(storage, toastStore);
  await store.loadSettings();
  return store;
}

async function loadSettings(storage) {
  return (await loadStore(storage)).settings$.peek();
}

describe('loadSettings', () => {
  it('applies the defaults when nothing is stored', async () => {
    expect(await loadSettings(createStorage())).toMatchObject({
      appearance: 'system',
      accent: 'peach',
      rowHeight: 32,
      isBeatHapticsEnabled: true,
    });
  });

  it('applies the defaults when the storage is unreadable', async () => {
    const storage = createStorage();
    storage.getItem.mockRejectedValue(new Error('disk I/O error'));
    expect(await loadSettings(storage)).toEqual(DEFAULT_SETTINGS);
  });

  it.each(['', '{"accent":', 'null', '42', '"dark"', '[]'])(
    'applies the defaults when the stored text is %j',
    async (storedText) => {
      expect(await loadSettings(createStorage(storedText))).toEqual(DEFAULT_SETTINGS);
    },
  );

  it.each([
    { appearance: 'sepia' },
    { appearance: null },
    { rowHeight: 33 },
    { rowHeight: '40' },
    { isBeatHapticsEnabled: 'false' },
  ])('replaces %j with its default and keeps the valid settings', async (invalidSetting) => {
    const storage = createStorage(JSON.stringify({ accent: 'teal', ...invalidSetting }));
    expect(await loadSettings(storage)).toEqual({ ...DEFAULT_SETTINGS, accent: 'teal' });
  });

  it('ignores an unknown setting', async () => {
    expect(await loadSettings(createStorage('{"language":"fr"}'))).toEqual(DEFAULT_SETTINGS);
  });
});

describe('updateSettings', () => {
  it('publishes a change without waiting for the write', async () => {
    const store = await loadStore(createStorage());
    store.updateSettings({ rowHeight: 40 });
    expect(store.settings$.peek().rowHeight).toBe(40);
  });

  it('persists consecutive changes for the next launch', async () => {
    const storage = createStorage();
    const store = await loadStore(storage);
    store.updateSettings({ appearance: 'dark' });
    store.updateSettings({ rowHeight: 24 });
    expect(await loadSettings(storage)).toMatchObject({ appearance: 'dark', rowHeight: 24 });
  });

  describe('when a write fails', () => {
    async function failUpdate(changes) {
      const storage = createStorage();
      const toastStore = createToastStore();
      const store = await loadStore(storage, toastStore);
      storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
      store.updateSettings(changes);
      await new Promise(setImmediate);
      return { storage, store, toastStore };
    }

    it('shows an error', async () => {
      const { toastStore } = await failUpdate({ accent: 'teal' });
      expect(toastStore.toast$.peek()).toEqual({
        message: 'That setting couldn’t be saved for next time.',
        isError: true,
      });
    });

    it('keeps the change in memory', async () => {
      const { store } = await failUpdate({ accent: 'teal' });
      expect(store.settings$.peek().accent).toBe('teal');
    });

    it('persists the change with the next successful write', async () => {
      const { storage, store } = await failUpdate({ accent: 'teal' });
      store.updateSettings({ rowHeight: 24 });
      expect(await loadSettings(storage)).toMatchObject({ accent: 'teal', rowHeight: 24 });
    });
  });
});
