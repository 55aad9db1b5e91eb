import {runStorageOperation} from '../domain/AppError';
import {preferencesChanged, selectPreferences} from '../store/preferencesSlice';

const STORAGE_KEY = 'preferences';

export function createPreferences({platform: {settingsStorage}, store}) {
  async function load() {
    const text = await settingsStorage.getItem(STORAGE_KEY);
    store.dispatch(preferencesChanged(JSON.parse(text)));
  }

  async function savePreferences(changes) {
    store.dispatch(preferencesChanged(changes));
    const text = JSON.stringify(selectPreferences(store.getState()));
    await runStorageOperation(() => settingsStorage.setItem(STORAGE_KEY, text));
  }

  return {
    load,
    setTheme: theme => savePreferences({theme}),
    setLanguage: language => savePreferences({language}),
  };
}
