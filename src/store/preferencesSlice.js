import {createSlice} from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the device's language.
  initialState: {theme: 'system', language: null},
  reducers: {
    preferencesChanged(preferences, {payload: changes}) {
      Object.assign(preferences, changes);
    },
  },
  selectors: {
    selectPreferences: preferences => preferences,
    selectThemePreference: preferences => preferences.theme,
    selectLanguagePreference: preferences => preferences.language,
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
export const {
  selectPreferences,
  selectThemePreference,
  selectLanguagePreference,
} = preferencesSlice.selectors;
export default preferencesSlice.reducer;
