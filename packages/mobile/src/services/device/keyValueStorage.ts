// Persistent storage: AsyncStorage's default instance, which excludes itself from iCloud backups.

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

export const keyValueStorage: KeyValueStorage = AsyncStorage;
