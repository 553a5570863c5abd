/** The native parts of a phone that jest-expo does not bring. */
process.env.EXPO_PUBLIC_SERVER_URL = 'https://crewlark.example';
globalThis.navigator ??= { product: 'ReactNative' };
// React records a stack for every element, and Jest makes each a hundred frames deep.
Error.stackTraceLimit = 10;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});
jest.mock('@/services/api/httpApi', () => {
  const api = jest.requireActual('../fakeApi').fakeApi();
  return { httpApi: () => api };
});
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
}));
