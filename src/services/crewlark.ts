/** The client that this device runs. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as z from 'zod';
import { httpApi } from './api/httpApi';
import { createClient } from './client';
import { newId } from './device/newId';
import { serverUrl } from './device/serverUrl';
import { cache, secrets, tabs } from './device/storage';
import { vault } from './device/vault';

// Zod would try `eval` on a much-used schema, which the page's content security policy forbids.
z.config({ jitless: true });

export const crewlark = createClient({
  api: httpApi(serverUrl),
  storage: AsyncStorage,
  cache,
  secrets,
  vault,
  tabs,
  deviceName: Platform.OS === 'web' ? undefined : Constants.deviceName,
  clock: () => new Date().toISOString(),
  newId,
});
