import {runStorageOperation} from '../domain/AppError';
import {preferencesChanged, selectPreferences} from '../store/preferencesSlice';

const STORAGE_KEY = 'preferences';

export function createPreferences({platform: {settingsStorage}, store}) {
  async function load() {
    const text = await settingsStorage.getItem(STORAGE_KEY);
    store.dispatch(preferencesChanged(JSON.parse(text)));
  }

  async function update(changes) {
    store.dispatch(preferencesChanged(changes));
    const text = JSON.stringify(selectPreferences(store.getState()));
    await runStorageOperation(() => settingsStorage.setItem(STORAGE_KEY, text));
  }

  return {
    load,
    setTheme: theme => update({theme}),
    setLanguage: language => update({language}),
  };
}
