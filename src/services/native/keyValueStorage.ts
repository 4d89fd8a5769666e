import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** The default store, because iOS always excludes a `createAsyncStorage()` store from the device backup. */
export const keyValueStorage: KeyValueStorage = AsyncStorage;
