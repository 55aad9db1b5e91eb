import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Unencrypted. Tokens and keys belong in secureStorage. */
export const settingsStorage = createAsyncStorage('settings');
